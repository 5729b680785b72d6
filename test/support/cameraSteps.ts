import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { State } from 'react-native-gesture-handler';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';
import type { LocalMedia } from '@/device/localMedia';
import type { FakeDevice } from '../fakes/device/fakeDevice';
import { createMember, type Member } from './factories';
import { renderApp } from './renderApp';
import { testApi } from './testApi';
import { pressButton } from './userActions';

export async function openCamera(options: { member?: Member; device?: FakeDevice } = {}) {
    const member = options.member ?? (await createMember(testApi));
    const app = await renderApp({ ...options, member, url: '/camera' });
    await screen.findByRole('button', { name: 'Choose from gallery' });
    return { ...app, member };
}

export function countTrayItems() {
    return screen.queryAllByRole('button', { name: /^Edit (photo|video) \d$/ }).length;
}

export async function selectOption(name: string) {
    fireEvent.press(await screen.findByRole('radio', { name }));
    await screen.findByRole('radio', { name, checked: true });
}

/** Next is disabled until the tray has taken over the files. */
function waitForImport() {
    return screen.findByRole('button', { name: 'Next', disabled: false });
}

export async function takePhoto() {
    await pressButton('Take photo');
    await waitForImport();
}

export async function pickFromGallery(device: FakeDevice, ...mediaList: LocalMedia[]) {
    device.gallery.queueSelection(...mediaList);
    await pressButton('Choose from gallery');
    await waitForImport();
}

/** Puts `media` in the tray and opens it in the Media Editor. */
export async function openEditor(media: LocalMedia, member?: Member) {
    const app = await openCamera({ member });
    await pickFromGallery(app.device, media);
    await pressButton(`Edit ${media.type} 1`);
    await screen.findByRole('button', { name: 'Done' });
    return app;
}

export function waitForFeedPost(viewer: Member) {
    return waitFor(async () => {
        const { posts } = await viewer.request('GET', '/feed');
        expect(posts).toHaveLength(1);
        return posts[0];
    });
}

/** Touches `x` and `y`, moves by the translation, and lifts the finger. */
export async function firePan(testId: string, { x, y = 0, translationX = 0, translationY = 0 }) {
    const endEvent = { x: x + translationX, y: y + translationY, translationX, translationY };
    await act(async () =>
        fireGestureHandler(getByGestureTestId(testId), [
            { state: State.BEGAN, x, y },
            { state: State.ACTIVE, x, y, translationX: 0, translationY: 0 },
            { state: State.ACTIVE, ...endEvent },
            { state: State.END, ...endEvent },
        ]),
    );
}

/** For a 30 s clip, which spans the 390 pt window but for a margin of 38 pt on each side. */
export function dragTrimHandle({ fromSeconds, toSeconds }) {
    const pointsPerSecond = (390 - 2 * 38) / 30;
    return firePan('filmstrip-pan', {
        x: 38 + fromSeconds * pointsPerSecond,
        translationX: (toSeconds - fromSeconds) * pointsPerSecond,
    });
}
