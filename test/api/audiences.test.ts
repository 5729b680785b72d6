import { expect, test } from 'vitest';
import { FAKE_CITIES } from '../fakes/geocoder';
import { setUpApi } from '../support/apiHarness';
import {
    buildPlaceInput,
    createFriendOf,
    getCityPath,
    listPinPostIds,
    listPostIds,
} from '../support/apiQueries';
import { expectError } from '../support/assertions';
import { createFriends, createFriendship, createGroup, createPost } from '../support/factories';

const api = await setUpApi();

async function createGroupPost() {
    const { author, friend: groupMember } = await createFriends(api);
    const otherFriend = await createFriendOf(api, author);
    const group = await createGroup(author, { memberIds: [groupMember.id] });
    const place = buildPlaceInput(FAKE_CITIES.lisbon);
    const post = await createPost(author, { audience: 'groups', groupIds: [group.id], place });
    return { author, groupMember, otherFriend, group, post, path: `/posts/${post.id}` };
}

test('a group member sees a group post', async () => {
    const { groupMember, post } = await createGroupPost();

    expect(await listPostIds(groupMember)).toEqual([post.id]);
});

test('a friend outside the group finds the post in no list', async () => {
    const { author, otherFriend } = await createGroupPost();

    expect(await listPostIds(otherFriend)).toEqual([]);
    expect(await listPostIds(otherFriend, getCityPath(FAKE_CITIES.lisbon))).toEqual([]);
    expect(await listPostIds(otherFriend, `/friends/${author.id}/posts`)).toEqual([]);
    expect(await listPinPostIds(otherFriend)).toEqual([]);
});

test('the author receives the audience fields', async () => {
    const { author, groupMember, group, path } = await createGroupPost();

    expect(await author.request('GET', path)).toMatchObject({
        audience: 'groups',
        groupIds: [group.id],
        allowedViewerIds: [author.id, groupMember.id].sort(),
    });
});

test('a viewer receives no audience field', async () => {
    const { groupMember, path } = await createGroupPost();

    const responses = [
        await groupMember.request('GET', path),
        await groupMember.request('GET', '/feed'),
    ];

    expect(JSON.stringify(responses)).not.toMatch(/audience|groupIds|allowedViewerIds/);
});

test('the audience of several groups is their union', async () => {
    const { author, groupMember, otherFriend, group } = await createGroupPost();
    const otherGroup = await createGroup(author, { memberIds: [groupMember.id, otherFriend.id] });

    const post = await createPost(author, {
        audience: 'groups',
        groupIds: [group.id, otherGroup.id],
    });

    expect(post.allowedViewerIds).toEqual([author.id, groupMember.id, otherFriend.id].sort());
});

test('a friend who joins the group sees its earlier posts', async () => {
    const { author, otherFriend, group, post } = await createGroupPost();

    await author.request('PUT', `/groups/${group.id}/members/${otherFriend.id}`);

    expect(await listPostIds(otherFriend)).toEqual([post.id]);
});

test('emptying the group narrows the audience to the author', async () => {
    const { author, group, path } = await createGroupPost();

    await author.request('PATCH', `/groups/${group.id}`, { memberIds: [] });

    expect(await author.request('GET', path)).toMatchObject({ allowedViewerIds: [author.id] });
});

test('deleting the group narrows the audience to the author', async () => {
    const { author, group, path } = await createGroupPost();

    await author.request('DELETE', `/groups/${group.id}`);

    expect(await author.request('GET', path)).toMatchObject({
        audience: 'groups',
        groupIds: [],
        allowedViewerIds: [author.id],
    });
});

test('a draft whose group was deleted publishes to the author alone', async () => {
    const { author, group } = await createGroupPost();
    await author.request('DELETE', `/groups/${group.id}`);

    const post = await createPost(author, { audience: 'groups', groupIds: [group.id] });

    expect(post).toMatchObject({ audience: 'groups', allowedViewerIds: [author.id] });
});

test("another member's group id grants nothing", async () => {
    const { groupMember, otherFriend, group } = await createGroupPost();
    await createFriendship(otherFriend, groupMember);

    const post = await createPost(otherFriend, { audience: 'groups', groupIds: [group.id] });

    expect(post).toMatchObject({ groupIds: [], allowedViewerIds: [otherFriend.id] });
});

test('becoming friends again does not restore group access', async () => {
    const { author, groupMember } = await createGroupPost();
    await groupMember.request('DELETE', `/friends/${author.id}`);

    await createFriendship(author, groupMember);

    expect(await listPostIds(groupMember)).toEqual([]);
});

test('editing the caption keeps the audience', async () => {
    const { author, post, path } = await createGroupPost();
    const { audience, groupIds, allowedViewerIds } = post;

    const editedPost = await author.request('PATCH', path, { caption: 'Edited' });

    expect(editedPost).toMatchObject({ audience, groupIds, allowedViewerIds });
});

test('changing the audience to all admits every friend and drops the groups', async () => {
    const { author, otherFriend, post, path } = await createGroupPost();

    const editedPost = await author.request('PATCH', path, { audience: 'all' });

    expect(editedPost.groupIds).toEqual([]);
    expect(await listPostIds(otherFriend)).toEqual([post.id]);
});

test('changing the audience to a group revokes the access of other friends', async () => {
    const { author, otherFriend, group } = await createGroupPost();
    const post = await createPost(author);

    await author.request('PATCH', `/posts/${post.id}`, {
        audience: 'groups',
        groupIds: [group.id],
    });

    expectError(await otherFriend.send('GET', `/posts/${post.id}`), 'not_found');
});

test('groupIds alone is refused for a post that all friends see', async () => {
    const { author, group } = await createGroupPost();
    const post = await createPost(author);

    const response = await author.send('PATCH', `/posts/${post.id}`, { groupIds: [group.id] });

    expectError(response, 'request_invalid', 'groupIds');
});
