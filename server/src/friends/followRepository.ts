import type { FollowRequest, SentRequest } from '@pinfolk/contract';
import { sql } from 'kysely';
import { compileQuery, queryBuilder, type Bind } from '../db/compileQuery';
import type { QueryContext } from '../db/database';
import { matchAny, userSummaryJson } from '../db/expressions';
import type { FollowRow } from '../db/tables';

type RequestFilter =
    Pick<FollowRow, 'followerId' | 'followeeId'> | Pick<FollowRow, 'followerId' | 'requestId'>;

/** Deleting a follow cascades to the friendship and its group memberships. */
export interface FollowRepository {
    find(filter: RequestFilter): Promise<FollowRow | undefined>;
    /** Incoming follows that are not returned, newest first. */
    listRequests(viewerId: string): Promise<FollowRequest[]>;
    /** Outgoing follows that are not returned, newest first. */
    listSentRequests(followerId: string): Promise<SentRequest[]>;
    /** Does nothing if the follow exists. */
    insert(follow: FollowRow): Promise<void>;
    deleteBetween(userIds: [string, string]): Promise<void>;
    deleteByUser(userId: string): Promise<void>;
}

const isNotReturned = sql<boolean>`not exists (
    select from friendships
    where user_id = follows.followee_id and friend_id = follows.follower_id)`;

const selectRequests = compileQuery((bind: Bind<{ viewerId: string }>) =>
    queryBuilder
        .selectFrom('follows')
        .innerJoin('users', 'users.id', 'follows.followerId')
        .select([userSummaryJson.as('user'), 'follows.createdAt'])
        .where('followeeId', '=', bind('viewerId'))
        .where(isNotReturned)
        .orderBy('follows.createdAt', 'desc'),
);

export function createFollowRepository({ db, queryAsViewer }: QueryContext): FollowRepository {
    return {
        find: (filter) =>
            db
                .selectFrom('follows')
                .selectAll()
                .where(({ and }) => and(filter))
                .executeTakeFirst(),
        listRequests: (viewerId) => queryAsViewer(viewerId, selectRequests({ viewerId })),
        listSentRequests: (followerId) =>
            db
                .selectFrom('follows')
                .select(['requestId as id', 'createdAt'])
                .where('followerId', '=', followerId)
                .where(isNotReturned)
                .orderBy('createdAt', 'desc')
                .execute(),
        async insert(follow) {
            await db
                .insertInto('follows')
                .values(follow)
                .onConflict((conflict) => conflict.doNothing())
                .execute();
        },
        async deleteBetween(userIds) {
            await db
                .deleteFrom('follows')
                .where('followerId', '=', matchAny(userIds))
                .where('followeeId', '=', matchAny(userIds))
                .execute();
        },
        async deleteByUser(userId) {
            await db
                .deleteFrom('follows')
                .where(({ or }) => or({ followerId: userId, followeeId: userId }))
                .execute();
        },
    };
}
