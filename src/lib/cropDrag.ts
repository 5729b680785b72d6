import { clamp } from './clamp';
import { clampCrop, type CropRatio } from './cropGeometry';
import type { Rectangle, Size } from './mediaEdits';

/** The shortest edge of a crop, as a fraction of the image's short edge. */
const MIN_EDGE_FRACTION = 0.15;
/** How far from an edge of the frame a touch still takes that edge, in points. */
const HANDLE_HIT_SLOP = 28;

export interface Point {
    x: number;
    y: number;
}

/** -1 is the left or top edge, 1 the right or bottom edge, and 0 neither. */
type Edge = -1 | 0 | 1;

/** The edge that a drag moves on each axis. With neither, the drag moves the whole crop. */
export interface CropHandle {
    x: Edge;
    y: Edge;
}

interface CropConstraints {
    /** The size of the rotated photo. */
    imageSize: Size;
    ratio: CropRatio;
}

function findEdge(offset: number, length: number): Edge | null {
    'worklet';
    if (offset < -HANDLE_HIT_SLOP || offset > length + HANDLE_HIT_SLOP) return null;
    // The middle third of a small frame stays available for moving it.
    const innerHitSlop = Math.min(HANDLE_HIT_SLOP, length / 3);
    if (offset < innerHitSlop) return -1;
    return offset > length - innerHitSlop ? 1 : 0;
}

/** `frame` and `touch` are in points. Returns null for a touch away from the frame. */
export function findCropHandle(frame: Rectangle, touch: Point): CropHandle | null {
    'worklet';
    const x = findEdge(touch.x - frame.x, frame.width);
    const y = findEdge(touch.y - frame.y, frame.height);
    return x === null || y === null ? null : { x, y };
}

function getMinEdgeLength(imageSize: Size): number {
    'worklet';
    return Math.ceil(Math.min(imageSize.width, imageSize.height) * MIN_EDGE_FRACTION);
}

/** The length that a span reaches when `edge` is dragged to the border of the image. */
function getMaxLength(start: number, length: number, edge: Edge, imageLength: number): number {
    'worklet';
    if (edge === 0) return imageLength;
    return edge === 1 ? imageLength - start : start + length;
}

function clampRatioSize(width: number, ratio: number, minEdgeLength: number, maxSize: Size): Size {
    'worklet';
    const minWidth = minEdgeLength * Math.max(1, ratio);
    const clampedWidth = clamp(width, minWidth, Math.min(maxSize.width, maxSize.height * ratio));
    return { width: clampedWidth, height: clampedWidth / ratio };
}

/** Resizes a crop around the edges opposite to `handle`, or its center on an axis without one. */
function resizeCrop(crop: Rectangle, size: Size, handle: CropHandle, imageSize: Size): Rectangle {
    'worklet';
    const width = Math.round(size.width);
    const height = Math.round(size.height);
    const x = crop.x + ((crop.width - width) * (1 - handle.x)) / 2;
    const y = crop.y + ((crop.height - height) * (1 - handle.y)) / 2;
    return clampCrop({ x, y, width, height }, imageSize);
}

export function moveCrop(crop: Rectangle, translation: Point, imageSize: Size): Rectangle {
    'worklet';
    return clampCrop({ ...crop, x: crop.x + translation.x, y: crop.y + translation.y }, imageSize);
}

/** `translation` is in image pixels, measured from where the drag began on `crop`. */
export function dragCrop(
    crop: Rectangle,
    handle: CropHandle,
    translation: Point,
    { imageSize, ratio }: CropConstraints,
): Rectangle {
    'worklet';
    if (handle.x === 0 && handle.y === 0) return moveCrop(crop, translation, imageSize);

    const width = crop.width + handle.x * translation.x;
    const height = crop.height + handle.y * translation.y;
    const minEdgeLength = getMinEdgeLength(imageSize);
    const maxSize = {
        width: getMaxLength(crop.x, crop.width, handle.x, imageSize.width),
        height: getMaxLength(crop.y, crop.height, handle.y, imageSize.height),
    };

    if (ratio === null) {
        const freeSize = {
            width: clamp(width, minEdgeLength, maxSize.width),
            height: clamp(height, minEdgeLength, maxSize.height),
        };
        return resizeCrop(crop, freeSize, handle, imageSize);
    }

    // Each dragged edge implies a width; a corner takes the mean of its two.
    const xWeight = Math.abs(handle.x);
    const yWeight = Math.abs(handle.y);
    const meanWidth = (xWeight * width + yWeight * height * ratio) / (xWeight + yWeight);
    const size = clampRatioSize(meanWidth, ratio, minEdgeLength, maxSize);
    return resizeCrop(crop, size, handle, imageSize);
}

/** Resizes a crop around its center and keeps its proportions. */
export function scaleCrop(
    crop: Rectangle,
    factor: number,
    { imageSize, ratio }: CropConstraints,
): Rectangle {
    const size = clampRatioSize(
        crop.width * factor,
        ratio ?? crop.width / crop.height,
        getMinEdgeLength(imageSize),
        imageSize,
    );
    return resizeCrop(crop, size, { x: 0, y: 0 }, imageSize);
}
