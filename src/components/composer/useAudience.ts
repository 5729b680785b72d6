import type { Friend } from '@pinfolk/contract';
import { useFriendsQuery } from '@/api/friends';
import { useGroupsQuery } from '@/api/groups';
import { describeAudience, listViewers, type AudienceSelection } from '@/lib/audience';

interface ResolvedAudience {
    title: string;
    /** undefined until the friends, and any chosen groups, have loaded. */
    viewers: Friend[] | undefined;
}

export function useAudience(selection: AudienceSelection): ResolvedAudience {
    const friends = useFriendsQuery().data;
    const groups = useGroupsQuery().data;
    const relevantGroups = selection.audience === 'all' ? [] : groups;
    return {
        title: describeAudience(selection, groups),
        viewers: friends && relevantGroups && listViewers(selection, friends, relevantGroups),
    };
}
