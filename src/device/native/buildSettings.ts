import Constants from 'expo-constants';
import { Platform } from 'react-native';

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

/** A development build gets its settings from Metro at launch; a release build embeds them. */
export function readBuildSettings(): BuildSettings {
    const { apiUrl, hasFirebase, hasMapsKey } = Constants.expoConfig?.extra as ConfigExtra;
    if (!apiUrl) throw new Error('API_URL is not set: start Metro with `npm run dev`, or use .env');
    // app.config.ts checks this too, but cannot tell that a build from Xcode is for release.
    if (!__DEV__ && !apiUrl.startsWith('https://')) {
        throw new Error(`API_URL (${apiUrl}) must be an https:// URL in a release build`);
    }
    return {
        apiUrl,
        hasFirebase,
        hasMapsKey: Platform.OS === 'ios' ? hasMapsKey.ios : hasMapsKey.android,
    };
}
