import { expect, test } from 'vitest';
import { reverseGeocodeQuerySchema, roundCoordinates } from './places';

test('rounds coordinates to 4 decimals', () => {
    expect(roundCoordinates({ lat: 38.711_86, lon: -9.130_04 })).toEqual({
        lat: 38.7119,
        lon: -9.13,
    });
});

test('accepts the coordinate 0 in a query', () => {
    expect(reverseGeocodeQuerySchema.parse({ lat: '0', lon: '0' })).toEqual({ lat: 0, lon: 0 });
});

test.each(['', ' ', 'north', '90.1'])('rejects the latitude %j in a query', (lat) => {
    expect(reverseGeocodeQuerySchema.safeParse({ lat, lon: '0' }).success).toBe(false);
});
