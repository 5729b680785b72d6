import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { Image } from 'expo-image';
import { createFriends, createPost } from '../support/factories';
import { queryMountedText, readPersistedCache, reopenApp } from '../support/feedSteps';
import { LISBON_PLACE } from '../support/postFixtures';
import { renderApp } from '../support/renderApp';
import { testApi } from '../support/testApi';
import { pressButton } from '../support/userActions';

const CAPTION = 'Tram 28';

/** Runs the friend's app until the author's post and its pin are in the persisted cache. */
async function cachePost() {
    const { author, friend } = await createFriends(testApi);
    const post = await createPost(author, { caption: CAPTION, place: LISBON_PLACE });
    const app = await renderApp({ member: friend, url: '/map' });
    await screen.findAllByTestId('map-marker');
    fireEvent.press(screen.getByRole('tab', { name: 'Feed' }));
    await waitFor(async () => expect(await readPersistedCache()).toContain(CAPTION));
    return { ...app, author, post };
}

async function expectPostAbsentOffline({ device, relaunch, post }) {
    await waitFor(async () => expect(await readPersistedCache()).not.toContain(post.id));
    device.network.dropRequests('');
    await relaunch();

    expect(await screen.findByText('No posts yet.')).toBeOnTheScreen();
    expect(queryMountedText(CAPTION)).not.toBeOnTheScreen();
}

test('shows the cached Feed under the Offline banner when the server is down', async () => {
    const { device, relaunch } = await cachePost();
    device.network.dropRequests('');

    await relaunch();

    expect(await screen.findByText('Offline')).toBeOnTheScreen();
    expect(screen.getByText(CAPTION)).toBeOnTheScreen();
});

test('shows the cached Feed before any request answers', async () => {
    const { device, relaunch } = await cachePost();
    device.network.holdRequests('');

    await relaunch();

    expect(await screen.findByText(CAPTION)).toBeOnTheScreen();
});

test("opens a City Thread offline, with the Feed's posts from that city", async () => {
    const { device } = await cachePost();
    device.network.setOnline(false);

    fireEvent.press(await screen.findByRole('link', { name: 'Alfama, Lisbon' }));

    expect(await screen.findByText('Portugal · last 90 days')).toBeOnTheScreen();
    expect(screen.getByText(CAPTION)).toBeOnTheScreen();
});

test('finds new posts by itself when the connection returns', async () => {
    const { device, relaunch, author } = await cachePost();
    device.network.setOnline(false);
    await relaunch();
    await screen.findByText('Offline');
    await createPost(author);

    device.network.setOnline(true);

    expect(await screen.findByRole('button', { name: '1 new post' })).toBeOnTheScreen();
    expect(screen.queryByText('Offline')).not.toBeOnTheScreen();
});

describe('a post whose access was lost does not return from the cache', () => {
    test('after a Feed response without it', async () => {
        const app = await cachePost();
        await app.author.request('PATCH', `/posts/${app.post.id}`, {
            audience: 'groups',
            groupIds: [],
        });
        app.device.network.holdRequests('GET /map');

        reopenApp();

        await expectPostAbsentOffline(app);
    });

    test('after a friend list without its author', async () => {
        const app = await cachePost();
        await app.author.request('DELETE', '/me');
        app.device.network.holdRequests(/^GET \/(feed|map)/);

        await app.relaunch();

        await expectPostAbsentOffline(app);
    });

    test('after a 404 in Post Detail', async () => {
        const app = await cachePost();
        await app.author.request('DELETE', `/posts/${app.post.id}`);
        app.device.network.holdRequests(/^GET \/(feed|map)/);

        await pressButton('Photo by Ana');

        await expectPostAbsentOffline(app);
    });
});

test('a block leaves nothing of that member, even if the connection then drops', async () => {
    const clearDiskCache = jest.spyOn(Image, 'clearDiskCache');
    const { device, author } = await cachePost();
    await pressButton(/^Activity/);
    await pressButton(/^Ana is now your friend/);
    await pressButton('Options for Ana');
    device.network.dropRequests('GET');

    await pressButton(/^Block/);

    await waitFor(async () => expect(await readPersistedCache()).not.toContain(author.id));
    expect(queryMountedText('Ana')).not.toBeOnTheScreen();
    expect(clearDiskCache).toHaveBeenCalled();
});
