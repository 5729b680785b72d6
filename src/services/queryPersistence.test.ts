import AsyncStorage from '@react-native-async-storage/async-storage';
import { QueryClient } from '@tanstack/react-query';
import { milliseconds } from 'date-fns/milliseconds';
import { FEED_QUERY_KEY } from '@/api/postCache';
import { getPostListQueryKey } from '@/api/postPages';
import { PERSISTED_QUERY_OPTIONS } from '@/api/queryClient';
import { buildPosts } from '../../test/support/postFixtures';
import { createQueryPersistence } from './queryPersistence';

/** 500 grapheme clusters of 16 code units, 3 bytes each: the largest caption that the API accepts. */
const LARGEST_CAPTION = `東${'\u20d7'.repeat(15)}`.repeat(500);

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

function buildList(pageCount, postFields?) {
    const page = { cursor: null, posts: buildPosts(20, postFields), isStale: false, isLast: false };
    return { pages: Array(pageCount).fill(page) };
}

async function openCache(userId = 'ana') {
    const queryClient = new QueryClient();
    const persistence = createQueryPersistence(queryClient);
    await persistence.open(userId);

    async function runQuery(queryKey, queryFn, options = PERSISTED_QUERY_OPTIONS) {
        await queryClient.prefetchQuery({ ...options, queryKey, queryFn });
        await jest.advanceTimersByTimeAsync(2_000);
    }
    return { queryClient, persistence, runQuery };
}

async function restoreFeed(userId?) {
    return (await openCache(userId)).queryClient.getQueryState(FEED_QUERY_KEY);
}

async function persistFeed(list = buildList(1)) {
    const cache = await openCache();
    await cache.runQuery(FEED_QUERY_KEY, () => list);
    return cache;
}

test('restores the Feed as stale data', async () => {
    await persistFeed();

    expect(await restoreFeed()).toMatchObject({ data: buildList(1), isInvalidated: true });
});

test('keeps the data after a failed refetch', async () => {
    const { runQuery } = await persistFeed();

    await runQuery(FEED_QUERY_KEY, () => Promise.reject(new Error('offline')));

    expect(await restoreFeed()).toMatchObject({ data: buildList(1), status: 'success' });
});

test.each([
    { days: 29, isRestored: true },
    { days: 31, isRestored: false },
])('after $days days, isRestored is $isRestored', async ({ days, isRestored }) => {
    await persistFeed();

    jest.advanceTimersByTime(milliseconds({ days }));

    expect((await restoreFeed()) !== undefined).toBe(isRestored);
});

test('restores nothing for another account', async () => {
    await persistFeed();

    expect(await restoreFeed('ben')).toBeUndefined();
});

test('leaves nothing stored after a sign-out with a write pending', async () => {
    const { queryClient, persistence } = await persistFeed();
    queryClient.setQueryData(FEED_QUERY_KEY, buildList(2));
    queryClient.setQueryData(FEED_QUERY_KEY, buildList(3));

    await persistence.close();
    await jest.advanceTimersByTimeAsync(5_000);

    expect(await AsyncStorage.getAllKeys()).toEqual([]);
});

test('omits a query that is not marked as persisted', async () => {
    const { runQuery } = await persistFeed();

    await runQuery(['search'], () => 'typed text', {});

    expect(await AsyncStorage.getItem('pinfolk.queries')).not.toContain('typed text');
});

describe('with the largest captions in the Feed and in 10 newer lists', () => {
    beforeEach(async () => {
        const list = buildList(5, { caption: LARGEST_CAPTION });
        const { runQuery } = await persistFeed(list);
        for (let index = 0; index < 10; index++) {
            await runQuery(
                getPostListQueryKey({ type: 'city', cityKey: `City ${index}|PT` }),
                () => list,
            );
        }
    });

    test('stores less than 1.5 MB', async () => {
        const storedText = await AsyncStorage.getItem('pinfolk.queries');

        expect(Buffer.byteLength(storedText)).toBeLessThan(1_500_000);
    });

    test("keeps the Feed's first page", async () => {
        expect((await restoreFeed()).data.pages[0].posts).toHaveLength(20);
    });
});
