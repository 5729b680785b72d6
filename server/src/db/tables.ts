import type { ActivityItem, Audience, MediaItem, Place, ReportReason } from '@pinfolk/contract';
import type { ColumnType, GeneratedAlways } from 'kysely';

/** In the format of `Date.prototype.toISOString`, so that string order is chronological order. */
export type Timestamp = string;

export interface UserRow {
    id: string;
    /** null after account deletion. */
    email: string | null;
    /** null until the profile is created, and after account deletion. */
    displayName: string | null;
    avatarKey: string | null;
    inviteToken: string | null;
    inviteTokenIssuedAt: Timestamp | null;
    activityReadUntil: Timestamp | null;
    createdAt: Timestamp;
    deleted: boolean;
}

export interface SessionRow {
    tokenHash: string;
    userId: string;
    expiresAt: Timestamp;
}

export interface SignInCodeRow {
    emailHash: string;
    codeHash: string;
    attemptCount: number;
    expiresAt: Timestamp;
}

export interface RateLimitRow {
    keyHash: string;
    requestCount: number;
    expiresAt: Timestamp;
}

export interface FollowRow {
    followerId: string;
    followeeId: string;
    /** Random, so that the follower can cancel the request without learning `followeeId`. */
    requestId: string;
    createdAt: Timestamp;
}

/** A friendship has two rows, one from each side. */
export interface FriendshipRow {
    id: string;
    userId: string;
    friendId: string;
    since: Timestamp;
}

export interface BlockRow {
    blockerId: string;
    blockedId: string;
    /** The blocked member's name when the block was created. */
    displayName: string;
    createdAt: Timestamp;
}

export interface GroupRow {
    id: string;
    ownerId: string;
    name: string;
    createdAt: Timestamp;
}

export interface GroupMemberRow {
    groupId: string;
    ownerId: string;
    memberId: string;
}

/** A deleted post stays as an empty tombstone, so that a late retry cannot publish it again. */
export interface PostRow {
    id: string;
    authorId: string;
    caption: string;
    /** Immutable, and copied from `media` at publication so that a page needs no join. */
    media: MediaItem[];
    place: Place | null;
    audience: Audience;
    state: 'published' | 'deleted';
    createdAt: Timestamp;
    updatedAt: Timestamp;
}

interface PostTable extends Omit<PostRow, 'media'> {
    media: ColumnType<MediaItem[], string, string>;
    lat: GeneratedAlways<number | null>;
    lon: GeneratedAlways<number | null>;
    cityKey: GeneratedAlways<string | null>;
    thumbnailKey: GeneratedAlways<string | null>;
    /** A Pin as JSON text. */
    pin: GeneratedAlways<string | null>;
}

export interface PostGroupRow {
    postId: string;
    groupId: string;
    authorId: string;
}

export interface PostViewerRow {
    viewerId: string;
    postCreatedAt: Timestamp;
    postId: string;
    authorId: string;
}

export interface MediaRow extends Omit<MediaItem, 'posterKey' | 'order'> {
    ownerId: string;
    state: 'unattached' | 'attached' | 'deleted';
    /** Set for a post's items and posters; null for an avatar and for unattached media. */
    postId: string | null;
    createdAt: Timestamp;
}

export interface LikeRow {
    id: string;
    postId: string;
    postAuthorId: string;
    userId: string;
    createdAt: Timestamp;
}

export interface CommentRow extends LikeRow {
    text: string;
}

export interface ReportRow {
    id: string;
    postId: string;
    reporterId: string;
    reason: ReportReason;
    createdAt: Timestamp;
}

interface ActivityView extends Pick<ActivityItem, 'id' | 'type' | 'postId' | 'text' | 'createdAt'> {
    recipientId: string;
    userId: string;
}

/** Tables and columns are snake_case in SQL. */
export interface Tables {
    users: UserRow;
    sessions: SessionRow;
    signInCodes: SignInCodeRow;
    rateLimits: RateLimitRow;
    follows: FollowRow;
    friendships: FriendshipRow;
    blocks: BlockRow;
    groups: GroupRow;
    groupMembers: GroupMemberRow;
    posts: PostTable;
    postGroups: PostGroupRow;
    postViewers: PostViewerRow;
    media: MediaRow;
    likes: LikeRow;
    comments: CommentRow;
    reports: ReportRow;
    activity: ActivityView;
}
