import { expect, test } from 'vitest';
import { setUpApi } from '../support/apiHarness';
import {
    createFriendOf,
    listFriendIds,
    listPostIds,
    listRequesterIds,
} from '../support/apiQueries';
import { expectError } from '../support/assertions';
import {
    createFollow,
    createFriends,
    createMember,
    createPost,
    getInviteToken,
} from '../support/factories';

const api = await setUpApi();

async function createBlock() {
    const { author: blocker, friend: blockedMember } = await createFriends(api);
    await createPost(blocker);
    await blocker.request('POST', '/block', { userId: blockedMember.id });
    return { blocker, blockedMember };
}

test('blocking a friend ends the friendship and its access', async () => {
    const { blockedMember } = await createBlock();

    expect(await listFriendIds(blockedMember)).toEqual([]);
    expect(await listPostIds(blockedMember)).toEqual([]);
});

test('blocking a requester removes the request', async () => {
    const recipient = await createMember(api);
    const requester = await createMember(api);
    await createFollow(requester, recipient);

    await recipient.request('POST', '/block', { userId: requester.id });

    expect(await listRequesterIds(recipient)).toEqual([]);
});

test('a stranger cannot be blocked', async () => {
    const member = await createMember(api);
    const stranger = await createMember(api);

    expectError(await member.send('POST', '/block', { userId: stranger.id }), 'not_found');
});

test('the caller cannot be blocked', async () => {
    const { blocker } = await createBlock();

    expectError(await blocker.send('POST', '/block', { userId: blocker.id }), 'not_found');
});

test('a retried block succeeds and is listed once', async () => {
    const { blocker, blockedMember } = await createBlock();

    await blocker.request('POST', '/block', { userId: blockedMember.id });

    expect((await blocker.request('GET', '/blocks')).users).toHaveLength(1);
});

test('a scan in either direction gets the answer of an expired code', async () => {
    const { blocker, blockedMember } = await createBlock();
    const expiredToken = await getInviteToken(await createMember(api));
    api.clock.advanceBy({ days: 7 });
    const { status, body } = await blocker.send('POST', '/follow', { token: expiredToken });

    const blockedScan = await blockedMember.send('POST', '/follow', {
        token: await getInviteToken(blocker),
    });
    const blockerScan = await blocker.send('POST', '/follow', {
        token: await getInviteToken(blockedMember),
    });

    expect(blockedScan).toMatchObject({ status, body });
    expect(blockerScan).toMatchObject({ status, body });
});

test('the block list keeps the name from the time of the block', async () => {
    const { blocker, blockedMember } = await createBlock();

    await blockedMember.request('PATCH', '/me', { displayName: 'Benjamin' });

    expect(await blocker.request('GET', '/blocks')).toEqual({
        users: [{ id: blockedMember.id, displayName: 'Ben' }],
    });
});

test('the blocked member does not see the block', async () => {
    const { blockedMember } = await createBlock();

    expect(await blockedMember.request('GET', '/blocks')).toEqual({ users: [] });
});

test('the blocked member cannot remove the block', async () => {
    const { blocker, blockedMember } = await createBlock();

    await blockedMember.request('DELETE', `/block/${blocker.id}`);

    expect((await blocker.request('GET', '/blocks')).users).toHaveLength(1);
});

test('unblocking restores nothing', async () => {
    const { blocker, blockedMember } = await createBlock();

    await blocker.request('DELETE', `/block/${blockedMember.id}`);

    expect(await listFriendIds(blocker)).toEqual([]);
    expect(await listRequesterIds(blocker)).toEqual([]);
    expect(await listPostIds(blockedMember)).toEqual([]);
});

test('unblocking one member keeps the other blocks', async () => {
    const { blocker, blockedMember } = await createBlock();
    const otherMember = await createFriendOf(api, blocker);
    await blocker.request('POST', '/block', { userId: otherMember.id });

    await blocker.request('DELETE', `/block/${otherMember.id}`);

    expect((await blocker.request('GET', '/blocks')).users).toMatchObject([
        { id: blockedMember.id },
    ]);
});

test('unblocking allows a new request', async () => {
    const { blocker, blockedMember } = await createBlock();
    await blocker.request('DELETE', `/block/${blockedMember.id}`);

    await createFollow(blockedMember, blocker);

    expect(await listRequesterIds(blocker)).toEqual([blockedMember.id]);
});
