import type { LocalMedia } from './localMedia';
import type { DevicePermission } from './permission';

export interface PickMediaOptions {
    types: LocalMedia['type'][];
    /** At least 1. */
    selectionLimit: number;
}

export interface GalleryService {
    permission: DevicePermission;
    /** Resolves with copies in selection order, or `[]` on cancel. Rejects if an item is unreadable. */
    pickMedia(options: PickMediaOptions): Promise<LocalMedia[]>;
    saveMedia(uri: string): Promise<void>;
}
