import { groupListSchema, groupSchema, type Group } from '@pinfolk/contract';
import {
    useMutation,
    useQuery,
    type UseMutationResult,
    type UseQueryResult,
} from '@tanstack/react-query';
import { useServices } from '@/contexts/ServicesContext';
import { createOptimisticUpdate } from './optimisticUpdate';
import { INLINE_ERROR_OPTIONS, PERSISTED_QUERY_OPTIONS } from './queryClient';

const GROUPS_QUERY_KEY = ['groups'] as const;

export function useGroupsQuery(): UseQueryResult<Group[]> {
    const { api } = useServices();
    return useQuery({
        ...PERSISTED_QUERY_OPTIONS,
        queryKey: GROUPS_QUERY_KEY,
        queryFn: async ({ signal }) =>
            (await api.request('GET', '/groups', { schema: groupListSchema, signal })).groups,
    });
}

export interface GroupInput extends Pick<Group, 'name' | 'memberIds'> {
    /** Undefined for a new group. */
    id: string | undefined;
}

export function useSaveGroupMutation(): UseMutationResult<Group, Error, GroupInput> {
    const { api, queryClient } = useServices();
    return useMutation({
        ...INLINE_ERROR_OPTIONS,
        mutationFn: ({ id, ...body }) =>
            id === undefined
                ? api.request('POST', '/groups', { body, schema: groupSchema })
                : api.request('PATCH', `/groups/${id}`, { body, schema: groupSchema }),
        onSuccess: () => queryClient.invalidateQueries({ queryKey: GROUPS_QUERY_KEY }),
        // A member may have unfollowed, or the group may have been saved and the response lost.
        onError: () => void queryClient.invalidateQueries(),
    });
}

export function useDeleteGroupMutation(): UseMutationResult<void, Error, string> {
    const { api, queryClient } = useServices();
    return useMutation({
        ...createOptimisticUpdate(queryClient, GROUPS_QUERY_KEY, (groups: Group[], id: string) =>
            groups.filter((group) => group.id !== id),
        ),
        mutationFn: (id) => api.request('DELETE', `/groups/${id}`),
    });
}

interface MembershipChange {
    groupId: string;
    userId: string;
    isMember: boolean;
}

function applyMembershipChange(groups: Group[], change: MembershipChange): Group[] {
    return groups.map((group) => {
        if (group.id !== change.groupId) return group;
        const otherIds = group.memberIds.filter((id) => id !== change.userId);
        return { ...group, memberIds: change.isMember ? [...otherIds, change.userId] : otherIds };
    });
}

/** Changes one membership, so that a retry cannot overwrite later changes to the group. */
export function useSetMembershipMutation(): UseMutationResult<void, Error, MembershipChange> {
    const { api, queryClient } = useServices();
    return useMutation({
        ...createOptimisticUpdate(queryClient, GROUPS_QUERY_KEY, applyMembershipChange),
        // Mutations in one scope reach the server in the order of the taps.
        scope: { id: 'groupMembership' },
        mutationFn: ({ groupId, userId, isMember }) =>
            api.request(isMember ? 'PUT' : 'DELETE', `/groups/${groupId}/members/${userId}`),
    });
}
