import { Asset } from 'expo-asset';
import type { CameraFacing } from '@/device/camera';
import { fetchBlob } from './blobs';

type CameraMediaName = CameraFacing | 'recording';

const ASSET_MODULES: Record<CameraMediaName, number> = {
    back: require('../../seed/media/casa-mila.jpg'),
    front: require('../../seed/media/spaniels.jpg'),
    recording: require('../../seed/media/casa-mila.mp4'),
};

/** Object URLs of what each camera shows, and of the clip that every recording yields. */
export const cameraMediaUris: Record<CameraMediaName, string> = {
    back: '',
    front: '',
    recording: '',
};

/** Runs before the app mounts, so that the camera also works offline. */
export async function loadCameraMedia(): Promise<void> {
    for (const name of Object.keys(ASSET_MODULES) as CameraMediaName[]) {
        const blob = await fetchBlob(Asset.fromModule(ASSET_MODULES[name]).uri);
        cameraMediaUris[name] = URL.createObjectURL(blob);
    }
}
