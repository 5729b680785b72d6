import * as fs from 'node:fs';
import { basename, dirname, join } from 'node:path';
import { fileURLToPath, pathToFileURL } from 'node:url';
import type { FileService } from '@/device/files';
import { CACHE_DIRECTORY, DOCUMENT_DIRECTORY, writeTemporaryFile } from './sandbox';

interface FakeFileService extends FileService {
    /** Returns the relative paths of all files under the document directory. */
    listDocumentFiles(): string[];
    listTemporaryFiles(): string[];
}

function listFileNames(directory: string, options: { recursive: boolean }) {
    if (!fs.existsSync(directory)) return [];
    return Array.from(fs.readdirSync(directory, { ...options, encoding: 'utf8' })).filter((name) =>
        fs.statSync(join(directory, name)).isFile(),
    );
}

/** Keeps real files in a temporary directory, and transfers them with `fetchResource`. */
export function createFakeFiles(fetchResource: typeof fetch): FakeFileService {
    return {
        listDocumentFiles: () => listFileNames(DOCUMENT_DIRECTORY, { recursive: true }),
        listTemporaryFiles: () => listFileNames(CACHE_DIRECTORY, { recursive: true }),
        async importFile(temporaryUri, path) {
            const destinationPath = join(DOCUMENT_DIRECTORY, path);
            fs.mkdirSync(dirname(destinationPath), { recursive: true });
            fs.renameSync(fileURLToPath(temporaryUri), destinationPath);
        },
        resolveUri: (path) => pathToFileURL(join(DOCUMENT_DIRECTORY, path)).href,
        async listFiles(directoryPath) {
            const directory = join(DOCUMENT_DIRECTORY, directoryPath);
            const names = listFileNames(directory, { recursive: false });
            return names.map((name) => `${directoryPath}/${name}`);
        },
        getByteCount: async (uri) =>
            fs.statSync(fileURLToPath(uri), { throwIfNoEntry: false })?.size ?? null,
        deleteFile: async (uri) => fs.rmSync(fileURLToPath(uri), { force: true }),
        deleteTemporaryFiles: async () =>
            fs.rmSync(CACHE_DIRECTORY, { recursive: true, force: true }),
        async uploadFile({ uri, mimeType, url, headers, signal, onProgress }) {
            const content = fs.readFileSync(fileURLToPath(uri));
            const body = new FormData();
            body.append('file', new Blob([content], { type: mimeType }), basename(uri));

            // An upload that the network holds stays at half of its bytes.
            const totalBytes = content.length;
            onProgress?.({ transferredBytes: Math.floor(totalBytes / 2), totalBytes });
            const response = await fetchResource(url, { method: 'POST', headers, body, signal });
            onProgress?.({ transferredBytes: totalBytes, totalBytes });
            return { status: response.status, body: await response.text() };
        },
        async downloadFile({ fileName, url, headers, signal, onProgress }) {
            const response = await fetchResource(url, { headers, signal });
            if (!response.ok) throw new Error(`download has status ${response.status}`);
            const content = new Uint8Array(await response.arrayBuffer());
            const totalBytes = response.headers.has('content-length') ? content.length : null;
            onProgress?.({ transferredBytes: content.length, totalBytes });
            return writeTemporaryFile(content, `-${fileName}`);
        },
    };
}
