import { act } from '@testing-library/react-native';
import { createRef, useEffect, useEffectEvent, useImperativeHandle } from 'react';
import { View } from 'react-native';
import type { CameraService, CameraViewProps, QrScannerViewProps } from '@/device/camera';
import { createLocalPhoto, createLocalVideo } from './localMedia';
import { createFakePermission } from './permission';

export function createFakeCamera() {
    const viewProps = createRef<CameraViewProps>();
    const scannerProps = createRef<QrScannerViewProps>();
    let resolveRecording: (() => void) | undefined;

    const handle = {
        takePhoto: jest.fn(() => createLocalPhoto()),
        recordVideo: jest.fn(async () => {
            await new Promise<void>((resolve) => (resolveRecording = resolve));
            return (await createLocalVideo()).uri;
        }),
        /** A test calls this to simulate that the recording reached `maxDurationMs`. */
        stopRecording: () => resolveRecording?.(),
    };

    function CameraView({ ref, ...props }: CameraViewProps) {
        const reportReady = useEffectEvent(props.onReady);
        useImperativeHandle(ref, () => handle);
        useImperativeHandle(viewProps, () => ({ ref, ...props }));
        useEffect(() => reportReady(), [props.mode]);
        useEffect(() => handle.stopRecording, []);
        return <View testID="camera-view" />;
    }

    function QrScannerView(props: QrScannerViewProps) {
        useImperativeHandle(scannerProps, () => props);
        return <View testID="qr-scanner-view" />;
    }

    const service = {
        permission: createFakePermission(),
        microphonePermission: createFakePermission(),
        CameraView,
        QrScannerView,
        scanQrImage: jest.fn(async (): Promise<string | null> => null),
    } satisfies CameraService;

    return {
        ...service,
        ...handle,
        /** Returns null while no CameraView is mounted. */
        getViewProps: () => viewProps.current,
        getScannerProps: () => scannerProps.current,
        /** Emits one scan event, as for one frame that shows a QR code. */
        emitQrScan(payload: string) {
            if (!scannerProps.current) throw new Error('no QrScannerView is mounted');
            act(() => void scannerProps.current?.onScan(payload));
        },
    };
}
