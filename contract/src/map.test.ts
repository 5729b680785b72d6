import { expect, test } from 'vitest';
import { formatBoundingBox, isInBoundingBox, viewportQuerySchema } from './map';

const PACIFIC_BOX = { west: 170, south: -30, east: -170, north: 0 };

test('a formatted box parses to the same box', () => {
    expect(viewportQuerySchema.parse({ bbox: formatBoundingBox(PACIFIC_BOX) }).bbox).toEqual(
        PACIFIC_BOX,
    );
});

test.each(['', '1,2,3', '1,2,3,4,5', '1,,3,4', 'a,2,3,4', '-181,0,0,1', '0,0,1,91', '0,2,1,1'])(
    'rejects bbox=%s',
    (bbox) => {
        expect(viewportQuerySchema.safeParse({ bbox }).success).toBe(false);
    },
);

test.each([
    { lat: -18, lon: 178, isInside: true },
    { lat: 0, lon: -170, isInside: true },
    { lat: -18, lon: 0, isInside: false },
    { lat: 1, lon: 178, isInside: false },
])('a box across the antimeridian contains ($lat, $lon): $isInside', ({ isInside, ...point }) => {
    expect(isInBoundingBox(point, PACIFIC_BOX)).toBe(isInside);
});
