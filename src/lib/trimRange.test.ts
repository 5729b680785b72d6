import fc from 'fast-check';
import { createTrimRange, moveTrimHandle } from './trimRange';

describe('createTrimRange', () => {
    test('selects a short clip whole', () => {
        expect(createTrimRange(3_033)).toEqual({ startMs: 0, endMs: 3_033 });
    });

    test('selects the first 60 s of a longer clip', () => {
        expect(createTrimRange(600_000)).toEqual({ startMs: 0, endMs: 60_000 });
    });
});

describe('moveTrimHandle', () => {
    const range = { startMs: 100_000, endMs: 110_000 };

    test.each([
        ['snaps to a tenth of a second', 'start', 1_234, 101_200, 110_000],
        ['stops the start 1 s before the end', 'start', 50_000, 109_000, 110_000],
        ['stops the start 60 s before the end', 'start', -90_000, 50_000, 110_000],
        ['stops the end 1 s after the start', 'end', -50_000, 100_000, 101_000],
        ['stops the end 60 s after the start', 'end', 90_000, 100_000, 160_000],
        ['keeps the length of a range moved past the clip', 'range', 900_000, 590_000, 600_000],
    ] as const)('%s', (_, handle, deltaMs, startMs, endMs) => {
        expect(moveTrimHandle(range, handle, deltaMs, 600_000)).toEqual({ startMs, endMs });
    });

    test('leaves 1 to 60 s inside the clip, in integer milliseconds, after any movements', () => {
        const durationsMs = fc
            .oneof(fc.integer({ min: 3_000, max: 9_000 }), fc.integer({ min: 3_000, max: 3e6 }))
            .map((value) => value / 3);
        const movementLists = fc.array(
            fc.record({
                handle: fc.constantFrom('start', 'end', 'range'),
                clipFraction: fc.integer({ min: -1_500, max: 1_500 }).map((value) => value / 1_000),
            }),
            { maxLength: 30, size: 'max' },
        );

        const property = fc.property(durationsMs, movementLists, (durationMs, movements) => {
            const { startMs, endMs } = movements.reduce(
                (currentRange, { handle, clipFraction }) =>
                    moveTrimHandle(currentRange, handle, clipFraction * durationMs, durationMs),
                createTrimRange(durationMs),
            );

            expect([startMs, endMs].every(Number.isInteger)).toBe(true);
            expect(startMs).toBeGreaterThanOrEqual(0);
            expect(endMs).toBeLessThanOrEqual(durationMs);
            expect(endMs - startMs).toBeGreaterThanOrEqual(1_000);
            expect(endMs - startMs).toBeLessThanOrEqual(60_000);
        });

        fc.assert(property, { seed: 20_270_108, numRuns: 2_000 });
    });
});
