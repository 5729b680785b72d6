import { TextInput } from 'react-native';
import type { DeviceServices } from '@/device/deviceServices';
import type { ConfirmOptions } from '@/device/system';
import { testApi } from '../../support/testApi';
import { createFakeCamera } from './camera';
import { createFakeFiles } from './files';
import { createFakeGallery } from './gallery';
import { createFakeMap } from './map';
import { createFakeNetwork } from './network';
import { createFakePermission } from './permission';
import { createFakeVideo } from './video';

const LISBON_COORDINATES = { lat: 38.713912, lon: -9.133456 };

function createFakeSecureStorage() {
    const items = new Map<string, string>();
    return {
        items,
        getItem: async (key: string) => items.get(key) ?? null,
        setItem: async (key: string, value: string) => void items.set(key, value),
        removeItem: async (key: string) => void items.delete(key),
    };
}

/** A device that is online, in Lisbon, grants every permission and confirms every dialog. */
export function createFakeDevice() {
    const network = createFakeNetwork();
    const services = {
        apiUrl: testApi.url,
        fetch: network.fetch,
        camera: createFakeCamera(),
        gallery: createFakeGallery(),
        video: createFakeVideo(),
        files: createFakeFiles(network.fetch),
        location: {
            permission: createFakePermission(),
            getCurrentCoordinates: jest.fn(async () => LISBON_COORDINATES),
        },
        map: createFakeMap(),
        secureStorage: createFakeSecureStorage(),
        sharing: { shareText: jest.fn(async () => {}), shareFile: jest.fn(async () => {}) },
        dialogs: { confirm: jest.fn(async (_options: ConfirmOptions) => true) },
        crashReporter: { recordError: jest.fn() },
        SheetTextInput: TextInput,
        openSystemSettings: jest.fn(async () => {}),
        overrideColorScheme: jest.fn(),
    } satisfies DeviceServices;
    return { ...services, network };
}

export type FakeDevice = ReturnType<typeof createFakeDevice>;
