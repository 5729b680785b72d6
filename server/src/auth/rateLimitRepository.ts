import { sql } from 'kysely';
import type { QueryContext } from '../db/database';
import type { RateLimitRow, Timestamp } from '../db/tables';

/** Fixed-window counters that all API processes share. */
export interface RateLimitRepository {
    /** Opens a window that lasts until `expiresAt`, unless one is open at `now`. */
    incrementCount(keyHash: string, now: Timestamp, expiresAt: Timestamp): Promise<RateLimitRow>;
    decrementCount(keyHash: string): Promise<void>;
    deleteExpired(now: Timestamp): Promise<void>;
}

export function createRateLimitRepository({ db }: QueryContext): RateLimitRepository {
    return {
        incrementCount(keyHash, now, expiresAt) {
            const isOpen = sql`rate_limits.expires_at > ${now}`;
            return db
                .insertInto('rateLimits')
                .values({ keyHash, requestCount: 1, expiresAt })
                .onConflict((conflict) =>
                    conflict.column('keyHash').doUpdateSet({
                        requestCount: sql`case when ${isOpen}
                            then rate_limits.request_count + 1 else 1 end`,
                        expiresAt: sql`case when ${isOpen}
                            then rate_limits.expires_at else excluded.expires_at end`,
                    }),
                )
                .returningAll()
                .executeTakeFirstOrThrow();
        },
        async decrementCount(keyHash) {
            await db
                .updateTable('rateLimits')
                .set({ requestCount: sql`request_count - 1` })
                .where('keyHash', '=', keyHash)
                .execute();
        },
        async deleteExpired(now) {
            await db.deleteFrom('rateLimits').where('expiresAt', '<=', now).execute();
        },
    };
}
