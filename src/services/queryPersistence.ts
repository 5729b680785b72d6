import AsyncStorage from '@react-native-async-storage/async-storage';
import { createAsyncStoragePersister } from '@tanstack/query-async-storage-persister';
import { noop, type Query, type QueryClient } from '@tanstack/react-query';
import { persistQueryClient } from '@tanstack/react-query-persist-client';
import { milliseconds } from 'date-fns/milliseconds';
import { serializeBoundedCache } from './boundedQueryCache';
import type { AccountResource } from './sessionManager';

const MAX_CACHE_AGE_MS = milliseconds({ days: 30 });
/** Increment when the shape of a persisted query changes; the old cache is then refetched. */
const CACHE_VERSION = 1;

interface QueryPersistence extends AccountResource {
    close(): Promise<void>;
    /** Stops writing, and keeps what is stored. */
    stop(): void;
}

function shouldPersistQuery({ meta, state }: Query): boolean {
    const hasRecentData =
        state.data !== undefined && Date.now() - state.dataUpdatedAt < MAX_CACHE_AGE_MS;
    return meta?.isPersisted === true && hasRecentData;
}

/** Mirrors the persisted queries in AsyncStorage. A cache written by another account is discarded. */
export function createQueryPersistence(queryClient: QueryClient): QueryPersistence {
    const persister = createAsyncStoragePersister({
        storage: AsyncStorage,
        key: 'pinfolk.queries',
        serialize: serializeBoundedCache,
    });
    let stopPersisting: () => void = noop;

    return {
        async open(userId) {
            const [unsubscribe, pendingRestore] = persistQueryClient({
                queryClient,
                persister,
                buster: `${CACHE_VERSION}/${userId}`,
                maxAge: MAX_CACHE_AGE_MS,
                dehydrateOptions: { shouldDehydrateQuery: shouldPersistQuery },
                hydrateOptions: { defaultOptions: { queries: { gcTime: Infinity } } },
            });
            stopPersisting = unsubscribe;
            // The persister has already deleted an unreadable cache when it rejects.
            await pendingRestore.catch(noop);
        },
        async close() {
            stopPersisting();
            queryClient.clear();
            await persister.removeClient();
        },
        stop: () => stopPersisting(),
    };
}
