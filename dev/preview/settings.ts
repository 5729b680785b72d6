import type { Coordinates } from '@pinfolk/contract';
import { create } from 'zustand';
import { persist } from 'zustand/middleware';
import type { PermissionStatus } from '../../src/device/permission';

export type PermissionName = 'camera' | 'microphone' | 'gallery' | 'location';

/** The state of the simulated phone. */
interface Settings {
    /** null selects the API that `npm run dev` starts. */
    apiUrl: string | null;
    permissions: Record<PermissionName, PermissionStatus>;
    /** `disabled` rejects a position request; `unresponsive` never settles it. */
    location: Coordinates | 'disabled' | 'unresponsive';
    /** Read at launch. */
    isMapAvailable: boolean;
    /** When false, the camera view reports an error. */
    isCameraAvailable: boolean;
    /** Read at launch. */
    fontScale: number;
}

export type SettingsUpdate = Partial<Omit<Settings, 'permissions'>> & {
    permissions?: Partial<Settings['permissions']>;
};

const DEFAULT_SETTINGS: Settings = {
    apiUrl: null,
    permissions: {
        camera: 'undetermined',
        microphone: 'undetermined',
        gallery: 'undetermined',
        location: 'undetermined',
    },
    // Casa Milà in Barcelona, which the back camera shows.
    location: { lat: 41.395382, lon: 2.161961 },
    isMapAvailable: true,
    isCameraAvailable: true,
    fontScale: 1,
};

export const useSettings = create<Settings>()(
    persist(() => DEFAULT_SETTINGS, { name: 'preview.settings' }),
);

export function updateSettings(update: SettingsUpdate): void {
    useSettings.setState(({ permissions }) => ({
        ...update,
        permissions: { ...permissions, ...update.permissions },
    }));
}
