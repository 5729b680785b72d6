import { ApiError } from '../errors';

/** A failed system call, such as a write to a full disk. */
export function isSystemError(error: unknown): boolean {
    return error instanceof Error && 'syscall' in error;
}

/** A rejection handler for file system calls: maps ENOENT to null and rethrows any other error. */
export function ignoreMissingFile(error: NodeJS.ErrnoException): null {
    if (error.code === 'ENOENT') return null;
    throw error;
}

export function throwStorageError(cause: unknown): never {
    throw new ApiError('storage_unavailable', 'media storage is full or unavailable', { cause });
}
