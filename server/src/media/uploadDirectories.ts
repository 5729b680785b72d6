import { mkdtemp, readdir, rm, stat } from 'node:fs/promises';
import { join } from 'node:path';
import { ignoreMissingFile } from './storageErrors';

const DIRECTORY_PREFIX = 'pinfolk-upload-';

function removeDirectory(path: string): Promise<void> {
    return rm(path, { recursive: true, force: true });
}

/** Passes `callback` a directory that only the server's user can read, and removes it afterwards. */
export async function runInUploadDirectory<Result>(
    temporaryDirectory: string,
    callback: (directory: string) => Promise<Result>,
): Promise<Result> {
    const directory = await mkdtemp(join(temporaryDirectory, DIRECTORY_PREFIX));
    try {
        return await callback(directory);
    } finally {
        await removeDirectory(directory);
    }
}

/** Removes the directories of uploads whose process was killed. */
export async function removeStaleUploadDirectories(
    temporaryDirectory: string,
    maxModifiedAt: Date,
): Promise<void> {
    const names = await readdir(temporaryDirectory);
    for (const name of names.filter((name) => name.startsWith(DIRECTORY_PREFIX))) {
        const path = join(temporaryDirectory, name);
        const stats = await stat(path).catch(ignoreMissingFile);
        if (stats && stats.mtime <= maxModifiedAt) await removeDirectory(path);
    }
}
