import type { Post } from '@pinfolk/contract';
import { NotFoundError } from '../errors';
import type { RepositorySet } from '../repositories';
import { lockUsers } from '../users/userLocks';
import type { VisiblePost } from './visiblePostRepository';

export async function assertCanViewPost(
    { postViewers }: RepositorySet,
    viewerId: string,
    postId: string,
): Promise<void> {
    if (!(await postViewers.hasViewer(postId, viewerId))) throw new NotFoundError('post');
}

/** Keeps the post visible to `viewerId` until the transaction ends, or throws a NotFoundError. */
export async function lockVisiblePost(
    transaction: RepositorySet,
    viewerId: string,
    postId: string,
): Promise<{ authorId: string }> {
    const post = await transaction.posts.findById(postId);
    if (!post) throw new NotFoundError('post');
    await lockUsers(transaction, viewerId, [post.authorId]);
    await assertCanViewPost(transaction, viewerId, postId);
    return post;
}

/** Only the author learns a post's audience. */
export function redactAudience(post: VisiblePost, viewerId: string): Post {
    return post.authorId === viewerId
        ? post
        : { ...post, audience: undefined, groupIds: undefined };
}
