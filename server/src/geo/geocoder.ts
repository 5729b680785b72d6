import type { Coordinates } from '@pinfolk/contract';

export interface City extends Coordinates {
    /** `name|country code`, with the GeoNames id after the name where two cities would share it. */
    key: string;
    name: string;
    regionName: string;
    countryName: string;
}

export interface Geocoder {
    /** Best match first. */
    searchCities(query: string): City[];
    /** Returns null when the coordinates are near no city. */
    findCity(coordinates: Coordinates): City | null;
}
