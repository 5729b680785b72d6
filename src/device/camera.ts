import type { ComponentType, Ref } from 'react';
import type { LocalPhoto } from './localMedia';
import type { DevicePermission } from './permission';

export type CameraMode = 'photo' | 'video';
export type CameraFacing = 'back' | 'front';
export type FlashMode = 'off' | 'on' | 'auto';

/** Usable only after `onReady`, which fires again after each change of `mode`. */
export interface CameraHandle {
    takePhoto(): Promise<LocalPhoto>;
    /** Resolves with the file's URI after `stopRecording`, or when `maxDurationMs` is reached. */
    recordVideo(options: { maxDurationMs: number }): Promise<string>;
    stopRecording(): void;
}

export interface CameraViewProps {
    ref: Ref<CameraHandle>;
    mode: CameraMode;
    facing: CameraFacing;
    /** In video mode, `on` lights the torch and `auto` acts as `off`. */
    flash: FlashMode;
    /** From 0 (none) to 1 (the device's maximum). */
    zoom: number;
    /** Must be true unless the microphone permission is granted. */
    isMuted: boolean;
    onReady(): void;
    onError(error: Error): void;
}

export interface QrScannerViewProps {
    isTorchOn: boolean;
    /** Can fire on every frame that shows a code. */
    onScan(payload: string): void;
}

/** Both views fill their parent. Mount at most one, and only while its screen is active. */
export interface CameraService {
    permission: DevicePermission;
    microphonePermission: DevicePermission;
    CameraView: ComponentType<CameraViewProps>;
    QrScannerView: ComponentType<QrScannerViewProps>;
    /** Resolves with the payload of the QR code in an image, or null if it has none. */
    scanQrImage(uri: string): Promise<string | null>;
}
