import {
    roundCoordinates,
    type Coordinates,
    type GeocodedPlace,
    type PlaceInput,
} from '@pinfolk/contract';

/** Omits empty and repeated names: `Lisbon, Portugal`, not `Lisbon, Lisbon, Portugal`. */
function joinPlaceNames(names: (string | undefined)[]): string {
    return [...new Set(names.filter(Boolean))].join(', ');
}

/** Compares at the precision that the server stores. */
export function areCoordinatesEqual(first: Coordinates, second: Coordinates): boolean {
    const [roundedFirst, roundedSecond] = [roundCoordinates(first), roundCoordinates(second)];
    return roundedFirst.lat === roundedSecond.lat && roundedFirst.lon === roundedSecond.lon;
}

export function isAtCityCenter(place: GeocodedPlace | undefined): boolean {
    return place?.cityCenter ? areCoordinatesEqual(place, place.cityCenter) : false;
}

export function hasCustomName(place: PlaceInput, geocoded: GeocodedPlace | undefined): boolean {
    return place.name !== '' && place.name !== geocoded?.cityName;
}

/** Says how much of the member's position `place` reveals. */
export function describePlacePrecision(
    place: PlaceInput,
    geocoded: GeocodedPlace | undefined,
): string {
    if (!isAtCityCenter(geocoded)) return 'Friends see the exact spot';
    return hasCustomName(place, geocoded)
        ? 'Friends see this name and the city'
        : 'Friends see only the city';
}

/** `Kyoto, Japan`, or `Pontocho, Kyoto`. `geocoded` is undefined until the server has answered. */
export function formatPlaceTitle(place: PlaceInput, geocoded: GeocodedPlace | undefined): string {
    const title = joinPlaceNames(
        hasCustomName(place, geocoded)
            ? [place.name, geocoded?.cityName]
            : [geocoded?.cityName, geocoded?.countryName],
    );
    return title || (place.source === 'current' ? 'Your location' : 'Dropped pin');
}

/** What surrounds a place, without its own name: `Oregon, United States`. */
export function formatPlaceContext(place: GeocodedPlace): string {
    const cityName = place.name === place.cityName ? '' : place.cityName;
    return joinPlaceNames([cityName, place.regionName, place.countryName]);
}

/** A recent place that is named after its city can still be an exact spot, such as a home. */
export function describeRecentPlace(place: GeocodedPlace): string {
    const precision = isAtCityCenter(place) ? 'City only' : 'Exact spot';
    return [precision, formatPlaceContext(place)].filter(Boolean).join(' · ');
}

/** `Portland` for `Portland-4975802|US`. */
export function parseCityName(cityKey: string): string {
    return cityKey.replace(/(-\d{3,})?\|[A-Z]{2}$/, '');
}
