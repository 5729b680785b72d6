import type { InfiniteData } from '@tanstack/react-query';
import type { PersistedClient } from '@tanstack/react-query-persist-client';

type PersistedQuery = PersistedClient['clientState']['queries'][number];

/** Android cannot read an AsyncStorage row over 2 MB, and drafts share its 6 MB database. */
const MAX_CACHE_BYTES = 1_400_000;
const MAX_PAGE_COUNT = 3;

function isInfiniteData(data: unknown): data is InfiniteData<unknown> {
    return typeof data === 'object' && data !== null && 'pages' in data;
}

function truncatePages(data: unknown): unknown {
    if (!isInfiniteData(data)) return data;
    return {
        pages: data.pages.slice(0, MAX_PAGE_COUNT),
        pageParams: data.pageParams.slice(0, MAX_PAGE_COUNT),
    };
}

/** A restored query shows its last data without the error of a later refetch, and is stale. */
function compactQuery(query: PersistedQuery): PersistedQuery {
    return {
        ...query,
        state: {
            ...query.state,
            data: truncatePages(query.state.data),
            status: 'success',
            error: null,
            fetchFailureReason: null,
            isInvalidated: true,
        },
    };
}

/** Serializes the most recently updated queries that fit in `MAX_CACHE_BYTES`. */
export function serializeBoundedCache(client: PersistedClient): string {
    const encoder = new TextEncoder();
    const candidates = client.clientState.queries
        .map(compactQuery)
        .sort((first, second) => second.state.dataUpdatedAt - first.state.dataUpdatedAt);

    const queries: PersistedQuery[] = [];
    let totalBytes = 0;
    for (const query of candidates) {
        const queryBytes = encoder.encode(JSON.stringify(query)).length;
        if (totalBytes + queryBytes > MAX_CACHE_BYTES) continue;
        totalBytes += queryBytes;
        queries.push(query);
    }
    return JSON.stringify({ ...client, clientState: { mutations: [], queries } });
}
