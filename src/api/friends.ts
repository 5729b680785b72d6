import { friendListSchema, type Friend } from '@pinfolk/contract';
import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useServices } from '@/contexts/ServicesContext';
import { PERSISTED_QUERY_OPTIONS } from './queryClient';

export const FRIENDS_QUERY_KEY = ['friends'] as const;

export function useFriendsQuery(): UseQueryResult<Friend[]> {
    const { api } = useServices();
    return useQuery({
        ...PERSISTED_QUERY_OPTIONS,
        queryKey: FRIENDS_QUERY_KEY,
        queryFn: async ({ signal }) => {
            const { friends } = await api.request('GET', '/friends', {
                schema: friendListSchema,
                signal,
            });
            const collator = new Intl.Collator();
            return friends.sort((first, second) =>
                collator.compare(first.displayName, second.displayName),
            );
        },
    });
}
