import type { PermissionResponse } from 'expo';
import type { DevicePermission } from '../permission';

type PermissionCall = () => Promise<Pick<PermissionResponse, 'granted' | 'canAskAgain'>>;

/** Limited photo access and approximate location both count as granted. */
export function createPermission(
    getPermission: PermissionCall,
    requestPermission: PermissionCall,
): DevicePermission {
    return {
        async getStatus() {
            // Android reports an expired "Only this time" grant as denied, yet prompts again.
            const { granted, canAskAgain } = await getPermission();
            if (granted) return 'granted';
            return canAskAgain ? 'undetermined' : 'denied';
        },
        async request() {
            return (await requestPermission()).granted ? 'granted' : 'denied';
        },
    };
}
