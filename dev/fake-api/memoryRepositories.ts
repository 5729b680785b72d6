import type { Repositories, RepositorySet } from '../../server/src/repositories';
import {
    createMemoryRateLimitRepository,
    createMemorySessionRepository,
    createMemorySignInCodeRepository,
    createMemoryUserRepository,
} from './accountRepositories';
import { createMemoryPinRepository, createMemoryVisiblePostRepository } from './feedRepositories';
import {
    createMemoryBlockRepository,
    createMemoryFollowRepository,
    createMemoryFriendshipRepository,
    createMemoryGroupRepository,
} from './friendRepositories';
import { createMemoryExportRepository, createMemoryMediaRepository } from './mediaRepositories';
import type { MemoryStore } from './memoryStore';
import {
    createMemoryAttachmentRepository,
    createMemoryPostRepository,
    createMemoryPostViewerRepository,
    createMemoryReportRepository,
} from './postRepositories';
import {
    createMemoryActivityRepository,
    createMemoryCommentRepository,
    createMemoryLikeRepository,
} from './reactionRepositories';

export function createMemoryRepositories(store: MemoryStore): Repositories {
    const repositorySet: RepositorySet = {
        activity: createMemoryActivityRepository(store),
        attachments: createMemoryAttachmentRepository(store),
        blocks: createMemoryBlockRepository(store),
        comments: createMemoryCommentRepository(store),
        export: createMemoryExportRepository(store),
        follows: createMemoryFollowRepository(store),
        friendships: createMemoryFriendshipRepository(store),
        groups: createMemoryGroupRepository(store),
        health: { checkConnection: () => Promise.resolve() },
        likes: createMemoryLikeRepository(store),
        media: createMemoryMediaRepository(store),
        pins: createMemoryPinRepository(store),
        posts: createMemoryPostRepository(store),
        postViewers: createMemoryPostViewerRepository(store),
        rateLimits: createMemoryRateLimitRepository(store),
        reports: createMemoryReportRepository(store),
        sessions: createMemorySessionRepository(store),
        signInCodes: createMemorySignInCodeRepository(store),
        users: createMemoryUserRepository(store),
        visiblePosts: createMemoryVisiblePostRepository(store),
    };

    // Transactions run one at a time, in place of row locks. There is no rollback: services
    // validate before their first write.
    let previousTransaction: Promise<unknown> = Promise.resolve();
    return {
        ...repositorySet,
        runTransaction(callback) {
            const transaction = previousTransaction.then(() => callback(repositorySet));
            previousTransaction = Promise.allSettled([transaction]);
            return transaction;
        },
    };
}
