import { randomUUID } from 'node:crypto';
import type { LikeList } from '@pinfolk/contract';
import type { AppDependencies } from '../dependencies';
import { assertCanViewPost, lockVisiblePost } from '../posts/postAccess';

export async function getLikeList(
    { repositories }: AppDependencies,
    viewerId: string,
    postId: string,
): Promise<LikeList> {
    await assertCanViewPost(repositories, viewerId, postId);
    return { users: await repositories.likes.listUsers(viewerId, postId) };
}

export function likePost(
    { repositories, clock }: AppDependencies,
    userId: string,
    postId: string,
): Promise<void> {
    return repositories.runTransaction(async (transaction) => {
        const post = await lockVisiblePost(transaction, userId, postId);
        await transaction.likes.insert({
            id: randomUUID(),
            postId,
            postAuthorId: post.authorId,
            userId,
            createdAt: clock.now().toISOString(),
        });
    });
}
