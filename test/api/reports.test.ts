import { expect, test } from 'vitest';
import { setUpApi } from '../support/apiHarness';
import { expectError } from '../support/assertions';
import { createFriends, createMember, createPost } from '../support/factories';

const api = await setUpApi();

test('reporting a post twice writes one record', async () => {
    const { author, friend } = await createFriends(api);
    const { id: postId } = await createPost(author);

    await friend.request('POST', '/reports', { postId, reason: 'spam' });
    await friend.request('POST', '/reports', { postId, reason: 'abuse' });

    expect(await api.readRows('reports')).toMatchObject([
        { postId, reporterId: friend.id, reason: 'spam' },
    ]);
});

test('a stranger cannot report a post', async () => {
    const { id: postId } = await createPost(await createMember(api));
    const stranger = await createMember(api);

    expectError(await stranger.send('POST', '/reports', { postId, reason: 'spam' }), 'not_found');
});

test('the author cannot report the post', async () => {
    const author = await createMember(api);
    const { id: postId } = await createPost(author);

    expectError(
        await author.send('POST', '/reports', { postId, reason: 'spam' }),
        'request_invalid',
        'postId',
    );
});
