import { describe, expect, test } from 'vitest';
import { setUpApi } from '../support/apiHarness';
import { createComment, readAllPages } from '../support/apiQueries';
import { createFriends, createPost, type Member } from '../support/factories';

const api = await setUpApi();

/** Gives `author` three items: a new friend, a like and a comment. */
async function createActivity() {
    const { author, friend } = await createFriends(api);
    const post = await createPost(author);
    await friend.request('PUT', `/posts/${post.id}/like`);
    await createComment(friend, post.id, 'Lovely');
    return { author, friend, post };
}

async function listItems(member: Member) {
    return (await member.request('GET', '/activity')).items;
}

async function listUnreadTypes(member: Member) {
    return (await listItems(member)).filter((item) => item.isUnread).map((item) => item.type);
}

describe('GET /activity', () => {
    test('lists comments, likes and new friends, newest first', async () => {
        const { author, friend, post } = await createActivity();
        const user = { id: friend.id, displayName: 'Ben', avatarKey: null };
        const postFields = { postId: post.id, thumbnailKey: post.media[0].key };

        expect(await listItems(author)).toMatchObject([
            { type: 'comment', user, ...postFields, text: 'Lovely' },
            { type: 'like', user, ...postFields, text: null },
            { type: 'friend', user, postId: null, thumbnailKey: null, text: null },
        ]);
    });

    test("omits the member's own reactions and those on other members' posts", async () => {
        const { author, friend } = await createFriends(api);
        const post = await createPost(author);

        await author.request('PUT', `/posts/${post.id}/like`);
        await createComment(author, post.id);

        expect(await listItems(author)).toMatchObject([{ type: 'friend' }]);
        expect(await listItems(friend)).toMatchObject([{ type: 'friend' }]);
    });

    test('drops the items of a deleted post', async () => {
        const { author, post } = await createActivity();

        await author.request('DELETE', `/posts/${post.id}`);

        expect(await listItems(author)).toMatchObject([{ type: 'friend' }]);
    });

    test('drops the items of a former friend', async () => {
        const { author, friend } = await createActivity();

        await friend.request('DELETE', `/friends/${author.id}`);

        expect(await listItems(author)).toEqual([]);
    });

    test('continues across item types on the next page', async () => {
        const { author, friend, post } = await createActivity();
        for (let index = 0; index < 19; index++) await createComment(friend, post.id);

        const [, secondPage] = await readAllPages(author, '/activity');

        expect(secondPage.items).toMatchObject([{ type: 'like' }, { type: 'friend' }]);
    });
});

describe('POST /activity/read', () => {
    test('marks the items up to readUntil', async () => {
        const { author } = await createActivity();
        const [, like] = await listItems(author);

        await author.request('POST', '/activity/read', { readUntil: like.createdAt });

        expect(await listUnreadTypes(author)).toEqual(['comment']);
    });

    test('does not make items unread again', async () => {
        const { author } = await createActivity();
        const [comment, like] = await listItems(author);
        await author.request('POST', '/activity/read', { readUntil: comment.createdAt });

        await author.request('POST', '/activity/read', { readUntil: like.createdAt });

        expect(await listUnreadTypes(author)).toEqual([]);
    });

    test('does not mark items that arrive later', async () => {
        const { author, friend, post } = await createActivity();
        await author.request('POST', '/activity/read', { readUntil: '2999-01-01T00:00:00Z' });

        await createComment(friend, post.id);

        expect(await listUnreadTypes(author)).toEqual(['comment']);
    });
});
