import { describe, expect, test, vi } from 'vitest';
import { getObjectName } from '../../server/src/media/mediaObjects';
import { FAKE_CITIES } from '../fakes/geocoder';
import { setUpApi } from '../support/apiHarness';
import { buildPlaceInput, createComment } from '../support/apiQueries';
import { expectError } from '../support/assertions';
import {
    createFriends,
    createGroup,
    createMember,
    createPost,
    uploadPhoto,
    uploadVideo,
    type Member,
} from '../support/factories';
import { readZip } from '../support/readZip';

const api = await setUpApi();

async function downloadExport(member: Member) {
    const files = await readZip(await member.download('/me/export'));
    return { files, readJson: (path: string) => JSON.parse(String(files[path])) };
}

describe("a member's export", async () => {
    const { author, friend } = await createFriends(api);
    const avatar = await uploadPhoto(author);
    await author.request('PATCH', '/me', { avatarKey: avatar.key });
    const group = await createGroup(author, { memberIds: [friend.id] });
    const video = await uploadVideo(author);
    const place = buildPlaceInput(FAKE_CITIES.kyoto, '伏見稲荷');
    const videoPost = await createPost(author, { media: [video], caption: 'Gates ⛩️', place });
    const photoPost = await createPost(author, { audience: 'groups', groupIds: [group.id] });
    const friendPost = await createPost(friend, { caption: 'Caption by the friend' });
    const comment = await createComment(author, friendPost.id, 'Lovely');
    await createComment(friend, videoPost.id, 'Comment by the friend');
    await createGroup(friend, { name: 'Group by the friend', memberIds: [author.id] });
    const { files, readJson } = await downloadExport(author);

    test('holds the profile', () => {
        expect(readJson('profile.json')).toMatchObject({ email: author.email, displayName: 'Ana' });
    });

    test('holds the posts with their audiences', () => {
        expect(readJson('posts.json')).toMatchObject([
            { id: photoPost.id, groupIds: [group.id] },
            { id: videoPost.id, caption: 'Gates ⛩️', audience: 'all' },
        ]);
    });

    test('holds exactly the own photos, videos, posters and avatar, at full size', async () => {
        const keys = [photoPost.media[0].key, video.key, video.posterKey, avatar.key];
        const paths = Object.keys(files).filter((path) => path.startsWith('media/'));

        expect(paths).toEqual(keys.map((key) => `media/${key}`));
        for (const path of paths) {
            expect(files[path].equals(await author.download(`/${path}`))).toBe(true);
        }
    });

    test('holds the comments that the member wrote', () => {
        expect(readJson('comments.json')).toEqual([
            { id: comment.id, postId: friendPost.id, text: 'Lovely', createdAt: comment.createdAt },
        ]);
    });

    test('holds the friends', () => {
        expect(readJson('friends.json')).toMatchObject([{ id: friend.id, displayName: 'Ben' }]);
    });

    test('holds the groups', () => {
        expect(readJson('groups.json')).toEqual([group]);
    });

    test('holds the places as GeoJSON, longitude first', () => {
        expect(readJson('places.geojson')).toMatchObject({
            type: 'FeatureCollection',
            features: [
                {
                    type: 'Feature',
                    geometry: { type: 'Point', coordinates: [place.lon, place.lat] },
                    properties: { name: '伏見稲荷', postId: videoPost.id },
                },
            ],
        });
    });

    test("holds neither the friend's address nor anything that the friend wrote", () => {
        const content = Buffer.concat(Object.values(files));

        expect(content.includes(friend.email)).toBe(false);
        expect(content.includes('by the friend')).toBe(false);
    });
});

test('includes the posts beyond the first page', async () => {
    const member = await createMember(api);
    await Promise.all(Array.from({ length: 21 }, () => createPost(member)));

    const { readJson } = await downloadExport(member);

    expect(readJson('posts.json')).toHaveLength(21);
});

test('includes a comment under a post that the member can no longer see', async () => {
    const { author, friend } = await createFriends(api);
    const { id } = await createComment(friend, (await createPost(author)).id);
    await author.request('DELETE', `/friends/${friend.id}`);

    const { readJson } = await downloadExport(friend);

    expect(readJson('comments.json')).toMatchObject([{ id }]);
});

test('is an uncached attachment of known length', async () => {
    const { headers } = await (await createMember(api)).send('GET', '/me/export');

    expect(Object.fromEntries(headers)).toMatchObject({
        'cache-control': 'no-store',
        'content-disposition': 'attachment; filename="pinfolk-export.zip"',
        'content-length': expect.stringMatching(/^\d+$/),
        'content-type': 'application/zip',
    });
});

test('names a file that the store has lost', async () => {
    const member = await createMember(api);
    const [{ key }] = (await createPost(member)).media;
    await api.dependencies.mediaStorage.deleteObject(getObjectName(key, 'full'));

    const { files } = await downloadExport(member);

    expect(Object.keys(files)).toContain(`media/${key}.missing.txt`);
});

test('answers 503 while the store fails', async () => {
    const member = await createMember(api);
    await createPost(member);
    vi.spyOn(api.dependencies.mediaStorage, 'getByteLength').mockRejectedValue(new Error('EIO'));

    expectError(await member.send('GET', '/me/export'), 'storage_unavailable');
});
