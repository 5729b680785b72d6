import type { Comment } from '@pinfolk/contract';
import type {
    ActivityEvent,
    ActivityRepository,
} from '../../server/src/activity/activityRepository';
import type { CommentRepository } from '../../server/src/comments/commentRepository';
import type { CommentRow } from '../../server/src/db/tables';
import type { LikeRepository } from '../../server/src/likes/likeRepository';
import type { MemoryStore } from './memoryStore';
import { selectPageRows, sortNewestFirst } from './ordering';
import { canViewReaction, getUserSummary } from './policies';

export function createMemoryLikeRepository(store: MemoryStore): LikeRepository {
    const { likes } = store;
    return {
        listUsers: async (viewerId, postId) =>
            sortNewestFirst(likes.filter({ postId }))
                .filter((like) => canViewReaction(store, viewerId, like))
                .map((like) => getUserSummary(store, viewerId, like.userId)),
        async insert(like) {
            likes.insertIfAbsent({ postId: like.postId, userId: like.userId }, like);
        },
        async delete(filter) {
            likes.delete(filter);
        },
        async deleteByPosts(postIds) {
            likes.delete((like) => postIds.includes(like.postId));
        },
    };
}

export function createMemoryCommentRepository(store: MemoryStore): CommentRepository {
    const { comments } = store;

    function listVisibleComments(viewerId: string, filter: Partial<CommentRow>): Comment[] {
        return comments
            .filter(filter)
            .filter((row) => canViewReaction(store, viewerId, row))
            .map((row) => ({ ...row, author: getUserSummary(store, viewerId, row.userId) }));
    }

    return {
        findById: async (viewerId, id) => listVisibleComments(viewerId, { id })[0],
        listByPost: async (viewerId, postId, cursor) =>
            selectPageRows(listVisibleComments(viewerId, { postId }), cursor),
        async insert(comment) {
            comments.insertIfAbsent({ id: comment.id }, comment);
        },
        async deleteAsWriterOrAuthor(userId, id) {
            const deletedRows = comments.delete(
                (row) => row.id === id && [row.userId, row.postAuthorId].includes(userId),
            );
            return deletedRows.length === 1;
        },
        async deleteByWriter(userId) {
            comments.delete({ userId });
        },
        async deleteByPosts(postIds) {
            comments.delete((comment) => postIds.includes(comment.postId));
        },
    };
}

function listReactionEvents(store: MemoryStore, viewerId: string): ActivityEvent[] {
    const filter = { postAuthorId: viewerId };
    const reactions = [
        ...store.likes.filter(filter).map((row) => ({ ...row, type: 'like' as const, text: null })),
        ...store.comments.filter(filter).map((row) => ({ ...row, type: 'comment' as const })),
    ];
    return reactions
        .filter((row) => row.userId !== viewerId && canViewReaction(store, viewerId, row))
        .map((row) => {
            const firstItem = store.posts.find({ id: row.postId })?.media[0];
            const thumbnailKey = firstItem?.posterKey ?? firstItem?.key ?? null;
            return { ...row, user: getUserSummary(store, viewerId, row.userId), thumbnailKey };
        });
}

function listFriendEvents(store: MemoryStore, viewerId: string): ActivityEvent[] {
    return store.friendships.filter({ userId: viewerId }).map(({ id, friendId, since }) => ({
        id,
        type: 'friend',
        user: getUserSummary(store, viewerId, friendId),
        postId: null,
        thumbnailKey: null,
        text: null,
        createdAt: since,
    }));
}

export function createMemoryActivityRepository(store: MemoryStore): ActivityRepository {
    return {
        listEvents: async (viewerId, cursor) =>
            selectPageRows(
                [...listReactionEvents(store, viewerId), ...listFriendEvents(store, viewerId)],
                cursor,
            ),
    };
}
