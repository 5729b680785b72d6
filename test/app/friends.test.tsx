import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import {
    createFollow,
    createFriends,
    createFriendship,
    createGroup,
    createMember,
    createPost,
} from '../support/factories';
import { renderApp } from '../support/renderApp';
import { setAppState } from '../support/systemEvents';
import { testApi } from '../support/testApi';
import { pressButton } from '../support/userActions';

async function toggleCheckbox(name: string) {
    fireEvent.press(await screen.findByRole('checkbox', { name }));
}

describe('Requests', () => {
    async function createRequest() {
        const recipient = await createMember(testApi, 'Ana');
        const sender = await createMember(testApi, 'Ben');
        await createFollow(sender, recipient);
        return { recipient, sender };
    }

    test('Ignore deletes the follow', async () => {
        const { recipient, sender } = await createRequest();
        await renderApp({ member: recipient, url: '/requests' });

        await pressButton('Ignore Ben');

        await waitFor(async () =>
            expect((await sender.request('GET', '/sent-requests')).sentRequests).toEqual([]),
        );
    });

    test('Block blocks the sender', async () => {
        const { recipient, sender } = await createRequest();
        await renderApp({ member: recipient, url: '/requests' });

        await pressButton('Block Ben');

        await screen.findByText('No requests');
        expect((await recipient.request('GET', '/blocks')).users).toMatchObject([
            { id: sender.id },
        ]);
    });

    test('Cancel withdraws a sent request', async () => {
        const { recipient, sender } = await createRequest();
        await renderApp({ member: sender, url: '/requests' });

        await pressButton(/^Cancel the request/);

        await waitFor(async () =>
            expect((await recipient.request('GET', '/requests')).requests).toEqual([]),
        );
    });

    test('the tab badge refreshes on return to the foreground', async () => {
        const { recipient } = await createRequest();
        await renderApp({ member: recipient });
        await screen.findByRole('tab', { name: 'Friends, 1 request' });

        setAppState('background');
        await createFollow(await createMember(testApi, 'Cy'), recipient);
        setAppState('active');

        expect(await screen.findByRole('tab', { name: 'Friends, 2 requests' })).toBeOnTheScreen();
    });
});

describe('groups', () => {
    /** Ana has the friend Ben and the empty group Family. */
    async function openFriendsTab() {
        const { author: member, friend } = await createFriends(testApi);
        await createGroup(member, { name: 'Family' });
        const { device } = await renderApp({ member, url: '/friends' });
        const readGroups = async () => (await member.request('GET', '/groups')).groups;
        return { device, friend, readGroups };
    }

    test('a group is created from a suggested name and a member', async () => {
        await openFriendsTab();

        await pressButton('New group');
        await pressButton('Best Friends');
        await toggleCheckbox('Ben');
        await pressButton('Create group');

        expect(
            await screen.findByRole('button', { name: 'Best Friends, 1 person' }),
        ).toBeOnTheScreen();
    });

    test('a group is renamed', async () => {
        await openFriendsTab();

        await pressButton('Family, 0 people');
        fireEvent.changeText(await screen.findByLabelText('Group name'), '  Cousins ');
        await pressButton('Save');

        expect(await screen.findByRole('button', { name: 'Cousins, 0 people' })).toBeOnTheScreen();
    });

    test('the name of another group is refused', async () => {
        await openFriendsTab();

        await pressButton('New group');
        fireEvent.changeText(await screen.findByLabelText('Group name'), ' family');
        await pressButton('Create group');

        expect(await screen.findByText(/already have a group/)).toBeOnTheScreen();
    });

    test('a failed save keeps the typed name', async () => {
        const { device } = await openFriendsTab();
        device.network.dropRequests('PATCH /groups');

        await pressButton('Family, 0 people');
        fireEvent.changeText(await screen.findByLabelText('Group name'), 'Cousins');
        await pressButton('Save');

        await screen.findByText("Can't connect, try again");
        expect(screen.getByLabelText('Group name')).toHaveDisplayValue('Cousins');
    });

    test('leaving with an unsaved change asks first', async () => {
        const { device } = await openFriendsTab();
        device.dialogs.confirm.mockResolvedValue(false);
        await pressButton('Family, 0 people');
        await toggleCheckbox('Ben');

        await pressButton('Back');

        await waitFor(() => expect(device.dialogs.confirm).toHaveBeenCalled());
        expect(screen.getByRole('checkbox', { name: 'Ben' })).toBeChecked();
    });

    test('a group is deleted', async () => {
        const { readGroups } = await openFriendsTab();

        await pressButton('Family, 0 people');
        await pressButton('Delete group');

        await waitFor(async () => expect(await readGroups()).toEqual([]));
    });

    async function failMembershipChange() {
        const context = await openFriendsTab();
        await screen.findByRole('button', { name: 'Family, 0 people' });
        await pressButton('Options for Ben');
        const restoreConnection = context.device.network.dropRequests(/\/groups/);
        await toggleCheckbox('Family');
        await screen.findByText("Can't connect, try again");
        return { ...context, restoreConnection };
    }

    test('a failed membership change rolls back', async () => {
        await failMembershipChange();

        await waitFor(() =>
            expect(screen.getByRole('checkbox', { name: 'Family' })).not.toBeChecked(),
        );
    });

    test('a failed membership change can be retried', async () => {
        const { friend, readGroups, restoreConnection } = await failMembershipChange();
        restoreConnection();

        await pressButton('Retry');

        await waitFor(async () =>
            expect(await readGroups()).toMatchObject([{ memberIds: [friend.id] }]),
        );
    });
});

test('the name filter hides the friends who do not match', async () => {
    const member = await createMember(testApi);
    for (const name of ['Zoë', 'Ben', 'Cy', 'Dee', 'Eli']) {
        await createFriendship(member, await createMember(testApi, name));
    }
    await renderApp({ member, url: '/friends' });

    fireEvent.changeText(await screen.findByLabelText('Filter by name'), 'zoe');

    await screen.findByText('Zoë');
    expect(screen.queryByText('Ben')).not.toBeOnTheScreen();
});

test('a sheet hides the screen behind it from screen readers', async () => {
    const { author } = await createFriends(testApi);
    await renderApp({ member: author, url: '/friends' });

    await pressButton('Options for Ben');

    await screen.findByRole('button', { name: 'Unfollow' });
    expect(screen.queryByRole('tab', { name: 'Feed' })).not.toBeOnTheScreen();
});

describe("a friend's page", () => {
    test('opens once on a double tap', async () => {
        const { author } = await createFriends(testApi);
        const { getPathname } = await renderApp({ member: author, url: '/friends' });
        const row = await screen.findByRole('button', { name: 'Ben' });

        fireEvent.press(row);
        fireEvent.press(row);
        await screen.findByText(/^Friends since/);
        await pressButton('Back');

        await waitFor(() => expect(getPathname()).toBe('/friends'));
    });

    test.each(['Unfollow', 'Block'])('closes after %s', async (action) => {
        const { author } = await createFriends(testApi);
        await renderApp({ member: author, url: '/friends' });
        await pressButton('Ben');
        await screen.findByText(/^Friends since/);

        await pressButton('Options for Ben');
        await pressButton(action);

        expect(await screen.findByText('No friends yet')).toBeOnTheScreen();
    });

    test('shows only the posts that the viewer may see', async () => {
        const { author, friend } = await createFriends(testApi);
        await createPost(author);
        await createPost(author, { audience: 'groups', groupIds: [] });

        await renderApp({ member: friend, url: `/friend/${author.id}` });

        expect(await screen.findByLabelText('1 Post')).toBeOnTheScreen();
        expect(await screen.findAllByRole('button', { name: /^Post,/ })).toHaveLength(1);
    });

    test('shows nothing of a stranger', async () => {
        const stranger = await createMember(testApi, 'Ana');

        await renderApp({
            member: await createMember(testApi, 'Dee'),
            url: `/friend/${stranger.id}`,
        });

        expect(await screen.findByText("You're not friends")).toBeOnTheScreen();
    });
});
