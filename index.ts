import { registerRootComponent } from 'expo';
import { createElement } from 'react';
import { App } from '@/App';
import { createNativeDeviceServices } from '@/device/native/nativeDeviceServices';
import { installErrorHandlers } from '@/services/crashReporting';

const deviceServices = createNativeDeviceServices();

// A development build sends no reports (see firebase.json), and its error overlay needs messages.
if (!__DEV__) installErrorHandlers(deviceServices.crashReporter);

// Earlier launches leave behind data exports and, on iOS, a full copy of each picked video.
void deviceServices.files.deleteTemporaryFiles();

registerRootComponent(() => createElement(App, { deviceServices }));
