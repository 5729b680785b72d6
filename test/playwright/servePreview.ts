import { execFile } from 'node:child_process';
import { once } from 'node:events';
import { createServer } from 'node:http';
import type { AddressInfo } from 'node:net';
import { promisify } from 'node:util';
import sirv from 'sirv';
import { EXPO_CLI_PATH, EXPO_ENVIRONMENT } from '../../dev/expoCli';

/** Global setup: exports and serves the preview, unless `PREVIEW_URL` names a running one. */
export default async function servePreview() {
    if (process.env.PREVIEW_URL) return;

    const exportArguments = [EXPO_CLI_PATH, 'export', '--platform', 'web'];
    await promisify(execFile)(process.execPath, [...exportArguments, '--no-minify'], {
        cwd: 'dev/preview',
        env: EXPO_ENVIRONMENT,
    });

    const server = createServer(sirv('dev/preview/dist', { single: true, dotfiles: true }));
    await once(server.listen(0, '127.0.0.1'), 'listening');
    process.env.PREVIEW_URL = `http://127.0.0.1:${(server.address() as AddressInfo).port}`;
    return () => void server.close();
}
