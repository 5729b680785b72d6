import {
    followResponseSchema,
    requestListSchema,
    sentRequestListSchema,
    type FollowRequest,
    type FollowResponse,
    type SentRequest,
    type UserSummary,
} from '@pinfolk/contract';
import {
    useMutation,
    useQuery,
    type UseMutationResult,
    type UseQueryResult,
} from '@tanstack/react-query';
import { differenceInMinutes } from 'date-fns/differenceInMinutes';
import { useServices } from '@/contexts/ServicesContext';
import { createOptimisticUpdate } from './optimisticUpdate';
import { INLINE_ERROR_OPTIONS } from './queryClient';

export const REQUESTS_QUERY_KEY = ['requests'] as const;
const SENT_REQUESTS_QUERY_KEY = ['sentRequests'] as const;

export const REQUEST_POLL_INTERVAL_MS = 3_000;
/** A friend who has just shown or sent a code usually follows back within this time. */
const FOLLOW_BACK_WINDOW_MINUTES = 10;

function isRecentRequest({ createdAt }: SentRequest): boolean {
    return differenceInMinutes(Date.now(), createdAt) < FOLLOW_BACK_WINDOW_MINUTES;
}

export function removeRequest(requests: FollowRequest[], userId: string): FollowRequest[] {
    return requests.filter(({ user }) => user.id !== userId);
}

export function useRequestsQuery(options?: {
    refetchInterval: number | false;
}): UseQueryResult<FollowRequest[]> {
    const { api } = useServices();
    return useQuery({
        ...options,
        queryKey: REQUESTS_QUERY_KEY,
        staleTime: 0,
        queryFn: async ({ signal }) =>
            (await api.request('GET', '/requests', { schema: requestListSchema, signal })).requests,
    });
}

export function useSentRequestsQuery(): UseQueryResult<SentRequest[]> {
    const { api } = useServices();
    return useQuery({
        queryKey: SENT_REQUESTS_QUERY_KEY,
        staleTime: 0,
        queryFn: async ({ signal }) =>
            (await api.request('GET', '/sent-requests', { schema: sentRequestListSchema, signal }))
                .sentRequests,
        refetchInterval: ({ state }) =>
            state.data?.some(isRecentRequest) && REQUEST_POLL_INTERVAL_MS,
    });
}

/** Follows the owner of an invite token. */
export function useFollowMutation(): UseMutationResult<FollowResponse, Error, string> {
    const { api, queryClient } = useServices();
    return useMutation({
        ...INLINE_ERROR_OPTIONS,
        mutationFn: (token) =>
            api.request('POST', '/follow', { body: { token }, schema: followResponseSchema }),
        onSuccess: () => void queryClient.invalidateQueries(),
    });
}

export function useAcceptRequestMutation(): UseMutationResult<void, Error, UserSummary> {
    const { api, queryClient, toastStore } = useServices();
    return useMutation({
        mutationFn: ({ id }) => api.request('POST', `/requests/${id}/accept`),
        onSuccess: (_result, { id, displayName }) => {
            queryClient.setQueryData<FollowRequest[]>(
                REQUESTS_QUERY_KEY,
                (requests) => requests && removeRequest(requests, id),
            );
            toastStore
                .getState()
                .showToast({ message: `You and ${displayName} are now friends`, tone: 'success' });
        },
        onSettled: () => void queryClient.invalidateQueries(),
    });
}

export function useIgnoreRequestMutation(): UseMutationResult<void, Error, string> {
    const { api, queryClient } = useServices();
    return useMutation({
        ...createOptimisticUpdate(queryClient, REQUESTS_QUERY_KEY, removeRequest),
        mutationFn: (userId) => api.request('DELETE', `/requests/${userId}`),
    });
}

export function useCancelRequestMutation(): UseMutationResult<void, Error, string> {
    const { api, queryClient } = useServices();
    return useMutation({
        ...createOptimisticUpdate(
            queryClient,
            SENT_REQUESTS_QUERY_KEY,
            (requests: SentRequest[], id: string) =>
                requests.filter((request) => request.id !== id),
        ),
        mutationFn: (id) => api.request('DELETE', `/sent-requests/${id}`),
    });
}
