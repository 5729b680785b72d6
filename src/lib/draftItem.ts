import type { LocalMedia } from '@/device/localMedia';
import { createPhotoEdits, type CropRatio } from './cropGeometry';
import type { PhotoEdits, Size, TrimRange } from './mediaEdits';
import { createTrimRange } from './trimRange';

/** The captured or picked file, which no edit changes. */
interface ItemSource extends Size {
    /** Relative to the document directory. */
    path: string;
}

interface UploadedFile {
    key: string;
    byteCount: number;
}

/** What the server has stored for the item's current edits. Only a video has a poster. */
export interface ItemResult {
    media?: UploadedFile;
    poster?: UploadedFile;
}

export interface PhotoItem {
    id: string;
    type: 'photo';
    source: ItemSource;
    edits: PhotoEdits & { ratio: CropRatio };
    result: ItemResult;
}

export interface VideoItem {
    id: string;
    type: 'video';
    source: ItemSource & { durationMs: number };
    edits: TrimRange;
    /** The frame that was last extracted. It lags behind `edits` while the next one is decoded. */
    posterPath: string | null;
    result: ItemResult;
}

export type DraftItem = PhotoItem | VideoItem;

export function createDraftItem(id: string, path: string, media: LocalMedia): DraftItem {
    const source = { path, width: media.width, height: media.height };
    if (media.type === 'photo') {
        const edits = { ...createPhotoEdits(media), ratio: null };
        return { id, type: 'photo', source, edits, result: {} };
    }
    return {
        id,
        type: 'video',
        source: { ...source, durationMs: media.durationMs },
        edits: createTrimRange(media.durationMs),
        posterPath: null,
        result: {},
    };
}
