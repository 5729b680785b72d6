import type { Friend } from '@pinfolk/contract';
import { matchQuery, type QueryClient } from '@tanstack/react-query';
import { FRIENDS_QUERY_KEY } from '@/api/friends';
import { evictAuthors, invalidatePosts } from '@/api/postCache';
import type { SessionStore } from '@/stores/sessionStore';

/**
 * Follows the friend list: evicts the posts and pins of everyone who is not in it, and refetches
 * them when it gains a friend. Returns the function that stops it.
 */
export function startFriendPostSync(
    queryClient: QueryClient,
    sessionStore: SessionStore,
): () => void {
    let friendIds: Set<string> | undefined;

    return queryClient.getQueryCache().subscribe((event) => {
        if (!matchQuery({ queryKey: FRIENDS_QUERY_KEY, exact: true }, event.query)) return;
        const hasNewData = event.type === 'updated' && event.action.type === 'success';
        if (event.type !== 'added' && !hasNewData) return;

        const previousIds = friendIds;
        const friends = event.query.state.data as Friend[] | undefined;
        friendIds = friends && new Set(friends.map(({ id }) => id));
        if (!friends || !hasNewData) return;

        const userId = sessionStore.getState().session?.userId;
        evictAuthors(queryClient, (authorId) => authorId !== userId && !friendIds?.has(authorId));
        if (previousIds && friends.some(({ id }) => !previousIds.has(id))) {
            invalidatePosts(queryClient);
        }
    });
}
