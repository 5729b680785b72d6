import { describe, expect, test, vi } from 'vitest';
import { FAKE_CITIES } from '../fakes/geocoder';
import { setUpApi } from '../support/apiHarness';
import { buildPlaceInput, createFriendOf, listPinPostIds, WORLD_BBOX } from '../support/apiQueries';
import { expectError } from '../support/assertions';
import { insertPostCopies } from '../support/bulkRows';
import {
    createFriends,
    createGroup,
    createMember,
    createPost,
    uploadVideo,
    type Member,
} from '../support/factories';

const api = await setUpApi();
const { lisbon, kyoto } = FAKE_CITIES;

function createPostAt(author: Member, coordinates: { lat: number; lon: number }) {
    return createPost(author, { place: buildPlaceInput(coordinates) });
}

describe("a post's place", () => {
    test('is rounded to 4 decimals and gets its city from the coordinates', async () => {
        const author = await createMember(api);
        const place = {
            name: 'Alfama',
            lat: 38.711_849,
            lon: -9.130_051,
            source: 'current',
            cityKey: 'Paris|FR',
        };

        const post = await createPost(author, { place });

        expect(post.place).toEqual({
            name: 'Alfama',
            lat: 38.7118,
            lon: -9.1301,
            source: 'current',
            cityKey: 'Lisbon|PT',
            cityName: 'Lisbon',
            countryName: 'Portugal',
        });
    });

    test("takes the city's name when it has none", async () => {
        const post = await createPostAt(await createMember(api), kyoto);

        expect(post.place.name).toBe('Kyoto');
    });

    test('stays on the map, with an empty cityKey, in the open sea', async () => {
        const author = await createMember(api);

        const post = await createPostAt(author, { lat: 30, lon: -40 });

        expect(post.place.cityKey).toBe('');
        expect(await listPinPostIds(author)).toEqual([post.id]);
    });

    test('is kept, with an empty cityKey, when the geocoder throws', async () => {
        vi.spyOn(api.dependencies.geocoder, 'findCity').mockImplementation(() => {
            throw new Error('geocoder failure');
        });

        const post = await createPostAt(await createMember(api), lisbon);

        expect(post.place).toMatchObject({ lat: lisbon.lat, lon: lisbon.lon, cityKey: '' });
    });
});

describe('GET /map', () => {
    test('returns a pin for each post in the viewport', async () => {
        const { author, friend } = await createFriends(api);
        const post = await createPostAt(author, lisbon);
        await createPostAt(author, { lat: lisbon.lat, lon: 20 });
        await createPostAt(author, { lat: 50, lon: lisbon.lon });
        await createPost(author);

        const { pins } = await friend.request('GET', '/map?bbox=-10,38,-9,39');

        expect(pins).toEqual([
            {
                postId: post.id,
                authorId: author.id,
                lat: lisbon.lat,
                lon: lisbon.lon,
                cityKey: 'Lisbon|PT',
                cityName: 'Lisbon',
                thumbnailKey: post.media[0].key,
                createdAt: post.createdAt,
            },
        ]);
    });

    test("uses a video's poster as the thumbnail", async () => {
        const author = await createMember(api);
        const video = await uploadVideo(author);
        await createPost(author, { media: [video], place: buildPlaceInput(lisbon) });

        const { pins } = await author.request('GET', `/map?${WORLD_BBOX}`);

        expect(pins).toMatchObject([{ thumbnailKey: video.posterKey }]);
    });

    test('treats latitude and longitude 0 as a place', async () => {
        const author = await createMember(api);
        const post = await createPostAt(author, { lat: 0, lon: 0 });

        expect(await listPinPostIds(author, '/map?bbox=0,0,1,1')).toEqual([post.id]);
    });

    test('accepts a viewport that crosses the antimeridian', async () => {
        const author = await createMember(api);
        const westernPost = await createPostAt(author, { lat: -18, lon: 178 });
        const easternPost = await createPostAt(author, { lat: -14, lon: -172 });
        await createPostAt(author, { lat: -15, lon: 0 });

        expect(await listPinPostIds(author, '/map?bbox=170,-30,-170,0')).toEqual([
            easternPost.id,
            westernPost.id,
        ]);
    });

    test('does not call exactly 300 pins truncated', async () => {
        const author = await createMember(api);
        await insertPostCopies(api, await createPostAt(author, lisbon), 299);

        const { pins, isTruncated } = await author.request('GET', `/map?${WORLD_BBOX}`);

        expect(pins).toHaveLength(300);
        expect(isTruncated).toBe(false);
    });

    test('truncates to the newest 300 pins', async () => {
        const author = await createMember(api);
        await createPostAt(author, kyoto);
        await insertPostCopies(api, await createPostAt(author, lisbon), 299);

        const { pins, isTruncated } = await author.request('GET', `/map?${WORLD_BBOX}`);

        expect(pins.map((pin) => pin.cityName)).toEqual(Array(300).fill('Lisbon'));
        expect(isTruncated).toBe(true);
    });

    test("limits the pins to a group's members", async () => {
        const { author: viewer, friend } = await createFriends(api);
        const group = await createGroup(viewer, { memberIds: [friend.id] });
        const post = await createPostAt(friend, lisbon);
        await createPostAt(await createFriendOf(api, viewer), lisbon);
        await createPostAt(viewer, lisbon);

        expect(await listPinPostIds(viewer, `/map?${WORLD_BBOX}&groupId=${group.id}`)).toEqual([
            post.id,
        ]);
    });

    test("answers 404 to another member's groupId", async () => {
        const { author, friend } = await createFriends(api);
        const group = await createGroup(author, { memberIds: [friend.id] });

        expectError(
            await friend.send('GET', `/map?${WORLD_BBOX}&groupId=${group.id}`),
            'not_found',
        );
    });

    test('rejects a request without bbox', async () => {
        const member = await createMember(api);

        expectError(await member.send('GET', '/map'), 'request_invalid', 'bbox');
    });
});

describe('the age limit', () => {
    async function createOldAndRecentPosts() {
        const { author, friend } = await createFriends(api);
        const oldPost = await createPostAt(author, lisbon);
        api.clock.advanceBy({ days: 1 });
        const recentPost = await createPostAt(author, lisbon);
        const friendPost = await createPostAt(friend, lisbon);
        api.clock.advanceBy({ days: 89, hours: 23 });
        return { author, friend, oldPost, recentPost, friendPost };
    }

    test('is 90 days on the map', async () => {
        const { friend, recentPost, friendPost } = await createOldAndRecentPosts();

        expect(await listPinPostIds(friend)).toEqual([friendPost.id, recentPost.id]);
    });

    test("is 90 days on a friend's map", async () => {
        const { author, friend, recentPost } = await createOldAndRecentPosts();

        expect(await listPinPostIds(friend, `/friends/${author.id}/map?${WORLD_BBOX}`)).toEqual([
            recentPost.id,
        ]);
    });

    test("does not apply to the member's own map", async () => {
        const { author, oldPost, recentPost } = await createOldAndRecentPosts();

        expect(await listPinPostIds(author, `/me/map?${WORLD_BBOX}`)).toEqual([
            recentPost.id,
            oldPost.id,
        ]);
    });
});
