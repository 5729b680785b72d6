import { buildPin, PIN_PLACES } from '../../../test/support/pinFixtures';
import { findSharedCityKey, formatGroupTitle, groupPinsByCity } from './cityGroups';

const { lisbon, belem, porto, atlantic } = PIN_PLACES;

function buildPins(places) {
    return places.map((place, index) => buildPin(places.length - index, place));
}

test('groupPinsByCity orders the cities by their first pin', () => {
    const pins = buildPins([porto, lisbon, porto]);

    expect(groupPinsByCity(pins)).toEqual([[pins[0], pins[2]], [pins[1]]]);
});

test('groupPinsByCity separates two cities with one name', () => {
    const pins = buildPins([
        { cityName: 'Portland', cityKey: 'Portland|US' },
        { cityName: 'Portland', cityKey: 'Portland-4975802|US' },
    ]);

    expect(groupPinsByCity(pins)).toHaveLength(2);
});

describe.each([
    { name: 'one city', places: [lisbon, belem], cityKey: 'Lisbon|PT', title: 'Lisbon' },
    { name: 'two cities', places: [porto, lisbon, belem], cityKey: null, title: 'Porto +1' },
    { name: 'the sea and a city', places: [atlantic, lisbon], cityKey: null, title: 'Lisbon +1' },
    { name: 'the sea', places: [atlantic, atlantic], cityKey: null, title: 'Outside a city' },
])('pins in $name', ({ places, cityKey, title }) => {
    test(`share the cityKey ${cityKey}`, () => {
        expect(findSharedCityKey(buildPins(places))).toBe(cityKey);
    });

    test(`have the title "${title}"`, () => {
        expect(formatGroupTitle(buildPins(places))).toBe(title);
    });
});
