import { useEffect, useEffectEvent, useImperativeHandle, useRef, type ReactElement } from 'react';
import type { CameraViewProps } from '@/device/camera';
import { useSettings } from '../settings';
import { createTemporaryFile, fetchBlob } from './blobs';
import { cameraMediaUris } from './cameraMedia';
import { createLocalPhoto } from './images';
import { Viewfinder } from './Viewfinder';

/** A phone's camera is never ready in the render that mounts it. */
const STARTUP_DELAY_MS = 50;

export function CameraView({
    ref,
    mode,
    facing,
    flash,
    zoom,
    onReady,
    onError,
}: CameraViewProps): ReactElement {
    const finishRecordingRef = useRef<() => void>(null);

    const reportStartup = useEffectEvent(() => {
        if (useSettings.getState().isCameraAvailable) onReady();
        else onError(new Error('The setting isCameraAvailable is false'));
    });

    useEffect(() => {
        const timer = setTimeout(() => reportStartup(), STARTUP_DELAY_MS);
        return () => {
            clearTimeout(timer);
            finishRecordingRef.current?.();
        };
    }, [mode]);

    useImperativeHandle(ref, () => ({
        takePhoto: async () => createLocalPhoto(await fetchBlob(cameraMediaUris[facing])),
        recordVideo: async ({ maxDurationMs }) => {
            await new Promise<void>((resolve) => {
                finishRecordingRef.current = resolve;
                setTimeout(resolve, maxDurationMs);
            });
            return createTemporaryFile(await fetchBlob(cameraMediaUris.recording));
        },
        stopRecording: () => finishRecordingRef.current?.(),
    }));

    const isTorchOn = mode === 'video' && flash === 'on';
    return <Viewfinder testId="camera-view" facing={facing} zoom={zoom} isTorchOn={isTorchOn} />;
}
