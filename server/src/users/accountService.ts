import type { Timestamp } from '../db/tables';
import type { AppDependencies } from '../dependencies';
import { erasePosts } from '../posts/postService';
import type { RepositorySet } from '../repositories';
import { lockUsers } from './userLocks';

async function eraseAccount(
    transaction: RepositorySet,
    userId: string,
    friendIds: string[],
    now: Timestamp,
): Promise<void> {
    await transaction.follows.deleteByUser(userId);
    await transaction.postViewers.recomputeAllowedViewers({
        authorIds: friendIds,
        viewerIds: [userId],
    });
    await transaction.postViewers.deleteByAuthor(userId);
    await erasePosts(transaction, userId, await transaction.posts.listIdsByAuthor(userId), now);
    await transaction.groups.delete({ ownerId: userId });
    await transaction.blocks.deleteByUser(userId);
    await transaction.likes.delete({ userId });
    await transaction.comments.deleteByWriter(userId);
    await transaction.attachments.markDeleted({ ownerId: userId });
    await transaction.sessions.deleteByUser(userId);
    await transaction.users.update(userId, {
        email: null,
        displayName: null,
        avatarKey: null,
        inviteToken: null,
        inviteTokenIssuedAt: null,
        activityReadUntil: null,
        deleted: true,
    });
}

export async function deleteAccount(
    { repositories, clock }: AppDependencies,
    userId: string,
): Promise<void> {
    // The friends' posts change too, so their rows are locked. Locks are taken in id order, which
    // needs the ids first; if a friendship began in between, the transaction starts again.
    let isDeleted = false;
    while (!isDeleted) {
        isDeleted = await repositories.runTransaction(async (transaction) => {
            const lockedFriendIds = await transaction.friendships.listFriendIds(userId);
            await lockUsers(transaction, userId, lockedFriendIds);
            const friendIds = await transaction.friendships.listFriendIds(userId);
            if (friendIds.some((friendId) => !lockedFriendIds.includes(friendId))) return false;

            await eraseAccount(transaction, userId, friendIds, clock.now().toISOString());
            return true;
        });
    }
}
