import {
    blockListSchema,
    type BlockedUser,
    type FollowRequest,
    type UserSummary,
} from '@pinfolk/contract';
import {
    useMutation,
    useQuery,
    type UseMutationResult,
    type UseQueryResult,
} from '@tanstack/react-query';
import { useServices } from '@/contexts/ServicesContext';
import { removeCachedFriend } from './friends';
import { createOptimisticUpdate } from './optimisticUpdate';
import { removeRequest, REQUESTS_QUERY_KEY } from './requests';

const BLOCKS_QUERY_KEY = ['blocks'] as const;

export function useBlocksQuery(): UseQueryResult<BlockedUser[]> {
    const { api } = useServices();
    return useQuery({
        queryKey: BLOCKS_QUERY_KEY,
        queryFn: async ({ signal }) =>
            (await api.request('GET', '/blocks', { schema: blockListSchema, signal })).users,
    });
}

export function useBlockUserMutation(): UseMutationResult<void, Error, UserSummary> {
    const { api, queryClient, toastStore } = useServices();
    return useMutation({
        mutationFn: ({ id }) => api.request('POST', '/block', { body: { userId: id } }),
        onSuccess: (_result, { id, displayName }) => {
            queryClient.setQueryData<FollowRequest[]>(
                REQUESTS_QUERY_KEY,
                (requests) => requests && removeRequest(requests, id),
            );
            removeCachedFriend(queryClient, id);
            toastStore.getState().showToast({ message: `${displayName} is blocked` });
        },
    });
}

export function useUnblockUserMutation(): UseMutationResult<void, Error, string> {
    const { api, queryClient } = useServices();
    return useMutation({
        ...createOptimisticUpdate(
            queryClient,
            BLOCKS_QUERY_KEY,
            (users: BlockedUser[], userId: string) => users.filter(({ id }) => id !== userId),
        ),
        mutationFn: (userId) => api.request('DELETE', `/block/${userId}`),
    });
}
