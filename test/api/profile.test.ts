import { describe, expect, test } from 'vitest';
import { FAKE_CITIES } from '../fakes/geocoder';
import { setUpApi } from '../support/apiHarness';
import { buildPlaceInput } from '../support/apiQueries';
import { expectError } from '../support/assertions';
import {
    createFriends,
    createMember,
    createPost,
    signIn,
    uploadPhoto,
    uploadVideo,
} from '../support/factories';

const api = await setUpApi();

describe('POST /me', () => {
    test('creates the profile under the id that sign-in returned', async () => {
        const account = await signIn(api);

        const profile = await account.request('POST', '/me', { displayName: '  Ana   Lima ' });

        expect(profile).toEqual({
            id: account.id,
            email: account.email,
            displayName: 'Ana Lima',
            avatarKey: null,
            postCount: 0,
            cityCount: 0,
            friendCount: 0,
        });
    });

    test('gives the same profile on a retry', async () => {
        const account = await signIn(api);
        const body = { displayName: 'Ana', avatarKey: (await uploadPhoto(account)).key };
        await account.request('POST', '/me', body);

        expect(await account.request('POST', '/me', body)).toMatchObject({
            id: account.id,
            ...body,
        });
    });

    test.each([`${'a'.repeat(39)}👨‍👩‍👧‍👦`, `Robert'); drop table users; --`, '<b>"Ana"</b> \\ $1'])(
        'stores the name %s as typed',
        async (displayName) => {
            const member = await createMember(api, displayName);

            expect(await member.request('GET', '/me')).toMatchObject({ displayName });
        },
    );

    test.each(['   ', 'A\u0000na', 'a'.repeat(41)])('rejects the name %j', async (displayName) => {
        const account = await signIn(api);

        expectError(
            await account.send('POST', '/me', { displayName }),
            'request_invalid',
            'displayName',
        );
    });
});

describe('PATCH /me', () => {
    async function createMemberWithAvatar() {
        const member = await createMember(api, 'Ana');
        const { key: avatarKey } = await uploadPhoto(member);
        await member.request('PATCH', '/me', { avatarKey });
        return { member, avatarKey };
    }

    test('keeps the avatar when only the name changes', async () => {
        const { member, avatarKey } = await createMemberWithAvatar();

        const profile = await member.request('PATCH', '/me', { displayName: 'Anna' });

        expect(profile).toMatchObject({ displayName: 'Anna', avatarKey });
    });

    test('removes the avatar when avatarKey is null', async () => {
        const { member } = await createMemberWithAvatar();

        const profile = await member.request('PATCH', '/me', { avatarKey: null });

        expect(profile).toMatchObject({ displayName: 'Ana', avatarKey: null });
    });

    test('makes a replaced avatar unreadable', async () => {
        const { member, avatarKey } = await createMemberWithAvatar();

        await member.request('PATCH', '/me', { avatarKey: (await uploadPhoto(member)).key });

        expectError(await member.send('GET', `/media/${avatarKey}`), 'not_found');
    });

    test("refuses another member's media key, and changes nothing", async () => {
        const { author, friend } = await createFriends(api);
        const { key } = await uploadPhoto(friend);

        const response = await author.send('PATCH', '/me', { displayName: 'Anna', avatarKey: key });

        expectError(response, 'media_key_invalid');
        expect(await author.request('GET', '/me')).toMatchObject({
            displayName: 'Ana',
            avatarKey: null,
        });
    });

    test('refuses a video as the avatar', async () => {
        const member = await createMember(api);
        const { key } = await uploadVideo(member);

        expectError(
            await member.send('PATCH', '/me', { avatarKey: key }),
            'request_invalid',
            'avatarKey',
        );
    });
});

test('GET /me counts friends, published posts and their distinct cities', async () => {
    const { author } = await createFriends(api);
    await createPost(author, { place: buildPlaceInput(FAKE_CITIES.lisbon) });
    await createPost(author, { place: buildPlaceInput(FAKE_CITIES.lisbon) });
    await createPost(author, { place: buildPlaceInput({ lat: 0, lon: -30 }) });
    await createPost(author);
    const deletedPost = await createPost(author, { place: buildPlaceInput(FAKE_CITIES.kyoto) });
    await author.request('DELETE', `/posts/${deletedPost.id}`);

    const profile = await author.request('GET', '/me');

    expect(profile).toMatchObject({ postCount: 4, cityCount: 1, friendCount: 1 });
});
