import { readFile } from 'node:fs/promises';
import { deserialize } from 'node:v8';
import KDBush from 'kdbush';
import { CITY_INDEX_PATH } from '../../paths';
import type { Geocoder } from '../geocoder';
import { getCity, type CityIndex } from './cityIndex';
import { findCityId } from './findCityId';
import { searchCityIds } from './searchCityIds';

export async function loadGeonamesGeocoder(): Promise<Geocoder> {
    const index: CityIndex = deserialize(await readFile(CITY_INDEX_PATH));
    const tree = KDBush.from(index.spatialIndex);
    return {
        searchCities(query) {
            return searchCityIds(index, query).map((cityId) => getCity(index, cityId));
        },
        findCity(coordinates) {
            const cityId = findCityId(index, tree, coordinates);
            return cityId === null ? null : getCity(index, cityId);
        },
    };
}
