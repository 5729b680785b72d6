import { spawnSync } from 'node:child_process';

/** Runs the Expo CLI without network access, and returns its standard output. */
export function runExpo(commandArguments: string[], environment: Record<string, string>): string {
    const env = { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1', ...environment };
    const { status, stdout, stderr } = spawnSync(
        process.execPath,
        ['node_modules/expo/bin/cli', ...commandArguments],
        { encoding: 'utf8', env },
    );
    if (status !== 0) throw new Error(`expo ${commandArguments[0]} failed:\n${stdout}${stderr}`);
    return stdout;
}
