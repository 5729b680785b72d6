import { useEffect } from 'react';
import { UNREAD_ACTIVITY_QUERY_KEY } from '@/api/activity';
import { FEED_QUERY_KEY } from '@/api/postCache';
import { useServices } from '@/contexts/ServicesContext';
import { useIsScreenActive } from '@/hooks/useIsScreenActive';

const POLLING_INTERVAL_MS = 60_000;

/** Checks for new posts and activity when the Feed comes on the screen, and while it stays there. */
export function useFeedPolling(): void {
    const { queryClient } = useServices();
    const isScreenActive = useIsScreenActive();

    useEffect(() => {
        if (!isScreenActive) return;
        function refetchQueries(): void {
            for (const queryKey of [FEED_QUERY_KEY, UNREAD_ACTIVITY_QUERY_KEY]) {
                void queryClient.refetchQueries({ queryKey }, { cancelRefetch: false });
            }
        }
        refetchQueries();
        const timer = setInterval(refetchQueries, POLLING_INTERVAL_MS);
        return () => clearInterval(timer);
    }, [queryClient, isScreenActive]);
}
