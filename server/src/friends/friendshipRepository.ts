import type { Friend } from '@pinfolk/contract';
import { compileQuery, queryBuilder, type Bind } from '../db/compileQuery';
import type { QueryContext } from '../db/database';
import type { FriendshipRow } from '../db/tables';

export interface FriendshipRepository {
    findFriend(viewerId: string, friendId: string): Promise<Friend | undefined>;
    listFriends(viewerId: string): Promise<Friend[]>;
    listFriendIds(userId: string): Promise<string[]>;
    countByUser(userId: string): Promise<number>;
    areFriends(userId: string, friendId: string): Promise<boolean>;
    insert(friendships: FriendshipRow[]): Promise<void>;
}

const friendQuery = queryBuilder
    .selectFrom('friendships')
    .innerJoin('users', 'users.id', 'friendships.friendId')
    .select(['users.id', 'displayName', 'avatarKey', 'since'])
    .$narrowType<{ displayName: string }>();

const selectFriends = compileQuery((bind: Bind<{ viewerId: string }>) =>
    friendQuery.where('userId', '=', bind('viewerId')),
);

const selectFriend = compileQuery((bind: Bind<{ viewerId: string; friendId: string }>) =>
    friendQuery.where('userId', '=', bind('viewerId')).where('friendId', '=', bind('friendId')),
);

export function createFriendshipRepository({
    db,
    queryAsViewer,
}: QueryContext): FriendshipRepository {
    async function countRows(filter: { userId: string; friendId?: string }): Promise<number> {
        const { rowCount } = await db
            .selectFrom('friendships')
            .select(({ fn }) => fn.countAll<number>().as('rowCount'))
            .where(({ and }) => and(filter))
            .executeTakeFirstOrThrow();
        return rowCount;
    }

    return {
        async findFriend(viewerId, friendId) {
            const [friend] = await queryAsViewer(viewerId, selectFriend({ viewerId, friendId }));
            return friend;
        },
        listFriends: (viewerId) => queryAsViewer(viewerId, selectFriends({ viewerId })),
        async listFriendIds(userId) {
            const rows = await db
                .selectFrom('friendships')
                .select('friendId')
                .where('userId', '=', userId)
                .execute();
            return rows.map((row) => row.friendId);
        },
        countByUser: (userId) => countRows({ userId }),
        areFriends: async (userId, friendId) => (await countRows({ userId, friendId })) > 0,
        async insert(friendships) {
            await db.insertInto('friendships').values(friendships).execute();
        },
    };
}
