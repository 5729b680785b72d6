import type { DevicePermission, PermissionStatus } from '@/device/permission';
import { updateSettings, useSettings, type PermissionName } from '../settings';
import { dialogs } from './dialogs';

export const PERMISSION_LABELS: Record<PermissionName, string> = {
    camera: 'Camera',
    microphone: 'Microphone',
    gallery: 'Photos',
    location: 'Location',
};

export function getPermissionStatus(name: PermissionName): PermissionStatus {
    return useSettings.getState().permissions[name];
}

export function setPermission(name: PermissionName, isGranted: boolean): void {
    updateSettings({ permissions: { [name]: isGranted ? 'granted' : 'denied' } });
}

async function requestPermission(name: PermissionName): Promise<PermissionStatus> {
    if (getPermissionStatus(name) === 'undetermined') {
        const isGranted = await dialogs.confirm({
            title: `“Pinfolk” Would Like to Access Your ${PERMISSION_LABELS[name]}`,
            message: 'The preview simulates this permission.',
            confirmLabel: 'Allow',
            cancelLabel: 'Don’t Allow',
        });
        setPermission(name, isGranted);
    }
    return getPermissionStatus(name);
}

export function createPermission(name: PermissionName): DevicePermission {
    return {
        getStatus: async () => getPermissionStatus(name),
        request: () => requestPermission(name),
    };
}
