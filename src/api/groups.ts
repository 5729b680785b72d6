import { groupListSchema, type Group } from '@pinfolk/contract';
import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useServices } from '@/contexts/ServicesContext';
import { PERSISTED_QUERY_OPTIONS } from './queryClient';

export const GROUPS_QUERY_KEY = ['groups'] as const;

export function useGroupsQuery(): UseQueryResult<Group[]> {
    const { api } = useServices();
    return useQuery({
        ...PERSISTED_QUERY_OPTIONS,
        queryKey: GROUPS_QUERY_KEY,
        queryFn: async ({ signal }) =>
            (await api.request('GET', '/groups', { schema: groupListSchema, signal })).groups,
    });
}
