// An independent statement of the specification's visibility rules. It shares no code with the server.

interface ModelGroup {
    id: string;
    ownerId: string;
    memberIds: string[];
}

export interface ModelPost {
    id: string;
    authorId: string;
    mediaKey: string;
    audience: 'all' | ModelGroup[];
    isDeleted: boolean;
    /** Newest first, as are `commenterIds`. */
    likerIds: string[];
    commenterIds: string[];
}

export class VisibilityModel {
    private readonly follows = new Set<string>();
    private readonly blocks = new Set<string>();
    /** Newest first. */
    readonly posts: ModelPost[] = [];
    groups: ModelGroup[] = [];

    areFriends(firstId: string, secondId: string) {
        return this.follows.has(firstId + secondId) && this.follows.has(secondId + firstId);
    }

    canViewPost(viewerId: string, post: ModelPost) {
        if (post.isDeleted) return false;
        if (post.authorId === viewerId) return true;
        if (!this.areFriends(viewerId, post.authorId)) return false;
        return (
            post.audience === 'all' ||
            post.audience.some((group) => group.memberIds.includes(viewerId))
        );
    }

    filterVisibleWriters(viewerId: string, post: ModelPost, writerIds: string[]) {
        return writerIds.filter(
            (writerId) =>
                this.canViewPost(viewerId, post) &&
                this.canViewPost(writerId, post) &&
                (writerId === viewerId || this.areFriends(viewerId, writerId)),
        );
    }

    addFollow(followerId: string, followeeId: string) {
        if (this.blocks.has(followerId + followeeId) || this.blocks.has(followeeId + followerId))
            return;
        this.follows.add(followerId + followeeId);
    }

    removeFriendship(userId: string, friendId: string) {
        if (this.areFriends(userId, friendId)) this.disconnectUsers(userId, friendId);
    }

    addBlock(blockerId: string, blockedId: string) {
        if (!this.follows.has(blockedId + blockerId)) return;
        this.blocks.add(blockerId + blockedId);
        this.disconnectUsers(blockerId, blockedId);
    }

    removeBlock(blockerId: string, blockedId: string) {
        this.blocks.delete(blockerId + blockedId);
    }

    private disconnectUsers(...userIds: string[]) {
        for (const [userId, otherId] of [userIds, userIds.toReversed()]) {
            this.follows.delete(userId + otherId);
            for (const group of this.groups.filter(({ ownerId }) => ownerId === userId)) {
                group.memberIds = group.memberIds.filter((memberId) => memberId !== otherId);
            }
        }
    }
}
