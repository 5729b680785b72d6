import type { ReactElement } from 'react';
import { useStore } from 'zustand';
import { useServices } from '@/contexts/ServicesContext';
import { InviteSheet } from './InviteSheet';

/** Presents an opened invite link, over whichever screen is showing. */
export function PendingInvite(): ReactElement | null {
    const { inviteStore } = useServices();
    const token = useStore(inviteStore, (state) => state.pendingToken);
    if (token === null) return null;

    return (
        <InviteSheet
            key={token}
            token={token}
            onClose={() => inviteStore.setState({ pendingToken: null })}
        />
    );
}
