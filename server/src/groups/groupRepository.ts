import type { Group } from '@pinfolk/contract';
import { sql } from 'kysely';
import type { QueryContext } from '../db/database';
import type { GroupRow } from '../db/tables';

/** One of the owner's groups, or all of them. */
type GroupFilter = { ownerId: string; id: string } | { ownerId: string };

export interface GroupRepository {
    /** Oldest first, with sorted `memberIds`. */
    list(filter: GroupFilter): Promise<Group[]>;
    listIdsByOwner(ownerId: string): Promise<string[]>;
    upsert(group: GroupRow): Promise<void>;
    setMembers(group: Pick<Group, 'id' | 'ownerId' | 'memberIds'>): Promise<void>;
    /** Cascades to the memberships and to the posts' `groupIds`. */
    delete(filter: GroupFilter): Promise<void>;
}

const memberIdArray = sql<string[]>`array(
    select member_id from group_members where group_id = groups.id order by member_id)`;

export function createGroupRepository({ db }: QueryContext): GroupRepository {
    return {
        list: (filter) =>
            db
                .selectFrom('groups')
                .select(['id', 'ownerId', 'name', 'createdAt', memberIdArray.as('memberIds')])
                .where(({ and }) => and(filter))
                .orderBy('createdAt')
                .execute(),
        async listIdsByOwner(ownerId) {
            const rows = await db
                .selectFrom('groups')
                .select('id')
                .where('ownerId', '=', ownerId)
                .execute();
            return rows.map((row) => row.id);
        },
        async upsert(group) {
            await db
                .insertInto('groups')
                .values(group)
                .onConflict((conflict) => conflict.column('id').doUpdateSet({ name: group.name }))
                .execute();
        },
        async setMembers({ id, ownerId, memberIds }) {
            await db.deleteFrom('groupMembers').where('groupId', '=', id).execute();
            await sql`
                insert into group_members (group_id, owner_id, member_id)
                select ${id}, ${ownerId}, unnest(${memberIds}::uuid[])`.execute(db);
        },
        async delete(filter) {
            await db
                .deleteFrom('groups')
                .where(({ and }) => and(filter))
                .execute();
        },
    };
}
