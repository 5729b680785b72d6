import fc from 'fast-check';
import { buildPin, PIN_PLACES } from '../../../test/support/pinFixtures';
import { clusterPins, selectLabeledClusters } from './clustering';
import { getScreenOffset } from './projection';

const { lisbon, belem, porto, atlantic } = PIN_PLACES;

describe('clusterPins', () => {
    test('merges overlapping pins, newest first', () => {
        const pins = [buildPin(1, lisbon), buildPin(2, porto)];

        expect(clusterPins(pins, 3)).toEqual([[pins[1], pins[0]]]);
    });

    test('separates pins at the fractional zoom where they stop overlapping', () => {
        const pins = [buildPin(1, { lat: 0, lon: 0 }), buildPin(2, { lat: 0, lon: 10 })];

        expect([3.7, 3.8].map((zoom) => clusterPins(pins, zoom).length)).toEqual([1, 2]);
    });

    test('keeps pins on one spot in one cluster at the highest zoom', () => {
        expect(clusterPins([buildPin(1), buildPin(2)], 22)).toHaveLength(1);
    });

    test('keeps the newest pins of any two clusters a marker apart', () => {
        const degrees = fc.double({ min: 0, max: 40, noNaN: true });
        const positionLists = fc.array(fc.record({ lat: degrees, lon: degrees }), {
            minLength: 20,
        });
        const property = fc.property(positionLists, (positions) => {
            const pins = positions.map((position, index) => buildPin(index, position));

            const markerPins = clusterPins(pins, 3).map(([newestPin]) => newestPin);

            const distances = markerPins
                .flatMap((pin, index) =>
                    markerPins.slice(0, index).map((other) => getScreenOffset(pin, other, 3)),
                )
                .map(({ x, y }) => Math.hypot(x, y));
            expect(Math.min(...distances)).toBeGreaterThan(95);
        });
        fc.assert(property, { seed: 1 });
    });

    test('puts every pin in exactly one cluster', () => {
        const coordinates = fc.record({
            lat: fc.double({ min: -90, max: 90, noNaN: true }),
            lon: fc.double({ min: -180, max: 180, noNaN: true }),
        });
        const zooms = fc.double({ min: 0, max: 22, noNaN: true });
        const property = fc.property(fc.array(coordinates), zooms, (positions, zoom) => {
            const pins = positions.map((position, index) => buildPin(index, position));

            const clusteredPins = clusterPins(pins, zoom).flat();

            expect(clusteredPins.map((pin) => pin.postId).sort()).toEqual(
                pins.map((pin) => pin.postId),
            );
        });
        fc.assert(property, { seed: 1 });
    });
});

describe('selectLabeledClusters', () => {
    test('labels a city once', () => {
        const clusters = clusterPins([buildPin(2, lisbon), buildPin(1, belem)], 14);

        expect(selectLabeledClusters(clusters)).toEqual([clusters[0]]);
    });

    test('labels a cluster of several cities', () => {
        const clusters = clusterPins([buildPin(2, lisbon), buildPin(1, porto)], 3);

        expect(selectLabeledClusters(clusters)).toHaveLength(1);
    });

    test('does not label a pin without a city', () => {
        expect(selectLabeledClusters(clusterPins([buildPin(1, atlantic)], 14))).toEqual([]);
    });
});
