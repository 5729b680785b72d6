import { MAX_PHOTO_EDGE_PX } from '@pinfolk/contract';
import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import type { LocalPhoto } from '@/device/localMedia';
import type { PhotoEdits } from '@/lib/mediaEdits';

const JPEG_QUALITY = 0.9;

/** Writes an edited photo to a temporary JPEG without metadata. It is never upscaled. */
export async function exportPhoto(
    sourceUri: string,
    { rotation, crop }: PhotoEdits,
    maxEdgePx: number = MAX_PHOTO_EDGE_PX,
): Promise<LocalPhoto> {
    const context = ImageManipulator.manipulate(sourceUri);
    try {
        if (rotation !== 0) context.rotate(rotation);
        context.crop({ originX: crop.x, originY: crop.y, width: crop.width, height: crop.height });
        if (Math.max(crop.width, crop.height) > maxEdgePx) {
            context.resize(
                crop.width >= crop.height ? { width: maxEdgePx } : { height: maxEdgePx },
            );
        }
        const image = await context.renderAsync();
        const { uri, width, height } = await image
            .saveAsync({ format: SaveFormat.JPEG, compress: JPEG_QUALITY })
            .finally(() => image.release());
        return { type: 'photo', uri, width, height };
    } finally {
        context.release();
    }
}
