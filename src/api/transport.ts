import type { ConnectivityStore } from '@/stores/connectivityStore';
import type { RawResponse } from './response';

const SLOW_REQUEST_THRESHOLD_MS = 4_000;
const REQUEST_TIMEOUT_MS = 15_000;

type Transport = (url: string, init: RequestInit) => Promise<RawResponse>;

/** Wraps `fetch` with a timeout that covers the body, and counts the requests that are slow. */
export function createTransport(
    fetchResource: typeof fetch,
    connectivityStore: ConnectivityStore,
): Transport {
    function changeSlowRequestCount(delta: number): void {
        connectivityStore.setState((state) => ({
            slowRequestCount: state.slowRequestCount + delta,
        }));
    }

    return async (url, init) => {
        const controller = new AbortController();
        init.signal?.addEventListener('abort', () => controller.abort());
        const abortTimer = setTimeout(() => controller.abort(), REQUEST_TIMEOUT_MS);

        let isSlow = false;
        const slowTimer = setTimeout(() => {
            isSlow = true;
            changeSlowRequestCount(1);
        }, SLOW_REQUEST_THRESHOLD_MS);

        try {
            const response = await fetchResource(url, { ...init, signal: controller.signal });
            return { status: response.status, body: await response.text() };
        } finally {
            clearTimeout(abortTimer);
            clearTimeout(slowTimer);
            if (isSlow) changeSlowRequestCount(-1);
        }
    };
}
