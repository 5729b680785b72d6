import { QueryClient } from '@tanstack/react-query';
import { buildPin } from '../../test/support/pinFixtures';
import { PIN_COLLECTIONS_QUERY_KEY, removePins } from './pinCache';

const ALL_QUERY_KEY = [...PIN_COLLECTIONS_QUERY_KEY, { type: 'all' }];
const FRIEND_QUERY_KEY = [...PIN_COLLECTIONS_QUERY_KEY, { type: 'friend', userId: 'ana' }];
const ANA_PIN = buildPin(1, { authorId: 'ana' });
const BEN_PIN = buildPin(2, { authorId: 'ben' });

function createCache() {
    const queryClient = new QueryClient({ defaultOptions: { queries: { gcTime: Infinity } } });
    queryClient.setQueryData(ALL_QUERY_KEY, [ANA_PIN, BEN_PIN]);
    queryClient.setQueryData(FRIEND_QUERY_KEY, [ANA_PIN]);
    return queryClient;
}

test('removes the matching pins from every scope', () => {
    const queryClient = createCache();

    removePins(queryClient, (pin) => pin.authorId === 'ana');

    expect(queryClient.getQueryData(ALL_QUERY_KEY)).toEqual([BEN_PIN]);
    expect(queryClient.getQueryData(FRIEND_QUERY_KEY)).toEqual([]);
});

test('a response that was in flight does not restore a removed pin', async () => {
    const queryClient = createCache();
    const pendingFetch = queryClient.prefetchQuery({
        queryKey: FRIEND_QUERY_KEY,
        queryFn: async () => [ANA_PIN],
    });

    removePins(queryClient, (pin) => pin.postId === ANA_PIN.postId);
    await pendingFetch;

    expect(queryClient.getQueryData(FRIEND_QUERY_KEY)).toEqual([]);
});

test('a response in flight is kept if no pin matches', async () => {
    const queryClient = createCache();
    const pendingFetch = queryClient.prefetchQuery({
        queryKey: ALL_QUERY_KEY,
        queryFn: async () => [BEN_PIN],
    });

    removePins(queryClient, () => false);
    await pendingFetch;

    expect(queryClient.getQueryData(ALL_QUERY_KEY)).toEqual([BEN_PIN]);
});
