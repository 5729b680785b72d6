import assert from 'node:assert/strict';
import { test } from 'node:test';
import { introspectConfig } from './introspectConfig';

const keylessConfig = introspectConfig({});
const releaseConfig = introspectConfig({
    NODE_ENV: 'production',
    API_URL: 'https://api.example.com/',
    GOOGLE_MAPS_IOS_API_KEY: 'ios-key',
    GOOGLE_MAPS_ANDROID_API_KEY: 'android-key',
    FIREBASE_IOS_FILE: './test/fixtures/firebase.plist',
    FIREBASE_ANDROID_FILE: './google-services.json',
});

for (const [buildName, config] of Object.entries({
    keyless: keylessConfig,
    release: releaseConfig,
})) {
    test(`a ${buildName} build opens app:// links`, () => {
        assert(config.iosSchemes.includes('app'));
        assert(config.androidSchemes.includes('app'));
    });

    test(`a ${buildName} build requests exactly these Android permissions`, () => {
        assert.deepEqual(config.androidPermissions, [
            'ACCESS_COARSE_LOCATION',
            'ACCESS_FINE_LOCATION',
            'ACCESS_NETWORK_STATE',
            'ACCESS_WIFI_STATE',
            'CAMERA',
            'INTERNET',
            'READ_EXTERNAL_STORAGE',
            'RECORD_AUDIO',
            'VIBRATE',
            'WRITE_EXTERNAL_STORAGE',
        ]);
    });

    test(`a ${buildName} build requests exactly these iOS permissions`, () => {
        assert.deepEqual(Object.keys(config.usageDescriptions).sort(), [
            'NSCameraUsageDescription',
            'NSLocationWhenInUseUsageDescription',
            'NSMicrophoneUsageDescription',
            'NSPhotoLibraryAddUsageDescription',
            'NSPhotoLibraryUsageDescription',
        ]);
    });
}

test("no usage description is a plugin's default", () => {
    for (const description of Object.values(releaseConfig.usageDescriptions)) {
        assert.match(String(description), /^Pinfolk /);
    }
});

test('without keys, the app is told that it has no map', () => {
    assert.deepEqual(keylessConfig.mapsKeys, { ios: undefined, android: undefined });
    assert.deepEqual(keylessConfig.extra.hasMapsKey, { ios: false, android: false });
});

test('each platform gets its own Maps key', () => {
    assert.deepEqual(releaseConfig.mapsKeys, { ios: 'ios-key', android: 'android-key' });
    assert.deepEqual(releaseConfig.extra.hasMapsKey, { ios: true, android: true });
});

test('without its files, Firebase is left out', () => {
    assert.deepEqual(keylessConfig.firebasePlugins, []);
    assert.equal(keylessConfig.extra.hasFirebase, false);
});

test("without Firebase, ML Kit's metrics have no transport", () => {
    assert.match(keylessConfig.removedAndroidServices.join(), /\.TransportBackendDiscovery$/);
});

test('with Firebase, Crashlytics keeps its transport', () => {
    assert.deepEqual(releaseConfig.removedAndroidServices, []);
});

test('with its files, Firebase is configured with static frameworks', () => {
    assert.deepEqual(releaseConfig.firebasePlugins, [
        '@react-native-firebase/app',
        '@react-native-firebase/crashlytics',
    ]);
    assert.equal(releaseConfig.podfileProperties['ios.useFrameworks'], 'static');
    assert.equal(releaseConfig.extra.hasFirebase, true);
});

test('API_URL loses its trailing slash', () => {
    assert.equal(releaseConfig.extra.apiUrl, 'https://api.example.com');
});

for (const apiUrl of ['', 'http://api.example.com']) {
    test(`a release build refuses the API_URL "${apiUrl}"`, () => {
        assert.throws(
            () => introspectConfig({ NODE_ENV: 'production', API_URL: apiUrl }),
            /API_URL .* must be an https:/,
        );
    });
}
