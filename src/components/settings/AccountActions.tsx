import type { ReactElement } from 'react';
import { useDeleteAccountMutation } from '@/api/account';
import { useSignOutEverywhereMutation, useSignOutMutation } from '@/api/auth';
import { ListRow } from '@/components/ui/ListRow';
import { useServices } from '@/contexts/ServicesContext';
import { useUnsentDraftCount } from '@/hooks/useDrafts';
import { formatCount } from '@/lib/format';

/** The rows that end the session. */
export function AccountActions(): ReactElement {
    const { dialogs } = useServices().device;
    const draftCount = useUnsentDraftCount();
    const signOut = useSignOutMutation();
    const signOutEverywhere = useSignOutEverywhereMutation();
    const deleteAccount = useDeleteAccountMutation();
    const draftWarning = `This deletes ${formatCount(draftCount, 'unsent draft')} from this phone.`;

    function confirmSignOut(title: string, message: string): Promise<boolean> {
        return dialogs.confirm({ title, message, confirmLabel: 'Sign out', isDestructive: true });
    }

    async function handleSignOut(): Promise<void> {
        if (draftCount === 0 || (await confirmSignOut('Sign out?', draftWarning))) signOut.mutate();
    }

    async function handleSignOutEverywhere(): Promise<void> {
        const consequence = 'Every phone, this one too, will need a new code to sign in.';
        const message = draftCount > 0 ? `${consequence} ${draftWarning}` : consequence;
        if (await confirmSignOut('Sign out everywhere?', message)) signOutEverywhere.mutate();
    }

    async function handleDeleteAccount(): Promise<void> {
        const isConfirmed = await dialogs.confirm({
            title: 'Delete your account?',
            message:
                'Your posts, photos, videos, comments, friends and groups are deleted for good. To keep a copy, use Download my data first.',
            confirmLabel: 'Delete account',
            isDestructive: true,
        });
        if (isConfirmed) deleteAccount.mutate();
    }

    return (
        <>
            <ListRow
                title="Sign out"
                icon="log-out-outline"
                isLoading={signOut.isPending}
                onPress={handleSignOut}
            />
            <ListRow
                title="Sign out everywhere"
                icon="phone-portrait-outline"
                isLoading={signOutEverywhere.isPending}
                onPress={handleSignOutEverywhere}
            />
            <ListRow
                title="Delete account"
                icon="trash-outline"
                isDestructive
                isLoading={deleteAccount.isPending}
                onPress={handleDeleteAccount}
            />
        </>
    );
}
