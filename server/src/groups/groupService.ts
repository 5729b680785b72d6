import { randomUUID } from 'node:crypto';
import {
    MAX_GROUP_COUNT,
    type CreateGroupBody,
    type Group,
    type UpdateGroupBody,
} from '@pinfolk/contract';
import type { AppDependencies } from '../dependencies';
import { ApiError, NotFoundError } from '../errors';
import type { RepositorySet } from '../repositories';
import { lockUsers } from '../users/userLocks';

export async function getGroup(
    { groups }: RepositorySet,
    ownerId: string,
    groupId: string,
): Promise<Group> {
    const [group] = await groups.list({ ownerId, id: groupId });
    if (!group) throw new NotFoundError('group');
    return group;
}

async function saveGroup(transaction: RepositorySet, { memberIds, ...row }: Group): Promise<Group> {
    const friendIds = new Set(await transaction.friendships.listFriendIds(row.ownerId));
    const invalidId = memberIds.find((memberId) => !friendIds.has(memberId));
    if (invalidId) {
        throw new ApiError('group_member_invalid', `memberIds: ${invalidId} is not a friend`);
    }

    const group = { ...row, memberIds: [...new Set(memberIds)].sort() };
    await transaction.groups.upsert(row);
    await transaction.groups.setMembers(group);
    return group;
}

function getSymmetricDifference(leftIds: string[], rightIds: string[]): string[] {
    const leftSet = new Set(leftIds);
    const rightSet = new Set(rightIds);
    return [...leftIds, ...rightIds].filter((id) => leftSet.has(id) !== rightSet.has(id));
}

export function createGroup(
    { repositories, clock }: AppDependencies,
    ownerId: string,
    { name, memberIds }: Required<CreateGroupBody>,
): Promise<Group> {
    return repositories.runTransaction(async (transaction) => {
        await lockUsers(transaction, ownerId);
        const groupIds = await transaction.groups.listIdsByOwner(ownerId);
        if (groupIds.length >= MAX_GROUP_COUNT) {
            throw new ApiError('group_limit_reached', `the caller has ${MAX_GROUP_COUNT} groups`);
        }
        const createdAt = clock.now().toISOString();
        return saveGroup(transaction, { id: randomUUID(), ownerId, name, memberIds, createdAt });
    });
}

/** `getChanges` receives the group as it is under the owner's lock. */
export function updateGroup(
    { repositories }: AppDependencies,
    ownerId: string,
    groupId: string,
    getChanges: (group: Group) => UpdateGroupBody,
): Promise<Group> {
    return repositories.runTransaction(async (transaction) => {
        await lockUsers(transaction, ownerId);
        const previousGroup = await getGroup(transaction, ownerId, groupId);
        const changes = getChanges(previousGroup);
        const group = await saveGroup(transaction, { ...previousGroup, ...changes });
        await transaction.postViewers.recomputeAllowedViewers({
            authorIds: [ownerId],
            viewerIds: getSymmetricDifference(previousGroup.memberIds, group.memberIds),
        });
        return group;
    });
}

export function deleteGroup(
    { repositories }: AppDependencies,
    ownerId: string,
    groupId: string,
): Promise<void> {
    return repositories.runTransaction(async (transaction) => {
        await lockUsers(transaction, ownerId);
        const { memberIds } = await getGroup(transaction, ownerId, groupId);
        await transaction.groups.delete({ ownerId, id: groupId });
        await transaction.postViewers.recomputeAllowedViewers({
            authorIds: [ownerId],
            viewerIds: memberIds,
        });
    });
}
