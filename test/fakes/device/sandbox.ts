import { randomUUID } from 'node:crypto';
import { mkdirSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { pathToFileURL } from 'node:url';

/** The app's directories on the device. Each test file has its own, emptied before every test. */
const SANDBOX_DIRECTORY = join(tmpdir(), `pinfolk-device-${randomUUID()}`);
export const DOCUMENT_DIRECTORY = join(SANDBOX_DIRECTORY, 'documents');
export const CACHE_DIRECTORY = join(SANDBOX_DIRECTORY, 'cache');

const pendingWrites: Promise<string>[] = [];

/** Writes a file with a random name to the cache directory, and returns its URI. */
export function writeTemporaryFile(content: Uint8Array, nameSuffix: string) {
    const filePath = join(CACHE_DIRECTORY, `${randomUUID()}${nameSuffix}`);
    mkdirSync(CACHE_DIRECTORY, { recursive: true });
    writeFileSync(filePath, content);
    return pathToFileURL(filePath).href;
}

/** `deleteSandbox` waits for this write, so that the file cannot appear in the next test. */
export function writeTemporaryFileAsync(pendingContent: Promise<Uint8Array>, nameSuffix: string) {
    const pendingWrite = pendingContent.then((content) => writeTemporaryFile(content, nameSuffix));
    pendingWrites.push(pendingWrite);
    return pendingWrite;
}

export async function deleteSandbox() {
    await Promise.allSettled(pendingWrites.splice(0));
    rmSync(SANDBOX_DIRECTORY, { recursive: true, force: true });
}
