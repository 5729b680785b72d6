import type { MediaItem } from '@pinfolk/contract';
import { noop } from '@tanstack/react-query';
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
export async function uploadWithInactivityTimeout(
    api: Pick<ApiClient, 'uploadMedia'>,
    source: UploadSource,
    { signal, onProgress }: MonitorOptions,
): Promise<MediaItem> {
    const controller = new AbortController();
    let rejectUpload: (error: Error) => void = noop;
    let isPending = true;
    let isBodySent = false;
    let idleMs = 0;

    function interruptUpload(): void {
        rejectUpload(new ConnectionError(`upload was interrupted after ${idleMs} idle ms`));
        // On iOS, a cancellation that races the response crashes the app.
        if (!isBodySent) controller.abort();
    }

    function handleProgress({ transferredBytes, totalBytes }: TransferProgress): void {
        idleMs = 0;
        isBodySent = transferredBytes === totalBytes;
        if (isPending) onProgress(transferredBytes);
    }

    // Intervals are counted, not clock time: a suspended app receives no progress events.
    const timer = setInterval(() => {
        idleMs += CHECK_INTERVAL_MS;
        if (idleMs >= INACTIVITY_TIMEOUT_MS) interruptUpload();
    }, CHECK_INTERVAL_MS);
    signal.addEventListener('abort', interruptUpload);

    try {
        return await new Promise((resolve, reject) => {
            rejectUpload = reject;
            const options = { ...source, signal: controller.signal, onProgress: handleProgress };
            api.uploadMedia(options).then(resolve, reject);
        });
    } finally {
        isPending = false;
        clearInterval(timer);
        signal.removeEventListener('abort', interruptUpload);
    }
}
