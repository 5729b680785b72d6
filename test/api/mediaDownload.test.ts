import { describe, expect, test, vi } from 'vitest';
import { setUpApi } from '../support/apiHarness';
import { expectError } from '../support/assertions';
import {
    createFollow,
    createFriends,
    createGroup,
    createMember,
    createPost,
    signIn,
    uploadPhoto,
    uploadVideo,
    type Account,
    type Member,
} from '../support/factories';
import { createJpeg } from '../support/mediaFixtures';
import { fetchMedia, sendUpload } from '../support/mediaRequests';

const api = await setUpApi();
const stranger = await createMember(api);

async function getStatus(viewer: Account, key: string, headers = {}) {
    const response = await fetchMedia(api, viewer, key, headers);
    await response.arrayBuffer();
    return response.status;
}

describe("a post's photo in each size, video and poster", () => {
    async function publishMedia(author: Member, fields = {}) {
        const [photo, video] = [await uploadPhoto(author), await uploadVideo(author)];
        await createPost(author, { media: [photo, video], ...fields });
        const photoKeys = ['full', 'medium', 'thumbnail'].map(
            (size) => `${photo.key}?size=${size}`,
        );
        return [...photoKeys, video.key, video.posterKey];
    }

    async function getDistinctStatuses(viewer: Account, keys: string[]) {
        return [...new Set(await Promise.all(keys.map((key) => getStatus(viewer, key))))];
    }

    test('are visible to a friend', async () => {
        const { author, friend } = await createFriends(api);

        expect(await getDistinctStatuses(friend, await publishMedia(author))).toEqual([200]);
    });

    test('are hidden from a stranger', async () => {
        const keys = await publishMedia(await createMember(api));

        expect(await getDistinctStatuses(stranger, keys)).toEqual([404]);
    });

    test('are hidden from a friend outside the audience', async () => {
        const { author, friend } = await createFriends(api);
        const groupIds = [(await createGroup(author)).id];

        const keys = await publishMedia(author, { audience: 'groups', groupIds });

        expect(await getDistinctStatuses(friend, keys)).toEqual([404]);
    });

    test('are hidden from the next request after an unfollow', async () => {
        const { author, friend } = await createFriends(api);
        const keys = await publishMedia(author);
        await getDistinctStatuses(friend, keys);

        await author.request('DELETE', `/friends/${friend.id}`);

        expect(await getDistinctStatuses(friend, keys)).toEqual([404]);
    });
});

describe('an avatar', async () => {
    const { author: owner, friend } = await createFriends(api);
    const { key } = await uploadPhoto(owner);
    await owner.request('PATCH', '/me', { avatarKey: key });

    test('is visible to a friend', async () => {
        expect(await getStatus(friend, key)).toBe(200);
    });

    test("is visible to a member who holds its owner's request", async () => {
        const recipient = await createMember(api);

        await createFollow(owner, recipient);

        expect(await getStatus(recipient, key)).toBe(200);
    });

    test('is hidden from a member who sent its owner a request', async () => {
        const requester = await createMember(api);

        await createFollow(requester, owner);

        expect(await getStatus(requester, key)).toBe(404);
    });

    test('gives a stranger the answer of an unknown key', async () => {
        const response = await stranger.send('GET', `/media/${key}`);

        expectError(response, 'not_found');
        expect(response.body).toEqual((await stranger.send('GET', '/media/unknown.jpg')).body);
    });
});

describe('unattached media', () => {
    test('is visible to its uploader, even before Profile Setup', async () => {
        const account = await signIn(api);

        const { body } = await sendUpload(account, await createJpeg());

        expect(await getStatus(account, body.key)).toBe(200);
    });

    test('is hidden from a friend', async () => {
        const { author, friend } = await createFriends(api);

        expect(await getStatus(friend, (await uploadPhoto(author)).key)).toBe(404);
    });
});

describe('caching', () => {
    async function fetchFriendPhoto() {
        const { author, friend } = await createFriends(api);
        const [{ key }] = (await createPost(author)).media;
        const { headers } = await fetchMedia(api, friend, key);
        return {
            author,
            friend,
            key,
            headers,
            condition: { 'if-none-match': headers.get('etag') },
        };
    }

    test('is private and always revalidated', async () => {
        const { headers } = await fetchFriendPhoto();

        expect(headers.get('cache-control')).toBe('private, no-cache');
    });

    test('answers 304 to a matching ETag', async () => {
        const { friend, key, condition } = await fetchFriendPhoto();

        expect(await getStatus(friend, key, condition)).toBe(304);
    });

    test('gives each size its own ETag', async () => {
        const { friend, key, condition } = await fetchFriendPhoto();

        expect(await getStatus(friend, `${key}?size=thumbnail`, condition)).toBe(200);
    });

    test('answers 404 to a matching ETag once access is lost', async () => {
        const { author, friend, key, condition } = await fetchFriendPhoto();

        await author.request('DELETE', `/friends/${friend.id}`);

        expect(await getStatus(friend, key, condition)).toBe(404);
    });
});

describe('a video', async () => {
    const owner = await createMember(api);
    const { key } = await uploadVideo(owner);
    const content = await owner.download(`/media/${key}`);
    const lastOffset = content.length - 1;

    test.each([
        ['bytes=0-1', 0, 1],
        ['bytes=1000-', 1000, lastOffset],
        ['bytes=-10', lastOffset - 9, lastOffset],
        ['bytes=5-999999999', 5, lastOffset],
    ])('answers 206 to Range: %s', async (range, start, end) => {
        const response = await fetchMedia(api, owner, key, { range });

        expect(response.status).toBe(206);
        expect(Object.fromEntries(response.headers)).toMatchObject({
            'accept-ranges': 'bytes',
            'content-range': `bytes ${start}-${end}/${content.length}`,
            'content-type': 'video/mp4',
        });
        expect(
            content.subarray(start, end + 1).equals(Buffer.from(await response.arrayBuffer())),
        ).toBe(true);
    });

    test.each(['bytes=0-1,10-11', 'frames=0-1'])('is sent whole for Range: %s', async (range) => {
        expect(await getStatus(owner, key, { range })).toBe(200);
    });

    test('answers 416 to a range past its end', async () => {
        const response = await fetchMedia(api, owner, key, { range: `bytes=${content.length}-` });

        expect(response.status).toBe(416);
        expect(response.headers.get('content-range')).toBe(`bytes */${content.length}`);
    });

    test('has no thumbnail size', async () => {
        expect(await getStatus(owner, `${key}?size=thumbnail`)).toBe(404);
    });

    test('answers 503 while the store fails', async () => {
        vi.spyOn(api.dependencies.mediaStorage, 'readObject').mockRejectedValue(new Error('EIO'));

        expectError(await owner.send('GET', `/media/${key}`), 'storage_unavailable');
    });
});
