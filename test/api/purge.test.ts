import { mkdir, readdir, utimes } from 'node:fs/promises';
import { join } from 'node:path';
import type { Duration } from 'date-fns';
import { describe, expect, onTestFinished, test, vi } from 'vitest';
import { getObjectName, listStoredSizes } from '../../server/src/media/mediaObjects';
import { purgeExpiredData } from '../../server/src/purge/purgeExpiredData';
import { startPurgeJob } from '../../server/src/purge/purgeJob';
import { setUpApi } from '../support/apiHarness';
import {
    createHttpClient,
    createMember,
    createPost,
    createUniqueEmail,
    uploadPhoto,
    uploadVideo,
    type Member,
} from '../support/factories';

const api = await setUpApi();
const client = createHttpClient(api);
const { mediaStorage, temporaryDirectory } = api.dependencies;

function purgeAfter(duration: Duration) {
    api.clock.advanceBy(duration);
    return purgeExpiredData(api.dependencies);
}

/** What exists of a media item: its sizes in the store, and its row. */
async function listRemainingParts(key: string) {
    const parts: string[] = [];
    for (const size of listStoredSizes(key)) {
        if (await mediaStorage.getByteLength(getObjectName(key, size))) parts.push(size);
    }
    if ((await api.readRows('media')).some((row) => row.key === key)) parts.push('row');
    return parts;
}

async function setNewAvatar(member: Member) {
    const { key } = await uploadPhoto(member);
    await member.request('PATCH', '/me', { avatarKey: key });
    return key;
}

describe('within 24 hours, the purge removes', () => {
    test('media that was never attached', async () => {
        const { key } = await uploadPhoto(await createMember(api));

        await purgeAfter({ hours: 23 });

        expect(await listRemainingParts(key)).toEqual([]);
    });

    test("a deleted post's video and poster", async () => {
        const author = await createMember(api);
        const video = await uploadVideo(author);
        const post = await createPost(author, { media: [video] });
        await author.request('DELETE', `/posts/${post.id}`);

        await purgeAfter({ hours: 1 });

        expect(await listRemainingParts(video.key)).toEqual([]);
        expect(await listRemainingParts(video.posterKey)).toEqual([]);
    });

    test('a replaced avatar', async () => {
        const member = await createMember(api);
        const replacedKey = await setNewAvatar(member);
        await setNewAvatar(member);

        await purgeAfter({ hours: 1 });

        expect(await listRemainingParts(replacedKey)).toEqual([]);
    });

    test("a deleted account's media", async () => {
        const member = await createMember(api);
        const [{ key }] = (await createPost(member)).media;
        await member.request('DELETE', '/me');

        await purgeAfter({ hours: 1 });

        expect(await listRemainingParts(key)).toEqual([]);
    });
});

describe('the purge keeps', () => {
    const ALL_PARTS = ['thumbnail', 'medium', 'full', 'row'];

    test("a published post's media", async () => {
        const [{ key }] = (await createPost(await createMember(api))).media;

        await purgeAfter({ days: 30 });

        expect(await listRemainingParts(key)).toEqual(ALL_PARTS);
    });

    test('a current avatar', async () => {
        const key = await setNewAvatar(await createMember(api));

        await purgeAfter({ days: 30 });

        expect(await listRemainingParts(key)).toEqual(ALL_PARTS);
    });

    test('an upload that a draft may still attach', async () => {
        const { key } = await uploadPhoto(await createMember(api));

        await purgeAfter({ hours: 22 });

        expect(await listRemainingParts(key)).toEqual(ALL_PARTS);
    });

    test("a deleted account's upload while it may still be being written", async () => {
        const member = await createMember(api);
        const { key } = await uploadPhoto(member);
        await member.request('DELETE', '/me');

        await purgeAfter({ minutes: 59 });

        expect(await listRemainingParts(key)).toEqual(ALL_PARTS);
    });

    test('a sign-in code that has not expired', async () => {
        const email = createUniqueEmail();
        await client.request('POST', '/auth/code', { email });

        await purgeAfter({ minutes: 9 });

        const body = { email, code: api.readSignInCode(email) };
        expect((await client.send('POST', '/auth/verify', body)).status).toBe(200);
    });

    test('the count of an open rate-limit window', async () => {
        const body = { email: createUniqueEmail() };
        for (let index = 0; index < 10; index++) await client.request('POST', '/auth/code', body);

        await purgeAfter({ minutes: 59 });

        expect((await client.send('POST', '/auth/code', body)).status).toBe(429);
    });

    test('a session that has not expired', async () => {
        const member = await createMember(api);

        await purgeAfter({ days: 179 });

        expect((await member.send('GET', '/me')).status).toBe(200);
    });
});

test.each(['sessions', 'signInCodes', 'rateLimits'] as const)(
    'removes expired %s',
    async (tableName) => {
        await createMember(api);
        await client.request('POST', '/auth/code', { email: createUniqueEmail() });

        await purgeAfter({ days: 182 });

        expect(await api.readRows(tableName)).toEqual([]);
    },
);

test('removes only the stale upload directories from the temporary directory', async () => {
    async function createDirectory(name: string) {
        await mkdir(join(temporaryDirectory, name));
        await utimes(join(temporaryDirectory, name), api.clock.now(), api.clock.now());
    }
    await createDirectory('pinfolk-upload-stale');
    await createDirectory('other-program');
    api.clock.advanceBy({ hours: 23 });
    await createDirectory('pinfolk-upload-active');

    await purgeAfter({ minutes: 1 });

    expect((await readdir(temporaryDirectory)).sort()).toEqual([
        'other-program',
        'pinfolk-upload-active',
    ]);
});

test('simultaneous runs remove several batches without an error', async () => {
    const member = await createMember(api);
    await Promise.all(Array.from({ length: 45 }, () => uploadPhoto(member)));

    await Promise.all([purgeAfter({ days: 1 }), purgeAfter({})]);

    expect((await api.readRows('media')).filter((row) => row.ownerId === member.id)).toEqual([]);
});

test('the next run removes what a failing store kept', async () => {
    const { key } = await uploadPhoto(await createMember(api));
    const deleteSpy = vi.spyOn(mediaStorage, 'deleteObject').mockRejectedValue(new Error('EIO'));
    await expect(purgeAfter({ days: 1 })).rejects.toThrow('EIO');
    deleteSpy.mockRestore();

    await purgeAfter({ minutes: 15 });

    expect(await listRemainingParts(key)).toEqual([]);
});

test('the job logs a failed run instead of throwing', async () => {
    const error = new Error('database is down');
    vi.spyOn(api.dependencies.repositories.sessions, 'deleteExpired').mockRejectedValue(error);
    const logger = { ...api.app.log, error: vi.fn() };

    const stopJob = startPurgeJob(api.dependencies, logger);
    await stopJob();

    expect(logger.error).toHaveBeenCalledExactlyOnceWith({ err: error }, 'purge failed');
});

test('the job runs again after 15 minutes', async () => {
    vi.useFakeTimers({ toFake: ['setInterval', 'clearInterval'] });
    onTestFinished(() => void vi.useRealTimers());
    const deleteExpired = vi.spyOn(api.dependencies.repositories.sessions, 'deleteExpired');
    const stopJob = startPurgeJob(api.dependencies, api.app.log);

    vi.advanceTimersByTime(15 * 60 * 1000);
    await stopJob();

    expect(deleteExpired).toHaveBeenCalledTimes(2);
});
