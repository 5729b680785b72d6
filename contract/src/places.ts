import { z } from 'zod';
import { MAX_PLACE_NAME_LENGTH } from './limits';
import { createTextSchema } from './text';

export const latitudeSchema = z.number().min(-90).max(90);
export const longitudeSchema = z.number().min(-180).max(180);
/** Unlike `z.coerce.number()`, rejects an empty string, which would become the coordinate 0. */
export const numericStringSchema = z.string().trim().min(1).transform(Number);

const coordinatesSchema = z.object({ lat: latitudeSchema, lon: longitudeSchema });
export type Coordinates = z.infer<typeof coordinatesSchema>;

/** Rounds to 4 decimals, about 11 m. */
export function roundCoordinates({ lat, lon }: Coordinates): Coordinates {
    return { lat: Number(lat.toFixed(4)), lon: Number(lon.toFixed(4)) };
}

const placeSourceSchema = z.enum(['current', 'search']);
export const placeNameSchema = createTextSchema({ minLength: 0, maxLength: MAX_PLACE_NAME_LENGTH });

export const placeInputSchema = coordinatesSchema.extend({
    /** When empty, the server uses the city's name. */
    name: placeNameSchema.default(''),
    source: placeSourceSchema,
});
export type PlaceInput = z.infer<typeof placeInputSchema>;

/** The city fields are empty strings when the coordinates are in no known city. */
export const placeSchema = coordinatesSchema.extend({
    name: z.string(),
    cityKey: z.string(),
    cityName: z.string(),
    countryName: z.string(),
    source: placeSourceSchema,
});
export type Place = z.infer<typeof placeSchema>;

export const geocodedPlaceSchema = placeSchema.extend({
    regionName: z.string(),
    cityCenter: coordinatesSchema.nullable(),
});
export type GeocodedPlace = z.infer<typeof geocodedPlaceSchema>;

export const placeSearchQuerySchema = z.object({
    q: createTextSchema({ minLength: 0, maxLength: 200 }),
});
export const placeSearchResponseSchema = z.object({ places: z.array(geocodedPlaceSchema) });
export type PlaceSearchResponse = z.infer<typeof placeSearchResponseSchema>;

export const reverseGeocodeQuerySchema = z.object({
    lat: numericStringSchema.pipe(latitudeSchema),
    lon: numericStringSchema.pipe(longitudeSchema),
});
export const reverseGeocodeResponseSchema = z.object({ place: geocodedPlaceSchema });
export type ReverseGeocodeResponse = z.infer<typeof reverseGeocodeResponseSchema>;

export const cityParamsSchema = z.object({
    cityKey: createTextSchema({ minLength: 1, maxLength: 200 }),
});
