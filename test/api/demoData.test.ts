import type { PostPage } from '@pinfolk/contract';
import { differenceInDays } from 'date-fns';
import { expect, test } from 'vitest';
import { seedDemoData } from '../../dev/seed/seedDemoData';
import { setUpApi } from '../support/apiHarness';
import { createHttpClient } from '../support/factories';

const SEEDED_TABLES = [
    'users',
    'follows',
    'groups',
    'posts',
    'media',
    'likes',
    'comments',
] as const;

const api = await setUpApi();
const sessions = await seedDemoData(api.dependencies);

/** Sets, because PostgreSQL returns rows in no fixed order. */
function readSeededRows() {
    return Promise.all(
        SEEDED_TABLES.map(async (tableName) => new Set(await api.readRows(tableName))),
    );
}

test("fills the main member's feed with posts from several weeks", async () => {
    const elena = createHttpClient(api, sessions.elena.token);

    const { posts, nextCursor } = await elena.request<PostPage>('GET', '/feed');

    expect(nextCursor).not.toBeNull();
    expect(differenceInDays(posts[0].createdAt, posts.at(-1)!.createdAt)).toBeGreaterThan(14);
});

test('the first Feed card needs at most 400 KB', async ({ annotate }) => {
    const elena = createHttpClient(api, sessions.elena.token);
    const [{ author, media }] = (await elena.request<PostPage>('GET', '/feed')).posts;
    const paths = ['/feed', `/media/${media[0].key}?size=medium`];
    if (author.avatarKey) paths.push(`/media/${author.avatarKey}?size=thumbnail`);

    const { byteLength } = Buffer.concat(await Promise.all(paths.map(elena.download)));

    await annotate(`${byteLength} bytes`);
    expect(byteLength).toBeLessThanOrEqual(400_000);
});

test('changes nothing when it runs again', async () => {
    const expectedRows = await readSeededRows();

    await seedDemoData(api.dependencies);

    expect(await readSeededRows()).toEqual(expectedRows);
});
