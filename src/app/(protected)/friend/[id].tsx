import { useLocalSearchParams } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useFriendProfileQuery } from '@/api/friends';
import { FriendSheet } from '@/components/friends/FriendSheet';
import { ProfilePosts } from '@/components/profile/ProfilePosts';
import { ProfileSkeleton } from '@/components/profile/ProfileSkeleton';
import { ProfileSummary } from '@/components/profile/ProfileSummary';
import type { ProfileView } from '@/components/profile/ProfileViewTabs';
import { EmptyState } from '@/components/ui/EmptyState';
import { FallbackScreen } from '@/components/ui/FallbackScreen';
import { Header } from '@/components/ui/Header';
import { IconButton } from '@/components/ui/IconButton';
import { Screen } from '@/components/ui/Screen';
import { Text } from '@/components/ui/Text';
import { hasErrorCode } from '@/lib/errors';
import { formatDate } from '@/lib/format';
import { getFirstName } from '@/lib/names';
import { navigateBack } from '@/services/navigation';

function NotFriendsScreen(): ReactElement {
    return (
        <Screen>
            <Header hasSeparator={false} />
            <EmptyState
                icon="lock-closed-outline"
                title="You're not friends"
                message="People see each other only while both follow."
                action={{ label: 'Go back', onPress: navigateBack }}
            />
        </Screen>
    );
}

export default function FriendScreen(): ReactElement {
    const { id } = useLocalSearchParams<{ id: string }>();
    const insets = useSafeAreaInsets();
    const [view, setView] = useState<ProfileView>('grid');
    const [isSheetOpen, setIsSheetOpen] = useState(false);
    const friendQuery = useFriendProfileQuery(id);
    const friend = friendQuery.data;

    if (hasErrorCode(friendQuery.error, 'not_found')) return <NotFriendsScreen />;
    if (!friend) return <FallbackScreen query={friendQuery} skeleton={<ProfileSkeleton />} />;

    return (
        <Screen>
            <Header
                title={view === 'map' ? friend.displayName : undefined}
                hasSeparator={false}
                action={
                    <IconButton
                        icon="ellipsis-horizontal"
                        accessibilityLabel={`Options for ${friend.displayName}`}
                        onPress={() => setIsSheetOpen(true)}
                    />
                }
            />
            <ProfilePosts
                scope={{ type: 'friend', userId: id }}
                view={view}
                summary={
                    <ProfileSummary profile={friend}>
                        <Text variant="metadata" color="label-secondary" isCentered>
                            Friends since {formatDate(friend.since)}
                        </Text>
                    </ProfileSummary>
                }
                emptyState={
                    <EmptyState
                        icon="images-outline"
                        title="No posts yet"
                        message={`What ${getFirstName(friend.displayName)} shares with you shows up here.`}
                        isInline
                    />
                }
                bottomInset={insets.bottom}
                onSelectView={setView}
                refetchProfile={friendQuery.refetch}
            />
            {isSheetOpen && (
                <FriendSheet
                    friend={friend}
                    onClose={() => setIsSheetOpen(false)}
                    onRemoved={navigateBack}
                />
            )}
        </Screen>
    );
}
