import fc from 'fast-check';
import { dragCrop, findCropHandle, scaleCrop } from './cropDrag';
import {
    applyCropRatio,
    createPhotoEdits,
    CROP_RATIOS,
    rotatePhotoEdits,
    rotateSize,
} from './cropGeometry';

const crop = { x: 200, y: 200, width: 400, height: 400 };
const freeConstraints = { imageSize: { width: 1000, height: 800 }, ratio: null };
const squareConstraints = { ...freeConstraints, ratio: 1 };

describe('findCropHandle', () => {
    test.each([
        ['the top left corner', { x: 185, y: 210 }, { x: -1, y: -1 }],
        ['the right edge', { x: 600, y: 400 }, { x: 1, y: 0 }],
        ['the whole frame', { x: 400, y: 400 }, { x: 0, y: 0 }],
        ['nothing away from the frame', { x: 100, y: 400 }, null],
    ])('finds %s', (_, touch, expectedHandle) => {
        expect(findCropHandle(crop, touch)).toEqual(expectedHandle);
    });

    test('lets a frame smaller than its touch targets be moved', () => {
        const frame = { x: 0, y: 0, width: 40, height: 40 };

        expect(findCropHandle(frame, { x: 20, y: 20 })).toEqual({ x: 0, y: 0 });
    });
});

describe('dragCrop', () => {
    test('stops a moved crop at the border of the image', () => {
        const movedCrop = dragCrop(crop, { x: 0, y: 0 }, { x: 900, y: -50 }, freeConstraints);

        expect(movedCrop).toEqual({ ...crop, x: 600, y: 150 });
    });

    test('keeps the opposite corner fixed', () => {
        const resizedCrop = dragCrop(crop, { x: -1, y: -1 }, { x: -900, y: 50 }, freeConstraints);

        expect(resizedCrop).toEqual({ x: 0, y: 250, width: 600, height: 350 });
    });

    test('stops an edge before it reaches the opposite one', () => {
        const resizedCrop = dragCrop(crop, { x: 1, y: 0 }, { x: -900, y: 0 }, freeConstraints);

        expect(resizedCrop).toEqual({ ...crop, width: 120 });
    });

    test('grows a locked ratio evenly on both sides of a dragged edge', () => {
        const resizedCrop = dragCrop(crop, { x: 1, y: 0 }, { x: 100, y: 0 }, squareConstraints);

        expect(resizedCrop).toEqual({ x: 200, y: 150, width: 500, height: 500 });
    });
});

test('scaleCrop keeps the center', () => {
    expect(scaleCrop(crop, 0.5, freeConstraints)).toEqual({
        x: 300,
        y: 300,
        width: 200,
        height: 200,
    });
});

describe('any sequence of drags, ratios and rotations', () => {
    const edgeLength = fc.oneof(
        fc.integer({ min: 1, max: 20 }),
        fc.integer({ min: 1, max: 16_000 }),
    );
    const edge = fc.constantFrom(-1, 0, 1);
    const distance = fc.integer({ min: -60_000, max: 60_000 }).map((value) => value / 7);
    const photoSizes = fc.record({ width: edgeLength, height: edgeLength });
    const actionLists = fc.array(
        fc.oneof(
            fc.record({
                type: fc.constant('drag'),
                handle: fc.record({ x: edge, y: edge }),
                translation: fc.record({ x: distance, y: distance }),
            }),
            fc.record({ type: fc.constant('scale'), factor: fc.constantFrom(0.1, 0.9, 1.1, 10) }),
            fc.constantFrom(...CROP_RATIOS.map(({ ratio }) => ({ type: 'ratio', ratio }))),
            fc.constant({ type: 'rotate' }),
        ),
        { maxLength: 30, size: 'max' },
    );
    const parameters = { seed: 20_270_108, numRuns: 2_000 };

    function applyActions(photoSize, actions) {
        let edits = createPhotoEdits(photoSize);
        let ratio = null;
        for (const action of actions) {
            const constraints = { imageSize: rotateSize(photoSize, edits.rotation), ratio };
            if (action.type === 'drag') {
                edits.crop = dragCrop(edits.crop, action.handle, action.translation, constraints);
            } else if (action.type === 'scale') {
                edits.crop = scaleCrop(edits.crop, action.factor, constraints);
            } else if (action.type === 'ratio') {
                ratio = action.ratio;
                edits.crop = applyCropRatio(edits.crop, ratio, constraints.imageSize);
            } else {
                edits = rotatePhotoEdits(edits, ratio, photoSize);
            }
        }
        return { ...edits.crop, ratio, imageSize: rotateSize(photoSize, edits.rotation) };
    }

    test('leaves an integer crop inside the image', () => {
        const property = fc.property(photoSizes, actionLists, (photoSize, actions) => {
            const { x, y, width, height, imageSize } = applyActions(photoSize, actions);

            expect([x, y, width, height].every(Number.isInteger)).toBe(true);
            expect(Math.min(x, y)).toBeGreaterThanOrEqual(0);
            expect(Math.min(width, height)).toBeGreaterThanOrEqual(1);
            expect(x + width).toBeLessThanOrEqual(imageSize.width);
            expect(y + height).toBeLessThanOrEqual(imageSize.height);
        });

        fc.assert(property, parameters);
    });

    test('keeps the selected ratio, but for the rounding to pixels', () => {
        const property = fc.property(photoSizes, actionLists, (photoSize, actions) => {
            const { width, height, ratio } = applyActions(photoSize, actions);
            fc.pre(ratio !== null);

            expect(Math.abs(width - height * ratio)).toBeLessThan(1.5);
        });

        fc.assert(property, parameters);
    });
});
