import { useEffect, useState } from 'react';
import { useServices } from '@/contexts/ServicesContext';
import { subscribeToReconnect } from '@/stores/connectivityStore';

interface ImageRetry {
    /** Use it as the image's `key`: it increments at the first reconnection after a failure. */
    retryCount: number;
    reportFailure(): void;
}

export function useImageRetry(): ImageRetry {
    const { connectivityStore } = useServices();
    const [retryCount, setRetryCount] = useState(0);
    const [hasFailed, setHasFailed] = useState(false);

    useEffect(() => {
        if (!hasFailed) return;
        return subscribeToReconnect(connectivityStore, () => {
            setHasFailed(false);
            setRetryCount((count) => count + 1);
        });
    }, [connectivityStore, hasFailed]);

    return { retryCount, reportFailure: () => setHasFailed(true) };
}
