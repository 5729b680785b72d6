import { createWriteStream } from 'node:fs';
import { join } from 'node:path';
import { finished, pipeline } from 'node:stream/promises';
import type { MediaItem } from '@pinfolk/contract';
import createLimiter from 'p-limit';
import type { AppDependencies } from '../dependencies';
import { deleteMediaObjects, generateMediaKey, getObjectName } from './mediaObjects';
import { detectMediaType } from './processing/detectMediaType';
import type { ProcessedMedia, Rendition } from './processing/processedMedia';
import { processPhoto } from './processing/processPhoto';
import { processVideo } from './processing/processVideo';
import type { TrimRange } from './processing/trimRange';
import type { MediaStorage } from './storage/mediaStorage';
import { isSystemError, throwStorageError } from './storageErrors';
import { runInUploadDirectory } from './uploadDirectories';

/** Bounds the memory of this process. An upload takes a slot only once all its bytes are on disk. */
const MAX_CONCURRENT_ITEM_COUNT = 2;
const limitProcessing = createLimiter(MAX_CONCURRENT_ITEM_COUNT);

export async function uploadMedia(
    dependencies: AppDependencies,
    ownerId: string,
    content: AsyncIterable<Buffer>,
    requestedTrim: Partial<TrimRange>,
): Promise<MediaItem> {
    try {
        return await runInUploadDirectory(dependencies.temporaryDirectory, async (directory) => {
            const sourcePath = join(directory, 'source');
            await pipeline(content, createWriteStream(sourcePath));
            const media = await limitProcessing(() => processMedia(sourcePath, requestedTrim));
            return saveMedia(dependencies, ownerId, media);
        });
    } catch (error) {
        if (isSystemError(error)) throwStorageError(error);
        throw error;
    }
}

async function processMedia(
    path: string,
    requestedTrim: Partial<TrimRange>,
): Promise<ProcessedMedia> {
    const type = await detectMediaType(path);
    return type === 'photo' ? processPhoto(path) : processVideo(path, requestedTrim);
}

async function saveMedia(
    { repositories, mediaStorage, clock }: AppDependencies,
    ownerId: string,
    { attributes, renditions }: ProcessedMedia,
): Promise<MediaItem> {
    const key = generateMediaKey(attributes.type);
    // The row comes first, so that the purge finds the objects if this process is killed. Nobody
    // can use the row early: its key leaves the server only after every object is stored.
    await repositories.media.insert({
        ...attributes,
        key,
        ownerId,
        state: 'unattached',
        postId: null,
        createdAt: clock.now().toISOString(),
    });

    const writes = await Promise.allSettled(
        renditions.map((rendition) => writeRendition(mediaStorage, key, rendition)),
    );
    const failedWrite = writes.find((write) => write.status === 'rejected');
    if (failedWrite) {
        // Otherwise each retry would take more of a full store, until the purge.
        await Promise.allSettled([deleteMediaObjects(mediaStorage, key)]);
        throwStorageError(failedWrite.reason);
    }
    return { ...attributes, key, posterKey: null, order: 0 };
}

async function writeRendition(
    storage: MediaStorage,
    key: string,
    rendition: Rendition,
): Promise<void> {
    const { size, byteLength } = rendition;
    const body = rendition.openBody();
    try {
        // `finished` observes read errors, for which the S3 SDK adds no listener.
        await Promise.all([
            storage.writeObject(getObjectName(key, size), { body, byteLength }),
            finished(body),
        ]);
    } finally {
        body.destroy();
    }
}
