import { screen } from '@testing-library/react-native';
import { countTrayItems, openCamera, selectOption, takePhoto } from '../support/cameraSteps';
import { pressButton } from '../support/userActions';

async function openCameraWithFullTray() {
    const app = await openCamera();
    for (let count = 0; count < 4; count++) await takePhoto();
    return app;
}

test('refuses a fifth photo with a notice and keeps the four in the tray', async () => {
    await openCameraWithFullTray();

    await pressButton('Take photo');

    expect(await screen.findByText('Up to 4 items per post.')).toBeOnTheScreen();
    expect(countTrayItems()).toBe(4);
});

test('refuses a fifth item before recording it', async () => {
    const { device } = await openCameraWithFullTray();
    await selectOption('Video');

    await pressButton('Start recording');

    expect(await screen.findByText('Up to 4 items per post.')).toBeOnTheScreen();
    expect(device.camera.recordVideo).not.toHaveBeenCalled();
});

test('refuses a fifth item before opening the gallery', async () => {
    const { device } = await openCameraWithFullTray();

    await pressButton('Choose from gallery');

    expect(await screen.findByText('Up to 4 items per post.')).toBeOnTheScreen();
    expect(device.gallery.pickMedia).not.toHaveBeenCalled();
});
