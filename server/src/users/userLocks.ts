import type { UserRow } from '../db/tables';
import { ApiError } from '../errors';
import type { RepositorySet } from '../repositories';

/**
 * The first lock of every transaction that changes a profile, post, follow, group or block. It
 * serializes the changes that decide who sees an author's posts. Returns the current rows.
 */
export async function lockUsers(
    transaction: RepositorySet,
    callerId: string,
    otherUserIds: string[] = [],
): Promise<{ caller: UserRow; otherUsers: UserRow[] }> {
    const users = await transaction.users.listForUpdate([callerId, ...otherUserIds]);
    const caller = users.find((user) => user.id === callerId);
    if (!caller) throw new ApiError('session_invalid', 'the account is deleted');
    return { caller, otherUsers: users.filter((user) => user !== caller) };
}
