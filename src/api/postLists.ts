import type { Post } from '@pinfolk/contract';
import { useQuery } from '@tanstack/react-query';
import { useCallback, useMemo, useState } from 'react';
import { useServices } from '@/contexts/ServicesContext';
import { selectCityPosts } from '@/lib/cityThread';
import { findStaleCursor, flattenPages, type IndexRange } from '@/lib/pagedPosts';
import { updateCachedData } from './cachedData';
import { FEED_QUERY_KEY } from './postCache';
import { fetchPostPage, getPostListQueryKey, type PostListScope } from './postPages';
import { EPHEMERAL_QUERY_OPTIONS, PERSISTED_QUERY_OPTIONS } from './queryClient';

interface ViewabilityChange {
    viewableItems: { index: number | null }[];
}

export interface PostListQuery {
    /** Newest first; undefined until the first page is loaded or restored. */
    posts: Post[] | undefined;
    /** The failure of the first page. */
    error: Error | null;
    /** Requests the first page. The others are requested again as the reader nears them. */
    refetch(): Promise<unknown>;
    hasNextPage: boolean;
    /** The failure that keeps the next page from loading. */
    pageError: Error | null;
    retryPage(): void;
    /** Drives paging. */
    setVisibleRange(range: IndexRange): void;
    /** `setVisibleRange` as a FlashList prop, for a list whose `data` is `posts`. */
    onViewableItemsChanged(change: ViewabilityChange): void;
}

/**
 * Not an infinite query, which refetches every loaded page at once, and whose next page
 * overwrites the likes and removals that were made while it loaded.
 */
export function usePostListQuery(scope: PostListScope): PostListQuery {
    const { api, queryClient } = useServices();
    const [visibleRange, setVisibleRange] = useState<IndexRange>({ firstIndex: 0, lastIndex: 0 });
    const queryKey = getPostListQueryKey(scope);

    const listQuery = useQuery({
        ...PERSISTED_QUERY_OPTIONS,
        queryKey,
        queryFn: ({ signal }) => fetchPostPage({ api, queryClient, scope, cursor: null, signal }),
        // A City Thread opens at once, also offline, with the posts that the Feed has loaded.
        initialData: () =>
            scope.type === 'city'
                ? selectCityPosts(queryClient.getQueryData(FEED_QUERY_KEY), scope.cityKey)
                : undefined,
        initialDataUpdatedAt: 0,
    });

    const { data, error, refetch } = listQuery;
    const cursor = findStaleCursor(data?.pages ?? [], visibleRange);
    const pageQuery = useQuery({
        ...EPHEMERAL_QUERY_OPTIONS,
        queryKey: ['postPage', scope, cursor],
        enabled: cursor !== null,
        staleTime: 0,
        queryFn: async ({ signal }) => {
            const list = await fetchPostPage({ api, queryClient, scope, cursor, signal });
            updateCachedData(queryClient, queryKey, () => list);
            return null;
        },
    });

    // A list that was truncated for storage has no next cursor until its first page is refetched.
    const blockingQuery = cursor === null ? listQuery : pageQuery;

    const onViewableItemsChanged = useCallback(({ viewableItems }: ViewabilityChange) => {
        const indexes = viewableItems.flatMap(({ index }) => index ?? []);
        if (indexes.length === 0) return;
        setVisibleRange({ firstIndex: Math.min(...indexes), lastIndex: Math.max(...indexes) });
    }, []);

    return {
        posts: useMemo(() => data && flattenPages(data.pages), [data]),
        error,
        refetch,
        hasNextPage: data?.pages.at(-1)?.isLast === false,
        pageError: blockingQuery.error,
        retryPage: () => void blockingQuery.refetch(),
        setVisibleRange,
        onViewableItemsChanged,
    };
}
