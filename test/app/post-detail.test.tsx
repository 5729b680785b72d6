import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { createFriends, createGroup, createPost, uploadPhoto } from '../support/factories';
import { renderApp } from '../support/renderApp';
import { testApi } from '../support/testApi';
import { pressButton } from '../support/userActions';

async function openPostAs(viewer: 'author' | 'friend') {
    const members = await createFriends(testApi);
    const group = await createGroup(members.author, {
        name: 'Family',
        memberIds: [members.friend.id],
    });
    const post = await createPost(members.author, { audience: 'groups', groupIds: [group.id] });
    const app = await renderApp({ member: members[viewer], url: `/post/${post.id}` });
    await screen.findByRole('img', { name: 'Photo by Ana' });
    return { ...app, ...members, post };
}

async function reportAsSpam() {
    await pressButton('More');
    await pressButton('Report post');
    fireEvent.press(await screen.findByRole('radio', { name: /^Spam/ }));
    await pressButton('Send report');
}

test('opens on the item that the link names', async () => {
    const { author } = await createFriends(testApi);
    const post = await createPost(author, {
        media: [await uploadPhoto(author), await uploadPhoto(author)],
    });

    await renderApp({ member: author, url: `/post/${post.id}?item=1` });

    expect(await screen.findByRole('img', { name: 'Photo 2 of 2 by Ana' })).toBeOnTheScreen();
});

test('shows the audience to the author', async () => {
    await openPostAs('author');

    expect(await screen.findByText('Family')).toBeOnTheScreen();
});

test('offers a friend neither Edit nor Delete', async () => {
    await openPostAs('friend');

    await pressButton('More');

    expect(await screen.findByRole('button', { name: 'Report post' })).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: /Edit|Delete/ })).not.toBeOnTheScreen();
});

test('deleting returns to a Feed without the post', async () => {
    const { author, post } = await openPostAs('author');

    await pressButton('More');
    await pressButton('Delete post');

    expect(await screen.findByText('No posts yet.')).toBeOnTheScreen();
    expect((await author.send('GET', `/posts/${post.id}`)).status).toBe(404);
});

test('a deletion that ends after the member has left closes no other screen', async () => {
    const { device, getPathname } = await openPostAs('author');
    const releaseRequests = device.network.holdRequests('DELETE');
    await pressButton('More');
    await pressButton('Delete post');
    await waitFor(() => expect(device.network.getRequests('DELETE')).toHaveLength(1));
    await pressButton('Close sheet');
    await pressButton('Back');
    await pressButton('My QR');

    releaseRequests();

    await screen.findByText('Post deleted');
    expect(getPathname()).toBe('/my-qr');
});

test('keeps the post when the deletion is not confirmed', async () => {
    const { device, author, post } = await openPostAs('author');
    device.dialogs.confirm.mockResolvedValueOnce(false);

    await pressButton('More');
    await pressButton('Delete post');

    expect((await author.send('GET', `/posts/${post.id}`)).status).toBe(200);
    expect(device.network.getRequests('DELETE')).toEqual([]);
});

test('a failed report keeps its reason for a retry', async () => {
    const { device } = await openPostAs('friend');
    device.network.dropRequests('POST /reports', { count: 1 });
    await reportAsSpam();
    await screen.findByText("Can't connect, try again");

    await pressButton('Send report');

    expect(await screen.findByText('Report sent')).toBeOnTheScreen();
});

test('offers Block after a report, which removes the post', async () => {
    const { friend } = await openPostAs('friend');
    await reportAsSpam();

    await pressButton('Block Ana');

    expect(await screen.findByText("This post isn't available")).toBeOnTheScreen();
    expect((await friend.request('GET', '/blocks')).users).toMatchObject([{ displayName: 'Ana' }]);
});
