import type { Post } from '@pinfolk/contract';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { createFakeDevice } from '../fakes/device/fakeDevice';
import { selectPage } from './postFixtures';
import { setAppState } from './systemEvents';

const CARD_LAYOUT = { x: 0, y: 0, width: 390, height: 844 };

/** Makes FlashList measure each item as a full-screen card, in this test file. */
export function mockFullScreenCards() {
    const measureLayout = jest.requireMock(
        '@shopify/flash-list/dist/recyclerview/utils/measureLayout',
    );
    measureLayout.measureItemLayout = () => CARD_LAYOUT;
}

export async function scrollToCard(index: number) {
    await act(async () =>
        fireEvent.scroll(screen.getByTestId('feed-pager'), {
            nativeEvent: { contentOffset: { x: 0, y: index * CARD_LAYOUT.height } },
        }),
    );
}

/** Scrolls until the page with the card at `index` has loaded, and its `caption` shows. */
export async function scrollToPost(index: number, caption: string) {
    await waitFor(async () => {
        await scrollToCard(index);
        expect(screen.getByText(caption)).toBeOnTheScreen();
    });
}

/** Leaves the app and returns, which refetches the Feed. */
export function reopenApp() {
    setAppState('background');
    setAppState('active');
}

/** A device whose `GET /feed` pages through `getPosts()`, for feeds too long to publish. */
export function createDeviceWithFeed(getPosts: () => Post[]) {
    const device = createFakeDevice();
    const requestedCursors: (string | null)[] = [];
    device.fetch = async (url, init) => {
        const { pathname, searchParams } = new URL(String(url));
        if (pathname !== '/feed') return device.network.fetch(url, init);
        requestedCursors.push(searchParams.get('cursor'));
        return new Response(JSON.stringify(selectPage(getPosts(), searchParams.get('cursor'))));
    };
    return { device, requestedCursors };
}

export function readPersistedCache() {
    return AsyncStorage.getItem('pinfolk.queries');
}

/** Also finds text on the cards that are mounted off the screen. */
export function queryMountedText(text: string) {
    return screen.queryByText(text, { includeHiddenElements: true });
}
