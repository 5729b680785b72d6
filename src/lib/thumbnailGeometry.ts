import { rotateSize } from './cropGeometry';
import type { PhotoEdits, Rectangle, Size } from './mediaEdits';

/**
 * Returns the frame of the unrotated photo such that, once it is rotated about its center, its
 * crop is centered on `bounds` and covers it.
 */
export function getThumbnailFrame(photoSize: Size, edits: PhotoEdits, bounds: Size): Rectangle {
    const { crop, rotation } = edits;
    const rotatedSize = rotateSize(photoSize, rotation);
    const scale = Math.max(bounds.width / crop.width, bounds.height / crop.height);
    const centerX = bounds.width / 2 + ((rotatedSize.width - crop.width) / 2 - crop.x) * scale;
    const centerY = bounds.height / 2 + ((rotatedSize.height - crop.height) / 2 - crop.y) * scale;
    const width = photoSize.width * scale;
    const height = photoSize.height * scale;
    return { x: centerX - width / 2, y: centerY - height / 2, width, height };
}
