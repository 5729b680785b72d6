import type { Readable } from 'node:stream';
import { ZipFile } from 'yazl';
import type { ObjectContent } from '../media/storage/mediaStorage';

/**
 * yazl 3.3 counts a ZIP64 trailer in its total once the central directory reaches 64 KB, but writes
 * one only at 4 GB. Forcing the trailer well before 64 KB keeps the total exact.
 */
const MIN_ZIP64_ENTRY_COUNT = 300;

export interface ZipEntry {
    path: string;
    modifiedAt: Date;
    byteLength: number;
    openBody(): Promise<Readable>;
}

/**
 * Opens one entry at a time, as the result is read. Entries are stored uncompressed, so the
 * archive's length is known in advance and a client can show progress.
 */
export function createZip(entries: ZipEntry[]): Promise<ObjectContent> {
    const zip = new ZipFile();
    const body = zip.outputStream as Readable;

    // yazl connects streams with `pipe`, which passes on neither errors nor cancellation.
    let currentEntryBody: Readable | undefined;
    function destroyArchive(error: Error): void {
        body.destroy(error);
    }
    zip.on('error', destroyArchive);
    body.on('close', () => currentEntryBody?.destroy());

    for (const { path, modifiedAt, byteLength, openBody } of entries) {
        const options = { mtime: modifiedAt, size: byteLength, compress: false };
        zip.addReadStreamLazy(path, options, (provideBody) => {
            openBody().then((entryBody) => {
                currentEntryBody = entryBody.on('error', destroyArchive);
                if (body.destroyed) entryBody.destroy();
                else provideBody(null, entryBody);
            }, destroyArchive);
        });
    }

    return new Promise((resolve) => {
        const options = { forceZip64Format: entries.length >= MIN_ZIP64_ENTRY_COUNT, comment: '' };
        // @types/yazl omits the callback's parameter.
        zip.end(options, (byteLength: number = 0) => resolve({ body, byteLength }));
    });
}
