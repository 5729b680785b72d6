import type { Friend } from '@pinfolk/contract';
import { matchQuery, type Query, type QueryClient } from '@tanstack/react-query';
import { FRIENDS_QUERY_KEY } from '@/api/friends';
import { evictAuthors, invalidatePosts } from '@/api/postCache';
import type { SessionStore } from '@/stores/sessionStore';
import { clearImageCaches } from './mediaCaches';

function isFriendsQuery(query: Query): boolean {
    return matchQuery({ queryKey: FRIENDS_QUERY_KEY, exact: true }, query);
}

/** Discards before it refetches, because the connection can drop in between. */
function evictFormerFriends(queryClient: QueryClient, formerFriendIds: string[]): void {
    void queryClient.resetQueries({
        predicate: ({ meta, queryHash }) =>
            meta?.isEphemeral === true || formerFriendIds.some((id) => queryHash.includes(id)),
    });
    void queryClient.invalidateQueries({ predicate: (query) => !isFriendsQuery(query) });
    // expo-image cannot delete single entries.
    void clearImageCaches();
}

/**
 * Follows the friend list: evicts what is cached of everyone who is not in it, and refetches the
 * posts when it gains a friend. Returns the function that stops it.
 */
export function startFriendCacheSync(
    queryClient: QueryClient,
    sessionStore: SessionStore,
): () => void {
    let friendIds: Set<string> | undefined;

    return queryClient.getQueryCache().subscribe((event) => {
        const hasNewData = event.type === 'updated' && event.action.type === 'success';
        if ((event.type !== 'added' && !hasNewData) || !isFriendsQuery(event.query)) return;

        const previousIds = friendIds;
        const friends = event.query.state.data as Friend[] | undefined;
        friendIds = friends && new Set(friends.map(({ id }) => id));
        if (!friends || !hasNewData) return;

        const userId = sessionStore.getState().session?.userId;
        const isStranger = (id: string): boolean => id !== userId && !friendIds?.has(id);
        evictAuthors(queryClient, isStranger);
        if (!previousIds) return;

        const formerFriendIds = [...previousIds].filter(isStranger);
        if (formerFriendIds.length > 0) evictFormerFriends(queryClient, formerFriendIds);
        else if (friends.length > previousIds.size) invalidatePosts(queryClient);
    });
}
