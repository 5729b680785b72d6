import { createWriteStream } from 'node:fs';
import { mkdir, open, rm, stat } from 'node:fs/promises';
import { dirname, join } from 'node:path';
import { pipeline } from 'node:stream/promises';
import { ignoreMissingFile } from '../storageErrors';
import type { MediaStorage } from './mediaStorage';

const SUBDIRECTORY_NAME_LENGTH = 2;

/** Objects are spread over subdirectories by name prefix. */
export function getObjectPath(rootDirectory: string, name: string): string {
    return join(rootDirectory, name.slice(0, SUBDIRECTORY_NAME_LENGTH), name);
}

/** Only the server's user can read the objects. */
export function createDirectoryStorage(rootDirectory: string): MediaStorage {
    return {
        async writeObject(name, { body }) {
            const path = getObjectPath(rootDirectory, name);
            await mkdir(dirname(path), { recursive: true, mode: 0o700 });
            await pipeline(body, createWriteStream(path, { mode: 0o600, flush: true }));
        },

        async readObject(name, range) {
            const file = await open(getObjectPath(rootDirectory, name)).catch(ignoreMissingFile);
            if (!file) return null;
            const { start, end } = range ?? { start: 0, end: (await file.stat()).size - 1 };
            // With `end`, the stream needs no further read to detect the end of the file.
            const body = file.createReadStream({ start, end: Math.max(end, 0) });
            return { body, byteLength: end - start + 1 };
        },

        async getByteLength(name) {
            const stats = await stat(getObjectPath(rootDirectory, name)).catch(ignoreMissingFile);
            return stats?.size ?? null;
        },

        async deleteObject(name) {
            await rm(getObjectPath(rootDirectory, name), { force: true });
        },
    };
}
