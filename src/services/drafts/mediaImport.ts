import { MAX_MEDIA_BYTES, MIN_TRIM_LENGTH_MS } from '@pinfolk/contract';
import { randomUUID } from 'expo-crypto';
import type { FileService } from '@/device/files';
import type { LocalMedia } from '@/device/localMedia';
import type { Draft } from '@/lib/draft';
import { createDraftItem, type DraftItem } from '@/lib/draftItem';
import { getItemFilePath } from './draftFiles';

const DEFAULT_EXTENSIONS = { photo: '.jpg', video: '.mp4' };

/** Resolves with the reason that the member sees, or undefined if the media can be posted. */
export async function describeInvalidMedia(
    files: FileService,
    media: LocalMedia,
): Promise<string | undefined> {
    const byteCount = await files.getByteCount(media.uri);
    if (!byteCount || media.width <= 0 || media.height <= 0) {
        return `Couldn't open that ${media.type}. Try another one.`;
    }
    if (byteCount > MAX_MEDIA_BYTES) {
        return `That ${media.type} is too large. The limit is 200 MB.`;
    }
    if (media.type === 'video' && media.durationMs < MIN_TRIM_LENGTH_MS) {
        return 'A video must be at least 1 second long.';
    }
    return undefined;
}

/** Moves a temporary file, which the system can purge, into the document directory. */
export async function importMedia(
    files: FileService,
    draft: Draft,
    media: LocalMedia,
): Promise<DraftItem> {
    const itemId = randomUUID();
    // The iOS player detects a local file's container from its extension.
    const extension = /\.\w{2,4}$/.exec(media.uri)?.[0] ?? DEFAULT_EXTENSIONS[media.type];
    const path = getItemFilePath(draft, itemId, `source${extension}`);
    await files.importFile(media.uri, path);
    return createDraftItem(itemId, path, media);
}
