import type { Friend } from '@pinfolk/contract';
import type { FollowRow, FriendshipRow } from '../../server/src/db/tables';
import type { BlockRepository } from '../../server/src/friends/blockRepository';
import type { FollowRepository } from '../../server/src/friends/followRepository';
import type { FriendshipRepository } from '../../server/src/friends/friendshipRepository';
import type { GroupRepository } from '../../server/src/groups/groupRepository';
import type { MemoryStore } from './memoryStore';
import { sortNewestFirst } from './ordering';
import { getUserSummary } from './policies';

export function createMemoryFollowRepository(store: MemoryStore): FollowRepository {
    const { follows, friendships, groupMembers } = store;

    function listNotReturned(filter: Partial<FollowRow>): FollowRow[] {
        return sortNewestFirst(follows.filter(filter)).filter(
            (follow) =>
                !friendships.has({ userId: follow.followeeId, friendId: follow.followerId }),
        );
    }

    /** Mirrors the cascading foreign keys. `isMatch` is symmetric in its arguments. */
    function deletePairs(isMatch: (userIds: string[]) => boolean): void {
        follows.delete((row) => isMatch([row.followerId, row.followeeId]));
        friendships.delete((row) => isMatch([row.userId, row.friendId]));
        groupMembers.delete((row) => isMatch([row.ownerId, row.memberId]));
    }

    return {
        find: async (filter) => follows.find(filter),
        listRequests: async (viewerId) =>
            listNotReturned({ followeeId: viewerId }).map(({ followerId, createdAt }) => ({
                user: getUserSummary(store, viewerId, followerId),
                createdAt,
            })),
        listSentRequests: async (followerId) =>
            listNotReturned({ followerId }).map(({ requestId, createdAt }) => ({
                id: requestId,
                createdAt,
            })),
        async insert(follow) {
            const { followerId, followeeId } = follow;
            follows.insertIfAbsent({ followerId, followeeId }, follow);
        },
        deleteBetween: async (userIds) =>
            deletePairs((pair) => pair.every((id) => userIds.includes(id))),
        deleteByUser: async (userId) => deletePairs((pair) => pair.includes(userId)),
    };
}

export function createMemoryFriendshipRepository(store: MemoryStore): FriendshipRepository {
    const { friendships } = store;

    function toFriend({ userId, friendId, since }: FriendshipRow): Friend {
        return { ...getUserSummary(store, userId, friendId), since };
    }

    return {
        async findFriend(viewerId, friendId) {
            const friendship = friendships.find({ userId: viewerId, friendId });
            return friendship && toFriend(friendship);
        },
        listFriends: async (viewerId) => friendships.filter({ userId: viewerId }).map(toFriend),
        listFriendIds: async (userId) => friendships.filter({ userId }).map((row) => row.friendId),
        countByUser: async (userId) => friendships.filter({ userId }).length,
        areFriends: async (userId, friendId) => friendships.has({ userId, friendId }),
        insert: async (rows) => friendships.insert(...rows),
    };
}

export function createMemoryBlockRepository({ blocks }: MemoryStore): BlockRepository {
    return {
        listBetween: async (userIds) =>
            blocks.filter(
                (row) => userIds.includes(row.blockerId) && userIds.includes(row.blockedId),
            ),
        listBlockedUsers: async (blockerId) =>
            sortNewestFirst(blocks.filter({ blockerId })).map(({ blockedId, displayName }) => ({
                id: blockedId,
                displayName,
            })),
        insert: async (block) => blocks.insert(block),
        async delete(filter) {
            blocks.delete(filter);
        },
        async deleteByUser(userId) {
            blocks.delete((row) => row.blockerId === userId || row.blockedId === userId);
        },
    };
}

export function createMemoryGroupRepository({
    groups,
    groupMembers,
    postGroups,
}: MemoryStore): GroupRepository {
    return {
        list: async (filter) =>
            groups.filter(filter).map((group) => {
                const members = groupMembers.filter({ groupId: group.id });
                return { ...group, memberIds: members.map((row) => row.memberId).sort() };
            }),
        listIdsByOwner: async (ownerId) => groups.filter({ ownerId }).map((group) => group.id),
        upsert: async (group) => groups.upsert({ id: group.id }, group),
        async setMembers({ id: groupId, ownerId, memberIds }) {
            groupMembers.delete({ groupId });
            groupMembers.insert(...memberIds.map((memberId) => ({ groupId, ownerId, memberId })));
        },
        async delete(filter) {
            for (const { id: groupId } of groups.delete(filter)) {
                groupMembers.delete({ groupId });
                postGroups.delete({ groupId });
            }
        },
    };
}
