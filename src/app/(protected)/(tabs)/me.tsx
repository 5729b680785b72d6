import { router } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { useProfileQuery } from '@/api/profile';
import { NEW_POST_ACTION } from '@/components/post/newPostAction';
import { ProfilePosts } from '@/components/profile/ProfilePosts';
import { ProfileSkeleton } from '@/components/profile/ProfileSkeleton';
import { ProfileSummary } from '@/components/profile/ProfileSummary';
import type { ProfileView } from '@/components/profile/ProfileViewTabs';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { Header } from '@/components/ui/Header';
import { IconButton } from '@/components/ui/IconButton';
import { QueryFallback } from '@/components/ui/QueryFallback';
import { Screen } from '@/components/ui/Screen';
import { useDrafts } from '@/hooks/useDrafts';
import { useRefetchOnFocus } from '@/hooks/useRefetchOnFocus';
import { formatCount } from '@/lib/format';

function ProfileButtons(): ReactElement {
    const draftCount = useDrafts().length;
    return (
        <>
            <Button
                label="Edit profile"
                variant="secondary"
                size="small"
                onPress={() => router.navigate('/edit-profile')}
            />
            <Button
                label="My QR"
                icon="qr-code-outline"
                variant="secondary"
                size="small"
                onPress={() => router.navigate('/my-qr')}
            />
            {draftCount > 0 && (
                <Button
                    label={formatCount(draftCount, 'draft')}
                    size="small"
                    onPress={() => router.navigate('/drafts')}
                />
            )}
        </>
    );
}

export default function MeScreen(): ReactElement {
    const [view, setView] = useState<ProfileView>('grid');
    const profileQuery = useProfileQuery();
    const profile = profileQuery.data;
    useRefetchOnFocus([profileQuery]);

    return (
        <Screen>
            <Header
                title={view === 'map' ? profile?.displayName : undefined}
                dismissal="none"
                hasSeparator={false}
                action={
                    <IconButton
                        icon="settings-outline"
                        accessibilityLabel="Settings"
                        onPress={() => router.navigate('/settings')}
                    />
                }
            />
            {profile ? (
                <ProfilePosts
                    scope={{ type: 'own' }}
                    view={view}
                    summary={
                        <ProfileSummary profile={profile}>
                            <ProfileButtons />
                        </ProfileSummary>
                    }
                    emptyState={
                        <EmptyState
                            icon="camera-outline"
                            title="Nothing shared yet"
                            message="Your posts collect here."
                            action={NEW_POST_ACTION}
                            isInline
                        />
                    }
                    onSelectView={setView}
                    refetchProfile={profileQuery.refetch}
                />
            ) : (
                <QueryFallback query={profileQuery} skeleton={<ProfileSkeleton />} />
            )}
        </Screen>
    );
}
