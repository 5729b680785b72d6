import { readFile } from 'node:fs/promises';
import { describe, expect, test } from 'vitest';
import { ensureCityIndex } from '../../../scripts/cityIndex/compileCityIndex';
import { loadGeonamesGeocoder } from './geonamesGeocoder';

await ensureCityIndex();
const geocoder = await loadGeonamesGeocoder();

describe('findCity', () => {
    test('names the expected city for at least 42 of 45 model-labelled landmarks', async () => {
        const [, ...lines] = (await readFile('test/fixtures/landmarks.tsv', 'utf8'))
            .trimEnd()
            .split('\n');

        const correctLines = lines.filter((line) => {
            const [, lat, lon, expectedName] = line.split('\t');
            const city = geocoder.findCity({ lat: Number(lat), lon: Number(lon) });
            return (city?.name ?? '') === expectedName;
        });

        expect(correctLines.length).toBeGreaterThanOrEqual(42);
    });

    test.each([
        ['a large city rather than a nearer suburb', 48.8584, 2.2945, 'Paris|FR'],
        ['a city rather than its district', 34.0983, -118.3267, 'Los Angeles|US'],
        ['a town rather than the city across the border', 48.5728, 7.8156, 'Kehl|DE'],
        ['the plain key of the most populous namesake', 45.52, -122.68, 'Portland|US'],
        ['a key with the GeoNames id for another namesake', 43.66, -70.26, 'Portland-4975802|US'],
        ['a key with a slash', 47.137, 7.246, 'Biel/Bienne|CH'],
        ['the nearest village for a point outside all', 45.9763, 7.7491, 'Zermatt|CH'],
    ])('returns %s', (_, lat, lon, expectedKey) => {
        expect(geocoder.findCity({ lat, lon })?.key).toBe(expectedKey);
    });

    test('looks across the antimeridian', () => {
        expect(geocoder.findCity({ lat: 66.32, lon: 179.99 })?.name).toBe('Egvekinot');
    });

    test.each([
        [30, -40],
        [0, 0],
        [90, 180],
        [-90, -180],
    ])('returns null at %d, %d, far from any city', (lat, lon) => {
        expect(geocoder.findCity({ lat, lon })).toBeNull();
    });
});

describe('searchCities', () => {
    test.each([
        ['sao paulo', 'São Paulo|BR'],
        ['ZURICH', 'Zürich|CH'],
        ['lodz', 'Łódź|PL'],
        ['  new   york ', 'New York City|US'],
        ['saint louis', 'St. Louis|US'],
        ['biel', 'Biel/Bienne|CH'],
    ])('tolerates the spelling %j', expectFirstResult);

    test.each([
        ['Lisboa', 'Lisbon|PT'],
        ['東京', 'Tokyo|JP'],
        ['Москва', 'Moscow|RU'],
        ['서울', 'Seoul|KR'],
        ['Roma', 'Rome|IT'],
        ['Wien', 'Vienna|AT'],
        ['Geneva', 'Genève|CH'],
    ])('finds the alternate name %j', expectFirstResult);

    test.each([
        ['lis', 'Lisbon|PT'],
        ['par', 'Paris|FR'],
        ['rio de j', 'Rio de Janeiro|BR'],
        ['portland, mai', 'Portland-4975802|US'],
    ])('completes %j', expectFirstResult);

    test.each([
        ['portland, maine', 'Portland-4975802|US'],
        ['Portland ME', 'Portland-4975802|US'],
        ['london, canada', 'London|CA'],
        ['Cambridge, MA, USA', 'Cambridge|US'],
        ['Córdoba, España', 'Córdoba|ES'],
        ['München, Bayern', 'Munich|DE'],
    ])('reads the region or country in %j', expectFirstResult);

    test.each([
        ['Bienne', 'Biel/Bienne|CH'],
        ['York', 'York|GB'],
    ])("ranks the primary name %j above a larger city's alternate name", expectFirstResult);

    test('ranks a whole name above the start of a larger city', () => {
        expectFirstResult('bath', 'Bath|GB');
    });

    test('returns the region, country and center', () => {
        expect(geocoder.searchCities('portland')[0]).toEqual({
            key: 'Portland|US',
            name: 'Portland',
            regionName: 'Oregon',
            countryName: 'United States',
            lat: expect.closeTo(45.52),
            lon: expect.closeTo(-122.68),
        });
    });

    test('returns at most 10 cities, each once', () => {
        const keys = geocoder.searchCities('s').map((city) => city.key);

        expect([keys.length, new Set(keys).size]).toEqual([10, 10]);
    });

    test.each(['', ' , ', '%', '🙂', 'Eiffel Tower'])('returns nothing for %j', (query) => {
        expect(geocoder.searchCities(query)).toEqual([]);
    });
});

function expectFirstResult(query: string, expectedKey: string) {
    expect(geocoder.searchCities(query)[0]?.key).toBe(expectedKey);
}
