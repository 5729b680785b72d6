import type { ReactElement } from 'react';
import { EmptyState } from '@/components/ui/EmptyState';
import { MAX_CONTROL_FONT_SCALE } from '@/constants/typography';
import { useServices } from '@/contexts/ServicesContext';
import type { PermissionState } from '@/hooks/usePermission';

interface CameraPermissionStateProps {
    permission: PermissionState;
    /** Says why this screen needs the camera, and what works without it. */
    explanation: string;
    hasIllustration?: boolean;
}

/** Stands in for a camera preview while the permission is undetermined or denied. */
export function CameraPermissionState(props: CameraPermissionStateProps): ReactElement {
    const { permission, explanation } = props;
    const { device } = useServices();
    const isDenied = permission.status === 'denied';
    const action = isDenied
        ? { label: 'Open Settings', onPress: device.openSystemSettings }
        : { label: 'Continue', onPress: permission.request };

    return (
        <EmptyState
            icon="camera-outline"
            title={isDenied ? 'Camera access is off' : 'Use your camera'}
            message={explanation}
            hasIllustration={props.hasIllustration}
            action={{ ...action, maxFontScale: MAX_CONTROL_FONT_SCALE }}
        />
    );
}
