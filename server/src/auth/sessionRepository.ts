import DataLoader from 'dataloader';
import { sql } from 'kysely';
import { compileQuery, queryBuilder, type Bind } from '../db/compileQuery';
import type { QueryContext } from '../db/database';
import { matchAny } from '../db/expressions';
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

const selectSessions = compileQuery((bind: Bind<{ tokenHashes: string[] }>) =>
    queryBuilder
        .selectFrom('sessions')
        .innerJoin('users', 'users.id', 'sessions.userId')
        .select(['tokenHash', 'userId', 'expiresAt'])
        .select(sql<boolean>`display_name is not null`.as('hasProfile'))
        .where('tokenHash', '=', matchAny(bind('tokenHashes')))
        .where('deleted', 'is', false),
);

export function createSessionRepository({ db }: QueryContext): SessionRepository {
    async function findSessions(tokenHashes: readonly string[]): Promise<(Session | undefined)[]> {
        const { rows } = await db.executeQuery(selectSessions({ tokenHashes: [...tokenHashes] }));
        return tokenHashes.map((tokenHash) => rows.find((row) => row.tokenHash === tokenHash));
    }

    // Requests that arrive in one turn of the event loop share a query. Nothing is cached.
    const loader = new DataLoader(findSessions, { cache: false, batchScheduleFn: setImmediate });

    return {
        findByTokenHash: (tokenHash) => loader.load(tokenHash),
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
