import type {
    DownloadOptions,
    TransferProgress,
    UploadOptions,
    UploadResponse,
} from '@/device/files';
import { createTemporaryFile, fetchBlob } from './blobs';

function getTransferProgress(event: ProgressEvent): TransferProgress {
    return {
        transferredBytes: event.loaded,
        totalBytes: event.lengthComputable ? event.total : null,
    };
}

/** POSTs `body`, or GETs without one. `fetch` cannot report the progress of an upload. */
function sendRequest(
    { url, headers, onProgress, signal }: UploadOptions | DownloadOptions,
    body?: FormData,
): Promise<{ status: number; blob: Blob }> {
    return new Promise((resolve, reject) => {
        signal?.throwIfAborted();
        const request = new XMLHttpRequest();
        request.open(body ? 'POST' : 'GET', url);
        request.responseType = 'blob';
        for (const [name, value] of Object.entries(headers)) request.setRequestHeader(name, value);

        const progressTarget: XMLHttpRequestEventTarget = body ? request.upload : request;
        progressTarget.addEventListener('progress', (event) =>
            onProgress?.(getTransferProgress(event)),
        );
        request.onload = () => resolve({ status: request.status, blob: request.response });
        request.onerror = () => reject(new Error(`Request to ${url} failed`));
        request.onabort = () => reject(new Error(`Request to ${url} was aborted`));
        signal?.addEventListener('abort', () => request.abort());
        request.send(body);
    });
}

export async function uploadFile(options: UploadOptions): Promise<UploadResponse> {
    const body = new FormData();
    body.append('file', new Blob([await fetchBlob(options.uri)], { type: options.mimeType }));
    const { status, blob } = await sendRequest(options, body);
    return { status, body: await blob.text() };
}

export async function downloadFile(options: DownloadOptions): Promise<string> {
    const { status, blob } = await sendRequest(options);
    if (status !== 200) throw new Error(`GET ${options.url} returned status ${status}`);
    return createTemporaryFile(blob, options.fileName);
}
