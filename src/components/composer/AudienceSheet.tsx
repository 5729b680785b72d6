import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useGroupsQuery } from '@/api/groups';
import { Button } from '@/components/ui/Button';
import { IconTile } from '@/components/ui/IconTile';
import { ListRow } from '@/components/ui/ListRow';
import { SectionNote } from '@/components/ui/SectionNote';
import { SectionTitle } from '@/components/ui/SectionTitle';
import { Sheet } from '@/components/ui/Sheet';
import { ListSkeleton } from '@/components/ui/Skeleton';
import { MAX_CONTROL_FONT_SCALE } from '@/constants/typography';
import { ALL_FRIENDS, isGroupSelected, toggleGroup, type AudienceSelection } from '@/lib/audience';
import { formatPeopleCount } from '@/lib/format';
import { useAudience } from './useAudience';

export interface AudienceInputProps {
    value: AudienceSelection;
    onChange(selection: AudienceSelection): void;
}

function GroupChoices({ value, onChange }: AudienceInputProps): ReactElement {
    const { data: groups, error, refetch } = useGroupsQuery();

    if (!groups && !error) return <ListSkeleton rowCount={2} />;
    if (!groups) {
        return (
            <ListRow
                leading={<IconTile icon="cloud-offline-outline" />}
                title="Couldn't load your groups"
                subtitle="Tap to retry"
                onPress={refetch}
            />
        );
    }
    if (groups.length === 0) {
        return (
            <SectionNote>
                Make a group, such as Family, to share with only some friends.
            </SectionNote>
        );
    }
    return (
        <>
            {groups.map((group) => (
                <ListRow
                    key={group.id}
                    leading={<IconTile icon="albums-outline" />}
                    title={group.name}
                    subtitle={formatPeopleCount(group.memberIds.length)}
                    selection={{ role: 'checkbox', isSelected: isGroupSelected(value, group) }}
                    onPress={() => onChange(toggleGroup(value, group.id, groups))}
                />
            ))}
        </>
    );
}

/** Each tap applies at once, so that swiping the sheet away cannot undo a narrower choice. */
export function AudienceSheet(props: AudienceInputProps & { onClose(): void }): ReactElement {
    const { value, onChange, onClose } = props;
    const allFriends = useAudience(ALL_FRIENDS);
    const { viewers } = useAudience(value);
    const doneLabel = viewers?.length ? `Done · ${formatPeopleCount(viewers.length)}` : 'Done';

    return (
        <Sheet
            title="Who can see this?"
            onClose={onClose}
            footer={
                <Button label={doneLabel} maxFontScale={MAX_CONTROL_FONT_SCALE} onPress={onClose} />
            }>
            <ListRow
                leading={<IconTile icon="people-outline" />}
                title={allFriends.title}
                subtitle={allFriends.viewers && formatPeopleCount(allFriends.viewers.length)}
                selection={{ role: 'radio', isSelected: value.audience === 'all' }}
                onPress={() => onChange(ALL_FRIENDS)}
            />
            <SectionTitle
                title="Groups"
                action={{ label: 'New group', onPress: () => router.navigate('/group/new') }}
            />
            <GroupChoices value={value} onChange={onChange} />
        </Sheet>
    );
}
