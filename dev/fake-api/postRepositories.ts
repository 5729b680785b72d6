import type { AttachmentRepository } from '../../server/src/attachments/attachmentRepository';
import type { PostRow, PostViewerRow } from '../../server/src/db/tables';
import type { PostRepository } from '../../server/src/posts/postRepository';
import type {
    PostViewerRepository,
    RecomputeScope,
} from '../../server/src/posts/postViewerRepository';
import type { ReportRepository } from '../../server/src/reports/reportRepository';
import type { MemoryStore } from './memoryStore';

export function createMemoryPostRepository({ posts, postGroups }: MemoryStore): PostRepository {
    return {
        findById: async (id) => posts.find({ id }),
        listIdsByAuthor: async (authorId) => posts.filter({ authorId }).map((post) => post.id),
        insert: async (post) => posts.insertIfAbsent({ id: post.id }, post),
        update: async (ids, changes) => posts.update((post) => ids.includes(post.id), changes),
        async setGroups(authorId, postIds, groupIds) {
            for (const postId of postIds) {
                postGroups.delete({ postId });
                postGroups.insert(...groupIds.map((groupId) => ({ postId, groupId, authorId })));
            }
        },
    };
}

function listAudienceIds(store: MemoryStore, post: PostRow): string[] {
    if (post.audience === 'all') {
        return store.friendships.filter({ userId: post.authorId }).map((row) => row.friendId);
    }
    return store.postGroups
        .filter({ postId: post.id })
        .flatMap(({ groupId }) => store.groupMembers.filter({ groupId }))
        .map((row) => row.memberId);
}

function listAllowedViewers(store: MemoryStore, post: PostRow): PostViewerRow[] {
    const { id: postId, authorId, createdAt: postCreatedAt } = post;
    const viewerIds = new Set([authorId, ...listAudienceIds(store, post)]);
    return [...viewerIds].map((viewerId) => ({ viewerId, postCreatedAt, postId, authorId }));
}

function isInScope(row: PostViewerRow, { authorIds, postIds, viewerIds }: RecomputeScope): boolean {
    return (
        authorIds.includes(row.authorId) &&
        (!postIds || postIds.includes(row.postId)) &&
        (!viewerIds || viewerIds.includes(row.viewerId))
    );
}

export function createMemoryPostViewerRepository(store: MemoryStore): PostViewerRepository {
    const { posts, postViewers } = store;
    return {
        listViewerIds: async (postId) =>
            postViewers
                .filter({ postId })
                .map((row) => row.viewerId)
                .sort(),
        hasViewer: async (postId, viewerId) => postViewers.has({ postId, viewerId }),
        async deleteByAuthor(authorId) {
            postViewers.delete({ authorId });
        },
        async recomputeAllowedViewers(scope) {
            const expectedRows = scope.authorIds
                .flatMap((authorId) => posts.filter({ authorId, state: 'published' }))
                .flatMap((post) => listAllowedViewers(store, post))
                .filter((row) => isInScope(row, scope));
            postViewers.delete((row) => isInScope(row, scope));
            postViewers.insert(...expectedRows);
        },
    };
}

export function createMemoryAttachmentRepository({ media }: MemoryStore): AttachmentRepository {
    return {
        listUnattachedForUpdate: async (ownerId, keys) =>
            keys.flatMap((key) => media.filter({ key, ownerId, state: 'unattached' })),
        markAttached: async (keys, postId) =>
            media.update((row) => keys.includes(row.key), { state: 'attached', postId }),
        markDeleted: async (filter) => media.update(filter, { state: 'deleted' }),
    };
}

export function createMemoryReportRepository({ reports }: MemoryStore): ReportRepository {
    return {
        async insert(report) {
            reports.insertIfAbsent(
                { postId: report.postId, reporterId: report.reporterId },
                report,
            );
        },
    };
}
