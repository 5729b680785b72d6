// For tests that need more rows than requests can create quickly, or an exact timestamp.
import { randomUUID } from 'node:crypto';
import type { Post } from '@pinfolk/contract';
import type { MediaRow } from '../../server/src/db/tables';
import { generateMediaKey } from '../../server/src/media/mediaObjects';
import type { TestApi } from './apiHarness';

/** Inserts `copyCount` posts that differ from `post` only in their ids, and returns those ids. */
export function insertPostCopies(api: TestApi, post: Post, copyCount: number) {
    const { authorId, caption, media, place, createdAt, updatedAt } = post;
    const fields = { authorId, caption, media, place, createdAt, updatedAt };
    const postIds = Array.from({ length: copyCount }, () => randomUUID());

    return api.dependencies.repositories.runTransaction(async ({ posts, postViewers }) => {
        for (const id of postIds)
            await posts.insert({ ...fields, id, audience: 'all', state: 'published' });
        await postViewers.recomputeAllowedViewers({ authorIds: [authorId], postIds });
        return postIds;
    });
}

/** Inserts the row of an unattached photo, without its objects. */
export async function insertPhotoRow(api: TestApi, ownerId: string) {
    const key = generateMediaKey('photo');
    await api.dependencies.repositories.media.insert({
        key,
        ownerId,
        state: 'unattached',
        type: 'photo',
        width: 64,
        height: 48,
        createdAt: api.clock.now().toISOString(),
    } as MediaRow);
    return { key };
}

export function insertFriends(api: TestApi, userId: string, friendCount: number) {
    const createdAt = api.clock.now().toISOString();

    return api.dependencies.repositories.runTransaction(async ({ users, follows, friendships }) => {
        for (let index = 0; index < friendCount; index++) {
            const id = randomUUID();
            await users.findOrInsert({ id, email: `${id}@example.com`, createdAt });
            await follows.insert({ followerId: id, followeeId: userId, requestId: id, createdAt });
            await follows.insert({ followerId: userId, followeeId: id, requestId: id, createdAt });
            await friendships.insert([
                { id, userId, friendId: id, since: createdAt },
                { id, userId: id, friendId: userId, since: createdAt },
            ]);
        }
    });
}
