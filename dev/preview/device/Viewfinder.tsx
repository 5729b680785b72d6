import type { ReactElement } from 'react';
import type { CameraFacing } from '@/device/camera';
import { cameraMediaUris } from './cameraMedia';

const MAX_MAGNIFICATION = 5;

interface ViewfinderProps {
    testId: string;
    facing: CameraFacing;
    zoom: number;
    isTorchOn: boolean;
}

export function Viewfinder({ testId, facing, zoom, isTorchOn }: ViewfinderProps): ReactElement {
    return (
        <div data-testid={testId} style={{ position: 'absolute', inset: 0, overflow: 'hidden' }}>
            <div
                style={{
                    height: '100%',
                    background: `url(${cameraMediaUris[facing]}) center / cover`,
                    filter: isTorchOn ? 'brightness(1.3)' : undefined,
                    transform: `scale(${1 + zoom * (MAX_MAGNIFICATION - 1)})`,
                }}
            />
        </div>
    );
}
