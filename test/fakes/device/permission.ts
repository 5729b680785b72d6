import type { DevicePermission, PermissionStatus } from '@/device/permission';

interface FakePermission extends DevicePermission {
    status: PermissionStatus;
    /** What the member chooses when `status` is `undetermined` and the system prompts. */
    promptAnswer: 'granted' | 'denied';
    promptCount: number;
}

export function createFakePermission() {
    const permission: FakePermission = {
        status: 'granted',
        promptAnswer: 'granted',
        promptCount: 0,
        getStatus: async () => permission.status,
        async request() {
            if (permission.status === 'undetermined') {
                permission.promptCount += 1;
                permission.status = permission.promptAnswer;
            }
            return permission.status;
        },
    };
    return permission;
}
