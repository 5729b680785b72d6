import type { MediaItem } from '@pinfolk/contract';
import { fileTypeFromFile } from 'file-type';
import { ApiError } from '../../errors';

const MEDIA_TYPE_BY_MIME_TYPE: Record<string, MediaItem['type']> = {
    'image/jpeg': 'photo',
    'image/png': 'photo',
    'image/apng': 'photo',
    'image/webp': 'photo',
    'video/mp4': 'video',
    'video/x-m4v': 'video',
    'video/3gpp': 'video',
    'video/quicktime': 'video',
    'video/webm': 'video',
    'video/matroska': 'video',
};

/** Reads the file's signature, so that no decoder ever sees a format outside this list. */
export async function detectMediaType(path: string): Promise<MediaItem['type']> {
    const mimeType = (await fileTypeFromFile(path))?.mime ?? 'unknown';
    const type = MEDIA_TYPE_BY_MIME_TYPE[mimeType];
    if (type) return type;
    throw new ApiError(
        'media_type_unsupported',
        `file type (${mimeType}) is not JPEG, PNG, WebP, MP4, QuickTime or WebM`,
    );
}
