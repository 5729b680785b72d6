import {
    MEDIUM_WIDTH_PX,
    THUMBNAIL_SHORT_EDGE_PX,
    type MediaItem,
    type MediaSize,
    type Post,
} from '@pinfolk/contract';
import type { Size } from './mediaEdits';

/** A photo looks no sharper above this density, and costs up to four times the bytes. */
const MAX_PIXEL_RATIO = 2;

/** The key of the photo itself, or of a video's poster. */
export function getImageKey(item: MediaItem): string {
    return item.posterKey ?? item.key;
}

/** The smallest stored size that is sharp when the whole photo is drawn at `displaySize` points. */
export function selectMediaSize(displaySize: Size, pixelRatio: number): MediaSize {
    const density = Math.min(pixelRatio, MAX_PIXEL_RATIO);
    const shortEdge = Math.min(displaySize.width, displaySize.height);
    if (shortEdge * density <= THUMBNAIL_SHORT_EDGE_PX) return 'thumbnail';
    return displaySize.width * density <= MEDIUM_WIDTH_PX ? 'medium' : 'full';
}

/** `Photo 2 of 3 by Maya Okafor`, for screen readers. */
export function describeMediaItem({ media, author }: Post, index: number): string {
    const type = media[index]?.type === 'video' ? 'Video' : 'Photo';
    const position = media.length > 1 ? ` ${index + 1} of ${media.length}` : '';
    return `${type}${position} by ${author.displayName}`;
}
