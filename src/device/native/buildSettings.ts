import Constants from 'expo-constants';
import { Platform } from 'react-native';

const DEVELOPMENT_API_PORT = 3000;

/** What app.config.ts passes in `extra`. */
export interface ConfigExtra {
    apiUrl?: string;
    hasFirebase: boolean;
    hasMapsKey: { ios: boolean; android: boolean };
}

interface BuildSettings {
    apiUrl: string;
    hasFirebase: boolean;
    hasMapsKey: boolean;
}

function resolveApiUrl(configuredUrl: string | undefined): string {
    // app.config.ts checks this too, but cannot tell that a build from Xcode is for release.
    if (!__DEV__ && !configuredUrl?.startsWith('https://')) {
        throw new Error(`API_URL (${configuredUrl}) must be an https:// URL in a release build`);
    }
    if (configuredUrl) return configuredUrl;

    const metroHost = Constants.expoConfig?.hostUri;
    if (!metroHost) throw new Error('API_URL is not set, and the app was not loaded from Metro');
    return `http://${new URL(`http://${metroHost}`).hostname}:${DEVELOPMENT_API_PORT}`;
}

export function readBuildSettings(): BuildSettings {
    const { apiUrl, hasFirebase, hasMapsKey } = Constants.expoConfig?.extra as ConfigExtra;
    return {
        apiUrl: resolveApiUrl(apiUrl),
        hasFirebase,
        hasMapsKey: Platform.OS === 'ios' ? hasMapsKey.ios : hasMapsKey.android,
    };
}
