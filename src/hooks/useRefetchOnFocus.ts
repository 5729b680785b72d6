import type { RefetchOptions } from '@tanstack/react-query';
import { useIsFocused } from 'expo-router';
import { useEffect, useEffectEvent } from 'react';

/** A tab stays mounted, so its queries would otherwise not refetch when the member returns to it. */
export function useRefetchOnFocus(queries: { refetch(options: RefetchOptions): unknown }[]): void {
    const isFocused = useIsFocused();
    const refetchQueries = useEffectEvent(() => {
        for (const query of queries) query.refetch({ cancelRefetch: false });
    });

    useEffect(() => {
        if (isFocused) refetchQueries();
    }, [isFocused]);
}
