import * as Linking from 'expo-linking';
import { parseInviteToken } from '@/lib/inviteLink';
import type { InviteStore } from '@/stores/inviteStore';

/** Stores the token of the launch link and of each later one. Returns the function that stops it. */
export function startInviteLinkListener(inviteStore: InviteStore): () => void {
    function handleUrl(url: string | null): void {
        const pendingToken = parseInviteToken(url ?? '');
        if (pendingToken !== null) inviteStore.setState({ pendingToken });
    }

    handleUrl(Linking.getLinkingURL());
    const subscription = Linking.addEventListener('url', ({ url }) => handleUrl(url));
    return () => subscription.remove();
}
