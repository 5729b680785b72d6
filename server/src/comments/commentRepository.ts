import type { Comment } from '@pinfolk/contract';
import { sql } from 'kysely';
import { compileQuery, queryBuilder, type Bind } from '../db/compileQuery';
import type { QueryContext } from '../db/database';
import { isBeforeCursor, matchAny, userSummaryJson } from '../db/expressions';
import type { CommentRow } from '../db/tables';
import { PAGE_ROW_LIMIT, type Cursor } from '../http/pagination';

export interface CommentRepository {
    findById(viewerId: string, id: string): Promise<Comment | undefined>;
    /** Up to PAGE_ROW_LIMIT comments that precede `cursor`, newest first. */
    listByPost(viewerId: string, postId: string, cursor: Cursor): Promise<Comment[]>;
    /** Does nothing if `comment.id` is taken. */
    insert(comment: CommentRow): Promise<void>;
    /** Returns false unless the comment exists and `userId` is its writer or its post's author. */
    deleteAsWriterOrAuthor(userId: string, id: string): Promise<boolean>;
    deleteByWriter(userId: string): Promise<void>;
    deleteByPosts(postIds: string[]): Promise<void>;
}

const commentQuery = queryBuilder
    .selectFrom('comments')
    .innerJoin('users', 'users.id', 'comments.userId')
    .select(['comments.id', 'postId', 'text', 'comments.createdAt'])
    .select(userSummaryJson.as('author'));

const selectComment = compileQuery((bind: Bind<{ id: string }>) =>
    commentQuery.where('comments.id', '=', bind('id')),
);

const selectPage = compileQuery((bind: Bind<Cursor & { postId: string }>) =>
    commentQuery
        .where('postId', '=', bind('postId'))
        .where(isBeforeCursor('comments.createdAt', 'comments.id', bind))
        .orderBy('comments.createdAt', 'desc')
        .orderBy('comments.id', 'desc')
        .limit(sql.lit(PAGE_ROW_LIMIT)),
);

export function createCommentRepository({ db, queryAsViewer }: QueryContext): CommentRepository {
    return {
        async findById(viewerId, id) {
            const [comment] = await queryAsViewer(viewerId, selectComment({ id }));
            return comment;
        },
        listByPost: (viewerId, postId, cursor) =>
            queryAsViewer(viewerId, selectPage({ ...cursor, postId })),
        async insert(comment) {
            await db
                .insertInto('comments')
                .values(comment)
                .onConflict((conflict) => conflict.doNothing())
                .execute();
        },
        async deleteAsWriterOrAuthor(userId, id) {
            const { numDeletedRows } = await db
                .deleteFrom('comments')
                .where('id', '=', id)
                .where(({ or }) => or({ userId, postAuthorId: userId }))
                .executeTakeFirstOrThrow();
            return numDeletedRows === 1n;
        },
        async deleteByWriter(userId) {
            await db.deleteFrom('comments').where('userId', '=', userId).execute();
        },
        async deleteByPosts(postIds) {
            await db.deleteFrom('comments').where('postId', '=', matchAny(postIds)).execute();
        },
    };
}
