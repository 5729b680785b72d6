import {
    launchImageLibraryAsync,
    VideoExportPreset,
    type ImagePickerAsset,
} from 'expo-image-picker';
import { Asset, getPermissionsAsync, requestPermissionsAsync } from 'expo-media-library';
import type { GalleryService } from '../gallery';
import type { LocalMedia } from '../localMedia';
import { createPermission } from './permission';

const PICKER_MEDIA_TYPES = { photo: 'images', video: 'videos' } as const;

function convertAsset({ type, uri, width, height, duration }: ImagePickerAsset): LocalMedia {
    // The picker resolves with no type or no size for a file that the system cannot decode.
    if (!type || width <= 0 || height <= 0) {
        throw new Error(`picked asset is unreadable: type ${type}, size ${width}x${height}`);
    }
    if (type !== 'video') return { type: 'photo', uri, width, height };
    return { type: 'video', uri, width, height, durationMs: Math.floor(duration ?? 0) };
}

export const gallery: GalleryService = {
    permission: createPermission(getPermissionsAsync, requestPermissionsAsync),
    async pickMedia({ types, selectionLimit }) {
        // The picker takes 0 as unlimited.
        if (selectionLimit < 1)
            throw new RangeError(`selectionLimit (${selectionLimit}) is below 1`);
        const result = await launchImageLibraryAsync({
            mediaTypes: types.map((type) => PICKER_MEDIA_TYPES[type]),
            allowsMultipleSelection: selectionLimit > 1,
            selectionLimit,
            orderedSelection: true,
            shouldDownloadFromNetwork: true,
            // iOS would pass on HEVC originals, which some Android phones cannot decode.
            videoExportPreset: VideoExportPreset.H264_1920x1080,
        });
        return result.canceled ? [] : result.assets.map(convertAsset);
    },
    async saveMedia(uri) {
        await Asset.create(uri);
    },
};
