import type { QueryContext } from '../db/database';
import { matchAny } from '../db/expressions';
import type { MediaRow } from '../db/tables';

type MediaFilter = { key: string } | { postId: string } | { ownerId: string };

/** The state changes of uploaded media: unattached, attached to a post or profile, deleted. */
export interface AttachmentRepository {
    /** Locks the rows until the transaction ends, so that the purge cannot claim them. */
    listUnattachedForUpdate(ownerId: string, keys: string[]): Promise<MediaRow[]>;
    /** `postId` is null for an avatar. */
    markAttached(keys: string[], postId: string | null): Promise<void>;
    markDeleted(filter: MediaFilter): Promise<void>;
}

export function createAttachmentRepository({ db }: QueryContext): AttachmentRepository {
    return {
        listUnattachedForUpdate: (ownerId, keys) =>
            db
                .selectFrom('media')
                .selectAll()
                .where('key', '=', matchAny(keys))
                .where('ownerId', '=', ownerId)
                .where('state', '=', 'unattached')
                .forUpdate()
                .execute(),
        async markAttached(keys, postId) {
            await db
                .updateTable('media')
                .set({ state: 'attached', postId })
                .where('key', '=', matchAny(keys))
                .execute();
        },
        async markDeleted(filter) {
            await db
                .updateTable('media')
                .set({ state: 'deleted' })
                .where(({ and }) => and(filter))
                .where('state', '<>', 'deleted')
                .execute();
        },
    };
}
