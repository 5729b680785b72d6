import { router } from 'expo-router';
import { buildFriendHref } from '@/lib/routes';
import { navigateToTab } from '@/services/navigation';
import { useUserId } from './useUserId';

/** Returns a function that opens a friend's page, or Me for the member's own id. */
export function useOpenMember(): (memberId: string) => void {
    const userId = useUserId();
    return (memberId) => {
        if (memberId === userId) navigateToTab('/me');
        else router.navigate(buildFriendHref(memberId));
    };
}
