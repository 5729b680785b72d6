import { act, screen } from '@testing-library/react-native';
import type { FakeDevice } from '../fakes/device/fakeDevice';

/** Waits for the scanner, then shows it a code for `frameCount` frames. */
export async function scanQrCode(device: FakeDevice, payload: string, frameCount = 1) {
    await screen.findByText("Point at a friend's code to follow");
    act(() => {
        for (let index = 0; index < frameCount; index += 1) device.camera.emitQrScan(payload);
    });
}
