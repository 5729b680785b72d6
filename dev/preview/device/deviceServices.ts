import { TextInput } from 'react-native';
import type { DeviceServices } from '@/device/deviceServices';
import { API_PORT } from '../../ports';
import { useSettings } from '../settings';
import { camera } from './camera';
import { dialogs } from './dialogs';
import { files } from './files';
import { gallery } from './gallery';
import { locationService } from './location';
import { MapMarker } from './map/MapMarker';
import { MapView } from './map/MapView';
import { secureStorage } from './secureStorage';
import { sharing } from './sharing';
import { openSystemSettings } from './systemSettings';
import { video } from './video';

export function createPreviewDeviceServices(): DeviceServices {
    const { apiUrl, isMapAvailable } = useSettings.getState();
    return {
        apiUrl: apiUrl ?? `http://${location.hostname}:${API_PORT}`,
        fetch: window.fetch.bind(window),
        camera,
        gallery,
        video,
        files,
        location: locationService,
        map: { isAvailable: isMapAvailable, MapView, MapMarker },
        secureStorage,
        sharing,
        dialogs,
        crashReporter: { recordError: (error) => console.error(error) },
        SheetTextInput: TextInput,
        openSystemSettings,
        overrideColorScheme: (colorScheme) => {
            document.body.style.setProperty('--color-scheme', colorScheme);
        },
    };
}
