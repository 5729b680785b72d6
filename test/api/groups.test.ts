import { MAX_GROUP_COUNT } from '@pinfolk/contract';
import { expect, test } from 'vitest';
import { setUpApi } from '../support/apiHarness';
import { createFriendOf } from '../support/apiQueries';
import { expectError } from '../support/assertions';
import {
    createFollow,
    createFriends,
    createGroup,
    createMember,
    type Member,
} from '../support/factories';

const api = await setUpApi();

async function createGroupWithFriend() {
    const { author: owner, friend } = await createFriends(api);
    const group = await createGroup(owner, { name: 'Family', memberIds: [friend.id] });
    return { owner, friend, group, path: `/groups/${group.id}` };
}

async function listGroups(owner: Member) {
    return (await owner.request('GET', '/groups')).groups;
}

test('lists groups in the order of their creation', async () => {
    const { owner, friend } = await createGroupWithFriend();

    await createGroup(owner, { name: ' Best  Friends ' });

    expect(await listGroups(owner)).toMatchObject([
        { ownerId: owner.id, name: 'Family', memberIds: [friend.id] },
        { ownerId: owner.id, name: 'Best Friends', memberIds: [] },
    ]);
});

test('does not show a group to its members', async () => {
    const { friend } = await createGroupWithFriend();

    expect(await listGroups(friend)).toEqual([]);
});

test('renaming keeps the members', async () => {
    const { owner, group, path } = await createGroupWithFriend();

    await owner.request('PATCH', path, { name: 'Work' });

    expect(await listGroups(owner)).toEqual([{ ...group, name: 'Work' }]);
});

test('memberIds replaces the member list', async () => {
    const { owner, group, path } = await createGroupWithFriend();
    const otherFriend = await createFriendOf(api, owner);

    await owner.request('PATCH', path, { memberIds: [otherFriend.id] });

    expect(await listGroups(owner)).toEqual([{ ...group, memberIds: [otherFriend.id] }]);
});

test('adding one member twice adds it once and keeps the others', async () => {
    const { owner, friend, path } = await createGroupWithFriend();
    const otherFriend = await createFriendOf(api, owner);

    await owner.request('PUT', `${path}/members/${otherFriend.id}`);
    await owner.request('PUT', `${path}/members/${otherFriend.id}`);

    expect(await listGroups(owner)).toMatchObject([
        { memberIds: [friend.id, otherFriend.id].sort() },
    ]);
});

test('removing one member twice succeeds', async () => {
    const { owner, friend, path } = await createGroupWithFriend();

    await owner.request('DELETE', `${path}/members/${friend.id}`);
    await owner.request('DELETE', `${path}/members/${friend.id}`);

    expect(await listGroups(owner)).toMatchObject([{ memberIds: [] }]);
});

test('deletes one group and keeps the others', async () => {
    const { owner, path } = await createGroupWithFriend();
    const otherGroup = await createGroup(owner, { name: 'Work' });

    await owner.request('DELETE', path);

    expect(await listGroups(owner)).toEqual([otherGroup]);
});

test('creates no group with a stranger as a member', async () => {
    const owner = await createMember(api);
    const stranger = await createMember(api);

    const response = await owner.send('POST', '/groups', {
        name: 'Work',
        memberIds: [stranger.id],
    });

    expectError(response, 'group_member_invalid', stranger.id);
    expect(await listGroups(owner)).toEqual([]);
});

test('refuses a requester as a member', async () => {
    const { owner, path } = await createGroupWithFriend();
    const requester = await createMember(api);
    await createFollow(requester, owner);

    expectError(await owner.send('PUT', `${path}/members/${requester.id}`), 'group_member_invalid');
});

test("answers 404 to a change of another member's group", async () => {
    const { owner, friend, path } = await createGroupWithFriend();

    expectError(await friend.send('PATCH', path, { name: 'Work' }), 'not_found');
    expectError(await friend.send('PUT', `${path}/members/${owner.id}`), 'not_found');
    expectError(await friend.send('DELETE', `${path}/members/${friend.id}`), 'not_found');
    expectError(await friend.send('DELETE', path), 'not_found');
});

test.each([
    { length: 0, status: 400 },
    { length: 30, status: 200 },
    { length: 31, status: 400 },
])('answers $status to a name of $length characters', async ({ length, status }) => {
    const owner = await createMember(api);

    expect((await owner.send('POST', '/groups', { name: 'a'.repeat(length) })).status).toBe(status);
});

test('refuses the 101st group', async () => {
    const owner = await createMember(api);
    for (let index = 0; index < MAX_GROUP_COUNT; index++) await createGroup(owner);

    expectError(await owner.send('POST', '/groups', { name: 'Work' }), 'group_limit_reached');
});
