import type { AppDependencies } from '../dependencies';
import { NotFoundError } from '../errors';
import { lockUsers } from '../users/userLocks';
import { disconnectUsers } from './friendshipService';

/** Only a friend or requester can be blocked; otherwise the block list would reveal any name. */
export function blockUser(
    { repositories, clock }: AppDependencies,
    blockerId: string,
    blockedId: string,
): Promise<void> {
    return repositories.runTransaction(async (transaction) => {
        const [blockedUser] = (await lockUsers(transaction, blockerId, [blockedId])).otherUsers;
        const blocks = await transaction.blocks.listBetween([blockerId, blockedId]);
        if (blocks.some((block) => block.blockerId === blockerId)) return;

        const follow = await transaction.follows.find({
            followerId: blockedId,
            followeeId: blockerId,
        });
        if (!follow || !blockedUser?.displayName) throw new NotFoundError('friend or requester');

        await transaction.blocks.insert({
            blockerId,
            blockedId,
            displayName: blockedUser.displayName,
            createdAt: clock.now().toISOString(),
        });
        await disconnectUsers(transaction, blockerId, blockedId);
    });
}
