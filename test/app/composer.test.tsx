import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { firePan, selectOption, waitForFeedPost } from '../support/cameraSteps';
import { openComposer, selectGroups, typeCaption } from '../support/composerSteps';
import { createLocalPhotos, shareDraft } from '../support/draftHarness';
import { createFriends, createFriendship, createGroup, createMember } from '../support/factories';
import { renderApp } from '../support/renderApp';
import { testApi } from '../support/testApi';
import { pressButton, pressTab } from '../support/userActions';

const mockOnThumbnailRender = jest.fn();

// Wraps each tile, and so its thumbnail, in a Profiler.
jest.mock('@/components/composer/ItemTile', () => {
    const { Profiler } = jest.requireActual('react');
    const { ItemTile } = jest.requireActual('@/components/composer/ItemTile');
    return {
        ItemTile: (props) => (
            <Profiler id="tile" onRender={mockOnThumbnailRender}>
                <ItemTile {...props} />
            </Profiler>
        ),
    };
});

function getItemIds({ services }: Awaited<ReturnType<typeof openComposer>>) {
    return services.draftStore.getState().tray.items.map(({ id }) => id);
}

test('typing a caption re-renders no thumbnail', async () => {
    await openComposer({ photoCount: 4 });
    await screen.findByText('No one else can see this yet');
    expect(mockOnThumbnailRender).toHaveBeenCalled();
    mockOnThumbnailRender.mockClear();

    for (const text of ['K', 'Ky', 'Kyo']) await typeCaption(text);

    expect(screen.getByText('3 / 500')).toBeOnTheScreen();
    expect(mockOnThumbnailRender).not.toHaveBeenCalled();
});

test('a caption over the limit is kept whole, and disables Share', async () => {
    await openComposer();

    await typeCaption('a'.repeat(501));

    expect(screen.getByText('501 / 500')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Share' })).toBeDisabled();
});

test('removing the last item disables Share', async () => {
    await openComposer();

    await pressButton('Remove photo 1');

    expect(screen.getByRole('button', { name: 'Share' })).toBeDisabled();
});

test('adding from the gallery is limited to the free slots', async () => {
    const { device } = await openComposer({ photoCount: 3 });
    device.gallery.queueSelection(...(await createLocalPhotos(1)));

    await pressButton('Add from gallery');

    await screen.findByRole('button', { name: 'Edit photo 4' });
    expect(device.gallery.pickMedia.mock.lastCall).toMatchObject([{ selectionLimit: 1 }]);
});

test('dragging a thumbnail reorders the items', async () => {
    const app = await openComposer({ photoCount: 3 });
    const [firstId, secondId, thirdId] = getItemIds(app);

    await firePan('reorder-0', { x: 40, translationX: 170 });

    expect(getItemIds(app)).toEqual([secondId, thirdId, firstId]);
});

test('the Reorder sheet reorders the items without a drag', async () => {
    const app = await openComposer({ photoCount: 3 });
    const [firstId, secondId, thirdId] = getItemIds(app);

    await pressButton('Reorder');
    await pressButton('Move photo 3 up');

    expect(getItemIds(app)).toEqual([firstId, thirdId, secondId]);
});

test('the audience counts a friend who is in two chosen groups once', async () => {
    const { author, friend } = await createFriends(testApi);
    await createFriendship(author, await createMember(testApi, 'Cleo'));
    await createGroup(author, { name: 'Family', memberIds: [friend.id] });
    await createGroup(author, { name: 'Work', memberIds: [friend.id] });
    await openComposer({ member: author });
    await screen.findByText('2 people can see this');

    await selectGroups('Family', 'Work');
    await pressButton('Done · 1 person');

    expect(screen.getByLabelText('Family, Work, 1 person can see this')).toBeOnTheScreen();
});

test('the audience sheet returns with the group that was made from it', async () => {
    await openComposer();
    await pressButton(/^All mutual friends/);

    await pressButton('New group');
    fireEvent.changeText(await screen.findByLabelText('Group name'), 'Hikers');
    await pressButton(/^Create/);

    expect(await screen.findByRole('checkbox', { name: /^Hikers/ })).toBeOnTheScreen();
});

test('a chosen group that is deleted narrows the audience to the author', async () => {
    const { author, friend } = await createFriends(testApi);
    const group = await createGroup(author, { name: 'Family', memberIds: [friend.id] });
    const { relaunch } = await openComposer({ member: author });
    await selectGroups('Family');
    await author.request('DELETE', `/groups/${group.id}`);

    await relaunch('/composer');
    await screen.findByText('Only you');
    await pressButton('Share');

    await waitForFeedPost(author);
    expect((await friend.request('GET', '/feed')).posts).toEqual([]);
});

test('a current location that is chosen offline gets its city at publish', async () => {
    const { device, member } = await openComposer();
    device.network.setOnline(false);
    device.location.getCurrentCoordinates.mockResolvedValueOnce({ lat: 35.01163, lon: 135.76803 });
    await selectOption('Current location');
    await pressButton('Share');
    await screen.findByText('Saved as a draft');

    device.network.setOnline(true);

    const { place } = await waitForFeedPost(member);
    expect(place).toMatchObject({ name: 'Kyoto', cityKey: 'Kyoto|JP', lat: 35.0116, lon: 135.768 });
});

test('the Feed shows the upload progress', async () => {
    const { device } = await openComposer({ photoCount: 2 });
    device.network.holdRequests('POST /media', { skipCount: 1 });

    await pressButton('Share');

    expect(await screen.findByText(/^7[45]%$/)).toBeOnTheScreen();
});

test('the Feed shows a published post before it has refetched', async () => {
    const { device, services } = await openComposer();
    await typeCaption('Just now');
    await waitFor(() => expect(services.queryClient.isFetching()).toBe(0));
    device.network.holdRequests('GET /feed');

    await pressButton('Share');

    expect(await screen.findByText('Just now')).toBeOnTheScreen();
});

test('Me and the Map, which were already loaded, show a published post', async () => {
    const { services } = await renderApp({ member: await createMember(testApi), url: '/map' });
    await screen.findByText('No places yet');
    await pressTab('Me');
    await screen.findByLabelText('0 Posts');

    await shareDraft(services, { place: { name: '', lat: 35.01, lon: 135.77, source: 'search' } });

    expect(await screen.findByLabelText('1 Post')).toBeOnTheScreen();
    expect(await screen.findByLabelText(/^Post in Kyoto/)).toBeOnTheScreen();
    await pressTab('Map');
    expect(await screen.findByLabelText('1 post, Kyoto')).toBeOnTheScreen();
});

test('declining to discard keeps the post', async () => {
    const app = await openComposer();
    app.device.dialogs.confirm.mockResolvedValueOnce(false);

    await pressButton('Discard post');
    await pressButton('Share');

    expect(await waitForFeedPost(app.member)).toBeDefined();
});

test('discarding deletes the files and returns to the Feed', async () => {
    const { device, getPathname } = await openComposer();

    await pressButton('Discard post');

    await waitFor(() => expect(getPathname()).toBe('/'));
    expect(device.files.listDocumentFiles()).toEqual([]);
});
