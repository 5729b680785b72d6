import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import * as Haptics from 'expo-haptics';
import { truncateSync } from 'node:fs';
import { fileURLToPath } from 'node:url';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';
import { createLocalVideo } from '../fakes/device/localMedia';
import { countTrayItems, openCamera, selectOption, takePhoto } from '../support/cameraSteps';
import { setAppState } from '../support/systemEvents';
import { pressButton } from '../support/userActions';

jest.mock('expo-haptics', () => ({
    ...jest.requireActual('expo-haptics'),
    impactAsync: jest.fn(),
}));

describe('controls', () => {
    test('cycles the flash through on, auto and off', async () => {
        const { device } = await openCamera();
        const flashModes = [];

        for (let count = 0; count < 3; count++) {
            await pressButton(/^Flash/);
            flashModes.push(device.camera.getViewProps().flash);
        }

        expect(flashModes).toEqual(['on', 'auto', 'off']);
    });

    test('does not light the torch because the photo flash is on', async () => {
        const { device } = await openCamera();
        await pressButton('Flash: off');

        await selectOption('Video');

        expect(device.camera.getViewProps()).toMatchObject({ mode: 'video', flash: 'off' });
    });

    test('flips to the front camera without the zoom of the back one', async () => {
        const { device } = await openCamera();
        await pressButton('Zoom in');

        await pressButton('Switch to front camera');

        expect(device.camera.getViewProps()).toMatchObject({ facing: 'front', zoom: 0 });
    });

    test('continues a pinch from the zoom that the button set', async () => {
        const { device } = await openCamera();
        await pressButton('Zoom in');
        await act(() => new Promise(setImmediate));

        await act(async () =>
            fireGestureHandler(getByGestureTestId('zoom-pinch'), [{ scale: 1 }, { scale: 2 }]),
        );

        expect(device.camera.getViewProps().zoom).toBeCloseTo(1 / 6 + 0.2);
    });

    test('gives haptic feedback on the shutter', async () => {
        await openCamera();

        await takePhoto();

        expect(Haptics.impactAsync).toHaveBeenCalledTimes(1);
    });
});

describe('recording', () => {
    test('adds the clip when the 60 s limit ends it', async () => {
        const { device } = await openCamera();
        await selectOption('Video');
        await pressButton('Start recording');

        device.camera.stopRecording();

        expect(await screen.findByRole('button', { name: 'Edit video 1' })).toBeOnTheScreen();
        expect(device.camera.recordVideo).toHaveBeenCalledWith({ maxDurationMs: 60_000 });
    });

    test('asks for the microphone before video mode starts', async () => {
        const { device } = await openCamera();
        device.camera.microphonePermission.status = 'undetermined';

        await selectOption('Video');

        expect(device.camera.microphonePermission.promptCount).toBe(1);
        expect(device.camera.getViewProps().isMuted).toBe(false);
    });

    test('records without sound, and says so, when the microphone is denied', async () => {
        const { device } = await openCamera();
        device.camera.microphonePermission.status = 'denied';

        await selectOption('Video');
        await pressButton('Start recording');

        expect(screen.getByText('Recording without sound')).toBeOnTheScreen();
        expect(device.camera.getViewProps().isMuted).toBe(true);
    });

    test('keeps a clip that backgrounding interrupts', async () => {
        await openCamera();
        await selectOption('Video');
        await pressButton('Start recording');

        setAppState('background');

        await waitFor(() => expect(countTrayItems()).toBe(1));
    });

    test('keeps a clip that cannot be decoded until the app returns', async () => {
        const { device } = await openCamera();
        device.video.readMetadata.mockRejectedValueOnce(new Error('operation interrupted'));
        await selectOption('Video');
        await pressButton('Start recording');
        setAppState('background');
        await waitFor(() => expect(device.video.readMetadata).toHaveBeenCalledTimes(1));

        setAppState('active');

        await waitFor(() => expect(countTrayItems()).toBe(1));
    });

    test('holds the camera in the background only until the clip is returned', async () => {
        const { device } = await openCamera();
        const { uri } = await createLocalVideo();
        let resolveRecording;
        device.camera.recordVideo.mockReturnValue(
            new Promise((resolve) => (resolveRecording = resolve)),
        );
        await selectOption('Video');
        await pressButton('Start recording');

        setAppState('background');
        expect(screen.getByTestId('camera-view')).toBeOnTheScreen();
        await act(async () => resolveRecording(uri));

        expect(screen.queryByTestId('camera-view')).not.toBeOnTheScreen();
    });

    test('reports a failure and is ready to record again', async () => {
        const { device } = await openCamera();
        device.camera.recordVideo.mockRejectedValueOnce(new Error('recording failed'));
        await selectOption('Video');

        await pressButton('Start recording');

        expect(await screen.findByText(/Couldn't record the video/)).toBeOnTheScreen();
        expect(await screen.findByRole('button', { name: 'Start recording' })).toBeEnabled();
    });
});

describe('lifecycle', () => {
    test('releases the camera while another screen covers it', async () => {
        const { device } = await openCamera();
        await takePhoto();

        await pressButton('Edit photo 1');

        await waitFor(() => expect(device.camera.getViewProps()).toBeNull());
    });

    test('starts the camera again on Retry after a failure', async () => {
        const { device } = await openCamera();
        act(() => device.camera.getViewProps().onError(new Error('camera is in use')));

        await pressButton('Retry');
        await takePhoto();

        expect(countTrayItems()).toBe(1);
    });

    test('keeps the tray when the Camera is closed', async () => {
        await openCamera();
        await takePhoto();

        await pressButton('Close');
        fireEvent.press(await screen.findByRole('tab', { name: 'Camera' }));

        await waitFor(() => expect(countTrayItems()).toBe(1));
    });

    test('keeps the tray when the app is killed after the first capture', async () => {
        const { relaunch } = await openCamera();
        await takePhoto();

        await relaunch('/camera');

        await waitFor(() => expect(countTrayItems()).toBe(1));
    });
});

describe('gallery', () => {
    test('limits the selection to the free slots', async () => {
        const { device } = await openCamera();
        await takePhoto();

        await pressButton('Choose from gallery');

        const expectedOptions = { types: ['photo', 'video'], selectionLimit: 3 };
        await waitFor(() => expect(device.gallery.pickMedia).toHaveBeenCalledWith(expectedOptions));
    });

    test('shows a message and keeps the tray when the picker rejects', async () => {
        const { device } = await openCamera();
        await takePhoto();
        device.gallery.pickMedia.mockRejectedValue(new Error('asset is not on the device'));

        await pressButton('Choose from gallery');

        expect(await screen.findByText(/Couldn't open that item/)).toBeOnTheScreen();
        expect(countTrayItems()).toBe(1);
    });

    test('refuses a video under 1 s', async () => {
        const { device } = await openCamera();
        device.gallery.queueSelection(await createLocalVideo({ durationMs: 999 }));

        await pressButton('Choose from gallery');

        expect(await screen.findByText(/at least 1 second/)).toBeOnTheScreen();
        expect(countTrayItems()).toBe(0);
    });

    test('refuses a video over 200 MB', async () => {
        const { device } = await openCamera();
        const video = await createLocalVideo();
        truncateSync(fileURLToPath(video.uri), 200 * 1024 * 1024 + 1);
        device.gallery.queueSelection(video);

        await pressButton('Choose from gallery');

        expect(await screen.findByText(/The limit is 200 MB/)).toBeOnTheScreen();
        expect(countTrayItems()).toBe(0);
    });
});
