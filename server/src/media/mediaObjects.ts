import { randomBytes } from 'node:crypto';
import { mediaSizeSchema, type MediaItem, type MediaSize } from '@pinfolk/contract';
import type { MediaStorage } from './storage/mediaStorage';

const KEY_BYTE_COUNT = 16;

/** Hexadecimal, because keys become file names and some file systems ignore case. */
export function generateMediaKey(type: MediaItem['type']): string {
    return `${randomBytes(KEY_BYTE_COUNT).toString('hex')}.${type === 'video' ? 'mp4' : 'jpg'}`;
}

function isVideoKey(key: string): boolean {
    return key.endsWith('.mp4');
}

export function getContentType(key: string): string {
    return isVideoKey(key) ? 'video/mp4' : 'image/jpeg';
}

export function listStoredSizes(key: string): MediaSize[] {
    return isVideoKey(key) ? ['full'] : mediaSizeSchema.options;
}

/** The key `ab12.jpg` is stored as `ab12.full.jpg`, `ab12.medium.jpg` and `ab12.thumbnail.jpg`. */
export function getObjectName(key: string, size: MediaSize): string {
    return key.replace('.', `.${size}.`);
}

export async function deleteMediaObjects(storage: MediaStorage, key: string): Promise<void> {
    await Promise.all(
        listStoredSizes(key).map((size) => storage.deleteObject(getObjectName(key, size))),
    );
}
