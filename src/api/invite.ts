import { inviteSchema, type Invite } from '@pinfolk/contract';
import {
    useMutation,
    useQuery,
    type UseMutationResult,
    type UseQueryResult,
} from '@tanstack/react-query';
import { useServices } from '@/contexts/ServicesContext';
import { PERSISTED_QUERY_OPTIONS } from './queryClient';

const INVITE_QUERY_KEY = ['invite'] as const;

/** Persisted: showing the code needs no connection, only scanning it does. */
export function useInviteQuery(): UseQueryResult<Invite> {
    const { api } = useServices();
    return useQuery({
        ...PERSISTED_QUERY_OPTIONS,
        queryKey: INVITE_QUERY_KEY,
        queryFn: ({ signal }) => api.request('GET', '/me/invite', { schema: inviteSchema, signal }),
    });
}

export function useRefreshInviteMutation(): UseMutationResult<Invite, Error, void> {
    const { api, queryClient } = useServices();
    return useMutation({
        mutationFn: () => api.request('POST', '/me/invite', { schema: inviteSchema }),
        onMutate: () => queryClient.cancelQueries({ queryKey: INVITE_QUERY_KEY }),
        onSuccess: (invite) => queryClient.setQueryData(INVITE_QUERY_KEY, invite),
        // If only the response was lost, the cached token is no longer valid.
        onError: () => void queryClient.invalidateQueries({ queryKey: INVITE_QUERY_KEY }),
    });
}
