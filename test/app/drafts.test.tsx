import { screen, waitFor } from '@testing-library/react-native';
import { selectOption, waitForFeedPost } from '../support/cameraSteps';
import { openComposer, selectGroups, shareOffline, typeCaption } from '../support/composerSteps';
import { createErrorResponse } from '../support/draftHarness';
import { createFriends, createGroup, createMember, createPost } from '../support/factories';
import { renderApp } from '../support/renderApp';
import { testApi } from '../support/testApi';
import { pressButton } from '../support/userActions';

describe('Drafts', () => {
    test('Retry sends the request again without waiting for the backoff', async () => {
        const { device, services } = await openComposer();
        device.network.dropRequests('POST /media');
        await pressButton('Share');

        await pressButton('Retry');

        expect(services.draftStore.getState().drafts[0].state.status).toMatch(/queued|uploading/);
    });

    test('a refused draft shows its reason, with Edit and Discard but no Retry', async () => {
        const { device } = await openComposer();
        device.network.stubResponses('POST /media', createErrorResponse(400, 'media_invalid'));
        await pressButton('Share');

        await pressButton("1 draft, Couldn't post");

        expect(await screen.findAllByRole('button', { name: /^(Edit|Discard)$/ })).toHaveLength(2);
        expect(screen.getByText(/is damaged/)).toBeOnTheScreen();
        expect(screen.queryByRole('button', { name: 'Retry' })).not.toBeOnTheScreen();
    });

    test('Edit opens the draft in the Composer, and Share publishes the change', async () => {
        const { device, member } = await shareOffline('Kyotp');
        await pressButton(/^1 draft/);
        await pressButton('Edit');
        await screen.findByDisplayValue('Kyotp');
        device.network.setOnline(true);

        await typeCaption('Kyoto');
        await pressButton('Edit photo 1');
        await pressButton(/^Rotate/);
        await pressButton('Done');
        await pressButton('Share');

        const post = await waitForFeedPost(member);
        expect(post).toMatchObject({ caption: 'Kyoto', media: [{ width: 300, height: 400 }] });
    });

    test('leaving the Composer without a change returns the draft to the queue', async () => {
        await shareOffline('Kyoto');
        await pressButton(/^1 draft/);
        await pressButton('Edit');
        await screen.findByText('Edit draft');

        await pressButton('Back');

        expect(await screen.findByText("Will post when you're online")).toBeOnTheScreen();
    });

    test('Edit opens the published post when only its response was lost', async () => {
        const { device } = await openComposer();
        device.network.loseResponses('POST /posts');
        await pressButton('Share');
        await pressButton('1 draft, Retrying soon');

        await pressButton('Edit');

        expect(await screen.findByRole('heading', { name: 'Edit post' })).toBeOnTheScreen();
    });

    test('Discard asks first, and removes the draft', async () => {
        const { device } = await shareOffline('Kyoto');
        await pressButton(/^1 draft/);

        await pressButton('Discard');

        expect(await screen.findByText('No drafts')).toBeOnTheScreen();
        expect(device.dialogs.confirm).toHaveBeenCalledTimes(1);
    });
});

describe('Edit post', () => {
    const place = { name: 'Home', lat: 38.72, lon: -9.14, source: 'current' as const };

    test('saves the caption, the audience and the place', async () => {
        const { author, friend } = await createFriends(testApi);
        const group = await createGroup(author, { name: 'Family', memberIds: [friend.id] });
        const { id } = await createPost(author, { caption: 'Before', place });
        const { getPathname } = await renderApp({ member: author, url: `/post/${id}/edit` });

        await typeCaption('After');
        await selectOption('None');
        await selectGroups('Family');
        await pressButton(/^Done/);
        await pressButton('Save');

        await waitFor(() => expect(getPathname()).toBe('/'));
        expect(await author.request('GET', `/posts/${id}`)).toMatchObject({
            caption: 'After',
            place: null,
            audience: 'groups',
            groupIds: [group.id],
        });
    });

    test('a new caption does not undo an audience that another device narrowed', async () => {
        const author = await createMember(testApi);
        const { id } = await createPost(author);
        const { getPathname } = await renderApp({ member: author, url: `/post/${id}/edit` });
        await typeCaption('After');
        await author.request('PATCH', `/posts/${id}`, { audience: 'groups', groupIds: [] });

        await pressButton('Save');

        await waitFor(() => expect(getPathname()).toBe('/'));
        expect(await author.request('GET', `/posts/${id}`)).toMatchObject({ audience: 'groups' });
    });

    test('a failed save keeps the typed caption', async () => {
        const author = await createMember(testApi);
        const { id } = await createPost(author);
        const { device } = await renderApp({ member: author, url: `/post/${id}/edit` });
        await typeCaption('After');
        device.network.dropRequests('PATCH');

        await pressButton('Save');

        expect(await screen.findByText("Can't connect, try again")).toBeOnTheScreen();
        expect(screen.getByDisplayValue('After')).toBeOnTheScreen();
    });
});
