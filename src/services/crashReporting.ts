import type { CrashReporter } from '@/device/system';
import { scrubError } from '@/lib/scrubError';

declare const HermesInternal: {
    enablePromiseRejectionTracker(options: {
        allRejections: boolean;
        onUnhandled(rejectionId: number, reason: unknown): void;
        onHandled(): void;
    }): void;
};

export function reportError(crashReporter: CrashReporter, error: unknown): void {
    crashReporter.recordError(scrubError(error));
}

/**
 * Reports uncaught errors and unhandled rejections. Crashlytics installs a handler of its own
 * when `crashReporter` is created; this one wraps it, so that it sees only scrubbed errors.
 */
export function installErrorHandlers(crashReporter: CrashReporter): void {
    const previousHandler = ErrorUtils.getGlobalHandler();
    ErrorUtils.setGlobalHandler((error: unknown, isFatal) => {
        reportError(crashReporter, error);
        // React Native turns a fatal error into a native crash, whose report quotes the message.
        previousHandler(scrubError(error), isFatal);
    });

    HermesInternal.enablePromiseRejectionTracker({
        allRejections: true,
        onUnhandled: (_rejectionId, reason) => reportError(crashReporter, reason),
        onHandled() {},
    });
}
