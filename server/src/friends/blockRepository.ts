import type { BlockedUser } from '@pinfolk/contract';
import type { QueryContext } from '../db/database';
import { matchAny } from '../db/expressions';
import type { BlockRow } from '../db/tables';

export interface BlockRepository {
    /** Blocks in either direction. */
    listBetween(userIds: [string, string]): Promise<BlockRow[]>;
    /** Newest first. */
    listBlockedUsers(blockerId: string): Promise<BlockedUser[]>;
    insert(block: BlockRow): Promise<void>;
    delete(filter: Pick<BlockRow, 'blockerId' | 'blockedId'>): Promise<void>;
    deleteByUser(userId: string): Promise<void>;
}

export function createBlockRepository({ db }: QueryContext): BlockRepository {
    return {
        listBetween: (userIds) =>
            db
                .selectFrom('blocks')
                .selectAll()
                .where('blockerId', '=', matchAny(userIds))
                .where('blockedId', '=', matchAny(userIds))
                .execute(),
        listBlockedUsers: (blockerId) =>
            db
                .selectFrom('blocks')
                .select(['blockedId as id', 'displayName'])
                .where('blockerId', '=', blockerId)
                .orderBy('createdAt', 'desc')
                .execute(),
        async insert(block) {
            await db.insertInto('blocks').values(block).execute();
        },
        async delete(filter) {
            await db
                .deleteFrom('blocks')
                .where(({ and }) => and(filter))
                .execute();
        },
        async deleteByUser(userId) {
            await db
                .deleteFrom('blocks')
                .where(({ or }) => or({ blockerId: userId, blockedId: userId }))
                .execute();
        },
    };
}
