import { createActivityRepository, type ActivityRepository } from './activity/activityRepository';
import {
    createAttachmentRepository,
    type AttachmentRepository,
} from './attachments/attachmentRepository';
import { createRateLimitRepository, type RateLimitRepository } from './auth/rateLimitRepository';
import { createSessionRepository, type SessionRepository } from './auth/sessionRepository';
import { createSignInCodeRepository, type SignInCodeRepository } from './auth/signInCodeRepository';
import { createCommentRepository, type CommentRepository } from './comments/commentRepository';
import type { QueryContext } from './db/database';
import { createExportRepository, type ExportRepository } from './export/exportRepository';
import { createBlockRepository, type BlockRepository } from './friends/blockRepository';
import { createFollowRepository, type FollowRepository } from './friends/followRepository';
import {
    createFriendshipRepository,
    type FriendshipRepository,
} from './friends/friendshipRepository';
import { createGroupRepository, type GroupRepository } from './groups/groupRepository';
import { createHealthRepository, type HealthRepository } from './health/healthRepository';
import { createLikeRepository, type LikeRepository } from './likes/likeRepository';
import { createMediaRepository, type MediaRepository } from './media/mediaRepository';
import { createPinRepository, type PinRepository } from './posts/pinRepository';
import { createPostRepository, type PostRepository } from './posts/postRepository';
import {
    createPostViewerRepository,
    type PostViewerRepository,
} from './posts/postViewerRepository';
import {
    createVisiblePostRepository,
    type VisiblePostRepository,
} from './posts/visiblePostRepository';
import { createReportRepository, type ReportRepository } from './reports/reportRepository';
import { createUserRepository, type UserRepository } from './users/userRepository';

/** Methods that take a `viewerId` first read under row-level security, outside transactions. */
export interface RepositorySet {
    activity: ActivityRepository;
    attachments: AttachmentRepository;
    blocks: BlockRepository;
    comments: CommentRepository;
    export: ExportRepository;
    follows: FollowRepository;
    friendships: FriendshipRepository;
    groups: GroupRepository;
    health: HealthRepository;
    likes: LikeRepository;
    media: MediaRepository;
    pins: PinRepository;
    posts: PostRepository;
    postViewers: PostViewerRepository;
    rateLimits: RateLimitRepository;
    reports: ReportRepository;
    sessions: SessionRepository;
    signInCodes: SignInCodeRepository;
    users: UserRepository;
    visiblePosts: VisiblePostRepository;
}

export interface Repositories extends RepositorySet {
    runTransaction<Result>(
        callback: (transaction: RepositorySet) => Promise<Result>,
    ): Promise<Result>;
}

function createRepositorySet(context: QueryContext): RepositorySet {
    return {
        activity: createActivityRepository(context),
        attachments: createAttachmentRepository(context),
        blocks: createBlockRepository(context),
        comments: createCommentRepository(context),
        export: createExportRepository(context),
        follows: createFollowRepository(context),
        friendships: createFriendshipRepository(context),
        groups: createGroupRepository(context),
        health: createHealthRepository(context),
        likes: createLikeRepository(context),
        media: createMediaRepository(context),
        pins: createPinRepository(context),
        posts: createPostRepository(context),
        postViewers: createPostViewerRepository(context),
        rateLimits: createRateLimitRepository(context),
        reports: createReportRepository(context),
        sessions: createSessionRepository(context),
        signInCodes: createSignInCodeRepository(context),
        users: createUserRepository(context),
        visiblePosts: createVisiblePostRepository(context),
    };
}

/** Transactions that each waited for a second connection would exhaust the pool under load. */
function rejectViewerQuery(): never {
    throw new Error('queryAsViewer cannot run inside runTransaction');
}

export function createPostgresRepositories(context: QueryContext): Repositories {
    return {
        ...createRepositorySet(context),
        runTransaction: (callback) =>
            context.db
                .transaction()
                .execute((db) =>
                    callback(createRepositorySet({ db, queryAsViewer: rejectViewerQuery })),
                ),
    };
}
