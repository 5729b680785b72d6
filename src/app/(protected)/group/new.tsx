import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { useFriendsQuery } from '@/api/friends';
import { GroupEditor } from '@/components/groups/GroupEditor';
import { FallbackScreen } from '@/components/ui/FallbackScreen';

export default function NewGroupScreen(): ReactElement {
    const { name = '', memberId } = useLocalSearchParams<{ name?: string; memberId?: string }>();
    const friendsQuery = useFriendsQuery();
    if (!friendsQuery.data) return <FallbackScreen title="New group" query={friendsQuery} />;

    return (
        <GroupEditor
            initialGroup={{ id: undefined, name, memberIds: memberId ? [memberId] : [] }}
            friends={friendsQuery.data}
        />
    );
}
