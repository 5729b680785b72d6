import type { UserSummary } from '@pinfolk/contract';
import { useBlockUserMutation } from '@/api/blocks';
import { useServices } from '@/contexts/ServicesContext';
import type { ConfirmOptions } from '@/device/system';

export function buildBlockConfirmation({ displayName }: UserSummary): ConfirmOptions {
    return {
        title: `Block ${displayName}?`,
        message:
            "You won't see each other's posts, and they can't follow you again. They aren't told.",
        confirmLabel: 'Block',
        isDestructive: true,
    };
}

/** Returns a function that asks, starts the block if confirmed, and resolves with the answer. */
export function useConfirmBlock(): (user: UserSummary) => Promise<boolean> {
    const { dialogs } = useServices().device;
    const blockUser = useBlockUserMutation();

    return async (user) => {
        const isConfirmed = await dialogs.confirm(buildBlockConfirmation(user));
        if (isConfirmed) blockUser.mutate(user);
        return isConfirmed;
    };
}
