// First import: it removes its options from the URL, which expo-router reads while it is imported.
import { launchOptions } from './launchOptions';

import '@expo/metro-runtime';
import { registerRootComponent } from 'expo';
import { saveSession } from '@/stores/sessionStorage';
import { exposePreviewControls } from './controls';
import { loadCameraMedia } from './device/cameraMedia';
import { loadDocumentFiles } from './device/files';
import { secureStorage } from './device/secureStorage';
import { PreviewRoot } from './PreviewRoot';
import { updateSettings, useSettings } from './settings';
import { overrideFontScale } from './system/fontScale';

async function startPreview(): Promise<void> {
    if (launchOptions.settings) updateSettings(launchOptions.settings);
    if (launchOptions.session) await saveSession(secureStorage, launchOptions.session);
    await Promise.all([loadDocumentFiles(), loadCameraMedia()]);
    overrideFontScale(useSettings.getState().fontScale);
    exposePreviewControls();
    registerRootComponent(PreviewRoot);
}

void startPreview();
