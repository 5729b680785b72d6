import { BottomSheetTextInput } from '@gorhom/bottom-sheet';
import { Appearance, Linking } from 'react-native';
import type { DeviceServices } from '../deviceServices';
import { readBuildSettings } from './buildSettings';
import { camera } from './camera';
import { createCrashReporter } from './crashReporter';
import { dialogs } from './dialogs';
import { files } from './files';
import { gallery } from './gallery';
import { location } from './location';
import { MapMarker } from './MapMarker';
import { MapView } from './MapView';
import { secureStorage } from './secureStorage';
import { sharing } from './sharing';
import { video } from './video';

export function createNativeDeviceServices(): DeviceServices {
    const { apiUrl, hasMapsKey, hasFirebase } = readBuildSettings();
    return {
        apiUrl,
        fetch: globalThis.fetch,
        camera,
        gallery,
        video,
        files,
        location,
        map: { isAvailable: hasMapsKey, MapView, MapMarker },
        secureStorage,
        sharing,
        dialogs,
        crashReporter: createCrashReporter(hasFirebase),
        SheetTextInput: BottomSheetTextInput,
        openSystemSettings: () => Linking.openSettings(),
        overrideColorScheme: (colorScheme) =>
            Appearance.setColorScheme(colorScheme ?? 'unspecified'),
    };
}
