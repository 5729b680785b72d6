import { execFileSync } from 'node:child_process';

/** Runs the Expo CLI without network access and returns its output. A failure throws with stderr. */
export function runExpo(commandArguments: string[], environment: Record<string, string>): string {
    return execFileSync(process.execPath, ['node_modules/expo/bin/cli', ...commandArguments], {
        encoding: 'utf8',
        stdio: 'pipe',
        env: { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1', ...environment },
    });
}
