import type { Friend } from '@pinfolk/contract';
import { router } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useFriendsQuery } from '@/api/friends';
import { useGroupsQuery } from '@/api/groups';
import { useRequestsQuery, useSentRequestsQuery } from '@/api/requests';
import { ADD_FRIEND_ACTION } from '@/components/friends/addFriendAction';
import { FriendList } from '@/components/friends/FriendList';
import { FriendRow } from '@/components/friends/FriendRow';
import { FriendSheet } from '@/components/friends/FriendSheet';
import { RequestsBanner } from '@/components/friends/RequestsBanner';
import { GroupCards } from '@/components/groups/GroupCards';
import { EmptyState } from '@/components/ui/EmptyState';
import { IconButton } from '@/components/ui/IconButton';
import { OfflineBanner } from '@/components/ui/OfflineBanner';
import { QueryFallback } from '@/components/ui/QueryFallback';
import { Screen } from '@/components/ui/Screen';
import { SectionTitle } from '@/components/ui/SectionTitle';
import { Text } from '@/components/ui/Text';
import { useTheme } from '@/contexts/ThemeContext';
import { useIsCompactHeight } from '@/hooks/useIsCompactHeight';
import { usePullToRefresh } from '@/hooks/usePullToRefresh';
import { useRefetchOnFocus } from '@/hooks/useRefetchOnFocus';
import { formatCount } from '@/lib/format';

export default function FriendsScreen(): ReactElement {
    const { tw } = useTheme();
    const insets = useSafeAreaInsets();
    const isCompact = useIsCompactHeight();
    const [selectedFriend, setSelectedFriend] = useState<Friend | null>(null);
    const friendsQuery = useFriendsQuery();
    const groupsQuery = useGroupsQuery();
    const requestsQuery = useRequestsQuery();
    const sentQuery = useSentRequestsQuery();

    const queries = [friendsQuery, groupsQuery, requestsQuery, sentQuery];
    const refreshProps = usePullToRefresh(() =>
        Promise.all(queries.map((query) => query.refetch())),
    );
    useRefetchOnFocus(queries);

    const friends = friendsQuery.data;
    const groups = groupsQuery.data ?? [];

    return (
        <Screen>
            <View
                style={[
                    tw`flex-row items-center pt-2 pr-2.5 pb-3 pl-5`,
                    { marginTop: insets.top },
                ]}>
                <Text role="heading" variant="largeTitle" style={tw`flex-1`}>
                    Friends
                </Text>
                <IconButton
                    icon="scan-outline"
                    accessibilityLabel="Scan QR"
                    onPress={() => router.navigate('/scan')}
                />
                <IconButton
                    icon="qr-code-outline"
                    accessibilityLabel="My QR"
                    onPress={() => router.navigate('/my-qr')}
                />
            </View>
            <OfflineBanner style={tw`mx-5 mb-2 rounded-xl`} />
            {friends ? (
                <FriendList
                    {...refreshProps}
                    friends={friends}
                    header={
                        <>
                            <RequestsBanner
                                requests={requestsQuery.data ?? []}
                                sentCount={sentQuery.data?.length ?? 0}
                            />
                            {groupsQuery.data && friends.length + groups.length > 0 && (
                                <GroupCards groups={groups} friends={friends} />
                            )}
                            {friends.length > 0 && (
                                <SectionTitle title={formatCount(friends.length, 'friend')} />
                            )}
                        </>
                    }
                    emptyState={
                        <View style={!isCompact && tw`pt-16`}>
                            <EmptyState
                                icon="people-outline"
                                title="No friends yet"
                                message="Nobody can search for you here. Show your code or send a link."
                                action={ADD_FRIEND_ACTION}
                                isInline
                            />
                        </View>
                    }
                    renderFriend={(friend) => (
                        <FriendRow
                            friend={friend}
                            groups={groups}
                            onOpenOptions={setSelectedFriend}
                        />
                    )}
                />
            ) : (
                <QueryFallback query={friendsQuery} />
            )}
            {selectedFriend && (
                <FriendSheet friend={selectedFriend} onClose={() => setSelectedFriend(null)} />
            )}
        </Screen>
    );
}
