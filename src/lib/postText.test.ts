import { formatPostPlace } from './postText';

test.each([
    { name: 'Antelope Canyon', cityName: 'Page', expected: 'Antelope Canyon, Page' },
    { name: 'Zermatt', cityName: 'Zermatt', expected: 'Zermatt' },
    { name: '', cityName: 'Zermatt', expected: 'Zermatt' },
    { name: 'On the ferry', cityName: '', expected: 'On the ferry' },
    { name: '', cityName: '', expected: 'Pinned location' },
])('formats name "$name" and cityName "$cityName" as "$expected"', ({ expected, ...place }) => {
    expect(formatPostPlace(place)).toBe(expected);
});
