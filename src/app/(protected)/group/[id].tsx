import { Redirect, useLocalSearchParams } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { useFriendsQuery } from '@/api/friends';
import { useGroupsQuery } from '@/api/groups';
import { GroupEditor } from '@/components/groups/GroupEditor';

export default function EditGroupScreen(): ReactElement {
    const { id } = useLocalSearchParams<{ id: string }>();
    const friends = useFriendsQuery().data;
    const groups = useGroupsQuery().data;
    // Read once: a deleted group leaves the cache before this screen has closed.
    const [group] = useState(() => groups?.find((candidate) => candidate.id === id));

    if (!group || !friends) return <Redirect href="/friends" />;
    return <GroupEditor initialGroup={group} friends={friends} />;
}
