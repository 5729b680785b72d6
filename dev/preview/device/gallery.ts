import type { GalleryService, PickMediaOptions } from '@/device/gallery';
import type { LocalMedia } from '@/device/localMedia';
import { createTemporaryFile, saveToDownloads } from './blobs';
import { createLocalPhoto } from './images';
import { createPermission } from './permissions';
import { video } from './video';

const MIME_PATTERNS = { photo: 'image/*', video: 'video/*' };

function chooseFiles({ types, selectionLimit }: PickMediaOptions): Promise<File[]> {
    const input = document.createElement('input');
    input.type = 'file';
    input.accept = types.map((type) => MIME_PATTERNS[type]).join(',');
    input.multiple = selectionLimit > 1;
    input.hidden = true;
    document.body.append(input);

    return new Promise<File[]>((resolve) => {
        input.onchange = () => resolve(Array.from(input.files ?? []).slice(0, selectionLimit));
        input.oncancel = () => resolve([]);
        input.click();
    }).finally(() => input.remove());
}

function readMedia(file: File): Promise<LocalMedia> {
    return file.type.startsWith('video/')
        ? video.readMetadata(createTemporaryFile(file))
        : createLocalPhoto(file);
}

export const gallery: GalleryService = {
    permission: createPermission('gallery'),
    pickMedia: async (options) => Promise.all((await chooseFiles(options)).map(readMedia)),
    saveMedia: async (uri) => saveToDownloads(uri),
};
