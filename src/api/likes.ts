import { likeListSchema, type UserSummary } from '@pinfolk/contract';
import {
    useMutation,
    useQuery,
    type QueryClient,
    type UseMutationResult,
    type UseQueryResult,
} from '@tanstack/react-query';
import { useServices } from '@/contexts/ServicesContext';
import { POST_LISTS_QUERY_KEY, updateCachedPost } from './postCache';
import { evictPostIfNotFound } from './posts';
import { EPHEMERAL_QUERY_OPTIONS } from './queryClient';

/** What the server last confirmed. The queued mutations of a post share one such object. */
interface ConfirmedLike {
    isLiked: boolean;
}

function setCachedLike(queryClient: QueryClient, postId: string, isLiked: boolean): void {
    updateCachedPost(queryClient, postId, (post) => {
        if (post.isLikedByViewer === isLiked) return post;
        return {
            ...post,
            isLikedByViewer: isLiked,
            likeCount: post.likeCount + (isLiked ? 1 : -1),
        };
    });
}

/** Optimistic. A post's requests run in order, so that the last tap decides what the server stores. */
export function useLikeMutation(postId: string): UseMutationResult<void, Error, boolean> {
    const { api, queryClient } = useServices();
    const mutationKey = ['like', postId];

    return useMutation({
        mutationKey,
        scope: { id: postId },
        mutationFn: (isLiked) =>
            evictPostIfNotFound(
                queryClient,
                postId,
                api.request(isLiked ? 'PUT' : 'DELETE', `/posts/${postId}/like`),
            ),
        onMutate: (isLiked): ConfirmedLike => {
            setCachedLike(queryClient, postId, isLiked);
            const firstMutation = queryClient
                .getMutationCache()
                .find<void, Error, boolean, ConfirmedLike>({ mutationKey, status: 'pending' });
            return firstMutation?.state.context ?? { isLiked: !isLiked };
        },
        onSuccess: (_result, isLiked, confirmedLike) => {
            confirmedLike.isLiked = isLiked;
        },
        // The server may have stored a like whose response was lost.
        onError: () =>
            queryClient.invalidateQueries({ queryKey: POST_LISTS_QUERY_KEY, refetchType: 'none' }),
        // Undoes a failure, and repairs a success that a page in flight has overwritten.
        onSettled: (_result, _error, _isLiked, confirmedLike) => {
            const isLastMutation = queryClient.isMutating({ mutationKey }) <= 1;
            if (confirmedLike && isLastMutation) {
                setCachedLike(queryClient, postId, confirmedLike.isLiked);
            }
        },
    });
}

export function useLikesQuery(postId: string): UseQueryResult<UserSummary[]> {
    const { api, queryClient } = useServices();
    return useQuery({
        ...EPHEMERAL_QUERY_OPTIONS,
        queryKey: ['likes', postId],
        queryFn: async ({ signal }) => {
            const { users } = await evictPostIfNotFound(
                queryClient,
                postId,
                api.request('GET', `/posts/${postId}/likes`, { schema: likeListSchema, signal }),
            );
            return users;
        },
    });
}
