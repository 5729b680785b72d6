import {
    formatBoundingBox,
    pinListSchema,
    WORLD_BOUNDING_BOX,
    type BoundingBox,
    type Group,
    type Pin,
    type PinList,
} from '@pinfolk/contract';
import {
    keepPreviousData,
    skipToken,
    useQuery,
    type QueryClient,
    type QueryKey,
    type UseQueryResult,
} from '@tanstack/react-query';
import { useServices } from '@/contexts/ServicesContext';
import { findObsoletePins, mergePins, sortPinsByRecency } from '@/lib/map/pinCollection';
import { updateCachedData } from './cachedData';
import type { ApiClient } from './client';
import { hasCachedPin, PIN_COLLECTIONS_QUERY_KEY, PIN_VIEWPORTS_QUERY_KEY } from './pinCache';
import { findListedPost, getPostQueryOptions } from './posts';
import { PERSISTED_QUERY_OPTIONS } from './queryClient';

export type PinScope = { type: 'all' } | { type: 'own' } | { type: 'friend'; userId: string };

interface PinRequest {
    api: ApiClient;
    queryClient: QueryClient;
    scope: PinScope;
    bounds: BoundingBox;
    group?: Group;
    signal: AbortSignal;
}

function getCollectionQueryKey(scope: PinScope): QueryKey {
    return [...PIN_COLLECTIONS_QUERY_KEY, scope];
}

function getPath(scope: PinScope): string {
    if (scope.type === 'friend') return `/friends/${encodeURIComponent(scope.userId)}/map`;
    return scope.type === 'own' ? '/me/map' : '/map';
}

/** A pin also disappears by age or a new place, so only its post can tell that access was lost. */
function revalidatePost({ api, queryClient }: PinRequest, postId: string): void {
    const isCachedElsewhere =
        findListedPost(queryClient, postId) !== undefined ||
        hasCachedPin(queryClient, (pin) => pin.postId === postId);
    if (isCachedElsewhere) void queryClient.prefetchQuery(getPostQueryOptions(api, postId));
}

/** Requests the pins within `bounds`, and resolves with the scope's updated collection. */
async function fetchPins(request: PinRequest): Promise<PinList> {
    const { api, queryClient, scope, bounds, group, signal } = request;
    const response = await api.request('GET', getPath(scope), {
        query: { bbox: formatBoundingBox(bounds), groupId: group?.id },
        schema: pinListSchema,
        signal,
    });

    const queryKey = getCollectionQueryKey(scope);
    const cachedPins = queryClient.getQueryData<Pin[]>(queryKey) ?? [];
    const filter = { bounds, authorIds: group?.memberIds };
    const pins = mergePins(cachedPins, response, filter);
    updateCachedData(queryClient, queryKey, () => pins);
    for (const { postId } of findObsoletePins(cachedPins, response, filter)) {
        revalidatePost(request, postId);
    }
    return { pins, isTruncated: response.isTruncated };
}

/** The scope's one collection, newest first: its latest pins, and those of every viewport. */
export function usePinsQuery(scope: PinScope): UseQueryResult<Pin[]> {
    const { api, queryClient } = useServices();
    return useQuery({
        ...PERSISTED_QUERY_OPTIONS,
        queryKey: getCollectionQueryKey(scope),
        queryFn: async ({ signal }) =>
            (await fetchPins({ api, queryClient, scope, bounds: WORLD_BOUNDING_BOX, signal })).pins,
        select: sortPinsByRecency,
    });
}

/** Updates the collection within `bounds`. New `bounds` cancel the request for the previous. */
export function useViewportQuery(
    scope: PinScope,
    bounds: BoundingBox | undefined,
    group: Group | undefined,
): UseQueryResult<{ isTruncated: boolean }> {
    const { api, queryClient } = useServices();
    return useQuery({
        queryKey: [...PIN_VIEWPORTS_QUERY_KEY, scope, bounds, group?.id],
        queryFn: bounds
            ? async ({ signal }) => {
                  const request = { api, queryClient, scope, bounds, group, signal };
                  return { isTruncated: (await fetchPins(request)).isTruncated };
              }
            : skipToken,
        placeholderData: keepPreviousData,
        staleTime: 0,
        gcTime: 0,
    });
}
