import { findTrimHandle, getViewportStartMs, listFrameTimesMs } from './filmstripGeometry';

describe('getViewportStartMs', () => {
    test('never scrolls a clip that fits the filmstrip', () => {
        expect(getViewportStartMs({ startMs: 28_000, endMs: 30_000 }, 30_000)).toBe(0);
    });

    test('centers the range of a 10-minute clip', () => {
        expect(getViewportStartMs({ startMs: 290_000, endMs: 310_000 }, 600_000)).toBe(240_000);
    });

    test('does not scroll past the end of the clip', () => {
        expect(getViewportStartMs({ startMs: 590_000, endMs: 600_000 }, 600_000)).toBe(480_000);
    });
});

describe('listFrameTimesMs', () => {
    test('spreads eight frames over a 3 s clip', () => {
        expect(listFrameTimesMs({ startMs: 0, endMs: 1_000 }, 3_000)).toEqual([
            0, 375, 750, 1_125, 1_500, 1_875, 2_250, 2_625,
        ]);
    });

    test('lists only the visible frames of a 10-minute clip', () => {
        const timesMs = listFrameTimesMs({ startMs: 300_000, endMs: 310_000 }, 600_000);

        expect([timesMs[0], timesMs.at(-1)]).toEqual([240_000, 360_000]);
    });
});

describe('findTrimHandle', () => {
    test.each([
        [-20, 'start'],
        [50, 'range'],
        [120, 'end'],
        [200, null],
    ])('maps offset %d of a 100 pt selection to %s', (offset, expectedHandle) => {
        expect(findTrimHandle(offset, 100)).toBe(expectedHandle);
    });

    test('tells the handles of a 3 pt selection apart', () => {
        expect([findTrimHandle(-5, 3), findTrimHandle(8, 3)]).toEqual(['start', 'end']);
    });
});
