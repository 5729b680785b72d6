import { useCallback, useEffect, useState } from 'react';
import { AppState } from 'react-native';
import type { DevicePermission, PermissionStatus } from '@/device/permission';

export interface PermissionState {
    /** null until the first reading. */
    status: PermissionStatus | null;
    request(): Promise<PermissionStatus>;
}

/** Reads the status again whenever the app becomes active, as it does on return from Settings. */
export function usePermission(permission: DevicePermission): PermissionState {
    const [status, setStatus] = useState<PermissionStatus | null>(null);

    useEffect(() => {
        void permission.getStatus().then(setStatus);
        const subscription = AppState.addEventListener('change', (appState) => {
            if (appState === 'active') void permission.getStatus().then(setStatus);
        });
        return () => subscription.remove();
    }, [permission]);

    const request = useCallback(async () => {
        const requestedStatus = await permission.request();
        setStatus(requestedStatus);
        return requestedStatus;
    }, [permission]);

    return { status, request };
}
