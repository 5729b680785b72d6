import type { MediaItem } from '@pinfolk/contract';
import type { ApiClient } from '@/api/client';
import type { TransferProgress } from '@/device/files';
import { ConnectionError } from '@/lib/errors';
import type { TrimRange } from '@/lib/mediaEdits';

const INACTIVITY_TIMEOUT_MS = 60_000;
const CHECK_INTERVAL_MS = 5_000;

export interface UploadSource {
    uri: string;
    mimeType: string;
    trimRange?: TrimRange;
}

interface MonitorOptions {
    signal: AbortSignal;
    onProgress(transferredBytes: number): void;
}

/** Uploads one file. However long it takes, it times out only when no byte is transferred. */
export function uploadWithInactivityTimeout(
    api: Pick<ApiClient, 'uploadMedia'>,
    source: UploadSource,
    { signal, onProgress }: MonitorOptions,
): Promise<MediaItem> {
    const controller = new AbortController();
    let timer: ReturnType<typeof setInterval> | undefined;
    let idleMs = 0;
    let isBodySent = false;

    function handleProgress({ transferredBytes, totalBytes }: TransferProgress): void {
        if (controller.signal.aborted) return;
        idleMs = 0;
        isBodySent = transferredBytes === totalBytes;
        onProgress(transferredBytes);
    }

    return new Promise<MediaItem>((resolve, reject) => {
        if (signal.aborted) return reject(new Error('signal was aborted before the upload'));
        signal.addEventListener('abort', () => controller.abort());

        // Intervals are counted, not clock time: iOS keeps uploading while it suspends the app.
        timer = setInterval(() => {
            idleMs += CHECK_INTERVAL_MS;
            if (idleMs < INACTIVITY_TIMEOUT_MS) return;
            reject(new ConnectionError(`upload made no progress for ${idleMs} ms`));
            // On iOS, a cancellation that races the response crashes the app.
            if (!isBodySent) controller.abort();
        }, CHECK_INTERVAL_MS);

        api.uploadMedia({ ...source, signal: controller.signal, onProgress: handleProgress }).then(
            resolve,
            reject,
        );
    }).finally(() => clearInterval(timer));
}
