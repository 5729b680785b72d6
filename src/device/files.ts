export interface TransferProgress {
    transferredBytes: number;
    /** null when the response has no Content-Length. */
    totalBytes: number | null;
}

interface TransferOptions {
    url: string;
    headers: Record<string, string>;
    onProgress?(progress: TransferProgress): void;
    signal?: AbortSignal;
}

export interface UploadOptions extends TransferOptions {
    uri: string;
    mimeType: string;
}

export interface UploadResponse {
    status: number;
    body: string;
}

export interface DownloadOptions extends TransferOptions {
    fileName: string;
}

/**
 * A `path` is relative to the app's document directory, and can be persisted. A `uri` is
 * absolute and valid for one launch, because iOS moves the app's container on updates.
 */
export interface FileService {
    /** Moves a temporary file to `path`, creating directories and replacing an existing file. */
    importFile(temporaryUri: string, path: string): Promise<void>;
    resolveUri(path: string): string;
    /** Resolves with the paths of the files directly in a directory; `[]` if it does not exist. */
    listFiles(directoryPath: string): Promise<string[]>;
    /** Resolves with null if the file does not exist. */
    getByteCount(uri: string): Promise<number | null>;
    /** Does nothing if the file does not exist. */
    deleteFile(uri: string): Promise<void>;
    /** Deletes the captures, picker copies, exports and downloads in the cache directory. */
    deleteTemporaryFiles(): Promise<void>;
    /** Streams a file as the multipart field `file`. An HTTP error resolves; a network error rejects. */
    uploadFile(options: UploadOptions): Promise<UploadResponse>;
    /** Streams a response into a temporary file and resolves with its URI. Any failure rejects. */
    downloadFile(options: DownloadOptions): Promise<string>;
}
