import { buildPin, PIN_PLACES } from '../../../test/support/pinFixtures';
import { filterPins, MAX_CACHED_PIN_COUNT, mergePins, sortPinsByRecency } from './pinCollection';

const PORTUGAL = { bounds: { west: -10, south: 36, east: -6, north: 42 } };
const PACIFIC = { bounds: { west: 170, south: -30, east: -170, north: 0 } };

describe('mergePins', () => {
    test('replaces the pins within the bounds of an untruncated response', () => {
        const response = { pins: [buildPin(2)], isTruncated: false };

        expect(mergePins([buildPin(1)], response, PORTUGAL)).toEqual([buildPin(2)]);
    });

    test('keeps the pins outside the bounds', () => {
        const kyotoPin = buildPin(1, PIN_PLACES.kyoto);

        expect(mergePins([kyotoPin], { pins: [], isTruncated: false }, PORTUGAL)).toEqual([
            kyotoPin,
        ]);
    });

    test('replaces the pins on both sides of the antimeridian', () => {
        const cachedPins = [
            buildPin(1, PIN_PLACES.suva),
            buildPin(2, PIN_PLACES.apia),
            buildPin(3),
        ];

        expect(mergePins(cachedPins, { pins: [], isTruncated: false }, PACIFIC)).toEqual([
            buildPin(3),
        ]);
    });

    test('keeps a pin that is older than the last of a truncated response', () => {
        const response = { pins: [buildPin(2)], isTruncated: true };

        expect(mergePins([buildPin(1)], response, PORTUGAL)).toEqual([buildPin(2), buildPin(1)]);
    });

    test('removes a pin that is newer than the last of a truncated response', () => {
        const response = { pins: [buildPin(2)], isTruncated: true };

        expect(mergePins([buildPin(3)], response, PORTUGAL)).toEqual([buildPin(2)]);
    });

    test('replaces only the pins of the requested authors', () => {
        const cachedPins = [buildPin(1, { authorId: 'ana' }), buildPin(2, { authorId: 'ben' })];
        const filter = { ...PORTUGAL, authorIds: ['ana'] };

        expect(mergePins(cachedPins, { pins: [], isTruncated: false }, filter)).toEqual([
            cachedPins[1],
        ]);
    });

    test('holds a post once after its place moves into the bounds', () => {
        const response = { pins: [buildPin(1)], isTruncated: false };

        expect(mergePins([buildPin(1, PIN_PLACES.kyoto)], response, PORTUGAL)).toEqual([
            buildPin(1),
        ]);
    });

    test('drops the least recently fetched pin, not the oldest, at the limit', () => {
        const cachedPins = Array.from({ length: MAX_CACHED_PIN_COUNT }, (_, index) =>
            buildPin(index + 2, PIN_PLACES.kyoto),
        );
        const response = { pins: [buildPin(1)], isTruncated: false };

        expect(mergePins(cachedPins, response, PORTUGAL)).toEqual([
            buildPin(1),
            ...cachedPins.slice(0, -1),
        ]);
    });
});

test('filterPins returns nothing for a group without members', () => {
    expect(filterPins([buildPin(1)], { ...PORTUGAL, authorIds: [] })).toEqual([]);
});

test('sortPinsByRecency orders by createdAt, then by postId', () => {
    const tiedPin = buildPin(3, { createdAt: buildPin(1).createdAt });

    expect(sortPinsByRecency([buildPin(1), tiedPin, buildPin(2)])).toEqual([
        buildPin(2),
        tiedPin,
        buildPin(1),
    ]);
});
