import { randomUUID } from 'node:crypto';
import { MAX_FRIEND_COUNT, type Friend, type FriendProfile } from '@pinfolk/contract';
import type { FollowRow } from '../db/tables';
import type { AppDependencies } from '../dependencies';
import { ApiError, NotFoundError } from '../errors';
import type { RepositorySet } from '../repositories';
import { lockUsers } from '../users/userLocks';

/** Independent of the database's collation. */
const nameCollator = new Intl.Collator('en');

async function recomputeBothSides(
    { postViewers }: RepositorySet,
    userId: string,
    otherUserId: string,
): Promise<void> {
    await postViewers.recomputeAllowedViewers({ authorIds: [userId], viewerIds: [otherUserId] });
    await postViewers.recomputeAllowedViewers({ authorIds: [otherUserId], viewerIds: [userId] });
}

/** Inserts `follow`, which returns an existing follow, and the friendship. Needs both user locks. */
export async function createFriendship(
    transaction: RepositorySet,
    follow: FollowRow,
): Promise<void> {
    const { followerId, followeeId, createdAt: since } = follow;
    for (const userId of [followerId, followeeId]) {
        if ((await transaction.friendships.countByUser(userId)) >= MAX_FRIEND_COUNT) {
            throw new ApiError(
                'friend_limit_reached',
                `one of the two members has ${MAX_FRIEND_COUNT} friends`,
            );
        }
    }

    await transaction.follows.insert(follow);
    const id = randomUUID();
    await transaction.friendships.insert([
        { id, userId: followerId, friendId: followeeId, since },
        { id, userId: followeeId, friendId: followerId, since },
    ]);
    await recomputeBothSides(transaction, followerId, followeeId);
}

/** Deletes both follows, so that nobody regains access without new consent. Needs both user locks. */
export async function disconnectUsers(
    transaction: RepositorySet,
    userId: string,
    otherUserId: string,
): Promise<void> {
    await transaction.follows.deleteBetween([userId, otherUserId]);
    await recomputeBothSides(transaction, userId, otherUserId);
}

/** Does nothing if the two are not friends. */
export function unfollowFriend(
    { repositories }: AppDependencies,
    userId: string,
    friendId: string,
): Promise<void> {
    return repositories.runTransaction(async (transaction) => {
        await lockUsers(transaction, userId, [friendId]);
        if (await transaction.friendships.areFriends(userId, friendId)) {
            await disconnectUsers(transaction, userId, friendId);
        }
    });
}

export async function listFriends(
    { repositories }: AppDependencies,
    viewerId: string,
): Promise<Friend[]> {
    const friends = await repositories.friendships.listFriends(viewerId);
    return friends.toSorted(
        (left, right) =>
            nameCollator.compare(left.displayName, right.displayName) ||
            nameCollator.compare(left.id, right.id),
    );
}

export async function getFriend(
    { repositories }: AppDependencies,
    viewerId: string,
    friendId: string,
): Promise<Friend> {
    const friend = await repositories.friendships.findFriend(viewerId, friendId);
    if (!friend) throw new NotFoundError('friend');
    return friend;
}

export async function getFriendProfile(
    dependencies: AppDependencies,
    viewerId: string,
    friendId: string,
): Promise<FriendProfile> {
    const friend = await getFriend(dependencies, viewerId, friendId);
    const postCounts = await dependencies.repositories.visiblePosts.countByAuthor(
        viewerId,
        friendId,
    );
    return { ...friend, ...postCounts };
}
