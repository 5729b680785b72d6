import type { ExpoConfig } from 'expo/config';
import type { ConfigExtra } from './src/device/native/buildSettings';

type Plugins = NonNullable<ExpoConfig['plugins']>;

const APP_ID = 'app.pinfolk';
const BRAND_BACKGROUND_COLOR = '#083344';

// A variable that is empty in .env counts as unset.
const apiUrl = process.env.API_URL?.trim().replace(/\/+$/, '') || undefined;
const iosGoogleMapsApiKey = process.env.GOOGLE_MAPS_IOS_API_KEY || undefined;
const androidGoogleMapsApiKey = process.env.GOOGLE_MAPS_ANDROID_API_KEY || undefined;
const iosFirebaseFile = process.env.FIREBASE_IOS_FILE || undefined;
const androidFirebaseFile = process.env.FIREBASE_ANDROID_FILE || undefined;

if (apiUrl && !/^https?:\/\/[^/]/.test(apiUrl)) {
    throw new Error(`API_URL (${apiUrl}) must start with http:// or https://`);
}
if (process.env.NODE_ENV === 'production' && !apiUrl?.startsWith('https://')) {
    throw new Error(`API_URL (${apiUrl}) must be an https:// URL in a release build`);
}
if (Boolean(iosFirebaseFile) !== Boolean(androidFirebaseFile)) {
    throw new Error('FIREBASE_IOS_FILE and FIREBASE_ANDROID_FILE must be set together');
}
const hasFirebase = Boolean(iosFirebaseFile);

const PERMISSION_PLUGINS: Plugins = [
    [
        'expo-camera',
        {
            cameraPermission:
                "Pinfolk uses the camera to take photos and videos, and to scan a friend's QR code.",
            microphonePermission: 'Pinfolk uses the microphone to record sound with your videos.',
        },
    ],
    [
        'expo-media-library',
        {
            photosPermission: 'Pinfolk opens your gallery so that you can pick what to share.',
            savePhotosPermission: 'Pinfolk saves a photo or video to your gallery when you ask.',
            preventAutomaticLimitedAccessAlert: true,
            // The system picker needs no READ_MEDIA_* permission, and Google Play refuses them.
            granularPermissions: [],
        },
    ],
    [
        'expo-location',
        {
            locationWhenInUsePermission:
                'Pinfolk uses your location only when you ask, to pin a post to where you are.',
            locationAlwaysAndWhenInUsePermission: false,
            locationAlwaysPermission: false,
            motionUsagePermission: false,
        },
    ],
    ['expo-secure-store', { faceIDPermission: false }],
];

// Firebase's Swift packages need dynamic frameworks, which Google Maps does not support.
const FIREBASE_PLUGINS: Plugins = [
    ['@react-native-firebase/app', { ios: { disableSPM: true } }],
    '@react-native-firebase/crashlytics',
];
const FIREBASE_IOS_BUILD_PROPERTIES = {
    useFrameworks: 'static',
    forceStaticLinking: ['RNFBApp', 'RNFBCrashlytics'],
};

const config: ExpoConfig = {
    name: 'Pinfolk',
    slug: 'pinfolk',
    version: '1.0.0',
    scheme: 'app',
    platforms: ['ios', 'android'],
    orientation: 'portrait',
    userInterfaceStyle: 'automatic',
    icon: './assets/images/icon.png',
    ios: {
        bundleIdentifier: APP_ID,
        googleServicesFile: iosFirebaseFile,
        config: { usesNonExemptEncryption: false },
        infoPlist: {
            // Plain HTTP is for the development server on the local network only.
            NSAppTransportSecurity: {
                NSAllowsArbitraryLoads: false,
                NSAllowsLocalNetworking: true,
            },
        },
    },
    android: {
        package: APP_ID,
        googleServicesFile: androidFirebaseFile,
        allowBackup: false,
        adaptiveIcon: {
            foregroundImage: './assets/images/adaptive-icon-foreground.png',
            backgroundImage: './assets/images/adaptive-icon-background.png',
            monochromeImage: './assets/images/adaptive-icon-monochrome.png',
        },
        blockedPermissions: [
            'android.permission.READ_MEDIA_VISUAL_USER_SELECTED',
            'android.permission.SYSTEM_ALERT_WINDOW',
        ],
    },
    plugins: [
        ['expo-router', { sitemap: false }],
        [
            'expo-splash-screen',
            {
                image: './assets/images/splash-icon.png',
                imageWidth: 120,
                backgroundColor: BRAND_BACKGROUND_COLOR,
            },
        ],
        [
            'expo-build-properties',
            {
                ios: {
                    enableSceneSupport: true,
                    ...(hasFirebase && FIREBASE_IOS_BUILD_PROPERTIES),
                },
            },
        ],
        ['react-native-maps', { iosGoogleMapsApiKey, androidGoogleMapsApiKey }],
        ...PERMISSION_PLUGINS,
        ...(hasFirebase ? FIREBASE_PLUGINS : ['./plugins/withoutMlKitMetrics.ts']),
    ],
    extra: {
        apiUrl,
        hasFirebase,
        hasMapsKey: {
            ios: Boolean(iosGoogleMapsApiKey),
            android: Boolean(androidGoogleMapsApiKey),
        },
    } satisfies ConfigExtra,
};

export default config;
