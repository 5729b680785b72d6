import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { createInterface } from 'node:readline';
import { EXPO_CLI_PATH, EXPO_ENVIRONMENT } from '../expoCli';
import { METRO_PORT, PREVIEW_PORT } from '../ports';
import { registerCleanup } from './cleanup';
import type { HostConfig } from './hostConfig';

async function runBundler(name: string, startArguments: string[]): Promise<never> {
    const child = spawn(process.execPath, [EXPO_CLI_PATH, 'start', ...startArguments], {
        env: EXPO_ENVIRONMENT,
        stdio: ['ignore', 'pipe', 'pipe'],
    });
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
export function runBundlers({ isLan }: HostConfig): Promise<never> {
    const hostArgument = isLan ? '--lan' : '--localhost';
    return Promise.race([
        runBundler('phone', ['--dev-client', '--port', String(METRO_PORT), hostArgument]),
        runBundler('preview', [
            'dev/preview',
            '--web',
            '--port',
            String(PREVIEW_PORT),
            hostArgument,
        ]),
    ]);
}
