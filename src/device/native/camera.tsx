import { MAX_MEDIA_BYTES } from '@pinfolk/contract';
import {
    Camera,
    CameraView as ExpoCameraView,
    scanFromURLAsync,
    type BarcodeScanningResult,
} from 'expo-camera';
import { useImperativeHandle, useRef, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import type { CameraService, CameraViewProps, QrScannerViewProps } from '../camera';
import { createPermission } from './permission';

const PHOTO_QUALITY = 0.95;
/** 60 MB for a minute of 1080p. */
const VIDEO_BITS_PER_SECOND = 8_000_000;

function CameraView({ ref, ...props }: CameraViewProps): ReactElement {
    const { mode, facing, flash, zoom, isMuted, onReady, onError } = props;
    const cameraRef = useRef<ExpoCameraView>(null);
    const isVideoMode = mode === 'video';

    useImperativeHandle(
        ref,
        () => ({
            async takePhoto() {
                const photo = await cameraRef.current?.takePictureAsync({ quality: PHOTO_QUALITY });
                if (!photo) throw new Error('takePictureAsync returned no file');
                return { type: 'photo', uri: photo.uri, width: photo.width, height: photo.height };
            },
            async recordVideo({ maxDurationMs }) {
                const video = await cameraRef.current?.recordAsync({
                    maxDuration: Math.floor(maxDurationMs / 1000),
                    maxFileSize: MAX_MEDIA_BYTES,
                    // H.264. iOS would choose HEVC, which some Android phones cannot decode.
                    codec: 'avc1',
                });
                if (!video) throw new Error('recordAsync returned no file');
                return video.uri;
            },
            stopRecording: () => cameraRef.current?.stopRecording(),
        }),
        [],
    );

    return (
        <ExpoCameraView
            // iOS reports readiness once per mount, and cannot record until the mode has applied.
            key={mode}
            ref={cameraRef}
            style={StyleSheet.absoluteFill}
            mode={isVideoMode ? 'video' : 'picture'}
            facing={facing}
            flash={isVideoMode ? 'off' : flash}
            enableTorch={isVideoMode && flash === 'on'}
            zoom={zoom}
            mute={isMuted}
            // The app dims the preview itself. On Android, this would flash the whole window white.
            animateShutter={false}
            videoQuality="1080p"
            videoBitrate={VIDEO_BITS_PER_SECOND}
            onCameraReady={onReady}
            onMountError={({ message }) => onError(new Error(message))}
        />
    );
}

/** On Android, `data` is a form for display, which can omit parts of the payload. */
function getPayload({ raw, data }: BarcodeScanningResult): string {
    return raw ?? data;
}

function QrScannerView({ isTorchOn, onScan }: QrScannerViewProps): ReactElement {
    return (
        <ExpoCameraView
            style={StyleSheet.absoluteFill}
            enableTorch={isTorchOn}
            barcodeScannerSettings={{ barcodeTypes: ['qr'] }}
            onBarcodeScanned={(result) => onScan(getPayload(result))}
        />
    );
}

export const camera: CameraService = {
    permission: createPermission(
        Camera.getCameraPermissionsAsync,
        Camera.requestCameraPermissionsAsync,
    ),
    microphonePermission: createPermission(
        Camera.getMicrophonePermissionsAsync,
        Camera.requestMicrophonePermissionsAsync,
    ),
    CameraView,
    QrScannerView,
    async scanQrImage(uri) {
        const [result] = await scanFromURLAsync(uri, ['qr']);
        return result ? getPayload(result) : null;
    },
};
