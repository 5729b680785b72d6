import { requestListSchema, type FollowRequest } from '@pinfolk/contract';
import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useServices } from '@/contexts/ServicesContext';

export const REQUESTS_QUERY_KEY = ['requests'] as const;

export function useRequestsQuery(): UseQueryResult<FollowRequest[]> {
    const { api } = useServices();
    return useQuery({
        queryKey: REQUESTS_QUERY_KEY,
        queryFn: async ({ signal }) =>
            (await api.request('GET', '/requests', { schema: requestListSchema, signal })).requests,
    });
}
