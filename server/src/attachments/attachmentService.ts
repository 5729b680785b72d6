import type { CreatePostBody, MediaItem } from '@pinfolk/contract';
import type { MediaRow, UserRow } from '../db/tables';
import { ApiError } from '../errors';
import type { RepositorySet } from '../repositories';

type MediaReference = CreatePostBody['media'][number];

function getUpload(uploads: MediaRow[], key: string): MediaRow {
    const upload = uploads.find((row) => row.key === key);
    if (!upload) {
        throw new ApiError(
            'media_key_invalid',
            `key (${key}) is not an unattached upload of the caller`,
        );
    }
    return upload;
}

function assertIsPhoto(upload: MediaRow, fieldName: string): void {
    if (upload.type !== 'photo') {
        throw new ApiError('request_invalid', `${fieldName} (${upload.key}) is not a photo`);
    }
}

function buildMediaItem(uploads: MediaRow[], reference: MediaReference, order: number): MediaItem {
    const upload = getUpload(uploads, reference.key);
    const poster = reference.posterKey ? getUpload(uploads, reference.posterKey) : null;
    const fieldName = `media.${order}.posterKey`;
    if (upload.type === 'video' && !poster) {
        throw new ApiError('request_invalid', `${fieldName}: is required for a video`);
    }
    if (upload.type === 'photo' && poster) {
        throw new ApiError('request_invalid', `${fieldName}: is not allowed for a photo`);
    }
    if (poster) assertIsPhoto(poster, fieldName);

    return {
        key: upload.key,
        type: upload.type,
        width: upload.width,
        height: upload.height,
        durationMs: upload.durationMs,
        trimStartMs: upload.trimStartMs,
        trimEndMs: upload.trimEndMs,
        sourceOffsetMs: upload.sourceOffsetMs,
        posterKey: poster?.key ?? null,
        thumbhash: (poster ?? upload).thumbhash,
        order,
    };
}

export function listMediaKeys(references: MediaReference[]): string[] {
    return references.flatMap(({ key, posterKey }) => (posterKey ? [key, posterKey] : [key]));
}

/** Validates and locks the uploads that a new post refers to, and returns the post's items. */
export async function lockPostMedia(
    transaction: RepositorySet,
    authorId: string,
    references: MediaReference[],
): Promise<MediaItem[]> {
    const keys = listMediaKeys(references);
    if (new Set(keys).size < keys.length) {
        throw new ApiError('request_invalid', 'media: contains a key more than once');
    }
    const uploads = await transaction.attachments.listUnattachedForUpdate(authorId, keys);
    return references.map((reference, order) => buildMediaItem(uploads, reference, order));
}

/** Attaches the upload `avatarKey`, if any, and marks the previous avatar of `user` deleted. */
export async function replaceAvatar(
    transaction: RepositorySet,
    user: UserRow,
    avatarKey: string | null,
): Promise<void> {
    if (avatarKey === user.avatarKey) return;
    if (avatarKey) {
        const uploads = await transaction.attachments.listUnattachedForUpdate(user.id, [avatarKey]);
        assertIsPhoto(getUpload(uploads, avatarKey), 'avatarKey');
        await transaction.attachments.markAttached([avatarKey], null);
    }
    if (user.avatarKey) await transaction.attachments.markDeleted({ key: user.avatarKey });
}
