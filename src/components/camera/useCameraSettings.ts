import { useState } from 'react';
import { useServices } from '@/contexts/ServicesContext';
import type { CameraFacing, CameraMode, FlashMode } from '@/device/camera';
import { usePermission } from '@/hooks/usePermission';

const NEXT_FLASH_MODES: Record<FlashMode, FlashMode> = { off: 'on', on: 'auto', auto: 'off' };

export interface CameraSettings {
    mode: CameraMode;
    facing: CameraFacing;
    /** In video mode, the state of the torch. */
    flash: FlashMode;
    /** False for a video from the front camera, which has no torch. */
    isFlashAvailable: boolean;
    zoom: number;
    isMuted: boolean;
    selectMode(mode: CameraMode): Promise<void>;
    flipCamera(): void;
    cycleFlash(): void;
    setZoom(zoom: number): void;
}

export function useCameraSettings(): CameraSettings {
    const microphonePermission = usePermission(useServices().device.camera.microphonePermission);
    const [mode, setMode] = useState<CameraMode>('photo');
    const [facing, setFacing] = useState<CameraFacing>('back');
    const [photoFlash, setPhotoFlash] = useState<FlashMode>('off');
    const [torch, setTorch] = useState<'off' | 'on'>('off');
    const [zoom, setZoom] = useState(0);

    return {
        mode,
        facing,
        flash: mode === 'photo' ? photoFlash : torch,
        isFlashAvailable: mode === 'photo' || facing === 'back',
        zoom,
        isMuted: microphonePermission.status !== 'granted',
        async selectMode(selectedMode) {
            // iOS attaches the microphone as video mode starts, so the answer must come first.
            if (selectedMode === 'video') await microphonePermission.request();
            setMode(selectedMode);
        },
        flipCamera() {
            setFacing(facing === 'back' ? 'front' : 'back');
            setTorch('off');
            setZoom(0);
        },
        cycleFlash() {
            if (mode === 'photo') setPhotoFlash(NEXT_FLASH_MODES[photoFlash]);
            else setTorch(torch === 'on' ? 'off' : 'on');
        },
        setZoom,
    };
}
