import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { RefreshControl, ScrollView } from 'react-native';
import { createFriends, createMember, createPost, uploadVideo } from '../support/factories';
import {
    createDeviceWithFeed,
    mockFullScreenCards,
    readPersistedCache,
    reopenApp,
    scrollToCard,
    scrollToPost,
} from '../support/feedSteps';
import { buildPosts, LISBON_PLACE } from '../support/postFixtures';
import { renderApp } from '../support/renderApp';
import { setAppState } from '../support/systemEvents';
import { testApi } from '../support/testApi';
import { pressButton } from '../support/userActions';

mockFullScreenCards();

async function renderLongFeed(postCount: number) {
    const member = await createMember(testApi);
    const server = { postCount };
    const { device, requestedCursors } = createDeviceWithFeed(() =>
        buildPosts(server.postCount, { authorId: member.id }),
    );
    const app = await renderApp({ member, device });
    await screen.findByText(`Post ${postCount}`);
    return { ...app, server, requestedCursors };
}

function expectScrollToTop() {
    expect(ScrollView.prototype.scrollTo).toHaveBeenCalledWith(expect.objectContaining({ y: 0 }));
}

test('a background refetch requests one page and keeps the card being read', async () => {
    const { server, requestedCursors } = await renderLongFeed(100);
    for (const index of [15, 35, 55, 65, 5]) await scrollToPost(index, `Post ${100 - index}`);

    server.postCount = 102;
    reopenApp();

    expect(await screen.findByRole('button', { name: '2 new posts' })).toBeOnTheScreen();
    expect(screen.getByText('Post 95')).toBeOnTheScreen();
    expect(requestedCursors.slice(4)).toEqual([null]);
});

test('pressing the active tab returns to the top', async () => {
    await renderLongFeed(10);
    await scrollToCard(4);

    fireEvent.press(screen.getByRole('tab', { name: 'Feed' }));

    await waitFor(expectScrollToTop);
});

test("pulling to refresh scrolls to a friend's new post", async () => {
    const { author, friend } = await createFriends(testApi);
    await createPost(author, { caption: 'Yesterday' });
    await renderApp({ member: friend });
    await screen.findByText('Yesterday');
    await createPost(author);

    fireEvent(screen.UNSAFE_getByType(RefreshControl), 'refresh');

    await waitFor(expectScrollToTop);
});

test('a failed next page offers Retry on the card after the last post', async () => {
    const { author, friend } = await createFriends(testApi);
    for (let index = 0; index < 21; index++) await createPost(author, { caption: `Post ${index}` });
    const { device } = await renderApp({ member: friend });
    await screen.findByText('Post 20');
    const body = { error: { code: 'internal_error', message: 'stubbed failure' } };
    device.network.stubResponses('GET /feed?cursor', { status: 500, body }, { count: 1 });
    await scrollToCard(20);

    await pressButton('Retry');

    expect(await screen.findByText('Post 0')).toBeOnTheScreen();
});

test('offline, the card after the last cached post offers Retry', async () => {
    const { device, relaunch } = await renderLongFeed(100);
    for (const index of [15, 35]) await scrollToPost(index, `Post ${100 - index}`);
    await waitFor(async () => expect(await readPersistedCache()).toContain('"Post 41"'));
    device.fetch = device.network.fetch;
    device.network.setOnline(false);
    await relaunch();
    await scrollToPost(59, 'Post 41');

    await scrollToCard(60);

    expect(await screen.findByRole('button', { name: 'Retry' })).toBeOnTheScreen();
});

test('shows the end card after the last post', async () => {
    await renderLongFeed(2);

    await scrollToCard(2);

    expect(screen.getByText("You're all caught up")).toBeOnTheScreen();
});

test('the place opens its City Thread', async () => {
    const { author, friend } = await createFriends(testApi);
    await createPost(author, { place: LISBON_PLACE });
    const { getPathname } = await renderApp({ member: friend });

    fireEvent.press(await screen.findByRole('link', { name: 'Alfama, Lisbon' }));

    await waitFor(() => expect(getPathname()).toBe('/city'));
});

describe('with two videos', () => {
    async function renderVideoFeed() {
        const { author, friend } = await createFriends(testApi);
        const olderPost = await createPost(author, { media: [await uploadVideo(author)] });
        await createPost(author, { media: [await uploadVideo(author)] });
        const { video } = (await renderApp({ member: friend })).device;
        await waitFor(() => expect(video.getLoadedPlayer().isPlaying).toBe(true));
        return { video, olderPost, player: video.getLoadedPlayer() };
    }

    test('plays muted until the member unmutes', async () => {
        const { player } = await renderVideoFeed();
        expect(player.isMuted).toBe(true);

        await pressButton('Unmute');

        expect(player.isMuted).toBe(false);
    });

    test('a tap pauses', async () => {
        const { player } = await renderVideoFeed();

        await pressButton('Video by Ana, pause');

        await waitFor(() => expect(player.isPlaying).toBe(false));
    });

    test('a swipe leaves one player, for the visible video', async () => {
        const { video, olderPost } = await renderVideoFeed();

        await scrollToCard(1);

        const uris = video.players
            .filter(({ isReleased }) => !isReleased)
            .map(({ source }) => source.uri);
        expect(uris).toEqual([`${testApi.url}/media/${olderPost.media[0].key}`]);
    });

    test('stops playback in the background', async () => {
        const { player } = await renderVideoFeed();

        setAppState('background');

        expect(player.isPlaying).toBe(false);
    });

    test('stops playback when another screen opens', async () => {
        const { player } = await renderVideoFeed();

        await pressButton('My QR');

        await waitFor(() => expect(player.isPlaying).toBe(false));
    });
});
