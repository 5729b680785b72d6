import { useEffect, useState } from 'react';
import { useServices } from '@/contexts/ServicesContext';
import { subscribeToReconnect } from '@/stores/connectivityStore';

interface ImageRetry {
    /** Use it as the image's `key`: it increments at the first reconnection after a failure. */
    retryCount: number;
    reportFailure(): void;
}

/** With `retryDelayMs`, it also retries a failure that no reconnection follows. */
export function useImageRetry(retryDelayMs?: number): ImageRetry {
    const { connectivityStore } = useServices();
    const [retryCount, setRetryCount] = useState(0);
    const [hasFailed, setHasFailed] = useState(false);

    useEffect(() => {
        if (!hasFailed) return;
        function retryImage(): void {
            setHasFailed(false);
            setRetryCount((count) => count + 1);
        }
        const unsubscribe = subscribeToReconnect(connectivityStore, retryImage);
        const timer = retryDelayMs === undefined ? undefined : setTimeout(retryImage, retryDelayMs);
        return () => {
            unsubscribe();
            clearTimeout(timer);
        };
    }, [connectivityStore, hasFailed, retryDelayMs]);

    return { retryCount, reportFailure: () => setHasFailed(true) };
}
