import type { UserSummary } from '@pinfolk/contract';
import type { ReactElement } from 'react';
import { useBlockUserMutation } from '@/api/blocks';
import { useUnfollowMutation } from '@/api/friends';
import { ListRow } from '@/components/ui/ListRow';
import { useServices } from '@/contexts/ServicesContext';
import { buildBlockConfirmation } from '@/hooks/useConfirmBlock';

interface FriendRemovalRowsProps {
    friend: UserSummary;
    /** Called once the server has ended the friendship. */
    onRemoved(): void;
}

export function FriendRemovalRows({ friend, onRemoved }: FriendRemovalRowsProps): ReactElement {
    const { dialogs } = useServices().device;
    const unfollow = useUnfollowMutation();
    const blockUser = useBlockUserMutation();

    async function confirmUnfollow(): Promise<void> {
        const isConfirmed = await dialogs.confirm({
            title: `Unfollow ${friend.displayName}?`,
            message:
                "You'll stop seeing each other's posts and leave each other's groups. To be friends again, one of you needs the other's code.",
            confirmLabel: 'Unfollow',
            isDestructive: true,
        });
        if (isConfirmed) unfollow.mutate(friend, { onSuccess: onRemoved });
    }

    async function confirmBlock(): Promise<void> {
        const isConfirmed = await dialogs.confirm(buildBlockConfirmation(friend));
        if (isConfirmed) blockUser.mutate(friend, { onSuccess: onRemoved });
    }

    return (
        <>
            <ListRow
                title="Unfollow"
                icon="person-remove-outline"
                isDestructive
                isLoading={unfollow.isPending}
                onPress={confirmUnfollow}
            />
            <ListRow
                title="Block"
                icon="ban-outline"
                isDestructive
                isLoading={blockUser.isPending}
                onPress={confirmBlock}
            />
        </>
    );
}
