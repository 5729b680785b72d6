import type { Audience, Group, UserSummary } from '@pinfolk/contract';

export interface AudienceSelection {
    audience: Audience;
    groupIds: string[];
}

export const ALL_FRIENDS: AudienceSelection = { audience: 'all', groupIds: [] };

export function isGroupSelected({ audience, groupIds }: AudienceSelection, group: Group): boolean {
    return audience === 'groups' && groupIds.includes(group.id);
}

/** The friends who can see a post. A deleted group contributes nobody. */
export function listViewers<T extends UserSummary>(
    selection: AudienceSelection,
    friends: T[],
    groups: Group[],
): T[] {
    if (selection.audience === 'all') return friends;
    const memberIds = new Set(
        groups.flatMap((group) => (isGroupSelected(selection, group) ? group.memberIds : [])),
    );
    return friends.filter(({ id }) => memberIds.has(id));
}

/** `groups` is undefined until they have loaded. */
export function describeAudience(
    selection: AudienceSelection,
    groups: Group[] | undefined,
): string {
    if (selection.audience === 'all') return 'All mutual friends';
    if (!groups) return 'Chosen groups';
    const selectedGroups = groups.filter((group) => isGroupSelected(selection, group));
    return selectedGroups.map(({ name }) => name).join(', ') || 'Only you';
}

/** Deselecting the last group leaves the author alone; it never selects all friends. */
export function toggleGroup(
    selection: AudienceSelection,
    groupId: string,
    groups: Group[],
): AudienceSelection {
    const selectedGroups = groups.filter((group) => {
        const isSelected = isGroupSelected(selection, group);
        return group.id === groupId ? !isSelected : isSelected;
    });
    return { audience: 'groups', groupIds: selectedGroups.map(({ id }) => id) };
}
