import { ConnectionError } from '@/lib/errors';
import { uploadWithInactivityTimeout } from './monitoredUpload';

const TOTAL_BYTES = 35_000_000;

function startUpload() {
    const uploadMedia = jest.fn().mockReturnValue(new Promise(() => {}));
    const onError = jest.fn();
    uploadWithInactivityTimeout(
        { uploadMedia },
        { uri: 'file:///clip.mp4', mimeType: 'video/mp4' },
        { signal: new AbortController().signal, onProgress() {} },
    ).catch(onError);

    const { signal, onProgress } = uploadMedia.mock.calls[0][0];
    const reportProgress = (transferredBytes: number) =>
        onProgress({ transferredBytes, totalBytes: TOTAL_BYTES });
    return { signal, reportProgress, onError };
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

test('does not time out a 35 MB upload at 80 kB/s', async () => {
    const { reportProgress, onError } = startUpload();

    for (let transferredBytes = 0; transferredBytes < TOTAL_BYTES; transferredBytes += 80_000) {
        await jest.advanceTimersByTimeAsync(1_000);
        reportProgress(transferredBytes);
    }

    expect(onError).not.toHaveBeenCalled();
});

test('cancels an upload that transfers nothing for 60 s', async () => {
    const { signal, reportProgress, onError } = startUpload();
    reportProgress(1_000);

    await jest.advanceTimersByTimeAsync(60_000);

    expect(onError).toHaveBeenCalledWith(expect.any(ConnectionError));
    expect(signal.aborted).toBe(true);
});

test('times out without a cancellation when only the response is missing', async () => {
    const { signal, reportProgress, onError } = startUpload();
    reportProgress(TOTAL_BYTES);

    await jest.advanceTimersByTimeAsync(60_000);

    expect(onError).toHaveBeenCalledWith(expect.any(ConnectionError));
    expect(signal.aborted).toBe(false);
});

test('does not count the time during which the app is suspended', async () => {
    const { onError } = startUpload();

    jest.setSystemTime(Date.now() + 600_000);
    await jest.advanceTimersByTimeAsync(5_000);

    expect(onError).not.toHaveBeenCalled();
});
