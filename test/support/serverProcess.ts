import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { createInterface } from 'node:readline';
import { text } from 'node:stream/consumers';

/**
 * Runs the production entry point on a loopback port. `variables` needs DATABASE_URL and SMTP_URL.
 * Rejects with the process's standard error if it exits before it listens.
 */
export async function startServerProcess(
    variables: Record<string, string>,
    nodeArguments = ['--import', 'tsx', 'server/src/main.ts'],
) {
    const directory = await mkdtemp(join(tmpdir(), 'pinfolk-server-'));
    const child = spawn(process.execPath, nodeArguments, {
        env: {
            AUTH_SECRET: 'a-test-secret-of-at-least-32-characters',
            MAIL_FROM: 'Pinfolk <hello@example.com>',
            MEDIA_DIRECTORY: directory,
            PORT: '0',
            PUBLIC_URL: 'https://pinfolk.example',
            ...variables,
        },
    });
    const errorOutput = text(child.stderr);
    const exitCode = once(child, 'close').then(async ([code]) => {
        await rm(directory, { recursive: true });
        return code as number | null;
    });

    const logLines: string[] = [];
    const url = await new Promise<string>((resolve, reject) => {
        createInterface(child.stdout).on('line', (line) => {
            logLines.push(line);
            const address = /listening at (http:[^"]+)/.exec(line)?.[1];
            if (address) resolve(address);
        });
        exitCode.then(async (code) =>
            reject(new Error(`server exited with code ${code}: ${await errorOutput}`)),
        );
    });

    return {
        url,
        pid: child.pid!,
        logLines,
        /** Resolves with the exit code. */
        stop(signal: NodeJS.Signals = 'SIGTERM') {
            child.kill(signal);
            return exitCode;
        },
    };
}
