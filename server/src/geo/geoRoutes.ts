import {
    placeSearchQuerySchema,
    placeSearchResponseSchema,
    reverseGeocodeQuerySchema,
    reverseGeocodeResponseSchema,
} from '@pinfolk/contract';
import type { AppDependencies } from '../dependencies';
import type { App } from '../http/app';
import { buildPlace, resolvePlace } from './resolvePlace';

export function registerGeoRoutes(app: App, { geocoder }: AppDependencies): void {
    app.get('/geo/search', {
        schema: {
            summary: 'Search for cities by name',
            querystring: placeSearchQuerySchema,
            response: { 200: placeSearchResponseSchema },
        },
        handler: ({ query }) => ({
            places: geocoder
                .searchCities(query.q)
                .map((city) => buildPlace({ ...city, source: 'search' }, city)),
        }),
    });

    app.get('/geo/reverse', {
        schema: {
            summary: 'Get the place at the given coordinates',
            querystring: reverseGeocodeQuerySchema,
            response: { 200: reverseGeocodeResponseSchema },
        },
        handler: ({ query }) => ({
            place: resolvePlace(geocoder, { ...query, name: '', source: 'current' }),
        }),
    });
}
