import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { createFakeDevice } from '../fakes/device/fakeDevice';
import { FAKE_CITIES } from '../fakes/geocoder';
import { selectOption } from '../support/cameraSteps';
import { createFriends, createGroup, createMember } from '../support/factories';
import { createPostAt, expectPhotoMarkers } from '../support/mapSteps';
import { renderApp } from '../support/renderApp';
import { testApi } from '../support/testApi';
import { pressButton, pressTab } from '../support/userActions';

const { lisbon, kyoto, paris, biel, suva } = FAKE_CITIES;
const ENGLISH_CHANNEL = { lat: 50, lon: 0 };

/** Opens the Map of a member with one post at each position; the last is the newest. */
async function openMap(positions, device = createFakeDevice()) {
    const member = await createMember(testApi);
    const posts = [];
    for (const position of positions) posts.push(await createPostAt(member, position));
    return { ...(await renderApp({ member, device, url: '/map' })), member, posts };
}

test('opens on the latest post', async () => {
    await openMap([lisbon, kyoto]);

    await expectPhotoMarkers(['1 post, Kyoto']);
});

test('a pin opens Post Detail', async () => {
    const { getPathname, posts } = await openMap([lisbon]);

    await pressButton('1 post, Lisbon');

    await waitFor(() => expect(getPathname()).toBe(`/post/${posts[0].id}`));
});

test('a cluster in one city opens its City Thread', async () => {
    await openMap([lisbon, lisbon]);

    await pressButton('2 posts, Lisbon');

    expect(await screen.findByText('Portugal · last 90 days')).toBeOnTheScreen();
});

test('a cluster of several cities lists them in a sheet that opens each thread', async () => {
    const { device } = await openMap([biel, paris]);
    await screen.findByTestId('map-view');
    device.map.moveCamera({ center: paris, zoom: 3 });

    await pressButton('2 posts, Paris +1');
    await screen.findByText('In this area');
    fireEvent.press(screen.getAllByLabelText(/^Biel\/Bienne, 1 post/).at(-1));

    expect(await screen.findByText('Switzerland · last 90 days')).toBeOnTheScreen();
});

test('posts on one spot outside any city open from a sheet', async () => {
    const { getPathname, posts } = await openMap([ENGLISH_CHANNEL, ENGLISH_CHANNEL]);

    await pressButton('2 posts, Outside a city');
    const [, olderTile] = await screen.findAllByLabelText(/^Post, Outside a city/);
    fireEvent.press(olderTile);

    await waitFor(() => expect(getPathname()).toBe(`/post/${posts[0].id}`));
});

test('shows the pins on both sides of the antimeridian', async () => {
    const { device, member } = await openMap([suva]);
    await expectPhotoMarkers(['1 post, Suva']);
    await createPostAt(member, { lat: -18, lon: -178 });

    device.map.moveCamera({ center: { lat: -18, lon: 180 }, zoom: 6 });

    await expectPhotoMarkers(['1 post, Outside a city', '1 post, Suva']);
});

test("a group chip shows only its members' posts", async () => {
    const { author, friend } = await createFriends(testApi);
    await createGroup(friend, { name: 'Family', memberIds: [author.id] });
    await createPostAt(author, paris);
    await createPostAt(friend, lisbon);
    await renderApp({ member: friend, url: '/map' });
    await expectPhotoMarkers(['1 post, Lisbon', '1 post, Paris']);

    await selectOption('Family');

    await expectPhotoMarkers(['1 post, Paris']);
});

test('a truncated viewport says to zoom in', async () => {
    const { device, member } = await openMap([lisbon]);
    await expectPhotoMarkers(['1 post, Lisbon']);
    const { pins } = await member.request('GET', '/map?bbox=-180,-90,180,90');
    device.network.stubResponses('GET /map', { status: 200, body: { pins, isTruncated: true } });

    device.map.moveCamera({ center: lisbon, zoom: 4 });

    expect(await screen.findByText('Zoom in to see more')).toBeOnTheScreen();
});

test('the locate button moves to the current location', async () => {
    const { device } = await openMap([kyoto]);
    device.location.getCurrentCoordinates.mockResolvedValueOnce({ lat: 0, lon: 0 });

    await pressButton('Go to my location');

    await waitFor(() => expect(device.map.getViewport().center).toEqual({ lat: 0, lon: 0 }));
});

test('"Show on map" centers on the post each time', async () => {
    const { device } = await openMap([lisbon]);
    await screen.findByTestId('map-view');

    for (const center of [kyoto, paris]) {
        device.map.moveCamera({ center, zoom: 8 });
        await pressTab('Feed');
        await pressButton('Show on map');

        await waitFor(() => expect(lisbon).toMatchObject(device.map.getViewport().center));
    }
});

test('without a Google Maps key, city cards and an explanation replace the map', async () => {
    const device = createFakeDevice();
    device.map.isAvailable = false;

    await openMap([lisbon, kyoto], device);

    expect(await screen.findAllByLabelText(/^(Lisbon|Kyoto), 1 post/)).toHaveLength(2);
    expect(screen.getByText("The map isn't available")).toBeOnTheScreen();
    expect(screen.queryByTestId('map-view')).not.toBeOnTheScreen();
});

test.each(['own', 'friend'])(
    "a cluster on the %s map lists only that member's posts",
    async (scope) => {
        const { author, friend } = await createFriends(testApi);
        for (const member of [author, author, friend]) await createPostAt(member, lisbon);
        await renderApp(
            scope === 'own'
                ? { member: author, url: '/me' }
                : { member: friend, url: `/friend/${author.id}` },
        );
        await pressTab('Posts on a map');

        await pressButton('2 posts, Lisbon');

        expect(await screen.findAllByLabelText(/^Post, Lisbon/)).toHaveLength(2);
    },
);
