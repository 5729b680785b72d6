import { AndroidConfig, withAndroidManifest, type ConfigPlugin } from 'expo/config-plugins';

const BACKEND_REGISTRY_SERVICE =
    'com.google.android.datatransport.runtime.backends.TransportBackendDiscovery';

/**
 * On Android, expo-camera scans QR codes with ML Kit, which sends usage metrics to Google and has
 * no switch for that. Without this service, Google's transport library drops every event.
 * Crashlytics sends through the same library, so a build with Firebase cannot use this plugin.
 */
const withoutMlKitMetrics: ConfigPlugin = (config) =>
    withAndroidManifest(config, (manifestConfig) => {
        const application = AndroidConfig.Manifest.getMainApplicationOrThrow(
            manifestConfig.modResults,
        );
        application.service = [
            ...(application.service ?? []).filter(
                ({ $ }) => $['android:name'] !== BACKEND_REGISTRY_SERVICE,
            ),
            { $: { 'android:name': BACKEND_REGISTRY_SERVICE, 'tools:node': 'remove' } },
        ];
        return manifestConfig;
    });

export default withoutMlKitMetrics;
