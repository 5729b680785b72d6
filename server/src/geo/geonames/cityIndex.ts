import { roundCoordinates } from '@pinfolk/contract';
import type { City } from '../geocoder';
import { getString, type StringTable } from './stringTable';

/** A first-level administrative division, such as a state. */
export interface Region {
    regionName: string;
    countryName: string;
    /** The normalized words that can follow a city's name in a query. */
    searchWords: string[];
}

/** Columns, indexed by city id. */
interface CityColumns {
    key: StringTable;
    name: StringTable;
    lat: Float32Array;
    lon: Float32Array;
    population: Uint32Array;
    regionId: Uint16Array;
    /** 1 for a part of another city, which can be searched for but is never reverse geocoded. */
    isDistrict: Uint8Array;
}

/** A cognate is an alternate name that starts like the primary name: Geneva for Genève. */
export const NAME_KINDS = { primary: 0, cognate: 1, alternate: 2, airportCode: 3 };

/** Columns with one row per name of a city, sorted by `text`. */
export interface NameColumns {
    text: StringTable;
    cityId: Uint32Array;
    /** A value of `NAME_KINDS`. */
    kind: Uint8Array;
}

/** The content of the file that `scripts/cityIndex` compiles from GeoNames (CC BY 4.0). */
export interface CityIndex {
    cities: CityColumns;
    names: NameColumns;
    regions: Region[];
    /** A KDBush of (lon, lat), whose item ids are city ids. */
    spatialIndex: ArrayBufferLike;
}

export function getRegion({ cities, regions }: CityIndex, cityId: number): Region {
    return regions[cities.regionId[cityId]!]!;
}

export function getCity(index: CityIndex, cityId: number): City {
    const { key, name, lat, lon } = index.cities;
    const { regionName, countryName } = getRegion(index, cityId);
    return {
        key: getString(key, cityId),
        name: getString(name, cityId),
        regionName,
        countryName,
        ...roundCoordinates({ lat: lat[cityId]!, lon: lon[cityId]! }),
    };
}
