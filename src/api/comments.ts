import {
    commentPageSchema,
    commentSchema,
    type Comment,
    type CommentPage,
} from '@pinfolk/contract';
import {
    useInfiniteQuery,
    useMutation,
    type InfiniteData,
    type QueryClient,
    type QueryKey,
    type UseInfiniteQueryResult,
    type UseMutationResult,
} from '@tanstack/react-query';
import { useServices } from '@/contexts/ServicesContext';
import { describeError } from '@/lib/errorMessages';
import type { CommentDraft } from '@/stores/commentDraftStore';
import { updateCachedData } from './cachedData';
import { updateCachedPost } from './postCache';
import { evictPostIfNotFound, getPostQueryOptions, ignoreNotFound } from './posts';
import { EPHEMERAL_QUERY_OPTIONS, INLINE_ERROR_OPTIONS } from './queryClient';

function getCommentsQueryKey(postId: string): QueryKey {
    return ['comments', postId];
}

/** Removes the comment with `commentId` from every page, and puts `newComments` first. */
function replaceCachedComment(
    queryClient: QueryClient,
    { id: commentId, postId }: Comment,
    newComments: Comment[],
): void {
    const queryKey = getCommentsQueryKey(postId);
    updateCachedData<InfiniteData<CommentPage>>(queryClient, queryKey, (data) => ({
        ...data,
        pages: data.pages.map((page, pageIndex) => ({
            ...page,
            comments: [
                ...(pageIndex === 0 ? newComments : []),
                ...page.comments.filter(({ id }) => id !== commentId),
            ],
        })),
    }));
    // A page in flight predates the change.
    void queryClient.cancelQueries({ queryKey });
    void queryClient.invalidateQueries({ queryKey });
}

/** Newest first. */
export function useCommentsQuery(postId: string): UseInfiniteQueryResult<Comment[]> {
    const { api, queryClient } = useServices();
    return useInfiniteQuery({
        ...EPHEMERAL_QUERY_OPTIONS,
        queryKey: getCommentsQueryKey(postId),
        initialPageParam: null as string | null,
        queryFn: async ({ pageParam: cursor, signal }) => {
            const options = { schema: commentPageSchema, query: { cursor }, signal };
            const page = await evictPostIfNotFound(
                queryClient,
                postId,
                api.request('GET', `/posts/${postId}/comments`, options),
            );
            if (cursor === null && page.nextCursor === null) {
                const commentCount = page.comments.length;
                updateCachedPost(queryClient, postId, (post) => ({ ...post, commentCount }));
            }
            return page;
        },
        getNextPageParam: (page) => page.nextCursor,
        select: ({ pages }) => pages.flatMap((page) => page.comments),
    });
}

/** Clears the post's draft on success, unless the member has changed it meanwhile. */
export function useCreateCommentMutation(
    postId: string,
): UseMutationResult<Comment, Error, CommentDraft> {
    const { api, queryClient, commentDraftStore, toastStore } = useServices();
    return useMutation({
        ...INLINE_ERROR_OPTIONS,
        mutationFn: (body) =>
            evictPostIfNotFound(
                queryClient,
                postId,
                api.request('POST', `/posts/${postId}/comments`, { body, schema: commentSchema }),
            ),
        onSuccess: (comment) => {
            if (commentDraftStore.getState()[postId]?.id === comment.id) {
                commentDraftStore.setState({ [postId]: undefined });
            }
            replaceCachedComment(queryClient, comment, [comment]);
            void queryClient.prefetchQuery(getPostQueryOptions(api, postId));
        },
        onError: (error) => {
            const queryKey = getCommentsQueryKey(postId);
            const isSheetOpen = queryClient.getQueryCache().find({ queryKey })?.isActive();
            if (isSheetOpen) return;
            toastStore.getState().showToast({
                message: `Your comment wasn't sent. ${describeError(error)}`,
                tone: 'error',
            });
        },
    });
}

export function useDeleteCommentMutation(): UseMutationResult<void, Error, Comment> {
    const { api, queryClient } = useServices();
    return useMutation({
        mutationFn: ({ id }) => api.request('DELETE', `/comments/${id}`).catch(ignoreNotFound),
        onSuccess: (_result, comment) => {
            replaceCachedComment(queryClient, comment, []);
            void queryClient.prefetchQuery(getPostQueryOptions(api, comment.postId));
        },
    });
}
