import type { ReactElement } from 'react';
import { EmptyState } from '@/components/ui/EmptyState';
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

    return (
        <EmptyState
            icon="camera-outline"
            title={isDenied ? 'Camera access is off' : 'Use your camera'}
            message={explanation}
            hasIllustration={props.hasIllustration}
            action={
                isDenied
                    ? { label: 'Open Settings', onPress: device.openSystemSettings }
                    : { label: 'Continue', onPress: permission.request }
            }
        />
    );
}
