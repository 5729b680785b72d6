/* global __dirname -- Expo's autolinking evaluates this file as CommonJS. */
import { loadProjectEnv } from '@expo/env';

loadProjectEnv(__dirname, { silent: true });

const UNLINKED = { platforms: { ios: null, android: null } };

// Firebase's pods fail the iOS build without the Podfile settings and the configuration file
// that its plugins add, so a build without Firebase leaves its native modules out.
export default {
    dependencies: process.env.FIREBASE_IOS_FILE
        ? {}
        : {
              '@react-native-firebase/app': UNLINKED,
              '@react-native-firebase/crashlytics': UNLINKED,
          },
};
