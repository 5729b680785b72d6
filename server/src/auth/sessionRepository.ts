import { sql } from 'kysely';
import { compileQuery, queryBuilder, type Bind } from '../db/compileQuery';
import type { QueryContext } from '../db/database';
import type { SessionRow, Timestamp } from '../db/tables';

export interface Session extends SessionRow {
    hasProfile: boolean;
}

export interface SessionRepository {
    /** Finds no session of a deleted account. */
    findByTokenHash(tokenHash: string): Promise<Session | undefined>;
    insert(session: SessionRow): Promise<void>;
    setExpiry(tokenHash: string, expiresAt: Timestamp): Promise<void>;
    deleteByTokenHash(tokenHash: string): Promise<void>;
    deleteByUser(userId: string): Promise<void>;
    deleteExpired(now: Timestamp): Promise<void>;
}

const selectSession = compileQuery((bind: Bind<{ tokenHash: string }>) =>
    queryBuilder
        .selectFrom('sessions')
        .innerJoin('users', 'users.id', 'sessions.userId')
        .select(['tokenHash', 'userId', 'expiresAt'])
        .select(sql<boolean>`display_name is not null`.as('hasProfile'))
        .where('tokenHash', '=', bind('tokenHash'))
        .where('deleted', 'is', false),
);

export function createSessionRepository({ db }: QueryContext): SessionRepository {
    return {
        async findByTokenHash(tokenHash) {
            const { rows } = await db.executeQuery(selectSession({ tokenHash }));
            return rows[0];
        },
        async insert(session) {
            await db.insertInto('sessions').values(session).execute();
        },
        async setExpiry(tokenHash, expiresAt) {
            await db
                .updateTable('sessions')
                .set({ expiresAt })
                .where('tokenHash', '=', tokenHash)
                .execute();
        },
        async deleteByTokenHash(tokenHash) {
            await db.deleteFrom('sessions').where('tokenHash', '=', tokenHash).execute();
        },
        async deleteByUser(userId) {
            await db.deleteFrom('sessions').where('userId', '=', userId).execute();
        },
        async deleteExpired(now) {
            await db.deleteFrom('sessions').where('expiresAt', '<=', now).execute();
        },
    };
}
