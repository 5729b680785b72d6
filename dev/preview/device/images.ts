import jsQR from 'jsqr';
import type { LocalPhoto } from '@/device/localMedia';
import { createTemporaryFile } from './blobs';

export function drawToCanvas(bitmap: ImageBitmap): OffscreenCanvasRenderingContext2D {
    const context = new OffscreenCanvas(bitmap.width, bitmap.height).getContext('2d');
    if (!context) throw new Error('OffscreenCanvas has no 2d context');
    context.drawImage(bitmap, 0, 0);
    return context;
}

export async function createLocalPhoto(image: Blob): Promise<LocalPhoto> {
    const { width, height } = await createImageBitmap(image);
    return { type: 'photo', uri: createTemporaryFile(image), width, height };
}

/** Resolves with null if `image` shows no QR code. */
export async function decodeQrCode(image: Blob): Promise<string | null> {
    const bitmap = await createImageBitmap(image);
    const { data } = drawToCanvas(bitmap).getImageData(0, 0, bitmap.width, bitmap.height);
    return jsQR(data, bitmap.width, bitmap.height)?.data ?? null;
}
