import {
    placeSearchQuerySchema,
    placeSearchResponseSchema,
    reverseGeocodeResponseSchema,
    roundCoordinates,
    type Coordinates,
    type GeocodedPlace,
} from '@pinfolk/contract';
import {
    keepPreviousData,
    useQuery,
    type QueryClient,
    type QueryKey,
    type UseQueryResult,
} from '@tanstack/react-query';
import { useServices } from '@/contexts/ServicesContext';

/** Idle while `searchText` is empty. The previous results stay until the next arrive. */
export function usePlaceSearchQuery(searchText: string): UseQueryResult<GeocodedPlace[]> {
    const { api } = useServices();
    return useQuery({
        queryKey: ['places', 'search', searchText],
        queryFn: async ({ signal }) => {
            // Text that the server would refuse, such as a long paste, names no place.
            const query = placeSearchQuerySchema.safeParse({ q: searchText }).data;
            if (!query) return [];
            const options = { query, schema: placeSearchResponseSchema, signal };
            return (await api.request('GET', '/geo/search', options)).places;
        },
        enabled: searchText !== '',
        placeholderData: keepPreviousData,
        staleTime: Infinity,
    });
}

function getReverseGeocodeQueryKey(coordinates: Coordinates): QueryKey {
    return ['places', 'reverse', roundCoordinates(coordinates)];
}

export function useReverseGeocodeQuery(coordinates: Coordinates): UseQueryResult<GeocodedPlace> {
    const { api } = useServices();
    return useQuery({
        queryKey: getReverseGeocodeQueryKey(coordinates),
        queryFn: async ({ signal }) => {
            const query = roundCoordinates(coordinates);
            const options = { query, schema: reverseGeocodeResponseSchema, signal };
            return (await api.request('GET', '/geo/reverse', options)).place;
        },
        staleTime: Infinity,
    });
}

/** Lets `useReverseGeocodeQuery` answer for a search result or a recent place, also offline. */
export function cacheGeocodedPlace(queryClient: QueryClient, place: GeocodedPlace): void {
    queryClient.setQueryData(getReverseGeocodeQueryKey(place), place);
}
