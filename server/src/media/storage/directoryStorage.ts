import { createWriteStream, fstatSync } from 'node:fs';
import { mkdir, open, rm, stat } from 'node:fs/promises';
import { dirname, join } from 'node:path';
import { pipeline } from 'node:stream/promises';
import { ignoreMissingFile } from '../storageErrors';
import type { MediaStorage } from './mediaStorage';

const SUBDIRECTORY_NAME_LENGTH = 2;
/** A stream's chunk size. Streaming a single chunk would add only overhead. */
const MAX_BUFFERED_BYTES = 64 * 1024;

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
            // Opening the file has loaded its inode, so fstat does not block.
            const { start, end } = range ?? { start: 0, end: fstatSync(file.fd).size - 1 };
            const byteLength = end - start + 1;
            if (byteLength > MAX_BUFFERED_BYTES) {
                return { body: file.createReadStream({ start, end }), byteLength };
            }
            const { buffer, bytesRead } = await file
                .read({ buffer: Buffer.allocUnsafe(byteLength), position: start })
                .finally(() => file.close());
            return { body: buffer.subarray(0, bytesRead), byteLength: bytesRead };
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
