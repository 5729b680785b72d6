// Mirrors the row-level security policies in server/src/db/migrations.
import type { UserSummary } from '@pinfolk/contract';
import type { LikeRow, MediaRow } from '../../server/src/db/tables';
import type { MemoryStore } from './memoryStore';

function canViewUser(store: MemoryStore, viewerId: string, userId: string): boolean {
    return userId === viewerId || store.follows.has({ followerId: userId, followeeId: viewerId });
}

export function canViewPost(store: MemoryStore, viewerId: string, postId: string): boolean {
    return store.postViewers.has({ postId, viewerId });
}

export function canViewMedia(store: MemoryStore, viewerId: string, media: MediaRow): boolean {
    if (media.state === 'deleted') return false;
    if (media.ownerId === viewerId) return true;
    if (media.postId) return canViewPost(store, viewerId, media.postId);
    return (
        canViewUser(store, viewerId, media.ownerId) &&
        store.users.has({ id: media.ownerId, avatarKey: media.key })
    );
}

/** For likes and comments. */
export function canViewReaction(
    store: MemoryStore,
    viewerId: string,
    { userId, postId }: LikeRow,
): boolean {
    return (
        (userId === viewerId || store.friendships.has({ userId: viewerId, friendId: userId })) &&
        canViewPost(store, viewerId, postId) &&
        canViewPost(store, userId, postId)
    );
}

/** The columns of `users` that the viewer role may select. */
export function getUserSummary(store: MemoryStore, viewerId: string, userId: string): UserSummary {
    const user = store.users.find({ id: userId });
    if (!user?.displayName || !canViewUser(store, viewerId, userId)) {
        throw new Error(`userId (${userId}) is not visible to viewerId (${viewerId})`);
    }
    return { id: user.id, displayName: user.displayName, avatarKey: user.avatarKey };
}
