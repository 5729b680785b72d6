import type { UserSummary } from '@pinfolk/contract';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useUnfollowMutation } from '@/api/friends';
import { useGroupsQuery, useSetMembershipMutation } from '@/api/groups';
import { ListRow } from '@/components/ui/ListRow';
import { SectionNote } from '@/components/ui/SectionNote';
import { SectionTitle } from '@/components/ui/SectionTitle';
import { Sheet } from '@/components/ui/Sheet';
import { useServices } from '@/contexts/ServicesContext';
import { useTheme } from '@/contexts/ThemeContext';
import { useConfirmBlock } from '@/hooks/useConfirmBlock';
import { getFirstName } from '@/lib/names';

interface FriendSheetProps {
    friend: UserSummary;
    onClose(): void;
}

export function FriendSheet({ friend, onClose }: FriendSheetProps): ReactElement {
    const { tw } = useTheme();
    const { dialogs } = useServices().device;
    const { data: groups = [] } = useGroupsQuery();
    const setMembership = useSetMembershipMutation();
    const unfollow = useUnfollowMutation();
    const confirmBlock = useConfirmBlock();

    async function handleUnfollow(): Promise<void> {
        const isConfirmed = await dialogs.confirm({
            title: `Unfollow ${friend.displayName}?`,
            message:
                "You'll stop seeing each other's posts and leave each other's groups. To be friends again, one of you needs the other's code.",
            confirmLabel: 'Unfollow',
            isDestructive: true,
        });
        if (!isConfirmed) return;
        unfollow.mutate(friend.id);
        onClose();
    }

    async function handleBlock(): Promise<void> {
        if (await confirmBlock(friend)) onClose();
    }

    function openNewGroup(): void {
        onClose();
        router.push({ pathname: '/group/new', params: { memberId: friend.id } });
    }

    return (
        <Sheet title={friend.displayName} onClose={onClose}>
            <View style={tw`hairline-b -mt-4 mb-1 border-separator pb-1`}>
                <SectionTitle
                    title="Groups"
                    action={{ label: 'New group', onPress: openNewGroup }}
                />
                <SectionNote>
                    {`In a group, ${getFirstName(friend.displayName)} also sees the posts you shared with it earlier.`}
                </SectionNote>
                {groups.map((group) => {
                    const isMember = group.memberIds.includes(friend.id);
                    return (
                        <ListRow
                            key={group.id}
                            title={group.name}
                            icon="albums-outline"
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
            <ListRow
                title="Unfollow"
                icon="person-remove-outline"
                isDestructive
                onPress={handleUnfollow}
            />
            <ListRow title="Block" icon="ban-outline" isDestructive onPress={handleBlock} />
        </Sheet>
    );
}
