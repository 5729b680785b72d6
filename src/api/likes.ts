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

const LIKE_MUTATION_KEY = ['like'] as const;

interface LikeInput {
    postId: string;
    isLiked: boolean;
}

function setCachedLike(queryClient: QueryClient, { postId, isLiked }: LikeInput): void {
    updateCachedPost(queryClient, postId, (post) => {
        if (post.isLikedByViewer === isLiked) return post;
        return {
            ...post,
            isLikedByViewer: isLiked,
            likeCount: post.likeCount + (isLiked ? 1 : -1),
        };
    });
}

/** Optimistic. Requests run one at a time, so that the last tap decides what the server stores. */
export function useLikeMutation(): UseMutationResult<void, Error, LikeInput> {
    const { api, queryClient } = useServices();
    return useMutation({
        mutationKey: LIKE_MUTATION_KEY,
        scope: { id: 'like' },
        mutationFn: ({ postId, isLiked }) =>
            evictPostIfNotFound(
                queryClient,
                postId,
                api.request(isLiked ? 'PUT' : 'DELETE', `/posts/${postId}/like`),
            ),
        onMutate: (input) => setCachedLike(queryClient, input),
        onSuccess: (_result, input) => {
            // A page that was in flight may have overwritten the optimistic value.
            const isLastMutation = queryClient.isMutating({ mutationKey: LIKE_MUTATION_KEY }) <= 1;
            if (isLastMutation) setCachedLike(queryClient, input);
        },
        onError: (_error, { postId, isLiked }) => {
            setCachedLike(queryClient, { postId, isLiked: !isLiked });
            // The server may have stored a like whose response was lost.
            void queryClient.invalidateQueries({
                queryKey: POST_LISTS_QUERY_KEY,
                refetchType: 'none',
            });
        },
    });
}

export function useLikesQuery(postId: string): UseQueryResult<UserSummary[]> {
    const { api, queryClient } = useServices();
    return useQuery({
        queryKey: ['likes', postId],
        gcTime: 0,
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
