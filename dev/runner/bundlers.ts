import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { createInterface } from 'node:readline';
import { EXPO_CLI_PATH, EXPO_ENVIRONMENT } from '../expoCli';
import { METRO_PORT, PREVIEW_PORT } from '../ports';
import { registerCleanup } from './cleanup';
import type { HostConfig } from './hostConfig';

async function runBundler(
    name: string,
    startArguments: string[],
    { isLan, publicHost, apiUrl }: HostConfig,
): Promise<never> {
    const hostArgument = isLan ? '--lan' : '--localhost';
    const child = spawn(
        process.execPath,
        [EXPO_CLI_PATH, 'start', ...startArguments, hostArgument],
        {
            env: {
                ...EXPO_ENVIRONMENT,
                // Takes precedence over .env, which can hold the address of the production server.
                API_URL: apiUrl,
                ...(isLan && { REACT_NATIVE_PACKAGER_HOSTNAME: publicHost }),
            },
            stdio: ['ignore', 'pipe', 'pipe'],
        },
    );
    for (const stream of [child.stdout, child.stderr]) {
        createInterface(stream).on('line', (line) => {
            if (line.trim() !== '') console.log(`[${name}] ${line}`);
        });
    }

    const exit = once(child, 'close');
    registerCleanup(async () => {
        child.kill();
        await exit;
    });
    const [code, signal] = await exit;
    throw new Error(`the ${name} bundler exited with ${signal ?? `code ${code}`}`);
}

/** Rejects when a bundler exits. */
export function runBundlers(hostConfig: HostConfig): Promise<never> {
    return Promise.race([
        runBundler('phone', ['--dev-client', `--port=${METRO_PORT}`], hostConfig),
        runBundler('preview', ['dev/preview', '--web', `--port=${PREVIEW_PORT}`], hostConfig),
    ]);
}
