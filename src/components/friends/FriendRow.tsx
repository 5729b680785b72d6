import type { Friend, Group } from '@pinfolk/contract';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { Avatar } from '@/components/ui/Avatar';
import { IconButton } from '@/components/ui/IconButton';
import { ListRow } from '@/components/ui/ListRow';
import { useTheme } from '@/contexts/ThemeContext';
import { buildFriendHref } from '@/lib/routes';

interface FriendRowProps {
    friend: Friend;
    groups: Group[];
    onOpenOptions(friend: Friend): void;
}

export function FriendRow({ friend, groups, onOpenOptions }: FriendRowProps): ReactElement {
    const { tw } = useTheme();
    const groupNames = groups
        .filter(({ memberIds }) => memberIds.includes(friend.id))
        .map(({ name }) => name);

    return (
        <ListRow
            title={friend.displayName}
            subtitle={groupNames.join(' · ')}
            leading={<Avatar user={friend} />}
            action={
                <IconButton
                    icon="ellipsis-horizontal"
                    iconSize={20}
                    color="label-secondary"
                    accessibilityLabel={`Options for ${friend.displayName}`}
                    onPress={() => onOpenOptions(friend)}
                    style={tw`-mr-3`}
                />
            }
            onPress={() => router.navigate(buildFriendHref(friend.id))}
        />
    );
}
