import { clampTransform, IDENTITY_TRANSFORM, scaleTransform } from './photoZoom';

const CENTER = { x: 0, y: 0 };

test('keeps the focal point in place while scaling', () => {
    const transform = scaleTransform(IDENTITY_TRANSFORM, 2, { x: 100, y: -40 });

    expect(transform).toEqual({ scale: 2, x: -100, y: 40 });
});

test('limits the scale to between 1 and 5', () => {
    expect(scaleTransform(IDENTITY_TRANSFORM, 0.2, CENTER).scale).toBe(1);
    expect(scaleTransform(IDENTITY_TRANSFORM, 20, CENTER).scale).toBe(5);
});

test('pans a wide photo up to its edge, and not along the axis where it fits', () => {
    const photoSize = { width: 400, height: 200 };
    const bounds = { width: 400, height: 800 };

    const transform = clampTransform({ scale: 2, x: 900, y: 900 }, photoSize, bounds);

    expect(transform).toEqual({ scale: 2, x: 200, y: 0 });
});
