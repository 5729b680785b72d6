import { applyCropRatio, createPhotoEdits, rotatePhotoEdits } from './cropGeometry';
import type { PhotoEdits } from './mediaEdits';

const photoSize = { width: 4000, height: 3000 };
const fullCrop = createPhotoEdits(photoSize).crop;

describe('applyCropRatio', () => {
    test.each([
        [1, { x: 500, y: 0, width: 3000, height: 3000 }],
        [4 / 5, { x: 800, y: 0, width: 2400, height: 3000 }],
        [16 / 9, { x: 0, y: 375, width: 4000, height: 2250 }],
    ])('centers the largest crop of ratio %d', (ratio, expectedCrop) => {
        expect(applyCropRatio(fullCrop, ratio, photoSize)).toEqual(expectedCrop);
    });

    test('stays on the side of the image that was cropped', () => {
        const rightCrop = { x: 3000, y: 0, width: 1000, height: 3000 };

        expect(applyCropRatio(rightCrop, 1, photoSize).x).toBe(1000);
    });

    test('keeps the crop when the ratio becomes free', () => {
        const crop = { x: 10, y: 20, width: 800, height: 1000 };

        expect(applyCropRatio(crop, null, photoSize)).toEqual(crop);
    });
});

describe('rotatePhotoEdits', () => {
    const edits: PhotoEdits = { rotation: 0, crop: { x: 0, y: 0, width: 800, height: 1000 } };

    test('moves a crop of the top left corner to the top right corner', () => {
        expect(rotatePhotoEdits(edits, null, photoSize)).toEqual({
            rotation: 90,
            crop: { x: 2000, y: 0, width: 1000, height: 800 },
        });
    });

    test('restores a free crop after four rotations', () => {
        let rotatedEdits = edits;
        for (let count = 0; count < 4; count++) {
            rotatedEdits = rotatePhotoEdits(rotatedEdits, null, photoSize);
        }

        expect(rotatedEdits).toEqual(edits);
    });

    test('keeps a 4:5 crop upright', () => {
        const { crop } = rotatePhotoEdits(edits, 4 / 5, photoSize);

        expect(crop.width / crop.height).toBe(4 / 5);
    });
});
