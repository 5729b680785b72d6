import { pickFromGallery, selectOption } from '../playwright/cameraSteps';
import { createFriends } from '../support/factories';
import { createPatternJpeg, inspectPattern } from '../support/patternPhoto';
import { expect, test } from './fixtures';

async function createGalleryFile(width: number) {
    return { name: `${width}.jpg`, mimeType: 'image/jpeg', buffer: await createPatternJpeg(width) };
}

test('stores photo 1 rotated and uncropped, and photo 2 square and unrotated', async ({
    openApp,
    api,
}) => {
    const { author, friend } = await createFriends(api);
    const phone = await openApp({ member: author, path: '/camera' });
    await pickFromGallery(phone, [await createGalleryFile(4000), await createGalleryFile(1200)]);

    await phone.pressButton('Edit photo 1');
    await phone.pressButton('Rotate');
    await phone.pressButton('Done');
    await phone.pressButton('Edit photo 2');
    await selectOption(phone, '1:1');
    await phone.pressButton('Done');
    await phone.pressButton('Share');

    await expect(phone.page.getByText('Post shared')).toBeVisible();
    const [{ media }] = (await friend.request('GET', '/feed')).posts;
    expect(await inspectPattern(await friend.download(`/media/${media[0].key}`))).toEqual({
        width: 1536,
        height: 2048,
        corners: ['white', 'white', 'white', 'white'],
        quadrants: ['blue', 'red', 'yellow', 'lime'],
    });
    expect(await inspectPattern(await friend.download(`/media/${media[1].key}`))).toMatchObject({
        width: 900,
        height: 900,
        corners: ['red', 'lime', 'blue', 'yellow'],
    });
});
