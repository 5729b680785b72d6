import { clamp } from './clamp';
import type { PhotoEdits, Rectangle, Rotation, Size } from './mediaEdits';

/** Width divided by height; null for a free crop. */
export type CropRatio = number | null;

export const CROP_RATIOS: { label: string; ratio: CropRatio }[] = [
    { label: 'Free', ratio: null },
    { label: '1:1', ratio: 1 },
    { label: '4:5', ratio: 4 / 5 },
    { label: '16:9', ratio: 16 / 9 },
];

/** The edits that leave a photo as it is. */
export function createPhotoEdits({ width, height }: Size): PhotoEdits {
    return { rotation: 0, crop: { x: 0, y: 0, width, height } };
}

export function rotateSize({ width, height }: Size, rotation: Rotation): Size {
    return rotation % 180 === 0 ? { width, height } : { width: height, height: width };
}

/** The largest size with the proportions of `size` that fits within `bounds`. */
export function fitSize(size: Size, bounds: Size): Size {
    const scale = Math.min(bounds.width / size.width, bounds.height / size.height);
    return { width: size.width * scale, height: size.height * scale };
}

/** Rounds a crop to pixels and moves it inside the image. Android's export throws otherwise. */
export function clampCrop(crop: Rectangle, imageSize: Size): Rectangle {
    'worklet';
    const width = clamp(Math.round(crop.width), 1, imageSize.width);
    const height = clamp(Math.round(crop.height), 1, imageSize.height);
    return {
        x: clamp(Math.round(crop.x), 0, imageSize.width - width),
        y: clamp(Math.round(crop.y), 0, imageSize.height - height),
        width,
        height,
    };
}

/** Allows for the rounding of both edges to pixels. */
function hasRatio({ width, height }: Size, ratio: number): boolean {
    return Math.abs(width - height * ratio) <= (1 + ratio) / 2;
}

/** The largest crop of `ratio` around the center of `crop`. A crop of that ratio is unchanged. */
export function applyCropRatio(crop: Rectangle, ratio: CropRatio, imageSize: Size): Rectangle {
    if (ratio === null || hasRatio(crop, ratio)) return crop;
    const { width, height } = fitSize({ width: ratio, height: 1 }, imageSize);
    const x = crop.x + (crop.width - width) / 2;
    const y = crop.y + (crop.height - height) / 2;
    return clampCrop({ x, y, width, height }, imageSize);
}

/** Rotates by 90° clockwise. The crop keeps its pixels, unless that would break `ratio`. */
export function rotatePhotoEdits(edits: PhotoEdits, ratio: CropRatio, photoSize: Size): PhotoEdits {
    const { x, y, width, height } = edits.crop;
    const rotation = ((edits.rotation + 90) % 360) as Rotation;
    const imageSize = rotateSize(photoSize, rotation);
    const rotatedCrop = { x: imageSize.width - y - height, y: x, width: height, height: width };
    return { rotation, crop: applyCropRatio(rotatedCrop, ratio, imageSize) };
}
