import { MAX_FRIEND_COUNT } from '@pinfolk/contract';
import { describe, expect, test } from 'vitest';
import { setUpApi } from '../support/apiHarness';
import {
    createFriendOf,
    listFriendIds,
    listPostIds,
    listRequesterIds,
} from '../support/apiQueries';
import { expectError } from '../support/assertions';
import { insertFriends } from '../support/bulkRows';
import {
    createFollow,
    createFriends,
    createGroup,
    createMember,
    createPost,
    getInviteToken,
} from '../support/factories';

const api = await setUpApi();

async function createRequest() {
    const recipient = await createMember(api, 'Ana');
    const requester = await createMember(api, 'Ben');
    await createFollow(requester, recipient);
    const { sentRequests } = await requester.request('GET', '/sent-requests');
    return { recipient, requester, sentRequest: sentRequests[0] };
}

describe('a scan', () => {
    test('tells the scanner only that a request was sent', async () => {
        const token = await getInviteToken(await createMember(api));
        const scanner = await createMember(api);

        expect(await scanner.request('POST', '/follow', { token })).toEqual({
            status: 'requested',
        });
    });

    test("shows the scanner in the recipient's requests", async () => {
        const { recipient, requester } = await createRequest();

        const { requests } = await recipient.request('GET', '/requests');

        const user = { id: requester.id, displayName: 'Ben', avatarKey: null };
        expect(requests).toEqual([{ user, createdAt: expect.any(String) }]);
    });

    test('lists a sent request that does not identify the recipient', async () => {
        const { recipient, sentRequest } = await createRequest();

        expect(Object.keys(sentRequest)).toEqual(['id', 'createdAt']);
        expect(sentRequest.id).not.toBe(recipient.id);
    });

    test('shows neither side the posts of the other', async () => {
        const { recipient, requester } = await createRequest();

        const recipientPost = await createPost(recipient);
        const requesterPost = await createPost(requester);

        expect(await listPostIds(recipient)).toEqual([recipientPost.id]);
        expect(await listPostIds(requester)).toEqual([requesterPost.id]);
    });

    test('creates one request when it is repeated 30 times', async () => {
        const recipient = await createMember(api);
        const scanner = await createMember(api);

        await Promise.all(Array.from({ length: 30 }, () => createFollow(scanner, recipient)));

        expect(await listRequesterIds(recipient)).toEqual([scanner.id]);
    });

    test("of a requester's code creates the friendship at once", async () => {
        const { recipient, requester } = await createRequest();

        const response = await recipient.request('POST', '/follow', {
            token: await getInviteToken(requester),
        });

        expect(response).toEqual({ status: 'friends' });
        expect(await listFriendIds(requester)).toEqual([recipient.id]);
    });
});

describe('following back', () => {
    test('turns the request into a friendship on both sides', async () => {
        const { recipient, requester } = await createRequest();

        await recipient.request('POST', `/requests/${requester.id}/accept`);

        expect(await listFriendIds(recipient)).toEqual([requester.id]);
        expect(await listFriendIds(requester)).toEqual([recipient.id]);
        expect(await listRequesterIds(recipient)).toEqual([]);
        expect(await requester.request('GET', '/sent-requests')).toEqual({ sentRequests: [] });
    });

    test('shows the new friend earlier posts', async () => {
        const { recipient, requester } = await createRequest();
        const post = await createPost(recipient);

        await recipient.request('POST', `/requests/${requester.id}/accept`);

        expect(await listPostIds(requester)).toEqual([post.id]);
    });

    test('succeeds on a retry', async () => {
        const { author, friend } = await createFriends(api);

        expect((await author.send('POST', `/requests/${friend.id}/accept`)).status).toBe(204);
    });

    test('is not possible for the requester', async () => {
        const { recipient, requester } = await createRequest();

        expectError(await requester.send('POST', `/requests/${recipient.id}/accept`), 'not_found');
    });

    test('is refused when the requester has 1,000 friends', async () => {
        const { recipient, requester } = await createRequest();
        await insertFriends(api, requester.id, MAX_FRIEND_COUNT - 1);
        await createFriendOf(api, requester);

        const response = await recipient.send('POST', `/requests/${requester.id}/accept`);

        expectError(response, 'friend_limit_reached');
        expect(await listRequesterIds(recipient)).toEqual([requester.id]);
    });
});

describe('removing a request', () => {
    test('ignoring deletes the follow', async () => {
        const { recipient, requester } = await createRequest();

        await recipient.request('DELETE', `/requests/${requester.id}`);

        expect(await listRequesterIds(recipient)).toEqual([]);
        expectError(await recipient.send('POST', `/requests/${requester.id}/accept`), 'not_found');
    });

    test('the requester can cancel it', async () => {
        const { recipient, requester, sentRequest } = await createRequest();

        await requester.request('DELETE', `/sent-requests/${sentRequest.id}`);

        expect(await listRequesterIds(recipient)).toEqual([]);
    });

    test('another member cannot cancel it', async () => {
        const { recipient, requester, sentRequest } = await createRequest();
        const stranger = await createMember(api);

        await stranger.request('DELETE', `/sent-requests/${sentRequest.id}`);

        expect(await listRequesterIds(recipient)).toEqual([requester.id]);
    });

    test('does not end the friendship that it has become', async () => {
        const { recipient, requester, sentRequest } = await createRequest();
        await recipient.request('POST', `/requests/${requester.id}/accept`);

        await requester.request('DELETE', `/sent-requests/${sentRequest.id}`);
        await recipient.request('DELETE', `/requests/${requester.id}`);

        expect(await listFriendIds(recipient)).toEqual([requester.id]);
    });
});

describe('unfollowing', () => {
    test("hides each side's posts from the other", async () => {
        const { author, friend } = await createFriends(api);
        const authorPost = await createPost(author);
        const friendPost = await createPost(friend);

        await friend.request('DELETE', `/friends/${author.id}`);

        expect(await listPostIds(author)).toEqual([authorPost.id]);
        expect(await listPostIds(friend)).toEqual([friendPost.id]);
    });

    test("removes each side from the other's groups", async () => {
        const { author, friend } = await createFriends(api);
        await createGroup(author, { memberIds: [friend.id] });
        await createGroup(friend, { memberIds: [author.id] });

        await friend.request('DELETE', `/friends/${author.id}`);

        expect(await author.request('GET', '/groups')).toMatchObject({
            groups: [{ memberIds: [] }],
        });
        expect(await friend.request('GET', '/groups')).toMatchObject({
            groups: [{ memberIds: [] }],
        });
    });

    test('deletes both follows, so that a new scan is only a request', async () => {
        const { author, friend } = await createFriends(api);
        await friend.request('DELETE', `/friends/${author.id}`);

        const response = await friend.request('POST', '/follow', {
            token: await getInviteToken(author),
        });

        expect(response).toEqual({ status: 'requested' });
    });
});

test.each(['/friends', '/requests', '/sent-requests', '/block'])(
    'DELETE %s/:id succeeds when there is nothing to remove',
    async (path) => {
        const member = await createMember(api);
        const stranger = await createMember(api);

        expect((await member.send('DELETE', `${path}/${stranger.id}`)).status).toBe(204);
    },
);

test('GET /friends sorts by name, regardless of case and accents', async () => {
    const member = await createMember(api);
    for (const displayName of ['Zoe', 'Émile', 'ben'])
        await createFriendOf(api, member, displayName);

    const { friends } = await member.request('GET', '/friends');

    expect(friends.map((friend) => friend.displayName)).toEqual(['ben', 'Émile', 'Zoe']);
});
