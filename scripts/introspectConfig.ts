import type { AndroidManifest, InfoPlist } from 'expo/config-plugins';
import { existsSync, readFileSync } from 'node:fs';
import { runExpo } from './runExpo';

/** Hides the developer's own settings. */
const EMPTY_ENVIRONMENT = {
    EXPO_NO_DOTENV: '1',
    NODE_ENV: 'development',
    API_URL: '',
    GOOGLE_MAPS_IOS_API_KEY: '',
    GOOGLE_MAPS_ANDROID_API_KEY: '',
    FIREBASE_IOS_FILE: '',
    FIREBASE_ANDROID_FILE: '',
};

/** expo-dev-client adds this key, and strips it from a release build. */
const DEVELOPMENT_USAGE_KEY = 'NSLocalNetworkUsageDescription';

interface IntrospectionOutput {
    extra: Record<string, unknown>;
    _internal: {
        pluginHistory: Record<string, unknown>;
        modResults: {
            ios: { infoPlist: InfoPlist; podfileProperties: Record<string, string> };
            android: { manifest: AndroidManifest };
        };
    };
}

interface NativeConfig {
    extra: Record<string, unknown>;
    iosSchemes: string[];
    androidSchemes: (string | undefined)[];
    usageDescriptions: Record<string, unknown>;
    androidPermissions: string[];
    removedAndroidServices: string[];
    mapsKeys: { ios: unknown; android: unknown };
    firebasePlugins: string[];
    podfileProperties: Record<string, string>;
}

function readLibraryPermissions(): string[] {
    const { dependencies } = JSON.parse(readFileSync('package.json', 'utf8'));
    return Object.keys(dependencies)
        .map((name) => `node_modules/${name}/android/src/main/AndroidManifest.xml`)
        .filter(existsSync)
        .flatMap(
            (path) =>
                readFileSync(path, 'utf8').match(/(?<=<uses-permission\s+android:name=")[^"]+/g) ??
                [],
        );
}

/** Merges the libraries' permissions into the app's, as Gradle does and introspection does not. */
function mergePermissions({ manifest }: AndroidManifest): string[] {
    const permissions = new Set(readLibraryPermissions());
    for (const { $: attributes } of manifest['uses-permission'] ?? []) {
        if (attributes['tools:node'] === 'remove') permissions.delete(attributes['android:name']);
        else permissions.add(attributes['android:name']);
    }
    return [...permissions].map((name) => name.replace('android.permission.', '')).sort();
}

/** Returns what app.config.ts and its plugins write to the native projects under `environment`. */
export function introspectConfig(environment: Record<string, string>): NativeConfig {
    const output = runExpo(['config', '--type', 'introspect', '--json'], {
        ...EMPTY_ENVIRONMENT,
        ...environment,
    });
    const { extra, _internal: internal }: IntrospectionOutput = JSON.parse(output);
    const { ios, android } = internal.modResults;
    const application = android.manifest.manifest.application?.[0];
    const intentFilters = application?.activity?.[0]?.['intent-filter'] ?? [];
    const mapsMetadata = application?.['meta-data']?.find(
        ({ $ }) => $['android:name'] === 'com.google.android.geo.API_KEY',
    );

    return {
        extra,
        iosSchemes: (ios.infoPlist.CFBundleURLTypes ?? []).flatMap(
            (type) => type.CFBundleURLSchemes,
        ),
        androidSchemes: intentFilters.flatMap(({ data = [] }) =>
            data.map(({ $ }) => $['android:scheme']),
        ),
        usageDescriptions: Object.fromEntries(
            Object.entries(ios.infoPlist).filter(
                ([key]) => key.endsWith('UsageDescription') && key !== DEVELOPMENT_USAGE_KEY,
            ),
        ),
        androidPermissions: mergePermissions(android.manifest),
        removedAndroidServices: (application?.service ?? [])
            .filter(({ $ }) => $['tools:node'] === 'remove')
            .map(({ $ }) => $['android:name']),
        mapsKeys: { ios: ios.infoPlist.GMSApiKey, android: mapsMetadata?.$['android:value'] },
        firebasePlugins: Object.keys(internal.pluginHistory).filter((name) =>
            name.includes('firebase'),
        ),
        podfileProperties: ios.podfileProperties,
    };
}
