import { clamp } from './clamp';
import type { Point } from './cropDrag';
import type { Size } from './mediaEdits';

const MAX_SCALE = 5;

/** Coordinates are in points from the center of the viewport. */
export interface PhotoTransform extends Point {
    scale: number;
}

export const IDENTITY_TRANSFORM: PhotoTransform = { scale: 1, x: 0, y: 0 };

/** Multiplies the scale by `factor`, keeping the part of the photo under `focalPoint` in place. */
export function scaleTransform(
    transform: PhotoTransform,
    factor: number,
    focalPoint: Point,
): PhotoTransform {
    'worklet';
    const scale = clamp(transform.scale * factor, 1, MAX_SCALE);
    const ratio = scale / transform.scale;
    return {
        scale,
        x: focalPoint.x + (transform.x - focalPoint.x) * ratio,
        y: focalPoint.y + (transform.y - focalPoint.y) * ratio,
    };
}

/** Centers the photo along an axis where it fits, and otherwise keeps its edges outside `bounds`. */
export function clampTransform(
    { scale, x, y }: PhotoTransform,
    photoSize: Size,
    bounds: Size,
): PhotoTransform {
    'worklet';
    const maxX = Math.max(0, photoSize.width * scale - bounds.width) / 2;
    const maxY = Math.max(0, photoSize.height * scale - bounds.height) / 2;
    return { scale, x: clamp(x, -maxX, maxX), y: clamp(y, -maxY, maxY) };
}
