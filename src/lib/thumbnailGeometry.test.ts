import { getThumbnailFrame } from './thumbnailGeometry';

const PHOTO_SIZE = { width: 400, height: 200 };
const BOUNDS = { width: 100, height: 100 };

test('centers an unedited photo so that it covers the bounds', () => {
    const edits = { rotation: 0, crop: { x: 0, y: 0, ...PHOTO_SIZE } } as const;

    const frame = getThumbnailFrame(PHOTO_SIZE, edits, BOUNDS);

    expect(frame).toEqual({ x: -50, y: 0, width: 200, height: 100 });
});

test('shows only the cropped area', () => {
    const edits = { rotation: 0, crop: { x: 350, y: 150, width: 50, height: 50 } } as const;

    const frame = getThumbnailFrame(PHOTO_SIZE, edits, BOUNDS);

    expect(frame).toEqual({ x: -700, y: -300, width: 800, height: 400 });
});

test('puts the center of a rotated photo at the top edge when its lower half is cropped', () => {
    const edits = { rotation: 90, crop: { x: 0, y: 200, width: 200, height: 200 } } as const;

    const { x, y, width, height } = getThumbnailFrame(PHOTO_SIZE, edits, BOUNDS);

    expect({ x: x + width / 2, y: y + height / 2 }).toEqual({ x: 50, y: 0 });
});
