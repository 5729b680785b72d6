// Each test forces one interleaving, by pausing a transaction at a locked table.
import { randomUUID } from 'node:crypto';
import { expect, test } from 'vitest';
import { purgeExpiredData } from '../../server/src/purge/purgeExpiredData';
import { setUpPostgresApi } from '../support/apiHarness';
import { expectError } from '../support/assertions';
import { lockTable } from '../support/databaseLocks';
import {
    createFollow,
    createFriends,
    createMember,
    createPost,
    getInviteToken,
    uploadPhoto,
} from '../support/factories';

const api = await setUpPostgresApi();

test('the purge skips an expired upload that a publication has already validated', async () => {
    const author = await createMember(api);
    const body = { id: randomUUID(), audience: 'all', media: [await uploadPhoto(author)] };
    api.clock.advanceBy({ days: 1 });
    const insertLock = await lockTable(api.database, 'posts', 'share');
    const publication = author.request('POST', '/posts', body);
    await insertLock.waitForBlockedQueries();

    await purgeExpiredData(api.dependencies);
    await insertLock.release();
    await publication;

    expect((await author.send('GET', `/media/${body.media[0].key}`)).status).toBe(200);
});

test('deleting a post also deletes a comment that is being inserted', async () => {
    const { author, friend } = await createFriends(api);
    const post = await createPost(author);
    const insertLock = await lockTable(api.database, 'comments', 'share');
    const insertion = friend.send('POST', `/posts/${post.id}/comments`, {
        id: randomUUID(),
        text: 'Lovely',
    });
    await insertLock.waitForBlockedQueries(1);

    const deletion = author.request('DELETE', `/posts/${post.id}`);
    await insertLock.waitForBlockedQueries(2);
    await Promise.all([insertLock.release(), insertion, deletion]);

    expect(await api.readRows('comments')).toEqual([]);
});

test('a scan that arrives while its block is being inserted is refused', async () => {
    const { author: blocker, friend: scanner } = await createFriends(api);
    const token = await getInviteToken(blocker);
    const insertLock = await lockTable(api.database, 'blocks', 'share');
    const block = blocker.request('POST', '/block', { userId: scanner.id });
    await insertLock.waitForBlockedQueries(1);

    const scan = scanner.send('POST', '/follow', { token });
    await insertLock.waitForBlockedQueries(2);
    await Promise.all([insertLock.release(), block]);

    expectError(await scan, 'invite_invalid');
});

test('account deletion also locks a friend whose friendship began while it waited', async () => {
    const [requester, recipient] = [await createMember(api), await createMember(api)];
    await createFollow(requester, recipient);
    const acceptanceLock = await lockTable(api.database, 'friendships', 'share');
    const deletionLock = await lockTable(api.database, 'likes', 'share');
    const acceptance = recipient.request('POST', `/requests/${requester.id}/accept`);
    await acceptanceLock.waitForBlockedQueries(1);
    const deletion = requester.request('DELETE', '/me');
    await acceptanceLock.waitForBlockedQueries(2);
    await Promise.all([acceptanceLock.release(), acceptance]);
    await deletionLock.waitForBlockedQueries(1);

    const publication = createPost(recipient);
    await deletionLock.waitForBlockedQueries(2);
    await Promise.all([deletionLock.release(), deletion]);

    expect((await publication).allowedViewerIds).toEqual([recipient.id]);
});
