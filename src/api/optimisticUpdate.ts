import type { QueryClient, QueryKey } from '@tanstack/react-query';

interface Snapshot<TData> {
    previousData: TData | undefined;
}

interface OptimisticCallbacks<TData, TVariables> {
    onMutate(variables: TVariables): Promise<Snapshot<TData>>;
    onError(error: Error, variables: TVariables, snapshot: Snapshot<TData> | undefined): void;
    onSettled(): void;
}

/** Mutation callbacks that change one query at once, roll it back on failure, then refetch it. */
export function createOptimisticUpdate<TData, TVariables>(
    queryClient: QueryClient,
    queryKey: QueryKey,
    updateData: (data: TData, variables: TVariables) => TData,
): OptimisticCallbacks<TData, TVariables> & { mutationKey: QueryKey } {
    return {
        mutationKey: queryKey,
        async onMutate(variables) {
            await queryClient.cancelQueries({ queryKey });
            const previousData = queryClient.getQueryData<TData>(queryKey);
            if (previousData) {
                queryClient.setQueryData(queryKey, updateData(previousData, variables));
            }
            return { previousData };
        },
        onError(_error, _variables, snapshot) {
            // After a sign-out the query is gone, and must stay so.
            queryClient.setQueryData<TData>(queryKey, (data) => data && snapshot?.previousData);
        },
        onSettled() {
            // A refetch would undo the optimistic change of another mutation that is in flight.
            const isLastMutation = queryClient.isMutating({ mutationKey: queryKey }) <= 1;
            if (isLastMutation) void queryClient.invalidateQueries({ queryKey });
        },
    };
}
