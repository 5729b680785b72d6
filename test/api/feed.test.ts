import { describe, expect, test } from 'vitest';
import { FAKE_CITIES } from '../fakes/geocoder';
import { setUpApi } from '../support/apiHarness';
import {
    buildPlaceInput,
    getCityPath,
    listPostIds,
    readAllPages,
    WORLD_BBOX,
} from '../support/apiQueries';
import { expectError } from '../support/assertions';
import { insertPostCopies } from '../support/bulkRows';
import { createFollow, createFriends, createMember, createPost } from '../support/factories';

const api = await setUpApi();
const { lisbon, kyoto, biel, portlandMaine, portlandOregon } = FAKE_CITIES;

describe('GET /feed', () => {
    test("lists own and friends' posts, newest first", async () => {
        const { author, friend } = await createFriends(api);
        const posts = [
            await createPost(author),
            await createPost(friend),
            await createPost(author),
        ];
        await createPost(await createMember(api));

        expect(await listPostIds(friend)).toEqual(posts.map((post) => post.id).reverse());
    });

    test.each([
        { postCount: 20, pageSizes: [20] },
        { postCount: 41, pageSizes: [20, 20, 1] },
    ])('splits $postCount posts into pages of $pageSizes', async ({ postCount, pageSizes }) => {
        const author = await createMember(api);
        await insertPostCopies(api, await createPost(author), postCount - 1);

        const pages = await readAllPages(author, '/feed');

        expect(pages.map((page) => page.posts.length)).toEqual(pageSizes);
    });

    test('neither repeats nor skips a post when another arrives between pages', async () => {
        const author = await createMember(api);
        const oldestPost = await createPost(author);
        await insertPostCopies(api, await createPost(author), 19);
        const { nextCursor } = await author.request('GET', '/feed');
        await createPost(author);

        const { posts } = await author.request('GET', `/feed?cursor=${nextCursor}`);

        expect(posts).toMatchObject([{ id: oldestPost.id }]);
    });

    test('rejects a malformed cursor', async () => {
        const member = await createMember(api);

        expectError(await member.send('GET', '/feed?cursor=20'), 'request_invalid', 'cursor');
    });
});

test.each(['/feed', '/me/posts', getCityPath(lisbon)])(
    '%s lists each of 25 posts from one millisecond exactly once',
    async (path) => {
        const author = await createMember(api);
        const post = await createPost(author, { place: buildPlaceInput(lisbon) });
        const postIds = [post.id, ...(await insertPostCopies(api, post, 24))];

        expect(await listPostIds(author, path)).toEqual(postIds.sort().reverse());
    },
);

describe('GET /city/:cityKey', () => {
    test("lists own and friends' posts in that city, newest first", async () => {
        const { author, friend } = await createFriends(api);
        const olderPost = await createPost(author, { place: buildPlaceInput(portlandMaine) });
        const newerPost = await createPost(friend, { place: buildPlaceInput(portlandMaine) });
        await createPost(author, { place: buildPlaceInput(portlandOregon) });
        await createPost(author);

        expect(await listPostIds(friend, getCityPath(portlandMaine))).toEqual([
            newerPost.id,
            olderPost.id,
        ]);
    });

    test('covers the last 90 days', async () => {
        const author = await createMember(api);
        await createPost(author, { place: buildPlaceInput(lisbon) });
        api.clock.advanceBy({ days: 1 });
        const recentPost = await createPost(author, { place: buildPlaceInput(lisbon) });

        api.clock.advanceBy({ days: 89, hours: 23 });

        expect(await listPostIds(author, getCityPath(lisbon))).toEqual([recentPost.id]);
    });

    test('accepts a key that contains a slash', async () => {
        const author = await createMember(api);
        const post = await createPost(author, { place: buildPlaceInput(biel) });

        expect(await listPostIds(author, '/city/Biel%2FBienne%7CCH')).toEqual([post.id]);
    });
});

test('GET /me/posts lists only own posts, of any age', async () => {
    const { author, friend } = await createFriends(api);
    const post = await createPost(author);
    await createPost(friend);

    api.clock.advanceBy({ days: 100 });

    expect(await listPostIds(author, '/me/posts')).toEqual([post.id]);
});

describe("a friend's page", () => {
    test("lists only that friend's posts, of any age", async () => {
        const { author, friend } = await createFriends(api);
        const post = await createPost(author);
        await createPost(friend);

        api.clock.advanceBy({ days: 100 });

        expect(await listPostIds(friend, `/friends/${author.id}/posts`)).toEqual([post.id]);
    });

    test('counts only the posts and cities that the viewer may see', async () => {
        const { author, friend } = await createFriends(api);
        await createPost(author, { place: buildPlaceInput(lisbon) });
        await createPost(author, { place: buildPlaceInput(kyoto), audience: 'groups' });

        expect(await friend.request('GET', `/friends/${author.id}`)).toEqual({
            id: author.id,
            displayName: 'Ana',
            avatarKey: null,
            since: expect.any(String),
            postCount: 1,
            cityCount: 1,
        });
    });

    test.each(['', '/posts', `/map?${WORLD_BBOX}`])(
        '/friends/:userId%s answers 404 on both sides of a one-way follow',
        async (suffix) => {
            const requester = await createMember(api);
            const recipient = await createMember(api);
            await createFollow(requester, recipient);

            expectError(
                await requester.send('GET', `/friends/${recipient.id}${suffix}`),
                'not_found',
            );
            expectError(
                await recipient.send('GET', `/friends/${requester.id}${suffix}`),
                'not_found',
            );
        },
    );
});
