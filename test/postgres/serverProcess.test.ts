import { afterAll, describe, expect, onTestFinished, test } from 'vitest';
import { ensureCityIndex } from '../../server/scripts/cityIndex/compileCityIndex';
import { buildPlaceInput, listPostIds } from '../support/apiQueries';
import { expectError } from '../support/assertions';
import { lockTable } from '../support/databaseLocks';
import {
    createFriends,
    createHttpClient,
    createMember,
    createPost,
    createUniqueEmail,
} from '../support/factories';
import { startServerProcess } from '../support/serverProcess';
import { startSmtpServer } from '../support/smtpServer';
import { createTestDatabase } from '../support/testDatabase';

await ensureCityIndex();
const smtp = await startSmtpServer();
const database = await createTestDatabase();
afterAll(() => Promise.all([smtp.close(), database.drop()]));

async function startServer(variables: Record<string, string> = {}) {
    const server = await startServerProcess({
        DATABASE_URL: database.url,
        SMTP_URL: smtp.url,
        ...variables,
    });
    return { ...server, readSignInCode: smtp.readSignInCode };
}

describe('two processes that start together on an empty database', async () => {
    const [first, second] = await Promise.all([startServer(), startServer()]);
    afterAll(() => Promise.all([first.stop(), second.stop()]));

    test('share sessions and posts', async () => {
        const { author, friend } = await createFriends(first);

        const post = await createPost(author, {
            place: buildPlaceInput({ lat: 48.8584, lon: 2.2945 }),
        });

        expect(
            await listPostIds(createHttpClient(second, friend.token), '/city/Paris%7CFR'),
        ).toEqual([post.id]);
    });

    test("enforce an unfollow on the other's next request", async () => {
        const { author, friend } = await createFriends(first);
        const path = `/posts/${(await createPost(author)).id}`;
        const friendOnSecond = createHttpClient(second, friend.token);
        await friendOnSecond.request('GET', path);

        await author.request('DELETE', `/friends/${friend.id}`);

        expectError(await friendOnSecond.send('GET', path), 'not_found');
    });

    test('share the limit of 10 codes an hour', async () => {
        const body = { email: createUniqueEmail() };

        for (let index = 0; index < 10; index++)
            await createHttpClient(first).request('POST', '/auth/code', body);

        expectError(
            await createHttpClient(second).send('POST', '/auth/code', body),
            'rate_limited',
        );
    });
});

test('SIGTERM lets a running request finish, then exits with code 0', async () => {
    const server = await startServer();
    onTestFinished(() => server.stop('SIGKILL'));
    const member = await createMember(server);
    const lock = await lockTable(database, 'post_viewers');
    const response = member.send('GET', '/feed');
    await lock.waitForBlockedQueries();

    const exitCode = server.stop('SIGTERM');
    await expect.poll(() => server.logLines.join()).toContain('shutting down');
    await lock.release();

    expect((await response).status).toBe(200);
    expect(await exitCode).toBe(0);
});

test('startup fails with the name of a missing variable', async () => {
    await expect(startServer({ AUTH_SECRET: '' })).rejects.toThrow(/code 1:.*AUTH_SECRET/s);
});

test('startup fails with the name DATABASE_URL when the database does not exist', async () => {
    const url = new URL(database.url);
    url.pathname += '_missing';

    await expect(startServer({ DATABASE_URL: url.href })).rejects.toThrow(/code 1:.*DATABASE_URL/);
});
