import { postPageSchema, type PostPage } from '@pinfolk/contract';
import type { QueryClient, QueryKey } from '@tanstack/react-query';
import { hasErrorCode } from '@/lib/errors';
import { flattenPages, isInPageRange, mergePage, type PagedPosts } from '@/lib/pagedPosts';
import type { ApiClient } from './client';
import { evictAuthors, mapCachedPosts, POST_LISTS_QUERY_KEY, removeCachedPosts } from './postCache';

export type PostListScope =
    | { type: 'feed' }
    | { type: 'own' }
    | { type: 'city'; cityKey: string }
    | { type: 'friend'; userId: string };

interface PageRequest {
    api: ApiClient;
    queryClient: QueryClient;
    scope: PostListScope;
    /** null requests the first page. */
    cursor: string | null;
    signal?: AbortSignal;
}

export function getPostListQueryKey(scope: PostListScope): QueryKey {
    return [...POST_LISTS_QUERY_KEY, scope];
}

function getPath(scope: PostListScope): string {
    switch (scope.type) {
        case 'feed':
            return '/feed';
        case 'own':
            return '/me/posts';
        case 'city':
            return `/city/${encodeURIComponent(scope.cityKey)}`;
        case 'friend':
            return `/friends/${encodeURIComponent(scope.userId)}/posts`;
    }
}

async function requestPage(request: PageRequest): Promise<PostPage> {
    const { api, queryClient, scope, cursor, signal } = request;
    try {
        const options = { schema: postPageSchema, query: { cursor }, signal };
        return await api.request('GET', getPath(scope), options);
    } catch (error) {
        if (scope.type === 'friend' && hasErrorCode(error, 'not_found')) {
            evictAuthors(queryClient, (authorId) => authorId === scope.userId);
        }
        throw error;
    }
}

/**
 * Requests one page, applies it to the other cached copies of its posts, and resolves with the
 * list that includes it. The cache is read after the response, to keep changes made meanwhile.
 */
export async function fetchPostPage(request: PageRequest): Promise<PagedPosts> {
    const { queryClient, scope, cursor } = request;
    const response = await requestPage(request);
    const pages = queryClient.getQueryData<PagedPosts>(getPostListQueryKey(scope))?.pages ?? [];
    const pageIndex = cursor === null ? 0 : pages.findIndex((page) => page.cursor === cursor);
    if (pageIndex === -1) return { pages };

    const postsById = new Map(response.posts.map((post) => [post.id, post]));
    mapCachedPosts(queryClient, (post) => postsById.get(post.id) ?? post);

    // The Feed lists every visible post. A post leaves a City Thread also by age or a new place.
    if (scope.type !== 'city') {
        const precedingPost = flattenPages(pages.slice(0, pageIndex)).at(-1);
        const listedIds = new Set(flattenPages(pages).map(({ id }) => id));
        removeCachedPosts(
            queryClient,
            (post) =>
                !postsById.has(post.id) &&
                (scope.type === 'feed' || listedIds.has(post.id)) &&
                isInPageRange(post, response, precedingPost),
        );
    }
    return { pages: mergePage(pages, pageIndex, response) };
}
