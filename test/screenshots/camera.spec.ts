import { pickFromGallery, selectOption } from '../playwright/cameraSteps';
import { expect, getDemoMediaPath, saveScreenshots, test } from './fixtures';

const TRAY_PATHS = ['tea-garden.jpg', 'lake.mp4', 'sushi.jpg'].map((name) =>
    getDemoMediaPath(name),
);

test('photo mode', async ({ openApp, members }) => {
    const phone = await openApp({ member: members.elena, path: '/camera' });
    await expect(phone.page.getByRole('button', { name: 'Take photo' })).toBeEnabled();
    await saveScreenshots(phone, 'empty');

    await pickFromGallery(phone, TRAY_PATHS);
    await phone.pressButton('Flash: off');
    await phone.pressButton('Flash: on');
    await saveScreenshots(phone, 'tray');

    await phone.pressButton('Switch to front camera');
    await phone.pressButton('Take photo');
    await expect(phone.page.getByRole('button', { name: 'Edit photo 4' })).toBeVisible();
    await expect(phone.page.getByRole('button', { name: 'Next' })).toBeEnabled();
    await phone.pressButton('Take photo');
    await expect(phone.page.getByText('Up to 4 items per post.')).toBeVisible();
    await saveScreenshots(phone, 'fifth-item');
});

test('photo in progress', async ({ openApp, members }) => {
    const phone = await openApp({ member: members.elena, path: '/camera' });
    // The preview's camera decodes each photo that it takes, so the capture never ends.
    await phone.page.evaluate(() => {
        window.createImageBitmap = () => new Promise(() => {});
    });
    await phone.pressButton('Take photo');
    await expect(phone.page.getByLabel('Adding')).toBeVisible();
    await saveScreenshots(phone, 'taking-photo');
});

test('video mode', async ({ openApp, members }) => {
    const phone = await openApp({ member: members.elena, path: '/camera' });
    await selectOption(phone, 'Video');
    await phone.pressButton('Start recording');
    await phone.pressButton('Flash: off');
    await phone.pressButton('Zoom in');
    await expect(phone.page.getByRole('timer')).not.toHaveText(/^0:0[0-3]/);
    await saveScreenshots(phone, 'recording');
});

test('microphone denied', async ({ openApp, members }) => {
    const settings = { permissions: { microphone: 'denied' } } as const;
    const phone = await openApp({ member: members.elena, path: '/camera', settings });
    await selectOption(phone, 'Video');
    await expect(phone.page.getByText(/^No sound/)).toBeVisible();
    await saveScreenshots(phone, 'microphone-denied');

    await phone.pressButton('Start recording');
    await saveScreenshots(phone, 'recording-muted');
});

test('camera undetermined, then denied', async ({ openApp, members }) => {
    const settings = { permissions: { camera: 'undetermined' } } as const;
    const phone = await openApp({ member: members.elena, path: '/camera', settings });
    await expect(phone.page.getByText('Use your camera')).toBeVisible();
    await saveScreenshots(phone, 'undetermined');

    await phone.pressButton('Continue');
    await phone.answerDialog('Don’t Allow');
    await expect(phone.page.getByText('Camera access is off')).toBeVisible();
    await saveScreenshots(phone, 'denied');

    await pickFromGallery(phone, TRAY_PATHS);
    await saveScreenshots(phone, 'denied-tray');
});

test('gallery denied', async ({ openApp, members }) => {
    const settings = { permissions: { gallery: 'denied' } } as const;
    const phone = await openApp({ member: members.elena, path: '/camera', settings });
    await phone.pressButton('Choose from gallery');
    await expect(phone.page.getByText('Gallery access is off.')).toBeVisible();
    await saveScreenshots(phone, 'gallery-denied');
});

test('camera failure', async ({ openApp, members }) => {
    const settings = { isCameraAvailable: false };
    const phone = await openApp({ member: members.elena, path: '/camera', settings });
    await expect(phone.page.getByRole('button', { name: 'Retry' })).toBeVisible();
    await saveScreenshots(phone, 'error');
});
