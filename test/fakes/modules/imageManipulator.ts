import type { ActionCrop, ActionResize } from 'expo-image-manipulator';
import { fileURLToPath } from 'node:url';
import sharp, { type Sharp } from 'sharp';
import { writeTemporaryFile } from '../device/sandbox';

type Transform = (image: Sharp) => Sharp;

export const SaveFormat = { JPEG: 'jpeg' };

async function renderImage(uri: string, transforms: Transform[]) {
    // One sharp pipeline reorders its operations; the library applies them in call order.
    let image = sharp(fileURLToPath(uri)).autoOrient();
    for (const transform of transforms) {
        const { data, info } = await image.raw().toBuffer({ resolveWithObject: true });
        image = transform(sharp(data, { raw: info }));
    }
    const { data, info } = await image.jpeg().toBuffer({ resolveWithObject: true });
    const size = { width: info.width, height: info.height };
    return {
        ...size,
        saveAsync: async () => ({ ...size, uri: writeTemporaryFile(data, '.jpg') }),
        release() {},
    };
}

/** As on Android, a crop past the edge rejects. */
function manipulate(uri: string) {
    const transforms: Transform[] = [];

    function addTransform(transform: Transform) {
        transforms.push(transform);
        return context;
    }

    const context = {
        rotate: (degrees: number) => addTransform((image) => image.rotate(degrees)),
        resize: (size: ActionResize['resize']) => addTransform((image) => image.resize(size)),
        crop: ({ originX: left, originY: top, width, height }: ActionCrop['crop']) =>
            addTransform((image) => image.extract({ left, top, width, height })),
        renderAsync: () => renderImage(uri, transforms),
        release() {},
    };
    return context;
}

export const ImageManipulator = { manipulate };
