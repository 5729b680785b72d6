import type { ExportRepository } from '../../server/src/export/exportRepository';
import type { MediaRepository } from '../../server/src/media/mediaRepository';
import type { MemoryStore } from './memoryStore';
import { sortNewestFirst } from './ordering';
import { canViewMedia } from './policies';

export function createMemoryMediaRepository(store: MemoryStore): MediaRepository {
    const { media } = store;
    return {
        isVisible: async (viewerId, key) =>
            media.has((row) => row.key === key && canViewMedia(store, viewerId, row)),
        async insert(row) {
            media.insert(row);
        },
        async markUnattachedDeleted(maxCreatedAt) {
            media.update((row) => row.state === 'unattached' && row.createdAt <= maxCreatedAt, {
                state: 'deleted',
            });
        },
        listDeletedKeys: async (maxCreatedAt, limit) =>
            media
                .filter((row) => row.state === 'deleted' && row.createdAt <= maxCreatedAt)
                .slice(0, limit)
                .map((row) => row.key),
        async delete(key) {
            media.delete({ key });
        },
    };
}

export function createMemoryExportRepository({ comments }: MemoryStore): ExportRepository {
    return {
        listComments: async (writerId) =>
            sortNewestFirst(comments.filter({ userId: writerId })).map(
                ({ id, postId, text, createdAt }) => ({ id, postId, text, createdAt }),
            ),
    };
}
