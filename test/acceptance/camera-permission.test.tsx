import { screen } from '@testing-library/react-native';
import { createFakeDevice } from '../fakes/device/fakeDevice';
import { createLocalPhoto } from '../fakes/device/localMedia';
import { countTrayItems, openCamera, pickFromGallery, takePhoto } from '../support/cameraSteps';
import { setAppState } from '../support/systemEvents';
import { pressButton } from '../support/userActions';

function openCameraWithPermission(service: 'camera' | 'gallery', status) {
    const device = createFakeDevice();
    device[service].permission.status = status;
    return openCamera({ device });
}

describe('with the camera denied', () => {
    test('explains why it is needed and links to Settings', async () => {
        const { device } = await openCameraWithPermission('camera', 'denied');

        await pressButton('Open Settings');

        expect(screen.getByText(/needs it to take photos and videos/)).toBeOnTheScreen();
        expect(screen.queryByTestId('camera-view')).not.toBeOnTheScreen();
        expect(device.openSystemSettings).toHaveBeenCalledTimes(1);
    });

    test('still adds from the gallery', async () => {
        const { device } = await openCameraWithPermission('camera', 'denied');

        await pickFromGallery(device, await createLocalPhoto());

        expect(countTrayItems()).toBe(1);
    });

    test('starts the camera on return from Settings, where it was granted', async () => {
        const { device } = await openCameraWithPermission('camera', 'denied');

        setAppState('background');
        device.camera.permission.status = 'granted';
        setAppState('active');

        expect(await screen.findByTestId('camera-view')).toBeOnTheScreen();
    });
});

describe('with the camera undetermined', () => {
    test('explains before the system prompts', async () => {
        const { device } = await openCameraWithPermission('camera', 'undetermined');

        expect(await screen.findByText('Use your camera')).toBeOnTheScreen();
        expect(device.camera.permission.promptCount).toBe(0);
    });

    test('starts the camera once the member allows it', async () => {
        await openCameraWithPermission('camera', 'undetermined');

        await pressButton('Continue');

        expect(await screen.findByTestId('camera-view')).toBeOnTheScreen();
    });
});

describe('with the gallery denied', () => {
    test('links to Settings instead of opening the picker', async () => {
        const { device } = await openCameraWithPermission('gallery', 'denied');

        await pressButton('Choose from gallery');
        await pressButton('Open Settings');

        expect(device.openSystemSettings).toHaveBeenCalledTimes(1);
        expect(device.gallery.pickMedia).not.toHaveBeenCalled();
    });

    test('still takes photos', async () => {
        await openCameraWithPermission('gallery', 'denied');

        await takePhoto();

        expect(countTrayItems()).toBe(1);
    });
});
