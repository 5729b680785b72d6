import type { UserSummary } from '@pinfolk/contract';
import { compileQuery, queryBuilder, type Bind } from '../db/compileQuery';
import type { QueryContext } from '../db/database';
import { matchAny } from '../db/expressions';
import type { LikeRow } from '../db/tables';

export interface LikeRepository {
    /** Newest like first. */
    listUsers(viewerId: string, postId: string): Promise<UserSummary[]>;
    /** Does nothing if the user already likes the post. */
    insert(like: LikeRow): Promise<void>;
    delete(filter: { userId: string; postId: string } | { userId: string }): Promise<void>;
    deleteByPosts(postIds: string[]): Promise<void>;
}

const selectUsers = compileQuery((bind: Bind<{ postId: string }>) =>
    queryBuilder
        .selectFrom('likes')
        .innerJoin('users', 'users.id', 'likes.userId')
        .select(['users.id', 'displayName', 'avatarKey'])
        .$narrowType<{ displayName: string }>()
        .where('postId', '=', bind('postId'))
        .orderBy('likes.createdAt', 'desc'),
);

export function createLikeRepository({ db, queryAsViewer }: QueryContext): LikeRepository {
    return {
        listUsers: (viewerId, postId) => queryAsViewer(viewerId, selectUsers({ postId })),
        async insert(like) {
            await db
                .insertInto('likes')
                .values(like)
                .onConflict((conflict) => conflict.doNothing())
                .execute();
        },
        async delete(filter) {
            await db
                .deleteFrom('likes')
                .where(({ and }) => and(filter))
                .execute();
        },
        async deleteByPosts(postIds) {
            await db.deleteFrom('likes').where('postId', '=', matchAny(postIds)).execute();
        },
    };
}
