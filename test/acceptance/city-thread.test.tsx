import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { RefreshControl } from 'react-native';
import { createFakeDevice } from '../fakes/device/fakeDevice';
import { FAKE_CITIES } from '../fakes/geocoder';
import { selectOption } from '../support/cameraSteps';
import { openComposer, typeCaption } from '../support/composerSteps';
import { createFriends, createMember } from '../support/factories';
import { createPostAt } from '../support/mapSteps';
import { buildPosts, selectPage } from '../support/postFixtures';
import { renderApp } from '../support/renderApp';
import { testApi } from '../support/testApi';
import { pressButton } from '../support/userActions';

const LISBON_URL = '/city?cityKey=Lisbon%7CPT';

function expectCaptions(expectedCaptions: string[]) {
    return waitFor(() =>
        expect(screen.queryAllByText(/^Day \d/).map(({ props }) => props.children)).toEqual(
            expectedCaptions,
        ),
    );
}

test('tapping a city on the Map lists a post made at the current location there, newest first', async () => {
    const { author, friend } = await createFriends(testApi);
    await createPostAt(author, FAKE_CITIES.kyoto, { caption: 'Day 1' });
    await createPostAt(author, FAKE_CITIES.lisbon, { caption: 'Day 2' });
    await openComposer({ member: author });
    await typeCaption('Day 3');
    await selectOption('Current location');
    await screen.findByText('Lisbon, Portugal');
    await pressButton('Share');
    await screen.findByText('Post shared');

    await renderApp({ member: friend, url: '/map' });
    await pressButton(/^Lisbon, 2 posts/);

    expect(await screen.findByText('Portugal · last 90 days')).toBeOnTheScreen();
    await expectCaptions(['Day 3', 'Day 2']);
});

test('the label of Biel/Bienne opens its thread', async () => {
    const member = await createMember(testApi);
    await createPostAt(member, FAKE_CITIES.biel, { caption: 'Day 1' });
    await renderApp({ member, url: '/map' });

    fireEvent.press(await screen.findByLabelText('Biel/Bienne'));

    expect(await screen.findByRole('heading', { name: 'Biel/Bienne' })).toBeOnTheScreen();
    await expectCaptions(['Day 1']);
});

test('a thread without posts says so', async () => {
    await renderApp({ member: await createMember(testApi), url: LISBON_URL });

    expect(await screen.findByText('No posts from friends here yet.')).toBeOnTheScreen();
});

test('a double tap likes a post', async () => {
    const { author, friend } = await createFriends(testApi);
    await createPostAt(author, FAKE_CITIES.lisbon);
    await renderApp({ member: friend, url: LISBON_URL });
    const photo = await screen.findByRole('button', { name: 'Photo by Ana' });

    fireEvent.press(photo);
    fireEvent.press(photo);

    expect(await screen.findByRole('button', { name: 'Unlike, 1 like' })).toBeOnTheScreen();
});

test('pulling to refresh shows a new post', async () => {
    const { author, friend } = await createFriends(testApi);
    await createPostAt(author, FAKE_CITIES.lisbon, { caption: 'Day 1' });
    await renderApp({ member: friend, url: LISBON_URL });
    await expectCaptions(['Day 1']);
    await createPostAt(author, FAKE_CITIES.lisbon, { caption: 'Day 2' });

    fireEvent(screen.UNSAFE_getAllByType(RefreshControl).at(-1), 'refresh');

    expect(await screen.findByText('Day 2')).toBeOnTheScreen();
});

test('the next page loads when the reader nears the end', async () => {
    const member = await createMember(testApi);
    const device = createFakeDevice();
    const posts = buildPosts(21, { authorId: member.id });
    const firstPage = selectPage(posts, null);
    const nextPageRequest = `GET /city/Lisbon%7CPT?cursor=${firstPage.nextCursor}`;
    device.network.holdRequests(/^GET \/feed|cursor=/);
    device.network.stubResponses('GET /city/', { status: 200, body: firstPage });
    await renderApp({ member, device, url: LISBON_URL });
    const firstCaption = await screen.findByText('Post 21');
    expect(device.network.getRequests(nextPageRequest)).toEqual([]);

    fireEvent(firstCaption, 'viewableItemsChanged', { viewableItems: [{ index: 18 }] });

    await waitFor(() => expect(device.network.getRequests(nextPageRequest)).toHaveLength(1));
});
