import { expect, test } from 'vitest';
import { setUpApi } from '../support/apiHarness';
import { createFriendOf } from '../support/apiQueries';
import { expectError } from '../support/assertions';
import {
    createFriends,
    createFriendship,
    createMember,
    createPost,
    type Member,
} from '../support/factories';

const api = await setUpApi();

async function createLikedPost() {
    const { author, friend } = await createFriends(api);
    const path = `/posts/${(await createPost(author)).id}`;
    await friend.request('PUT', `${path}/like`);
    return { author, friend, path };
}

async function readLikes(viewer: Member, path: string) {
    const { likeCount, isLikedByViewer } = await viewer.request('GET', path);
    const { users } = await viewer.request('GET', `${path}/likes`);
    return { likeCount, isLikedByViewer, names: users.map((user) => user.displayName) };
}

test("the author sees all friends' likes, newest first", async () => {
    const { author, path } = await createLikedPost();
    const otherFriend = await createFriendOf(api, author, 'Cleo');

    await otherFriend.request('PUT', `${path}/like`);

    expect(await readLikes(author, path)).toEqual({
        likeCount: 2,
        isLikedByViewer: false,
        names: ['Cleo', 'Ben'],
    });
});

test('liking twice counts once', async () => {
    const { friend, path } = await createLikedPost();

    await friend.request('PUT', `${path}/like`);

    expect(await readLikes(friend, path)).toEqual({
        likeCount: 1,
        isLikedByViewer: true,
        names: ['Ben'],
    });
});

test("removing a like twice removes only the caller's like", async () => {
    const { author, friend, path } = await createLikedPost();
    await author.request('PUT', `${path}/like`);

    await friend.request('DELETE', `${path}/like`);
    await friend.request('DELETE', `${path}/like`);

    expect(await readLikes(friend, path)).toEqual({
        likeCount: 1,
        isLikedByViewer: false,
        names: ['Ana'],
    });
});

test("removing a like keeps the caller's like of another post", async () => {
    const { author, friend, path } = await createLikedPost();
    const otherPath = `/posts/${(await createPost(author)).id}`;
    await friend.request('PUT', `${otherPath}/like`);

    await friend.request('DELETE', `${otherPath}/like`);

    expect(await readLikes(friend, path)).toMatchObject({ isLikedByViewer: true });
});

test("a viewer learns nothing of a stranger's like", async () => {
    const { author, path } = await createLikedPost();
    const viewer = await createFriendOf(api, author);

    expect(await readLikes(viewer, path)).toMatchObject({ likeCount: 0, names: [] });
});

test("a viewer sees a like after becoming its writer's friend", async () => {
    const { author, friend, path } = await createLikedPost();
    const viewer = await createFriendOf(api, author);

    await createFriendship(viewer, friend);

    expect(await readLikes(viewer, path)).toMatchObject({ likeCount: 1, names: ['Ben'] });
});

test('a like is hidden once its writer cannot see the post', async () => {
    const { author, path } = await createLikedPost();

    await author.request('PATCH', path, { audience: 'groups', groupIds: [] });

    expect(await readLikes(author, path)).toMatchObject({ likeCount: 0, names: [] });
});

test('a stranger can neither like a post nor list its likes', async () => {
    const { path } = await createLikedPost();
    const stranger = await createMember(api);

    expectError(await stranger.send('PUT', `${path}/like`), 'not_found');
    expectError(await stranger.send('GET', `${path}/likes`), 'not_found');
});
