import { useEffect, useRef } from 'react';
import { FRIENDS_QUERY_KEY } from '@/api/friends';
import { useSentRequestsQuery } from '@/api/requests';
import { useServices } from '@/contexts/ServicesContext';

/** Refetches the friend list, and through it the posts, when a sent request is answered. */
export function useFollowBackPolling(): void {
    const { queryClient } = useServices();
    const sentCount = useSentRequestsQuery().data?.length ?? 0;
    const previousCountRef = useRef(sentCount);

    useEffect(() => {
        const isAnswered = sentCount < previousCountRef.current;
        previousCountRef.current = sentCount;
        if (isAnswered) void queryClient.invalidateQueries({ queryKey: FRIENDS_QUERY_KEY });
    }, [sentCount, queryClient]);
}
