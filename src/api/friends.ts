import {
    friendListSchema,
    friendProfileSchema,
    type Friend,
    type FriendProfile,
    type UserSummary,
} from '@pinfolk/contract';
import {
    useMutation,
    useQuery,
    type QueryClient,
    type UseMutationResult,
    type UseQueryResult,
} from '@tanstack/react-query';
import { useServices } from '@/contexts/ServicesContext';
import { PERSISTED_QUERY_OPTIONS } from './queryClient';

export const FRIENDS_QUERY_KEY = ['friends'] as const;

export function useFriendsQuery(): UseQueryResult<Friend[]> {
    const { api } = useServices();
    return useQuery({
        ...PERSISTED_QUERY_OPTIONS,
        queryKey: FRIENDS_QUERY_KEY,
        queryFn: async ({ signal }) =>
            (await api.request('GET', '/friends', { schema: friendListSchema, signal })).friends,
    });
}

export function useFriendProfileQuery(userId: string): UseQueryResult<FriendProfile> {
    const { api } = useServices();
    const path = `/friends/${encodeURIComponent(userId)}`;
    return useQuery({
        queryKey: ['friendProfile', userId],
        staleTime: 0,
        queryFn: ({ signal }) => api.request('GET', path, { schema: friendProfileSchema, signal }),
    });
}

/** The end of a friendship also changes groups, counts, likes, comments and activity. */
export function removeCachedFriend(queryClient: QueryClient, userId: string): void {
    queryClient.setQueryData<Friend[]>(FRIENDS_QUERY_KEY, (friends) =>
        friends?.filter(({ id }) => id !== userId),
    );
    void queryClient.invalidateQueries();
}

/** Not optimistic: a friend must not look removed while they can still see the member's posts. */
export function useUnfollowMutation(): UseMutationResult<void, Error, UserSummary> {
    const { api, queryClient, toastStore } = useServices();
    return useMutation({
        mutationFn: ({ id }) => api.request('DELETE', `/friends/${id}`),
        onSuccess: (_result, { id, displayName }) => {
            removeCachedFriend(queryClient, id);
            toastStore.getState().showToast({ message: `You unfollowed ${displayName}` });
        },
    });
}
