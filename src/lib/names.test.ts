import { getInitials, matchesNameQuery } from './names';

test.each([
    ['Elena Voss', 'EV'],
    ['maria de la cruz', 'MC'],
    ['Gran', 'G'],
    ['Gran 👵', 'G'],
    ['Tom (work)', 'TW'],
    ['👨‍👩‍👧‍👦', '👨‍👩‍👧‍👦'],
    ['田中 美咲', '田美'],
    ['', ''],
])('the initials of "%s" are "%s"', (displayName, expected) => {
    expect(getInitials(displayName)).toBe(expected);
});

test.each(['zoe', ' ZOË ', 'oneil', 'o’neil zo', ''])('"%s" matches Zoë O\'Neil', (query) => {
    expect(matchesNameQuery("Zoë O'Neil", query)).toBe(true);
});

test('a query with one word that is not in the name does not match', () => {
    expect(matchesNameQuery("Zoë O'Neil", 'zoe smith')).toBe(false);
});
