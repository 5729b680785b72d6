import * as Linking from 'expo-linking';
import { parseInviteToken } from '@/lib/inviteLink';
import type { InviteStore } from '@/stores/inviteStore';

/** Stores the token of the launch link and of each later one. Returns the function that stops it. */
export function startInviteLinkListener(inviteStore: InviteStore): () => void {
    function handleUrl(url: string | null): void {
        const pendingToken = parseInviteToken(url ?? '');
        if (pendingToken === null) return;
        inviteStore.setState({ pendingToken });
        // expo-linking keeps the last link for the life of the process, which can mount the app again.
        Linking.clearInitialURL();
    }

    handleUrl(Linking.getLinkingURL());
    const subscription = Linking.addEventListener('url', ({ url }) => handleUrl(url));
    return () => subscription.remove();
}
