import { Readable } from 'node:stream';
import {
    MAX_PHOTO_EDGE_PX,
    MAX_PHOTO_PIXEL_COUNT,
    MEDIUM_WIDTH_PX,
    THUMBNAIL_SHORT_EDGE_PX,
    type MediaSize,
} from '@pinfolk/contract';
import sharp, { type OutputInfo, type ResizeOptions, type Sharp } from 'sharp';
import { rgbaToThumbHash } from 'thumbhash';
import { ApiError } from '../../errors';
import type { ProcessedMedia, Rendition } from './processedMedia';

const FULL_QUALITY = 85;
const MEDIUM_QUALITY = 76;
const THUMBNAIL_QUALITY = 72;
/** Tried in order for a photo with so much detail that it exceeds `MAX_MEDIUM_BYTES`. */
const REDUCED_MEDIUM_QUALITIES = [60, 45, 30, 15];
/** With its page of JSON and an avatar, the first Feed card then transfers under 400 KB. */
const MAX_MEDIUM_BYTES = 300_000;
/** A thumbhash holds at most 7 frequencies per axis, so more pixels add only time. */
const THUMBHASH_EDGE_PX = 32;

// Each file is processed once, so the operation cache would only hold memory and open files.
sharp.cache(false);

interface Bitmap {
    data: Buffer;
    info: OutputInfo;
}

/** Every rendition is encoded from decoded pixels, so nothing else of the source file survives. */
export async function processPhoto(sourcePath: string): Promise<ProcessedMedia> {
    const bitmap = await decodePhoto(sourcePath);
    const [full, medium, { thumbnail, thumbhash }] = await Promise.all([
        encodeRendition(bitmap, 'full', FULL_QUALITY),
        createMedium(bitmap),
        createThumbnail(bitmap),
    ]);
    return {
        attributes: {
            type: 'photo',
            width: bitmap.info.width,
            height: bitmap.info.height,
            durationMs: null,
            trimStartMs: null,
            trimEndMs: null,
            sourceOffsetMs: null,
            thumbhash,
        },
        renditions: [full, medium, thumbnail],
    };
}

/** Returns upright, opaque sRGB pixels. */
async function decodePhoto(path: string): Promise<Bitmap> {
    // Some phones write JPEGs with harmless defects, which the default of `warning` would refuse.
    const image = sharp(path, { autoOrient: true, failOn: 'error', limitInputPixels: false });
    const { width, height } = await image.metadata().catch(throwUndecodableError);
    if (width * height > MAX_PHOTO_PIXEL_COUNT) {
        throw new ApiError(
            'media_too_large',
            `photo (${width}x${height}) exceeds ${MAX_PHOTO_PIXEL_COUNT} pixels`,
        );
    }
    return image
        .resize(MAX_PHOTO_EDGE_PX, MAX_PHOTO_EDGE_PX, { fit: 'inside', withoutEnlargement: true })
        .flatten({ background: 'white' })
        .raw()
        .toBuffer({ resolveWithObject: true })
        .catch(throwUndecodableError);
}

function throwUndecodableError(cause: unknown): never {
    throw new ApiError('media_invalid', 'photo is truncated or corrupt', { cause });
}

async function createMedium(source: Bitmap): Promise<Rendition> {
    const bitmap = await resizeBitmap(source, { width: MEDIUM_WIDTH_PX });
    let rendition = await encodeRendition(bitmap, 'medium', MEDIUM_QUALITY);
    for (const quality of REDUCED_MEDIUM_QUALITIES) {
        if (rendition.byteLength <= MAX_MEDIUM_BYTES) break;
        rendition = await encodeRendition(bitmap, 'medium', quality);
    }
    return rendition;
}

async function createThumbnail(
    source: Bitmap,
): Promise<{ thumbnail: Rendition; thumbhash: string }> {
    const edgePx = THUMBNAIL_SHORT_EDGE_PX;
    const bitmap = await resizeBitmap(source, { width: edgePx, height: edgePx, fit: 'outside' });
    const [thumbnail, thumbhash] = await Promise.all([
        encodeRendition(bitmap, 'thumbnail', THUMBNAIL_QUALITY),
        computeThumbhash(bitmap),
    ]);
    return { thumbnail, thumbhash };
}

async function computeThumbhash(bitmap: Bitmap): Promise<string> {
    const { data, info } = await openBitmap(bitmap)
        .resize(THUMBHASH_EDGE_PX, THUMBHASH_EDGE_PX, { fit: 'inside' })
        .ensureAlpha()
        .toBuffer({ resolveWithObject: true });
    return Buffer.from(rgbaToThumbHash(info.width, info.height, data)).toString('base64');
}

function openBitmap({ data, info: { width, height, channels } }: Bitmap): Sharp {
    return sharp(data, { raw: { width, height, channels } });
}

function resizeBitmap(bitmap: Bitmap, options: ResizeOptions): Promise<Bitmap> {
    return openBitmap(bitmap)
        .resize({ ...options, withoutEnlargement: true })
        .toBuffer({ resolveWithObject: true });
}

async function encodeRendition(
    bitmap: Bitmap,
    size: MediaSize,
    quality: number,
): Promise<Rendition> {
    const jpeg = await openBitmap(bitmap).jpeg({ quality }).toBuffer();
    return { size, byteLength: jpeg.length, openBody: () => Readable.from(jpeg) };
}
