import { createStore, del, entries, set } from 'idb-keyval';
import type { FileService } from '@/device/files';
import { deleteTemporaryFiles, fetchBlob } from './blobs';
import { downloadFile, uploadFile } from './transfers';

/** The preview's document directory: blobs by path. */
const documentStore = createStore('preview-documents', 'files');
const documentUrisByPath = new Map<string, string>();

/** Must finish before the app mounts, because `resolveUri` is synchronous. */
export async function loadDocumentFiles(): Promise<void> {
    for (const [path, blob] of await entries<string, Blob>(documentStore)) {
        documentUrisByPath.set(path, URL.createObjectURL(blob));
    }
}

async function importFile(temporaryUri: string, path: string): Promise<void> {
    const blob = await fetchBlob(temporaryUri);
    await set(path, blob, documentStore);
    documentUrisByPath.set(path, URL.createObjectURL(blob));
    await deleteFile(temporaryUri);
}

function resolveUri(path: string): string {
    return documentUrisByPath.get(path) ?? `blob:${location.origin}/missing/${path}`;
}

async function listFiles(directoryPath: string): Promise<string[]> {
    return [...documentUrisByPath.keys()].filter(
        (path) => path.slice(0, path.lastIndexOf('/')) === directoryPath,
    );
}

function getByteCount(uri: string): Promise<number | null> {
    return fetchBlob(uri).then(
        (blob) => blob.size,
        () => null,
    );
}

async function deleteFile(uri: string): Promise<void> {
    URL.revokeObjectURL(uri);
    for (const [path, documentUri] of documentUrisByPath) {
        if (documentUri !== uri) continue;
        documentUrisByPath.delete(path);
        await del(path, documentStore);
    }
}

export const files: FileService = {
    importFile,
    resolveUri,
    listFiles,
    getByteCount,
    deleteFile,
    deleteTemporaryFiles,
    uploadFile,
    downloadFile,
};
