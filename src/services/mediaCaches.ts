import { Image } from 'expo-image';
import type { FileService } from '@/device/files';
import type { AccountResource } from './sessionManager';

export async function clearImageCaches(): Promise<void> {
    await Promise.all([Image.clearMemoryCache(), Image.clearDiskCache()]);
}

/** Videos need no entry here: they are streamed without a cache. */
export function createMediaCaches(files: FileService): AccountResource {
    return {
        async close() {
            await Promise.all([clearImageCaches(), files.deleteTemporaryFiles()]);
        },
    };
}
