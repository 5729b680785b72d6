import type { Comment, CommentPage, CreateCommentBody } from '@pinfolk/contract';
import type { AppDependencies } from '../dependencies';
import { NotFoundError } from '../errors';
import { buildPage, type Cursor } from '../http/pagination';
import { assertCanViewPost, lockVisiblePost } from '../posts/postAccess';

export async function getCommentPage(
    { repositories }: AppDependencies,
    viewerId: string,
    postId: string,
    cursor: Cursor,
): Promise<CommentPage> {
    await assertCanViewPost(repositories, viewerId, postId);
    const rows = await repositories.comments.listByPost(viewerId, postId, cursor);
    const { items, nextCursor } = buildPage(rows);
    return { comments: items, nextCursor };
}

/** Idempotent: a repeat with the same `id` returns the existing comment. */
export async function createComment(
    { repositories, clock }: AppDependencies,
    userId: string,
    postId: string,
    { id, text }: CreateCommentBody,
): Promise<Comment> {
    await repositories.runTransaction(async (transaction) => {
        const { authorId: postAuthorId } = await lockVisiblePost(transaction, userId, postId);
        const createdAt = clock.now().toISOString();
        await transaction.comments.insert({ id, postId, postAuthorId, userId, text, createdAt });
    });

    const comment = await repositories.comments.findById(userId, id);
    if (comment?.author.id !== userId || comment.postId !== postId)
        throw new NotFoundError('comment');
    return comment;
}

/** Also deletes a hidden comment, which would reappear if its writer regained access. */
export async function deleteComment(
    { repositories }: AppDependencies,
    userId: string,
    commentId: string,
): Promise<void> {
    const isDeleted = await repositories.comments.deleteAsWriterOrAuthor(userId, commentId);
    if (!isDeleted) throw new NotFoundError('comment');
}
