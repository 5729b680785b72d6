import { distance } from 'geokdbush';
import type { City, Geocoder } from '../../server/src/geo/geocoder';
import { normalizeSearchText } from '../../server/src/geo/searchText';

const CITY_RADIUS_KM = 30;

function defineCity(key: string, label: string, lat: number, lon: number): City {
    const [name = '', regionName = '', countryName = ''] = label.split(', ');
    return { key, name, regionName, countryName, lat, lon };
}

export const FAKE_CITIES = {
    lisbon: defineCity('Lisbon|PT', 'Lisbon, Lisbon, Portugal', 38.7167, -9.1333),
    kyoto: defineCity('Kyoto|JP', 'Kyoto, Kyoto, Japan', 35.0211, 135.7539),
    paris: defineCity('Paris|FR', 'Paris, Île-de-France, France', 48.8534, 2.3488),
    biel: defineCity('Biel/Bienne|CH', 'Biel/Bienne, Bern, Switzerland', 47.1371, 7.2461),
    portlandOregon: defineCity(
        'Portland|US',
        'Portland, Oregon, United States',
        45.5235,
        -122.6762,
    ),
    portlandMaine: defineCity(
        'Portland-4975802|US',
        'Portland, Maine, United States',
        43.6574,
        -70.2589,
    ),
    suva: defineCity('Suva|FJ', 'Suva, Central, Fiji', -18.1368, 178.4253),
};

/** Knows only `FAKE_CITIES`; any other coordinates are open sea. */
export function createFakeGeocoder(): Geocoder {
    const cities = Object.values(FAKE_CITIES);
    return {
        searchCities(query) {
            const prefix = normalizeSearchText(query);
            if (prefix === '') return [];
            return cities.filter((city) =>
                normalizeSearchText(`${city.name} ${city.regionName}`).startsWith(prefix),
            );
        },
        findCity: ({ lat, lon }) =>
            cities.find((city) => distance(lon, lat, city.lon, city.lat) <= CITY_RADIUS_KM) ?? null,
    };
}
