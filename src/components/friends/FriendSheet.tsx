import type { UserSummary } from '@pinfolk/contract';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useGroupsQuery, useSetMembershipMutation } from '@/api/groups';
import { ListRow } from '@/components/ui/ListRow';
import { SectionNote } from '@/components/ui/SectionNote';
import { SectionTitle } from '@/components/ui/SectionTitle';
import { Sheet } from '@/components/ui/Sheet';
import { useTheme } from '@/contexts/ThemeContext';
import { FriendRemovalRows } from './FriendRemovalRows';

interface FriendSheetProps {
    friend: UserSummary;
    onClose(): void;
    /** Called in place of `onClose` after an unfollow or a block. */
    onRemoved?(): void;
}

export function FriendSheet({
    friend,
    onClose,
    onRemoved = onClose,
}: FriendSheetProps): ReactElement {
    const { tw } = useTheme();
    const { data: groups = [] } = useGroupsQuery();
    const setMembership = useSetMembershipMutation();

    function openNewGroup(): void {
        onClose();
        router.navigate({ pathname: '/group/new', params: { memberId: friend.id } });
    }

    return (
        <Sheet title={friend.displayName} onClose={onClose}>
            <View style={tw`hairline-b -mt-4 mb-1 border-separator pb-1`}>
                <SectionTitle
                    title="Groups"
                    action={{ label: 'New group', onPress: openNewGroup }}
                />
                <SectionNote>{"Members see a group's posts, earlier ones too."}</SectionNote>
                {groups.map((group) => {
                    const isMember = group.memberIds.includes(friend.id);
                    return (
                        <ListRow
                            key={group.id}
                            title={group.name}
                            icon="people-outline"
                            selection={{ role: 'checkbox', isSelected: isMember }}
                            onPress={() =>
                                setMembership.mutate({
                                    groupId: group.id,
                                    userId: friend.id,
                                    isMember: !isMember,
                                })
                            }
                        />
                    );
                })}
            </View>
            <FriendRemovalRows friend={friend} onRemoved={onRemoved} />
        </Sheet>
    );
}
