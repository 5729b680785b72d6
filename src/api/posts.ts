import { postSchema, type Post, type UpdatePostBody } from '@pinfolk/contract';
import {
    useMutation,
    useQuery,
    type FetchQueryOptions,
    type QueryClient,
    type UseMutationResult,
    type UseQueryResult,
} from '@tanstack/react-query';
import { useServices } from '@/contexts/ServicesContext';
import { hasErrorCode } from '@/lib/errors';
import { flattenPages, type PagedPosts } from '@/lib/pagedPosts';
import type { ApiClient } from './client';
import {
    invalidatePosts,
    POST_LISTS_QUERY_KEY,
    POST_QUERY_KEY,
    removeCachedPost,
    updateCachedPost,
} from './postCache';

/** Awaits a request under `/posts/:postId`, and removes the cached post if the answer is 404. */
export async function evictPostIfNotFound<T>(
    queryClient: QueryClient,
    postId: string,
    pendingResponse: Promise<T>,
): Promise<T> {
    try {
        return await pendingResponse;
    } catch (error) {
        if (hasErrorCode(error, 'not_found')) removeCachedPost(queryClient, postId);
        throw error;
    }
}

/** A rejection handler for a DELETE: its retry after a lost response finds nothing to delete. */
export function ignoreNotFound(error: unknown): void {
    if (!hasErrorCode(error, 'not_found')) throw error;
}

export function findListedPost(queryClient: QueryClient, postId: string): Post | undefined {
    return queryClient
        .getQueriesData<PagedPosts>({ queryKey: POST_LISTS_QUERY_KEY })
        .flatMap(([, list]) => flattenPages(list?.pages ?? []))
        .find(({ id }) => id === postId);
}

/** Fetching it also updates or removes the post in every list. */
export function getPostQueryOptions(
    api: ApiClient,
    postId: string,
): FetchQueryOptions<Post | null> {
    return {
        queryKey: [...POST_QUERY_KEY, postId],
        staleTime: 0,
        queryFn: async ({ client: queryClient, signal }) => {
            try {
                const path = `/posts/${encodeURIComponent(postId)}`;
                const post = await api.request('GET', path, { schema: postSchema, signal });
                updateCachedPost(queryClient, postId, () => post);
                return post;
            } catch (error) {
                // A link can hold a malformed id.
                const isUnavailable =
                    hasErrorCode(error, 'not_found') || hasErrorCode(error, 'request_invalid');
                if (!isUnavailable) throw error;
                removeCachedPost(queryClient, postId);
                return null;
            }
        },
    };
}

/** `data` is null for a post that is deleted or that the member may not see. */
export function usePostQuery(postId: string): UseQueryResult<Post | null> {
    const { api, queryClient } = useServices();
    return useQuery({
        ...getPostQueryOptions(api, postId),
        initialData: () => findListedPost(queryClient, postId),
    });
}

export function useUpdatePostMutation(
    postId: string,
): UseMutationResult<Post, Error, UpdatePostBody> {
    const { api, queryClient } = useServices();
    return useMutation({
        mutationFn: (body) =>
            evictPostIfNotFound(
                queryClient,
                postId,
                api.request('PATCH', `/posts/${postId}`, { body, schema: postSchema }),
            ),
        onSuccess: (post) => {
            updateCachedPost(queryClient, postId, () => post);
            invalidatePosts(queryClient);
        },
    });
}

export function useDeletePostMutation(): UseMutationResult<void, Error, string> {
    const { api, queryClient, toastStore } = useServices();
    return useMutation({
        mutationFn: (postId) => api.request('DELETE', `/posts/${postId}`).catch(ignoreNotFound),
        onSuccess: (_result, postId) => {
            removeCachedPost(queryClient, postId);
            invalidatePosts(queryClient);
            toastStore.getState().showToast({ message: 'Post deleted', tone: 'success' });
        },
    });
}
