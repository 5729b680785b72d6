import type { QueryClient, QueryKey } from '@tanstack/react-query';

/** Changes the data of every query under `queryKey`, without making any of them fresher. */
export function updateCachedData<TData>(
    queryClient: QueryClient,
    queryKey: QueryKey,
    updateData: (data: TData) => TData,
): void {
    for (const query of queryClient.getQueryCache().findAll({ queryKey })) {
        const { data, dataUpdatedAt, isInvalidated } = query.state;
        if (data === undefined) continue;
        queryClient.setQueryData(query.queryKey, updateData(data as TData), {
            updatedAt: dataUpdatedAt,
        });
        if (isInvalidated) query.invalidate();
    }
}
