import { randomUUID } from 'node:crypto';
import { describe, expect, test } from 'vitest';
import { setUpApi } from '../support/apiHarness';
import { createComment, createFriendOf, readAllPages } from '../support/apiQueries';
import { expectError } from '../support/assertions';
import {
    createFriends,
    createFriendship,
    createMember,
    createPost,
    type Member,
} from '../support/factories';

const api = await setUpApi();

async function createCommentedPost() {
    const { author, friend: writer } = await createFriends(api);
    const { id: postId } = await createPost(author);
    const comment = await createComment(writer, postId, 'Lovely');
    return { author, writer, postId, comment, path: `/posts/${postId}/comments` };
}

async function readComments(viewer: Member, postId: string) {
    const { commentCount } = await viewer.request('GET', `/posts/${postId}`);
    const { comments } = await viewer.request('GET', `/posts/${postId}/comments`);
    return { commentCount, comments };
}

const NO_COMMENTS = { commentCount: 0, comments: [] };

describe('writing a comment', () => {
    test("shows it to the post's author", async () => {
        const { author, writer, postId } = await createCommentedPost();

        expect(await readComments(author, postId)).toMatchObject({
            commentCount: 1,
            comments: [{ postId, text: 'Lovely', author: { id: writer.id, displayName: 'Ben' } }],
        });
    });

    test('returns the existing comment on a retry', async () => {
        const { writer, postId, comment, path } = await createCommentedPost();

        const retriedComment = await writer.request('POST', path, {
            id: comment.id,
            text: 'Lovely',
        });

        expect(retriedComment).toEqual(comment);
        expect(await readComments(writer, postId)).toEqual({
            commentCount: 1,
            comments: [comment],
        });
    });

    test("answers 404 to the id of another member's comment", async () => {
        const { author, comment, path } = await createCommentedPost();

        expectError(await author.send('POST', path, { id: comment.id, text: 'Mine' }), 'not_found');
    });

    test.each([
        ['blank text', ' \n '],
        ['501 characters', 'a'.repeat(501)],
    ])('rejects %s', async (_description, text) => {
        const { writer, path } = await createCommentedPost();

        expectError(
            await writer.send('POST', path, { id: randomUUID(), text }),
            'request_invalid',
            'text',
        );
    });
});

describe('reading comments', () => {
    test('returns pages of 20, newest first', async () => {
        const { writer, postId, comment, path } = await createCommentedPost();
        const newerComments = [];
        for (let index = 0; index < 20; index++)
            newerComments.unshift(await createComment(writer, postId));

        const pages = await readAllPages(writer, path);

        expect(pages.map((page) => page.comments)).toEqual([newerComments, [comment]]);
    });

    test("reveals nothing of a stranger's comment", async () => {
        const { author, postId } = await createCommentedPost();
        const viewer = await createFriendOf(api, author);

        expect(await readComments(viewer, postId)).toEqual(NO_COMMENTS);
    });

    test("hides a friend's comment once that friend cannot see the post", async () => {
        const { author, writer, postId } = await createCommentedPost();
        const viewer = await createFriendOf(api, author);
        await createFriendship(viewer, writer);

        await author.request('DELETE', `/friends/${writer.id}`);

        expect(await readComments(viewer, postId)).toEqual(NO_COMMENTS);
    });
});

describe('deleting a comment', () => {
    test.each(['writer', 'author'])('is allowed for the %s', async (role) => {
        const fixture = await createCommentedPost();

        await fixture[role].request('DELETE', `/comments/${fixture.comment.id}`);

        expect(await readComments(fixture.author, fixture.postId)).toEqual(NO_COMMENTS);
    });

    test('is allowed for a writer who can no longer see the post', async () => {
        const { author, writer, postId, comment } = await createCommentedPost();
        await author.request('DELETE', `/friends/${writer.id}`);

        await writer.request('DELETE', `/comments/${comment.id}`);

        await createFriendship(author, writer);
        expect(await readComments(author, postId)).toEqual(NO_COMMENTS);
    });

    test('answers 404 to another member who can see it', async () => {
        const { author, writer, comment } = await createCommentedPost();
        const viewer = await createFriendOf(api, author);
        await createFriendship(viewer, writer);

        expectError(await viewer.send('DELETE', `/comments/${comment.id}`), 'not_found');
    });
});

test("a stranger can neither write nor read a post's comments", async () => {
    const { path } = await createCommentedPost();
    const stranger = await createMember(api);

    expectError(
        await stranger.send('POST', path, { id: randomUUID(), text: 'Hello' }),
        'not_found',
    );
    expectError(await stranger.send('GET', path), 'not_found');
});
