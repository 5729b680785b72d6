/** `denied` means that only the system settings can grant it; `undetermined` that `request` prompts. */
export type PermissionStatus = 'undetermined' | 'granted' | 'denied';

export interface DevicePermission {
    getStatus(): Promise<PermissionStatus>;
    /** Shows the system prompt where the system still allows one. A refusal resolves to `denied`. */
    request(): Promise<PermissionStatus>;
}
