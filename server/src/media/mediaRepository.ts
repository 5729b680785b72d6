import { compileQuery, queryBuilder, type Bind } from '../db/compileQuery';
import type { QueryContext } from '../db/database';
import type { MediaRow, Timestamp } from '../db/tables';

export interface MediaRepository {
    isVisible(viewerId: string, key: string): Promise<boolean>;
    insert(media: MediaRow): Promise<void>;
    /** Skips rows that a transaction has locked in order to attach them. */
    markUnattachedDeleted(maxCreatedAt: Timestamp): Promise<void>;
    listDeletedKeys(maxCreatedAt: Timestamp, limit: number): Promise<string[]>;
    delete(key: string): Promise<void>;
}

const selectKey = compileQuery((bind: Bind<{ key: string }>) =>
    queryBuilder.selectFrom('media').select('key').where('key', '=', bind('key')),
);

export function createMediaRepository({ db, queryAsViewer }: QueryContext): MediaRepository {
    const keyQuery = db.selectFrom('media').select('key');
    return {
        async isVisible(viewerId, key) {
            const rows = await queryAsViewer(viewerId, selectKey({ key }));
            return rows.length > 0;
        },
        async insert(media) {
            await db.insertInto('media').values(media).execute();
        },
        async markUnattachedDeleted(maxCreatedAt) {
            const expiredKeys = keyQuery
                .where('state', '=', 'unattached')
                .where('createdAt', '<=', maxCreatedAt)
                .forUpdate()
                .skipLocked();
            await db
                .updateTable('media')
                .set({ state: 'deleted' })
                .where('key', 'in', expiredKeys)
                .execute();
        },
        async listDeletedKeys(maxCreatedAt, limit) {
            const rows = await keyQuery
                .where('state', '=', 'deleted')
                .where('createdAt', '<=', maxCreatedAt)
                .limit(limit)
                .execute();
            return rows.map((row) => row.key);
        },
        async delete(key) {
            await db.deleteFrom('media').where('key', '=', key).execute();
        },
    };
}
