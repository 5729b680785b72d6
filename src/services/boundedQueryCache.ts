import { hashKey } from '@tanstack/react-query';
import type { PersistedClient } from '@tanstack/react-query-persist-client';
import { FEED_QUERY_KEY, POST_LISTS_QUERY_KEY } from '@/api/postCache';
import type { PagedPosts } from '@/lib/pagedPosts';

type PersistedQuery = PersistedClient['clientState']['queries'][number];

/** Android cannot read an AsyncStorage row over 2 MB, and drafts share its 6 MB database. */
const MAX_CACHE_BYTES = 1_400_000;
/** A post list keeps the first of these page counts that fits. One page is under 0.7 MB. */
const PAGE_COUNTS = [3, 1];

function truncatePages({ queryKey, state }: PersistedQuery, pageCount: number): unknown {
    if (queryKey[0] !== POST_LISTS_QUERY_KEY[0]) return state.data;
    return { pages: (state.data as PagedPosts).pages.slice(0, pageCount) };
}

/** A restored query shows its last data without the error of a later refetch, and is stale. */
function compactQuery(query: PersistedQuery, pageCount: number): PersistedQuery {
    return {
        ...query,
        state: {
            ...query.state,
            data: truncatePages(query, pageCount),
            status: 'success',
            error: null,
            fetchFailureReason: null,
            isInvalidated: true,
        },
    };
}

function getPriority({ queryHash, state }: PersistedQuery): number {
    return queryHash === hashKey(FEED_QUERY_KEY) ? Infinity : state.dataUpdatedAt;
}

/** Serializes the Feed, then the most recently updated queries that fit in `MAX_CACHE_BYTES`. */
export function serializeBoundedCache(client: PersistedClient): string {
    const encoder = new TextEncoder();
    const candidates = [...client.clientState.queries].sort(
        (first, second) => getPriority(second) - getPriority(first),
    );

    const queries: PersistedQuery[] = [];
    let totalBytes = 0;
    for (const candidate of candidates) {
        for (const pageCount of PAGE_COUNTS) {
            const query = compactQuery(candidate, pageCount);
            const queryBytes = encoder.encode(JSON.stringify(query)).length;
            if (totalBytes + queryBytes > MAX_CACHE_BYTES) continue;
            totalBytes += queryBytes;
            queries.push(query);
            break;
        }
    }
    return JSON.stringify({ ...client, clientState: { mutations: [], queries } });
}
