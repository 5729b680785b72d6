import { randomUUID } from 'node:crypto';
import { postSchema } from '@pinfolk/contract';
import { describe, expect, test } from 'vitest';
import { FAKE_CITIES } from '../fakes/geocoder';
import { setUpApi } from '../support/apiHarness';
import { buildPlaceInput, createComment, listPostIds } from '../support/apiQueries';
import { expectError } from '../support/assertions';
import {
    createFriends,
    createMember,
    createPost,
    uploadPhoto,
    uploadVideo,
    type Member,
} from '../support/factories';

const api = await setUpApi();

function sendPost(author: Member, fields: object) {
    return author.send('POST', '/posts', { id: randomUUID(), audience: 'all', ...fields });
}

async function createSharedPost() {
    const { author, friend } = await createFriends(api);
    const post = await createPost(author, {
        caption: 'Tram 28',
        place: buildPlaceInput(FAKE_CITIES.lisbon),
    });
    return { author, friend, post, path: `/posts/${post.id}` };
}

describe('POST /posts', () => {
    test('publishes a post that a friend can read', async () => {
        const { author, friend, path } = await createSharedPost();

        const post = postSchema.parse(await friend.request('GET', path));

        expect(post).toMatchObject({
            author: { id: author.id, displayName: 'Ana', avatarKey: null },
            caption: 'Tram 28',
            state: 'published',
        });
    });

    test('keeps the items in the order of the request', async () => {
        const author = await createMember(api);
        const uploads = [];
        for (const width of [40, 30, 20, 10]) uploads.unshift(await uploadPhoto(author, { width }));

        const post = await createPost(author, { media: uploads });

        expect(post.media).toEqual(uploads.map((upload, order) => ({ ...upload, order })));
    });

    test('gives a video its trim points, its poster and a thumbhash', async () => {
        const author = await createMember(api);
        const video = await uploadVideo(author, { trimStartMs: 5000, trimEndMs: 12_000 });

        const post = await createPost(author, { media: [video] });

        expect(post.media).toEqual([
            { ...video, trimStartMs: 5000, trimEndMs: 12_000, thumbhash: expect.any(String) },
        ]);
    });

    test.each([0, 5])('refuses %i items', async (itemCount) => {
        const author = await createMember(api);
        const media = await Promise.all(
            Array.from({ length: itemCount }, () => uploadPhoto(author)),
        );

        expectError(await sendPost(author, { media }), 'request_invalid', 'media');
    });

    test.each([
        { length: 500, status: 200 },
        { length: 501, status: 400 },
    ])('answers $status to a caption of $length characters', async ({ length, status }) => {
        const author = await createMember(api);
        const fields = { caption: 'a'.repeat(length), media: [await uploadPhoto(author)] };

        expect((await sendPost(author, fields)).status).toBe(status);
    });

    test('refuses a poster for a photo', async () => {
        const author = await createMember(api);
        const [photo, poster] = [await uploadPhoto(author), await uploadPhoto(author)];
        const media = [{ key: photo.key, posterKey: poster.key }];

        expectError(await sendPost(author, { media }), 'request_invalid', 'posterKey');
    });

    test('refuses a video without a poster', async () => {
        const author = await createMember(api);
        const { key } = await uploadVideo(author);

        expectError(await sendPost(author, { media: [{ key }] }), 'request_invalid', 'posterKey');
    });

    test('refuses a video as a poster', async () => {
        const author = await createMember(api);
        const media = [
            { key: (await uploadVideo(author)).key, posterKey: (await uploadVideo(author)).key },
        ];

        expectError(await sendPost(author, { media }), 'request_invalid', 'posterKey');
    });

    test('refuses the same key twice', async () => {
        const author = await createMember(api);
        const photo = await uploadPhoto(author);

        expectError(await sendPost(author, { media: [photo, photo] }), 'request_invalid', 'media');
    });

    test("publishes nothing when one key is another member's", async () => {
        const { author, friend } = await createFriends(api);
        const media = [await uploadPhoto(author), await uploadPhoto(friend)];

        expectError(await sendPost(author, { media }), 'media_key_invalid', media[1].key);
        expect(await listPostIds(author)).toEqual([]);
    });

    test('refuses a key that another post uses', async () => {
        const { author, post } = await createSharedPost();

        expectError(await sendPost(author, { media: post.media }), 'media_key_invalid');
    });

    test('leaves the id and the valid uploads usable after a refusal', async () => {
        const author = await createMember(api);
        const photo = await uploadPhoto(author);
        const id = randomUUID();
        await sendPost(author, { id, media: [photo, { key: 'purged.jpg' }] });

        expect((await sendPost(author, { id, media: [photo] })).status).toBe(200);
    });

    test('returns the existing post on a retry', async () => {
        const { author, post } = await createSharedPost();

        const { body } = await sendPost(author, { id: post.id, media: post.media });

        expect(body).toEqual(post);
        expect(await listPostIds(author)).toEqual([post.id]);
    });

    test("answers 404 to the id of another member's post", async () => {
        const { friend, post } = await createSharedPost();

        expectError(
            await sendPost(friend, { id: post.id, media: [await uploadPhoto(friend)] }),
            'not_found',
        );
    });

    test('answers 404 to the id of a deleted post', async () => {
        const { author, post, path } = await createSharedPost();
        await author.request('DELETE', path);

        expectError(
            await sendPost(author, { id: post.id, media: [await uploadPhoto(author)] }),
            'not_found',
        );
    });
});

test("GET /posts/:id answers alike for a stranger's post and a missing one", async () => {
    const { path } = await createSharedPost();
    const stranger = await createMember(api);

    const hiddenResponse = await stranger.send('GET', path);
    const missingResponse = await stranger.send('GET', `/posts/${randomUUID()}`);

    expectError(hiddenResponse, 'not_found');
    expect(hiddenResponse.body).toEqual(missingResponse.body);
});

describe('PATCH /posts/:id', () => {
    test('changes the caption and updatedAt, and nothing else', async () => {
        const { author, post, path } = await createSharedPost();

        const editedPost = await author.request('PATCH', path, { caption: '' });

        expect(editedPost).toEqual({ ...post, caption: '', updatedAt: expect.any(String) });
        expect(editedPost.updatedAt > post.updatedAt).toBe(true);
    });

    test('replaces the place', async () => {
        const { author, path } = await createSharedPost();

        const { place } = await author.request('PATCH', path, {
            place: buildPlaceInput(FAKE_CITIES.kyoto),
        });

        expect(place.cityKey).toBe('Kyoto|JP');
    });

    test('removes the place when it is null', async () => {
        const { author, path } = await createSharedPost();

        expect(await author.request('PATCH', path, { place: null })).toMatchObject({ place: null });
    });

    test('answers 404 to a friend', async () => {
        const { friend, path } = await createSharedPost();

        expectError(await friend.send('PATCH', path, { caption: 'Mine' }), 'not_found');
    });

    test('answers 404 for a deleted post', async () => {
        const { author, path } = await createSharedPost();
        await author.request('DELETE', path);

        expectError(await author.send('PATCH', path, { audience: 'all' }), 'not_found');
    });
});

describe('DELETE /posts/:id', () => {
    test('makes the post and its media unreadable at once, even for the author', async () => {
        const { author, post, path } = await createSharedPost();

        await author.request('DELETE', path);

        expectError(await author.send('GET', path), 'not_found');
        expectError(await author.send('GET', `/media/${post.media[0].key}`), 'not_found');
    });

    test('keeps no caption or place', async () => {
        const { author, post, path } = await createSharedPost();

        await author.request('DELETE', path);

        const row = (await api.readRows('posts')).find(({ id }) => id === post.id);
        expect(row).toMatchObject({ state: 'deleted', caption: '', place: null, media: [] });
    });

    test('deletes its likes and comments', async () => {
        const { author, friend, post, path } = await createSharedPost();
        await friend.request('PUT', `${path}/like`);
        await createComment(friend, post.id);

        await author.request('DELETE', path);

        const rows = [...(await api.readRows('likes')), ...(await api.readRows('comments'))];
        expect(rows.filter((row) => row.postId === post.id)).toEqual([]);
    });

    test('succeeds on a retry', async () => {
        const { author, path } = await createSharedPost();
        await author.request('DELETE', path);

        expect((await author.send('DELETE', path)).status).toBe(204);
    });

    test('answers 404 to a friend', async () => {
        const { friend, path } = await createSharedPost();

        expectError(await friend.send('DELETE', path), 'not_found');
    });
});
