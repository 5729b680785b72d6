import { useState } from 'react';

interface PullToRefreshProps {
    refreshing: boolean;
    onRefresh(): void;
}

/** List props that show the spinner for the member's own pull, and not for background refetches. */
export function usePullToRefresh(refetch: () => Promise<unknown>): PullToRefreshProps {
    const [isRefreshing, setIsRefreshing] = useState(false);
    return {
        refreshing: isRefreshing,
        onRefresh() {
            setIsRefreshing(true);
            void refetch().finally(() => setIsRefreshing(false));
        },
    };
}
