import type { Post } from '@pinfolk/contract';
import type { QueryClient } from '@tanstack/react-query';
import type { PagedPosts } from '@/lib/pagedPosts';
import { updateCachedData } from './cachedData';
import { invalidatePins, removePins } from './pinCache';
import { PROFILE_QUERY_KEY } from './profile';

export const POST_LISTS_QUERY_KEY = ['postLists'] as const;
export const FEED_QUERY_KEY = [...POST_LISTS_QUERY_KEY, { type: 'feed' }] as const;
export const POST_QUERY_KEY = ['post'] as const;

/** The fields that a post and its pin share. */
type PostReference = Pick<Post, 'id' | 'authorId' | 'createdAt'>;

/** Applies `mapPost` to every cached copy of every post; a result of null removes the copy. */
export function mapCachedPosts(
    queryClient: QueryClient,
    mapPost: (post: Post) => Post | null,
): void {
    updateCachedData<PagedPosts>(queryClient, POST_LISTS_QUERY_KEY, ({ pages }) => ({
        pages: pages.map((page) => ({
            ...page,
            posts: page.posts.flatMap((post) => mapPost(post) ?? []),
        })),
    }));
    updateCachedData<Post | null>(queryClient, POST_QUERY_KEY, (post) => post && mapPost(post));
}

export function updateCachedPost(
    queryClient: QueryClient,
    postId: string,
    updatePost: (post: Post) => Post,
): void {
    mapCachedPosts(queryClient, (post) => (post.id === postId ? updatePost(post) : post));
}

/** Removes the matching posts from every list, from Post Detail and from the pins. */
export function removeCachedPosts(
    queryClient: QueryClient,
    isRemoved: (post: PostReference) => boolean,
): void {
    mapCachedPosts(queryClient, (post) => (isRemoved(post) ? null : post));
    removePins(queryClient, (pin) => isRemoved({ ...pin, id: pin.postId }));
}

export function removeCachedPost(queryClient: QueryClient, postId: string): void {
    removeCachedPosts(queryClient, ({ id }) => id === postId);
}

export function evictAuthors(
    queryClient: QueryClient,
    isEvicted: (authorId: string) => boolean,
): void {
    removeCachedPosts(queryClient, ({ authorId }) => isEvicted(authorId));
}

/** Refetches what depends on the set of visible posts, after publishing or gaining a friend. */
export function invalidatePosts(queryClient: QueryClient): void {
    void queryClient.invalidateQueries({ queryKey: POST_LISTS_QUERY_KEY });
    void queryClient.invalidateQueries({ queryKey: PROFILE_QUERY_KEY });
    void invalidatePins(queryClient);
}

/** Shows a post that the member has just published, without waiting for the lists to refetch. */
export function addPublishedPost(queryClient: QueryClient, post: Post): void {
    for (const queryKey of [FEED_QUERY_KEY, [...POST_LISTS_QUERY_KEY, { type: 'own' }]]) {
        updateCachedData<PagedPosts>(queryClient, queryKey, ({ pages }) => ({
            pages: pages.map((page, index) => {
                // After a lost response, the list can already hold this post or newer ones.
                const isNewest = page.posts.every(({ createdAt }) => createdAt < post.createdAt);
                return index === 0 && isNewest ? { ...page, posts: [post, ...page.posts] } : page;
            }),
        }));
    }
    invalidatePosts(queryClient);
}
