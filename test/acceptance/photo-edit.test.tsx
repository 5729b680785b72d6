import { writeTemporaryFile } from '../fakes/device/sandbox';
import { openCamera, pickFromGallery, selectOption, waitForFeedPost } from '../support/cameraSteps';
import { createPatternJpeg, inspectPattern } from '../support/patternPhoto';
import { pressButton } from '../support/userActions';

async function createPatternPhoto() {
    const uri = writeTemporaryFile(await createPatternJpeg(400), '.jpg');
    return { type: 'photo' as const, uri, width: 400, height: 300 };
}

test('publishes photo 1 rotated and uncropped, and photo 2 square and unrotated', async () => {
    const { device, member } = await openCamera();
    await pickFromGallery(device, await createPatternPhoto(), await createPatternPhoto());

    await pressButton('Edit photo 1');
    await pressButton('Rotate');
    await pressButton('Done');
    await pressButton('Edit photo 2');
    await selectOption('1:1');
    await pressButton('Done');
    await pressButton('Share');

    const { media } = await waitForFeedPost(member);
    expect(await inspectPattern(await member.download(`/media/${media[0].key}`))).toEqual({
        width: 300,
        height: 400,
        corners: ['white', 'white', 'white', 'white'],
        quadrants: ['blue', 'red', 'yellow', 'lime'],
    });
    expect(await inspectPattern(await member.download(`/media/${media[1].key}`))).toMatchObject({
        width: 300,
        height: 300,
        corners: ['red', 'lime', 'blue', 'yellow'],
    });
});
