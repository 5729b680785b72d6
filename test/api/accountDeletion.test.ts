import { expect, test } from 'vitest';
import { MemoryStore } from '../../dev/fake-api/memoryStore';
import { FAKE_CITIES } from '../fakes/geocoder';
import { setUpApi } from '../support/apiHarness';
import {
    buildPlaceInput,
    createComment,
    createFriendOf,
    listFriendIds,
    listPostIds,
} from '../support/apiQueries';
import { expectError } from '../support/assertions';
import {
    createFollow,
    createFriends,
    createGroup,
    createMember,
    createPost,
    getInviteToken,
    signIn,
    uploadPhoto,
} from '../support/factories';

const api = await setUpApi();

async function listTablesContaining(text: string) {
    const tableNames = [];
    for (const tableName of Object.keys(new MemoryStore())) {
        if (JSON.stringify(await api.readRows(tableName)).includes(text))
            tableNames.push(tableName);
    }
    return tableNames;
}

/** Every text that the member writes contains `marker`. */
async function createMemberWithHistory(marker: string) {
    const member = await createMember(api, marker);
    const friend = await createFriendOf(api, member);
    const blocker = await createFriendOf(api, member);
    await blocker.request('POST', '/block', { userId: member.id });
    await createFollow(member, await createMember(api));
    await createGroup(friend, { memberIds: [member.id] });
    const group = await createGroup(member, { name: marker, memberIds: [friend.id] });
    const post = await createPost(member, {
        caption: marker,
        place: buildPlaceInput(FAKE_CITIES.lisbon, marker),
        audience: 'groups',
        groupIds: [group.id],
    });
    await friend.request('PUT', `/posts/${post.id}/like`);
    await createComment(friend, post.id);
    const friendPost = await createPost(friend);
    await member.request('PUT', `/posts/${friendPost.id}/like`);
    await createComment(member, friendPost.id, marker);
    return member;
}

test('removes the address, the invite token and everything that the member wrote', async () => {
    const member = await createMemberWithHistory('Zebulon');
    const inviteToken = await getInviteToken(member);

    await member.request('DELETE', '/me');

    expect(await listTablesContaining('Zebulon')).toEqual([]);
    expect(await listTablesContaining(member.email)).toEqual([]);
    expect(await listTablesContaining(inviteToken)).toEqual([]);
});

test('leaves the id only in tombstones and in media that awaits the purge', async () => {
    const member = await createMemberWithHistory('Yolanda');

    await member.request('DELETE', '/me');

    expect(await listTablesContaining(member.id)).toEqual(['users', 'posts', 'media']);
    expect(await api.readRows('users')).toContainEqual(
        expect.objectContaining({ id: member.id, deleted: true }),
    );
});

test('marks the avatar, post media and unattached uploads deleted', async () => {
    const member = await createMember(api);
    await member.request('PATCH', '/me', { avatarKey: (await uploadPhoto(member)).key });
    await createPost(member);
    await uploadPhoto(member);

    await member.request('DELETE', '/me');

    const rows = (await api.readRows('media')).filter((row) => row.ownerId === member.id);
    expect(rows.map((row) => row.state)).toEqual(['deleted', 'deleted', 'deleted']);
});

test("removes the member from a friend's lists and keeps the friend's own posts", async () => {
    const { author, friend } = await createFriends(api);
    await createPost(author);
    const friendPost = await createPost(friend);

    await author.request('DELETE', '/me');

    expect(await listFriendIds(friend)).toEqual([]);
    expect(await listPostIds(friend)).toEqual([friendPost.id]);
    expect(await friend.request('GET', '/activity')).toMatchObject({ items: [] });
});

test('revokes the sessions of all devices', async () => {
    const member = await createMember(api);
    const otherDevice = await signIn(api, member.email);

    await member.request('DELETE', '/me');

    expectError(await otherDevice.send('GET', '/me'), 'session_invalid');
});

test('lets the address sign up again as a new member', async () => {
    const member = await createMember(api);
    await member.request('DELETE', '/me');

    const account = await signIn(api, member.email);

    expect(account.hasProfile).toBe(false);
    expect(account.id).not.toBe(member.id);
});
