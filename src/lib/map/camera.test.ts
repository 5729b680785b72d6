import { PIN_PLACES } from '../../../test/support/pinFixtures';
import { CITY_ZOOM, expandBounds, fitLatestPositions, isCenteredOn } from './camera';
import { getScreenOffset } from './projection';

const { lisbon, porto, kyoto, suva, apia } = PIN_PLACES;
const FRAME = { width: 300, height: 400 };

describe('fitLatestPositions', () => {
    test('centers on a single position at latitude and longitude 0', () => {
        const origin = { lat: 0, lon: 0 };

        expect(fitLatestPositions([origin], FRAME)).toEqual({ center: origin, zoom: CITY_ZOOM });
    });

    test('puts the outermost positions on the edges of the frame', () => {
        const { center, zoom } = fitLatestPositions([lisbon, porto], FRAME);

        expect(getScreenOffset(center, porto, zoom).y).toBeCloseTo(-200);
        expect(getScreenOffset(center, lisbon, zoom).y).toBeCloseTo(200);
    });

    test('leaves out an older position on another continent', () => {
        expect(fitLatestPositions([lisbon, kyoto, porto], FRAME)).toEqual(
            fitLatestPositions([lisbon, porto], FRAME),
        );
    });

    test('frames positions across the antimeridian', () => {
        expect(fitLatestPositions([suva, apia], FRAME).center.lon).toBeCloseTo(-176.67);
    });
});

test('isCenteredOn tolerates less distance at a higher zoom', () => {
    const center = { lat: lisbon.lat + 0.001, lon: lisbon.lon };

    expect([10, 15].map((zoom) => isCenteredOn({ center, zoom }, lisbon))).toEqual([true, false]);
});

describe('expandBounds', () => {
    test('wraps at the antimeridian', () => {
        expect(expandBounds({ west: 160, south: 0, east: 178, north: 10 })).toEqual({
            west: 151,
            south: -5,
            east: -173,
            north: 15,
        });
    });

    test('expands bounds that cross the antimeridian', () => {
        expect(expandBounds({ west: 170, south: -30, east: -170, north: 0 })).toMatchObject({
            west: 160,
            east: -160,
        });
    });

    test('stops at the whole world', () => {
        expect(expandBounds({ west: -100, south: -80, east: 100, north: 80 })).toEqual({
            west: -180,
            south: -90,
            east: 180,
            north: 90,
        });
    });
});
