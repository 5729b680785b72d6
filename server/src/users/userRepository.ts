import type { QueryContext } from '../db/database';
import { matchAny } from '../db/expressions';
import type { UserRow } from '../db/tables';

export interface UserRepository {
    find(filter: { id: string } | { inviteToken: string }): Promise<UserRow | undefined>;
    /** Returns the user who has `user.email`, and inserts `user` if there is none. */
    findOrInsert(user: Pick<UserRow, 'id' | 'email' | 'createdAt'>): Promise<UserRow>;
    /** Locks the rows in id order until the transaction ends. Omits deleted users. */
    listForUpdate(ids: string[]): Promise<UserRow[]>;
    update(id: string, changes: Partial<Omit<UserRow, 'id'>>): Promise<void>;
}

export function createUserRepository({ db }: QueryContext): UserRepository {
    return {
        find: (filter) =>
            db
                .selectFrom('users')
                .selectAll()
                .where(({ and }) => and(filter))
                .executeTakeFirst(),
        findOrInsert: (user) =>
            db
                .insertInto('users')
                .values({ ...user, deleted: false })
                // DO NOTHING would return no row.
                .onConflict((conflict) =>
                    conflict
                        .column('email')
                        .where('email', 'is not', null)
                        .doUpdateSet({ email: user.email }),
                )
                .returningAll()
                .executeTakeFirstOrThrow(),
        listForUpdate: (ids) =>
            db
                .selectFrom('users')
                .selectAll()
                .where('id', '=', matchAny(ids))
                .where('deleted', 'is', false)
                .orderBy('id')
                // FOR UPDATE conflicts with foreign-key checks: two friends publishing would deadlock.
                .forNoKeyUpdate()
                .execute(),
        async update(id, changes) {
            await db.updateTable('users').set(changes).where('id', '=', id).execute();
        },
    };
}
