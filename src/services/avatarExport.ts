import type { LocalMedia } from '@/device/localMedia';
import { exportPhoto } from './photoExport';

const AVATAR_EDGE_PX = 512;

/** Writes the central square of a photo to a temporary JPEG, and resolves with its URI. */
export async function exportAvatar({ uri, width, height }: LocalMedia): Promise<string> {
    const edge = Math.min(width, height);
    const crop = {
        x: Math.floor((width - edge) / 2),
        y: Math.floor((height - edge) / 2),
        width: edge,
        height: edge,
    };
    return (await exportPhoto(uri, { rotation: 0, crop }, AVATAR_EDGE_PX)).uri;
}
