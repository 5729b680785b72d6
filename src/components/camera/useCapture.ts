import { MAX_MEDIA_ITEM_COUNT, MAX_TRIM_LENGTH_MS } from '@pinfolk/contract';
import * as Haptics from 'expo-haptics';
import { useEffect, useState, type RefObject } from 'react';
import { useServices } from '@/contexts/ServicesContext';
import type { CameraHandle, CameraMode } from '@/device/camera';
import type { LocalMedia } from '@/device/localMedia';
import { useAndroidBackHandler } from '@/hooks/useAndroidBackHandler';
import { useTrayItems } from '@/hooks/useDrafts';
import { useIsScreenActive } from '@/hooks/useIsScreenActive';
import { useShowToast } from '@/hooks/useShowToast';
import { ITEM_LIMIT_MESSAGE } from '@/services/drafts/composer';
import { readRecordingMetadata } from '@/services/recordingMetadata';

const FAILURE_MESSAGES = {
    photo: "Couldn't take the photo. Please try again.",
    video: "Couldn't record the video. Please try again.",
};

export interface Capture {
    status: 'idle' | 'takingPhoto' | 'recording' | 'importing';
    /** Stays true on an inactive screen until the capture ends, since unmounting would lose it. */
    isCameraNeeded: boolean;
    /** Takes a photo, or starts or stops a recording. */
    pressShutter(): Promise<void>;
}

/** Captures photos and videos into the tray. */
export function useCapture(cameraRef: RefObject<CameraHandle | null>, mode: CameraMode): Capture {
    const { composer, device } = useServices();
    const showToast = useShowToast();
    const isScreenActive = useIsScreenActive();
    const isTrayFull = useTrayItems().length >= MAX_MEDIA_ITEM_COUNT;
    const [status, setStatus] = useState<Capture['status']>('idle');
    const isRecording = status === 'recording';

    useAndroidBackHandler(() => cameraRef.current?.stopRecording(), isRecording);

    useEffect(() => {
        if (isRecording && !isScreenActive) cameraRef.current?.stopRecording();
    }, [cameraRef, isRecording, isScreenActive]);

    async function captureMedia(camera: CameraHandle): Promise<LocalMedia> {
        if (mode === 'photo') {
            setStatus('takingPhoto');
            const photo = await camera.takePhoto();
            setStatus('importing');
            return photo;
        }
        setStatus('recording');
        const uri = await camera.recordVideo({ maxDurationMs: MAX_TRIM_LENGTH_MS });
        setStatus('importing');
        return readRecordingMetadata(device.video, uri);
    }

    async function pressShutter(): Promise<void> {
        const camera = cameraRef.current;
        if (!camera || status === 'takingPhoto' || status === 'importing') return;
        if (isTrayFull && !isRecording) return showToast({ message: ITEM_LIMIT_MESSAGE });

        void Haptics.impactAsync(Haptics.ImpactFeedbackStyle.Light);
        if (isRecording) return camera.stopRecording();
        try {
            await composer.addMedia([await captureMedia(camera)]);
        } catch {
            showToast({ message: FAILURE_MESSAGES[mode], tone: 'error' });
        }
        setStatus('idle');
    }

    return {
        status,
        isCameraNeeded: isScreenActive || isRecording || status === 'takingPhoto',
        pressShutter,
    };
}
