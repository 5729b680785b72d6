import { Directory, File, Paths, UploadType } from 'expo-file-system';
import type { FileService } from '../files';

const DOWNLOAD_DIRECTORY_NAME = 'Downloads';

/** Where the libraries write media. The rest of the cache directory holds fonts and other assets. */
const TEMPORARY_DIRECTORY_NAMES = [
    'Camera',
    'ImagePicker',
    'ImageManipulator',
    'VideoThumbnails',
    'uploads',
    DOWNLOAD_DIRECTORY_NAME,
];

function createParentDirectory(file: File): void {
    file.parentDirectory.create({ intermediates: true, idempotent: true });
}

function deleteIfExists(entry: File | Directory): void {
    if (entry.exists) entry.delete();
}

export const files: FileService = {
    async importFile(temporaryUri, path) {
        const destination = new File(Paths.document, path);
        createParentDirectory(destination);
        await new File(temporaryUri).move(destination, { overwrite: true });
    },
    resolveUri: (path) => new File(Paths.document, path).uri,
    async listFiles(directoryPath) {
        const directory = new Directory(Paths.document, directoryPath);
        if (!directory.exists) return [];
        return directory
            .list()
            .filter((entry) => entry instanceof File)
            .map((file) => `${directoryPath}/${file.name}`);
    },
    async getByteCount(uri) {
        const file = new File(uri);
        return file.exists ? file.size : null;
    },
    async deleteFile(uri) {
        deleteIfExists(new File(uri));
    },
    async deleteTemporaryFiles() {
        for (const name of TEMPORARY_DIRECTORY_NAMES) {
            deleteIfExists(new Directory(Paths.cache, name));
        }
    },
    async uploadFile({ uri, mimeType, url, headers, signal, onProgress }) {
        const { status, body } = await new File(uri).upload(url, {
            uploadType: UploadType.MULTIPART,
            fieldName: 'file',
            mimeType,
            headers,
            signal,
            // Offline, a background session on iOS waits instead of failing, and blocks the queue.
            sessionType: 'foreground',
            onProgress: ({ bytesSent, totalBytes }) =>
                onProgress?.({ transferredBytes: bytesSent, totalBytes }),
        });
        return { status, body };
    },
    async downloadFile({ fileName, url, headers, signal, onProgress }) {
        const destination = new File(Paths.cache, DOWNLOAD_DIRECTORY_NAME, fileName);
        createParentDirectory(destination);
        try {
            await File.downloadFileAsync(url, destination, {
                headers,
                signal,
                idempotent: true,
                onProgress: ({ bytesWritten, totalBytes }) =>
                    onProgress?.({
                        transferredBytes: bytesWritten,
                        totalBytes: totalBytes < 0 ? null : totalBytes,
                    }),
            });
            return destination.uri;
        } catch (error) {
            // Android streams straight into the destination.
            deleteIfExists(destination);
            throw error;
        }
    },
};
