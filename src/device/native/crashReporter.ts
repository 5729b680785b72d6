import type * as Crashlytics from '@react-native-firebase/crashlytics';
import type { CrashReporter } from '../system';

export function createCrashReporter(hasFirebase: boolean): CrashReporter {
    if (!hasFirebase) return { recordError() {} };

    // Only a build with Firebase links the native module; see react-native.config.js.
    // eslint-disable-next-line @typescript-eslint/no-require-imports
    const library: typeof Crashlytics = require('@react-native-firebase/crashlytics');
    const crashlytics = library.getCrashlytics();
    return { recordError: (error) => library.recordError(crashlytics, error) };
}
