import { roundCoordinates, type GeocodedPlace, type PlaceInput } from '@pinfolk/contract';
import type { City, Geocoder } from './geocoder';

export function buildPlace(
    { name, lat, lon, source }: PlaceInput,
    city: City | null,
): GeocodedPlace {
    const cityName = city?.name ?? '';
    return {
        name: name || cityName,
        lat,
        lon,
        source,
        cityKey: city?.key ?? '',
        cityName,
        regionName: city?.regionName ?? '',
        countryName: city?.countryName ?? '',
        cityCenter: city && { lat: city.lat, lon: city.lon },
    };
}

/** Rounds the coordinates and adds their city. If the geocoder throws, the place has no city. */
export function resolvePlace(geocoder: Geocoder, input: PlaceInput): GeocodedPlace {
    const roundedInput = { ...input, ...roundCoordinates(input) };
    try {
        return buildPlace(roundedInput, geocoder.findCity(roundedInput));
    } catch {
        return buildPlace(roundedInput, null);
    }
}
