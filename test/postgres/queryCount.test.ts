import pg from 'pg';
import { expect, test, vi } from 'vitest';
import { setUpPostgresApi } from '../support/apiHarness';
import { createComment, createFriendOf } from '../support/apiQueries';
import { createMember, createPost } from '../support/factories';

const api = await setUpPostgresApi();

// One statement for the session, and one for the page.
test.each([0, 20])('a feed page of %i posts takes two statements', async (postCount) => {
    const viewer = await createMember(api);
    for (let index = 0; index < postCount; index++) {
        const author = await createFriendOf(api, viewer);
        const post = await createPost(author);
        await author.request('PUT', `/posts/${post.id}/like`);
        await createComment(author, post.id);
    }
    const query = vi.spyOn(pg.Client.prototype, 'query');

    const { posts } = await viewer.request('GET', '/feed');

    expect(posts).toHaveLength(postCount);
    expect(query).toHaveBeenCalledTimes(2);
});
