import type { UseInfiniteQueryResult } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { PagingFooter } from './PagingFooter';

interface PagingProps {
    onEndReached?(): void;
    ListFooterComponent: ReactElement | null;
}

/** The list props that load the next page of an infinite query, and show its progress. */
export function getPagingProps(query: UseInfiniteQueryResult): PagingProps {
    function fetchNextPage(): void {
        if (query.hasNextPage && !query.isFetchingNextPage) void query.fetchNextPage();
    }
    const hasFailed = query.isError && !query.isFetching;

    return {
        // The footer changes the list's height, which would repeat a failed request without end.
        onEndReached: hasFailed ? undefined : fetchNextPage,
        ListFooterComponent: query.hasNextPage ? (
            <PagingFooter hasFailed={hasFailed} onRetry={fetchNextPage} />
        ) : null,
    };
}
