import { expect, test, vi } from 'vitest';
import { setUpApi } from '../support/apiHarness';
import { expectError } from '../support/assertions';
import { createMember } from '../support/factories';

const NO_CITY = {
    name: '',
    cityKey: '',
    cityName: '',
    regionName: '',
    countryName: '',
    cityCenter: null,
};

const api = await setUpApi();
const member = await createMember(api);

async function getPlace(query: string) {
    return (await member.request('GET', `/geo/reverse?${query}`)).place;
}

test('search returns each city with its region and country', async () => {
    const { places } = await member.request('GET', '/geo/search?q=portland');

    expect(places).toMatchObject([
        { name: 'Portland', regionName: 'Oregon', countryName: 'United States', source: 'search' },
        { cityKey: 'Portland-4975802|US', regionName: 'Maine', lat: 43.6574, lon: -70.2589 },
    ]);
});

test('reverse geocoding rounds the coordinates and adds their city', async () => {
    expect(await getPlace('lat=48.858370&lon=2.294481')).toEqual({
        name: 'Paris',
        lat: 48.8584,
        lon: 2.2945,
        cityKey: 'Paris|FR',
        cityName: 'Paris',
        regionName: 'Île-de-France',
        countryName: 'France',
        cityCenter: { lat: 48.8534, lon: 2.3488 },
        source: 'current',
    });
});

test('latitude and longitude 0 are a place in the open sea', async () => {
    expect(await getPlace('lat=0&lon=0')).toMatchObject({ lat: 0, lon: 0, ...NO_CITY });
});

test('the place has no city when the geocoder throws', async () => {
    vi.spyOn(api.dependencies.geocoder, 'findCity').mockImplementation(() => {
        throw new Error('the index is corrupt');
    });

    expect(await getPlace('lat=48.8584&lon=2.2945')).toMatchObject({ lat: 48.8584, ...NO_CITY });
});

test.each([
    ['lat=91&lon=0', 'lat'],
    ['lat=0&lon=-181', 'lon'],
    ['lat=&lon=0', 'lat'],
    ['lat=0', 'lon'],
])('reverse geocoding refuses %s and names %s', async (query, fieldName) => {
    expectError(await member.send('GET', `/geo/reverse?${query}`), 'request_invalid', fieldName);
});
