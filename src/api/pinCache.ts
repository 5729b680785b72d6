import type { Pin } from '@pinfolk/contract';
import type { QueryClient } from '@tanstack/react-query';
import { updateCachedData } from './cachedData';

const PINS_QUERY_KEY = ['pins'] as const;
export const PIN_COLLECTIONS_QUERY_KEY = [...PINS_QUERY_KEY, 'collection'] as const;
export const PIN_VIEWPORTS_QUERY_KEY = [...PINS_QUERY_KEY, 'viewport'] as const;

/** Refetches the maps after a change. Responses in flight predate it, and are discarded. */
export async function invalidatePins(queryClient: QueryClient): Promise<void> {
    await queryClient.cancelQueries({ queryKey: PINS_QUERY_KEY });
    await queryClient.invalidateQueries({ queryKey: PINS_QUERY_KEY });
}

export function hasCachedPin(queryClient: QueryClient, isMatch: (pin: Pin) => boolean): boolean {
    return queryClient
        .getQueriesData<Pin[]>({ queryKey: PIN_COLLECTIONS_QUERY_KEY })
        .some(([, pins]) => pins?.some(isMatch));
}

/** Removes the matching pins from the collection of every scope. */
export function removePins(queryClient: QueryClient, isRemoved: (pin: Pin) => boolean): void {
    if (!hasCachedPin(queryClient, isRemoved)) return;
    updateCachedData<Pin[]>(queryClient, PIN_COLLECTIONS_QUERY_KEY, (pins) =>
        pins.filter((pin) => !isRemoved(pin)),
    );
    void invalidatePins(queryClient);
}
