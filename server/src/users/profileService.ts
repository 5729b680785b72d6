import type { Profile, UpdateProfileBody } from '@pinfolk/contract';
import { replaceAvatar } from '../attachments/attachmentService';
import type { AppDependencies } from '../dependencies';
import { NotFoundError } from '../errors';
import { lockUsers } from './userLocks';

export async function getProfile(
    { repositories }: AppDependencies,
    userId: string,
): Promise<Profile> {
    const [user, postCounts, friendCount] = await Promise.all([
        repositories.users.find({ id: userId }),
        repositories.visiblePosts.countByAuthor(userId, userId),
        repositories.friendships.countByUser(userId),
    ]);
    if (!user?.email || !user.displayName) throw new NotFoundError('profile');
    const { id, email, displayName, avatarKey } = user;
    return { id, email, displayName, avatarKey, ...postCounts, friendCount };
}

/** Creates the profile or changes it. Omitted fields keep their values. */
export async function saveProfile(
    dependencies: AppDependencies,
    userId: string,
    changes: UpdateProfileBody,
): Promise<Profile> {
    await dependencies.repositories.runTransaction(async (transaction) => {
        const { caller } = await lockUsers(transaction, userId);
        const { displayName = caller.displayName, avatarKey = caller.avatarKey } = changes;
        await replaceAvatar(transaction, caller, avatarKey);
        await transaction.users.update(userId, { displayName, avatarKey });
    });
    return getProfile(dependencies, userId);
}
