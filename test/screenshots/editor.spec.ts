import {
    dragCropCorner,
    dragTrimHandle,
    pickFromGallery,
    selectOption,
} from '../playwright/cameraSteps';
import type { Phone } from '../playwright/phone';
import { getClipPath } from '../support/mediaFixtures';
import { expect, getDemoMediaPath, saveScreenshots, test as screenshotTest } from './fixtures';

const test = screenshotTest.extend<{ openEditor(mediaPath: string): Promise<Phone> }>({
    openEditor: ({ openApp, members }, runTest) =>
        runTest(async (mediaPath) => {
            const phone = await openApp({ member: members.elena, path: '/camera' });
            await pickFromGallery(phone, mediaPath);
            await phone.pressButton(/^Edit (photo|video) 1$/);
            await expect(phone.page.getByRole('button', { name: 'Done' })).toBeVisible();
            return phone;
        }),
});

test('photo', async ({ openEditor }) => {
    const phone = await openEditor(getDemoMediaPath('picos-peaks.jpg'));
    await saveScreenshots(phone, 'photo');

    await selectOption(phone, '4:5');
    await dragCropCorner(phone, { x: 24, y: 30 });
    await saveScreenshots(phone, 'photo-cropped');

    await phone.pressButton('Rotate');
    await phone.pressButton('Adjust');
    await phone.pressButton('Make crop smaller');
    await saveScreenshots(phone, 'photo-adjust');

    await phone.pressButton('Close');
    await saveScreenshots(phone, 'discard');

    await phone.answerDialog('Keep editing');
    await phone.pressButton('Save copy to gallery');
    await expect(phone.page.getByText('Saved to your gallery.')).toBeVisible();
    await saveScreenshots(phone, 'photo-saved');
});

test('unreadable photo', async ({ openEditor }) => {
    const phone = await openEditor(getDemoMediaPath('casa-mila.jpg'));

    await phone.page
        .getByLabel(/^Photo, rotated/)
        .locator('img')
        .dispatchEvent('error');
    await expect(phone.page.getByText("Couldn't open this photo")).toBeVisible();
    await saveScreenshots(phone, 'photo-error');
});

test('video', async ({ openEditor }) => {
    const phone = await openEditor(getDemoMediaPath('casa-mila.mp4'));
    await expect(phone.page.getByTestId('filmstrip-viewport').locator('img')).toHaveCount(8);
    await saveScreenshots(phone, 'video');

    await phone.pressButton('Play');
    await saveScreenshots(phone, 'video-playing');

    await dragTrimHandle(phone, 'start', 1 / 6);
    await dragTrimHandle(phone, 'end', -1 / 4);
    await phone.page.getByRole('slider').click();
    await saveScreenshots(phone, 'video-trimmed');

    await phone.page.locator('video').dispatchEvent('error');
    await expect(phone.page.getByText("Couldn't play this video")).toBeVisible();
    await saveScreenshots(phone, 'video-error');
});

test('3 s video', async ({ openEditor }) => {
    const phone = await openEditor(getClipPath('rotated-3s.mov'));
    await dragTrimHandle(phone, 'end', -1);
    await expect(phone.page.getByText('1.0 s', { exact: true })).toBeVisible();
    await saveScreenshots(phone, 'video-shortest');
});

test('10-minute video', async ({ openEditor }) => {
    const phone = await openEditor(getClipPath('bars-600s.mp4'));
    await phone.page.getByTestId('clip-overview').click();
    await expect(phone.page.getByText('4:30 to 5:30')).toBeVisible();
    await phone.pressButton('Adjust');
    await saveScreenshots(phone, 'video-long');
});

test('missing item', async ({ openApp, members }) => {
    const phone = await openApp({ member: members.elena, path: '/editor/removed-item' });
    await expect(phone.page.getByText('Nothing to edit')).toBeVisible();
    await saveScreenshots(phone, 'missing');
});
