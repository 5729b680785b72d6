import type { CameraService } from '@/device/camera';
import { fetchBlob } from './blobs';
import { CameraView } from './CameraView';
import { decodeQrCode } from './images';
import { createPermission } from './permissions';
import { QrScannerView } from './QrScannerView';

export const camera: CameraService = {
    permission: createPermission('camera'),
    microphonePermission: createPermission('microphone'),
    CameraView,
    QrScannerView,
    scanQrImage: async (uri) => decodeQrCode(await fetchBlob(uri)),
};
