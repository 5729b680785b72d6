import { screen, waitFor } from '@testing-library/react-native';
import { fileURLToPath } from 'node:url';
import sharp from 'sharp';
import { createLocalPhoto, createLocalVideo } from '../fakes/device/localMedia';
import { dragTrimHandle, firePan, openEditor, selectOption } from '../support/cameraSteps';
import { pressButton } from '../support/userActions';

describe('photo', () => {
    /** At this size, one point on the screen is one pixel. */
    async function openPhotoEditor() {
        return openEditor(await createLocalPhoto({ width: 334, height: 200 }));
    }

    test('crops by dragging a corner', async () => {
        await openPhotoEditor();

        await firePan('crop-pan', { x: 28, y: 322, translationX: 34, translationY: 50 });

        expect(screen.getByLabelText(/cropped to 300 by 150/)).toBeOnTheScreen();
    });

    test('crops without dragging', async () => {
        const { services } = await openPhotoEditor();

        await pressButton('Adjust');
        await pressButton('Make crop smaller');
        await pressButton('Move crop up');
        await pressButton('Done');

        expect(services.draftStore.getState().tray.items[0].edits).toMatchObject({
            crop: { x: 17, y: 0, width: 301, height: 180 },
        });
    });

    test('reopens with the saved rotation, crop and ratio', async () => {
        await openPhotoEditor();
        await pressButton('Rotate');
        await selectOption('4:5');
        await pressButton('Done');

        await pressButton('Edit photo 1');

        expect(
            await screen.findByLabelText(/rotated 90°, cropped to 200 by 250/),
        ).toBeOnTheScreen();
        expect(screen.getByRole('radio', { name: '4:5' })).toBeChecked();
    });

    test('restores the whole photo on Reset', async () => {
        await openPhotoEditor();
        await pressButton('Rotate');
        await selectOption('1:1');

        await pressButton('Reset');

        expect(screen.getByLabelText(/rotated 0°, cropped to 334 by 200/)).toBeOnTheScreen();
    });

    test('closes without asking when nothing changed', async () => {
        const { device, getPathname } = await openPhotoEditor();

        await pressButton('Close');

        await waitFor(() => expect(getPathname()).toBe('/camera'));
        expect(device.dialogs.confirm).not.toHaveBeenCalled();
    });

    test('keeps the changes when the member declines to discard them', async () => {
        const { device } = await openPhotoEditor();
        device.dialogs.confirm.mockResolvedValue(false);
        await pressButton('Rotate');

        await pressButton('Close');

        await waitFor(() => expect(device.dialogs.confirm).toHaveBeenCalled());
        expect(screen.getByLabelText(/rotated 90°/)).toBeOnTheScreen();
    });

    test('leaves the item unedited when the member discards the changes', async () => {
        await openPhotoEditor();
        await pressButton('Rotate');

        await pressButton('Close');
        await pressButton('Edit photo 1');

        expect(await screen.findByLabelText(/rotated 0°/)).toBeOnTheScreen();
    });

    test('saves a copy with its edits, at full resolution', async () => {
        const { device } = await openEditor(await createLocalPhoto({ width: 3000, height: 100 }));
        let savedMetadata;
        device.gallery.saveMedia.mockImplementation(async (uri) => {
            savedMetadata = await sharp(fileURLToPath(uri)).metadata();
        });
        await pressButton('Rotate');

        await pressButton('Save copy to gallery');

        await screen.findByText('Saved to your gallery.');
        expect(savedMetadata).toMatchObject({ width: 100, height: 3000 });
    });
});

describe('video', () => {
    test('preselects the first 60 s of a longer clip', async () => {
        await openEditor(await createLocalVideo({ durationMs: 600_000 }));

        expect(screen.getByText('60.0 s · 0:00 to 1:00')).toBeOnTheScreen();
    });

    test('moves the range through a 10-minute clip without dragging', async () => {
        await openEditor(await createLocalVideo({ durationMs: 600_000 }));

        await pressButton('Move selection 15 seconds later');

        expect(await screen.findByText('60.0 s · 0:15 to 1:15')).toBeOnTheScreen();
    });

    test('trims a 3 s clip without dragging', async () => {
        await openEditor(await createLocalVideo({ durationMs: 3_000 }));

        await pressButton('Adjust');
        await pressButton('End earlier');

        expect(await screen.findByText('2.5 s')).toBeOnTheScreen();
    });

    test('pauses on the frame at a dragged handle', async () => {
        const { device } = await openEditor(await createLocalVideo());
        await pressButton('Play');

        await dragTrimHandle({ fromSeconds: 30, toSeconds: 12 });

        expect(device.video.getLoadedPlayer()).toMatchObject({
            isPlaying: false,
            positionMs: 12_000,
        });
    });

    test("deletes the filmstrip's frames on closing", async () => {
        const { device } = await openEditor(await createLocalVideo());
        await waitFor(() => expect(device.files.listTemporaryFiles()).toHaveLength(8));

        await pressButton('Close');

        await waitFor(() => expect(device.files.listTemporaryFiles()).toEqual([]));
    });
});
