import { formatBoundingBox } from '@pinfolk/contract';
import { screen, waitFor } from '@testing-library/react-native';
import { createFakeDevice } from '../fakes/device/fakeDevice';
import { FAKE_CITIES } from '../fakes/geocoder';
import { createFriends } from '../support/factories';
import { readPersistedCache } from '../support/feedSteps';
import { createPostAt, expectPhotoMarkers } from '../support/mapSteps';
import { renderApp } from '../support/renderApp';
import { testApi } from '../support/testApi';
import { pressTab } from '../support/userActions';

const { lisbon, kyoto, paris } = FAKE_CITIES;

/** Opens the friend's Feed, then the Map, and waits for its world and viewport requests. */
async function openMapOnLisbonPost(device = createFakeDevice()) {
    const { author, friend } = await createFriends(testApi);
    const post = await createPostAt(author, lisbon, { caption: 'Tram 28' });
    const app = await renderApp({ member: friend, device });
    await screen.findByText('Tram 28');
    await pressTab('Map');
    await expectPhotoMarkers(['1 post, Lisbon']);
    await waitFor(() => expect(app.services.queryClient.isFetching()).toBe(0));
    return { ...app, author, post };
}

function waitForPersistedPin({ id }) {
    return waitFor(async () => expect(await readPersistedCache()).toContain(`"postId":"${id}"`));
}

test('shows the cached Map under the Offline banner when the server is down', async () => {
    const { device, relaunch, post } = await openMapOnLisbonPost();
    await waitForPersistedPin(post);
    device.network.dropRequests('');

    await relaunch('/map');

    expect(await screen.findByText('Offline')).toBeOnTheScreen();
    await expectPhotoMarkers(['1 post, Lisbon']);
});

test('panning offline shows a pin that another viewport fetched', async () => {
    const { device, author } = await openMapOnLisbonPost();
    await createPostAt(author, kyoto);
    device.map.moveCamera({ center: kyoto, zoom: 12 });
    await expectPhotoMarkers(['1 post, Kyoto']);
    device.network.setOnline(false);
    device.map.moveCamera({ center: lisbon, zoom: 8 });
    await expectPhotoMarkers(['1 post, Lisbon']);

    device.map.moveCamera({ center: { lat: 36, lon: 138 }, zoom: 5 });

    await expectPhotoMarkers(['1 post, Kyoto']);
});

test('loads the viewport by itself when the connection returns', async () => {
    const { device, author } = await openMapOnLisbonPost();
    device.network.setOnline(false);
    await createPostAt(author, lisbon);
    await screen.findByText('Offline');

    device.network.setOnline(true);

    await expectPhotoMarkers(['2 posts, Lisbon']);
});

test('a post whose pin a viewport no longer has leaves the whole persisted cache', async () => {
    const { device, relaunch, author, post } = await openMapOnLisbonPost();
    await waitForPersistedPin(post);
    device.network.holdRequests('GET /feed');
    await author.request('PATCH', `/posts/${post.id}`, { audience: 'groups', groupIds: [] });

    device.map.moveCamera({ center: lisbon, zoom: 8 });

    await waitFor(async () => expect(await readPersistedCache()).not.toContain(post.id));
    device.network.dropRequests('');
    await relaunch('/map');
    expect(await screen.findByText('No places yet')).toBeOnTheScreen();
});

describe('viewport requests', () => {
    /** Holds each request for a viewport north of Lisbon, and records its abort signal. */
    async function holdNorthernViewports() {
        const device = createFakeDevice();
        const signals: AbortSignal[] = [];
        device.fetch = (url, init) => {
            const south = new URL(String(url)).searchParams.get('bbox')?.split(',')[1];
            if (Number(south) > lisbon.lat) signals.push(init.signal);
            return device.network.fetch(url, init);
        };
        await openMapOnLisbonPost(device);
        device.network.holdRequests('GET /map');
        return { device, signals };
    }

    test('a burst of movements requests only the last viewport', async () => {
        const { device, signals } = await holdNorthernViewports();

        for (const zoom of [9, 10, 11]) device.map.moveCamera({ center: paris, zoom });

        const bbox = encodeURIComponent(formatBoundingBox(device.map.getViewport().bounds));
        await waitFor(() =>
            expect(device.network.getRequests()).toContain(`GET /map?bbox=${bbox}`),
        );
        expect(signals).toHaveLength(1);
    });

    test('a new viewport cancels the request for the previous', async () => {
        const { device, signals } = await holdNorthernViewports();
        device.map.moveCamera({ center: paris, zoom: 9 });
        await waitFor(() => expect(signals).toHaveLength(1));

        device.map.moveCamera({ center: paris, zoom: 10 });

        await waitFor(() => expect(signals.map(({ aborted }) => aborted)).toEqual([true, false]));
    });

    test('the old pins stay while a request is in flight', async () => {
        const { device, services } = await openMapOnLisbonPost();
        device.network.holdRequests('GET /map');

        device.map.moveCamera({ center: lisbon, zoom: 8 });

        await waitFor(() => expect(services.queryClient.isFetching()).toBe(1));
        await expectPhotoMarkers(['1 post, Lisbon']);
    });
});
