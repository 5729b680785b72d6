/** A rejection handler for file system calls: maps ENOENT to null and rethrows any other error. */
export function ignoreMissingFile(error: NodeJS.ErrnoException): null {
    if (error.code === 'ENOENT') return null;
    throw error;
}
