import { createRequire } from 'node:module';

export const EXPO_CLI_PATH = createRequire(import.meta.url).resolve('expo/bin/cli');

/** Lets the Expo CLI work without a network. */
export const EXPO_ENVIRONMENT = {
    ...process.env,
    EXPO_OFFLINE: '1',
    EXPO_NO_TELEMETRY: '1',
    // Skips the download of React Native DevTools.
    EXPO_UNSTABLE_HEADLESS: '1',
    BROWSER: 'none',
};
