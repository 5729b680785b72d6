import type { BlockedUser } from '@pinfolk/contract';
import type { ReactElement } from 'react';
import { useBlocksQuery, useUnblockUserMutation } from '@/api/blocks';
import { Avatar } from '@/components/ui/Avatar';
import { ButtonRow } from '@/components/ui/ButtonRow';
import { EmptyState } from '@/components/ui/EmptyState';
import { FallbackScreen } from '@/components/ui/FallbackScreen';
import { ScrollScreen } from '@/components/ui/ScrollScreen';
import { SectionNote } from '@/components/ui/SectionNote';
import { SectionTitle } from '@/components/ui/SectionTitle';
import { useServices } from '@/contexts/ServicesContext';
import { formatPeopleCount } from '@/lib/format';
import { navigateBack } from '@/services/navigation';

function BlockedUserRow({ user }: { user: BlockedUser }): ReactElement {
    const { dialogs } = useServices().device;
    const unblockUser = useUnblockUserMutation();

    async function confirmUnblock(): Promise<void> {
        const isConfirmed = await dialogs.confirm({
            title: `Unblock ${user.displayName}?`,
            message:
                "They can send you a request again. You won't be friends until you both follow.",
            confirmLabel: 'Unblock',
        });
        if (isConfirmed) unblockUser.mutate(user.id);
    }

    return (
        <ButtonRow
            title={user.displayName}
            leading={<Avatar user={{ ...user, avatarKey: null }} />}
            button={{
                label: 'Unblock',
                accessibilityLabel: `Unblock ${user.displayName}`,
                onPress: confirmUnblock,
            }}
        />
    );
}

export default function BlockedPeopleScreen(): ReactElement {
    const blocksQuery = useBlocksQuery();
    const users = blocksQuery.data;
    if (!users) return <FallbackScreen title="Blocked people" query={blocksQuery} />;

    return (
        <ScrollScreen title="Blocked people">
            {users.length === 0 ? (
                <EmptyState
                    icon="ban-outline"
                    title="Nobody is blocked"
                    message="You can block someone in Friends or in Requests."
                    action={{ label: 'Go back', onPress: navigateBack }}
                />
            ) : (
                <>
                    <SectionTitle title={formatPeopleCount(users.length)} />
                    <SectionNote>{"They can't see your posts or follow you."}</SectionNote>
                    {users.map((user) => (
                        <BlockedUserRow key={user.id} user={user} />
                    ))}
                </>
            )}
        </ScrollScreen>
    );
}
