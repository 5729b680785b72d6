import { randomUUID } from 'node:crypto';
import type { FollowResponse } from '@pinfolk/contract';
import type { AppDependencies } from '../dependencies';
import { ApiError, NotFoundError } from '../errors';
import type { RepositorySet } from '../repositories';
import { lockUsers } from '../users/userLocks';
import { createFriendship } from './friendshipService';
import { getValidInvite, isWellFormedInviteToken } from './inviteService';

/** Also the answer to a block, which must be indistinguishable from an expired token. */
function createInvalidInviteError(): ApiError {
    return new ApiError('invite_invalid', 'token is unknown or expired');
}

/** Idempotent. Needs both user locks. */
async function createFollow(
    transaction: RepositorySet,
    followerId: string,
    followeeId: string,
    now: Date,
): Promise<FollowResponse> {
    if (await transaction.friendships.areFriends(followerId, followeeId))
        return { status: 'friends' };

    const follow = {
        followerId,
        followeeId,
        requestId: randomUUID(),
        createdAt: now.toISOString(),
    };
    if (await transaction.follows.find({ followerId: followeeId, followeeId: followerId })) {
        await createFriendship(transaction, follow);
        return { status: 'friends' };
    }
    await transaction.follows.insert(follow);
    return { status: 'requested' };
}

/** Leaves a follow that has been returned in the meantime. Needs both user locks. */
async function deleteRequest(
    transaction: RepositorySet,
    followerId: string,
    followeeId: string,
): Promise<void> {
    if (await transaction.follows.find({ followerId: followeeId, followeeId: followerId })) return;
    await transaction.follows.deleteBetween([followerId, followeeId]);
}

export async function followInviter(
    dependencies: AppDependencies,
    userId: string,
    inviteToken: string,
): Promise<FollowResponse> {
    const { repositories, clock } = dependencies;
    if (!isWellFormedInviteToken(inviteToken)) throw createInvalidInviteError();
    const inviterId = (await repositories.users.find({ inviteToken }))?.id;
    if (!inviterId) throw createInvalidInviteError();
    if (inviterId === userId) throw new ApiError('invite_own', 'token belongs to the caller');

    return repositories.runTransaction(async (transaction) => {
        const [inviter] = (await lockUsers(transaction, userId, [inviterId])).otherUsers;
        const invite = inviter && getValidInvite(dependencies, inviter);
        const blocks = await transaction.blocks.listBetween([userId, inviterId]);
        if (invite?.token !== inviteToken || blocks.length > 0) throw createInvalidInviteError();
        return createFollow(transaction, userId, inviterId, clock.now());
    });
}

export function acceptRequest(
    { repositories, clock }: AppDependencies,
    userId: string,
    requesterId: string,
): Promise<void> {
    return repositories.runTransaction(async (transaction) => {
        await lockUsers(transaction, userId, [requesterId]);
        const follow = await transaction.follows.find({
            followerId: requesterId,
            followeeId: userId,
        });
        if (!follow) throw new NotFoundError('request');
        await createFollow(transaction, userId, requesterId, clock.now());
    });
}

export function ignoreRequest(
    { repositories }: AppDependencies,
    userId: string,
    requesterId: string,
): Promise<void> {
    return repositories.runTransaction(async (transaction) => {
        await lockUsers(transaction, userId, [requesterId]);
        await deleteRequest(transaction, requesterId, userId);
    });
}

export function cancelSentRequest(
    { repositories }: AppDependencies,
    userId: string,
    requestId: string,
): Promise<void> {
    return repositories.runTransaction(async (transaction) => {
        const follow = await transaction.follows.find({ followerId: userId, requestId });
        if (!follow) return;
        await lockUsers(transaction, userId, [follow.followeeId]);
        await deleteRequest(transaction, userId, follow.followeeId);
    });
}
