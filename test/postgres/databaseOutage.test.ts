import { randomUUID } from 'node:crypto';
import { describe, expect, onTestFinished, test } from 'vitest';
import { setUpPostgresApi } from '../support/apiHarness';
import { listPostIds } from '../support/apiQueries';
import { expectError } from '../support/assertions';
import { lockTable } from '../support/databaseLocks';
import { createMember, createPost, uploadPhoto } from '../support/factories';
import { runServerSql } from '../support/testDatabase';

const api = await setUpPostgresApi();

function dropApiConnections() {
    return runServerSql(`
        select pg_terminate_backend(pid, 5000) from pg_stat_activity
        where datname = '${api.database.name}' and application_name = 'pinfolk'`);
}

/** Returns the function that ends the outage. */
async function startOutage() {
    const endOutage = () =>
        runServerSql(`alter database ${api.database.name} allow_connections true`);
    onTestFinished(endOutage);
    await runServerSql(`alter database ${api.database.name} allow_connections false`);
    await dropApiConnections();
    return endOutage;
}

/** Drops the request's connection when it reaches post_viewers. */
async function interruptRequest<Response>(sendRequest: () => Promise<Response>) {
    const lock = await lockTable(api.database, 'post_viewers');
    const response = sendRequest();
    await lock.waitForBlockedQueries();
    await dropApiConnections();
    await lock.release();
    return response;
}

describe('while the database refuses connections', () => {
    test.each(['/feed', '/ready'])('GET %s answers 503', async (path) => {
        const member = await createMember(api);

        await startOutage();

        expectError(await member.send('GET', path), 'database_unavailable');
    });

    test('GET /health answers 204', async () => {
        const member = await createMember(api);

        await startOutage();

        expect((await member.send('GET', '/health')).status).toBe(204);
    });
});

test('the first request after an outage succeeds', async () => {
    const member = await createMember(api);
    const post = await createPost(member);
    const endOutage = await startOutage();
    await Promise.all(Array.from({ length: 20 }, () => member.send('GET', '/feed')));

    await endOutage();

    expect(await listPostIds(member)).toEqual([post.id]);
});

test('a read that loses its connection answers 503', async () => {
    const member = await createMember(api);

    expectError(await interruptRequest(() => member.send('GET', '/feed')), 'database_unavailable');
});

test('a publication that loses its connection answers 503, and succeeds on a retry', async () => {
    const author = await createMember(api);
    const body = { id: randomUUID(), audience: 'all', media: [await uploadPhoto(author)] };

    const response = await interruptRequest(() => author.send('POST', '/posts', body));

    expectError(response, 'database_unavailable');
    expect(await author.request('POST', '/posts', body)).toMatchObject({
        id: body.id,
        media: body.media,
    });
});
