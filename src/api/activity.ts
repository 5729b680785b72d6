import { activityPageSchema, type ActivityItem } from '@pinfolk/contract';
import {
    useInfiniteQuery,
    useMutation,
    useQuery,
    type UseInfiniteQueryResult,
    type UseMutationResult,
    type UseQueryResult,
} from '@tanstack/react-query';
import { useServices } from '@/contexts/ServicesContext';
import { EPHEMERAL_QUERY_OPTIONS, INLINE_ERROR_OPTIONS } from './queryClient';

export const UNREAD_ACTIVITY_QUERY_KEY = ['hasUnreadActivity'] as const;

export function useHasUnreadActivityQuery(): UseQueryResult<boolean> {
    const { api } = useServices();
    return useQuery({
        queryKey: UNREAD_ACTIVITY_QUERY_KEY,
        queryFn: async ({ signal }) => {
            const page = await api.request('GET', '/activity', {
                schema: activityPageSchema,
                signal,
            });
            return page.items.some((item) => item.isUnread);
        },
    });
}

export function useActivityQuery(): UseInfiniteQueryResult<ActivityItem[]> {
    const { api } = useServices();
    return useInfiniteQuery({
        ...EPHEMERAL_QUERY_OPTIONS,
        queryKey: ['activity'],
        initialPageParam: null as string | null,
        queryFn: ({ pageParam: cursor, signal }) =>
            api.request('GET', '/activity', {
                schema: activityPageSchema,
                query: { cursor },
                signal,
            }),
        getNextPageParam: (page) => page.nextCursor,
        select: ({ pages }) => pages.flatMap((page) => page.items),
    });
}

/** Takes the `createdAt` of the newest item shown. After a failure the unread dot stays. */
export function useMarkActivityReadMutation(): UseMutationResult<void, Error, string> {
    const { api, queryClient } = useServices();
    return useMutation({
        ...INLINE_ERROR_OPTIONS,
        mutationFn: (readUntil) => api.request('POST', '/activity/read', { body: { readUntil } }),
        onSuccess: () => void queryClient.setQueryData(UNREAD_ACTIVITY_QUERY_KEY, false),
    });
}
