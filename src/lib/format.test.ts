import { formatCount, formatDuration, formatRelativeTime } from './format';

const now = new Date('2027-03-20T12:00:00');

test.each([
    ['2027-03-20T11:59:30', 'now'],
    ['2027-03-20T11:01:00', '59m'],
    ['2027-03-20T11:00:00', '1h'],
    ['2027-03-14T11:00:00', '6d'],
    ['2027-03-13T12:00:00', '13 Mar'],
    ['2026-12-24T12:00:00', '24 Dec 2026'],
])('formats the age of %s as %s', (timestamp, expected) => {
    expect(formatRelativeTime(timestamp, now)).toBe(expected);
});

test('formats a timestamp ahead of the device clock as now', () => {
    expect(formatRelativeTime('2027-03-20T12:05:00', now)).toBe('now');
});

test('carries rounded seconds into the minutes of a duration', () => {
    expect(formatDuration(59_600)).toBe('1:00');
});

test.each([
    [0, '0 posts'],
    [1, '1 post'],
    [5000, '5,000 posts'],
])('formats the count %d as %s', (count, expected) => {
    expect(formatCount(count, 'post')).toBe(expected);
});
