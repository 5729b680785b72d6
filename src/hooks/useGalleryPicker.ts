import { useServices } from '@/contexts/ServicesContext';
import type { PickMediaOptions } from '@/device/gallery';
import type { LocalMedia } from '@/device/localMedia';
import { useShowToast } from './useShowToast';

interface GalleryPicker {
    /** Asks for the permission if needed. When it is denied, shows a link to Settings. */
    requestAccess(): Promise<boolean>;
    /** Resolves with `[]` on cancel, and on a refusal or failure, which it has explained. */
    pickMedia(options: PickMediaOptions): Promise<LocalMedia[]>;
}

export function useGalleryPicker(): GalleryPicker {
    const { gallery, openSystemSettings } = useServices().device;
    const showToast = useShowToast();

    async function requestAccess(): Promise<boolean> {
        if ((await gallery.permission.request()) === 'granted') return true;
        showToast({
            message: 'Gallery access is off.',
            action: { label: 'Open Settings', onPress: openSystemSettings },
        });
        return false;
    }

    async function pickMedia(options: PickMediaOptions): Promise<LocalMedia[]> {
        try {
            return (await requestAccess()) ? await gallery.pickMedia(options) : [];
        } catch {
            showToast({
                message: "Couldn't open that item. If it's stored in the cloud, download it first.",
                tone: 'error',
            });
            return [];
        }
    }

    return { requestAccess, pickMedia };
}
