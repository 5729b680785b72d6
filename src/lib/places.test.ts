import {
    describePlacePrecision,
    describeRecentPlace,
    formatPlaceContext,
    formatPlaceTitle,
    parseCityName,
} from './places';

const KYOTO = {
    name: 'Kyoto',
    lat: 35.0211,
    lon: 135.7539,
    source: 'search',
    cityKey: 'Kyoto|JP',
    cityName: 'Kyoto',
    regionName: 'Kyoto',
    countryName: 'Japan',
    cityCenter: { lat: 35.02107, lon: 135.75388 },
} as const;

test.each([
    ['', 'Kyoto, Japan'],
    ['Kyoto', 'Kyoto, Japan'],
    ['Pontocho', 'Pontocho, Kyoto'],
])('formatPlaceTitle shows the name "%s" as "%s"', (name, expected) => {
    expect(formatPlaceTitle({ ...KYOTO, name }, KYOTO)).toBe(expected);
});

test('formatPlaceTitle names a current location whose city is unknown', () => {
    expect(formatPlaceTitle({ lat: 0, lon: 0, name: '', source: 'current' }, undefined)).toBe(
        'Your location',
    );
});

test('formatPlaceContext omits a region that repeats the city', () => {
    expect(formatPlaceContext({ ...KYOTO, name: 'Pontocho' })).toBe('Kyoto, Japan');
});

test('describeRecentPlace marks an exact spot that is named after its city', () => {
    expect(describeRecentPlace({ ...KYOTO, lat: 35.0057 })).toBe('Exact spot · Kyoto, Japan');
});

test.each([
    [{}, 'Friends see only the city'],
    [{ name: 'Our hotel' }, 'Friends see this name and the city'],
    [{ lat: 35.0212 }, 'Friends see the exact spot'],
])('describePlacePrecision describes the city center with %j as "%s"', (fields, expected) => {
    const place = { ...KYOTO, ...fields };

    expect(describePlacePrecision(place, place)).toBe(expected);
});

test('describePlacePrecision assumes the exact spot while the city is unknown', () => {
    expect(describePlacePrecision(KYOTO, undefined)).toBe('Friends see the exact spot');
});

test.each([
    ['Portland-4975802|US', 'Portland'],
    ['Biel/Bienne|CH', 'Biel/Bienne'],
    ['Aix-en-Provence|FR', 'Aix-en-Provence'],
    ['Gorki-2|RU', 'Gorki-2'],
])('parseCityName reads %s as %s', (cityKey, expected) => {
    expect(parseCityName(cityKey)).toBe(expected);
});
