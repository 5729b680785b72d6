import type { Group } from '@pinfolk/contract';
import type { ReactElement } from 'react';
import { ScrollView } from 'react-native';
import { Chip } from '@/components/ui/Chip';
import { useTheme } from '@/contexts/ThemeContext';

interface GroupChipsProps {
    groups: Group[];
    /** undefined selects everyone. */
    selectedId: string | undefined;
    isElevated: boolean;
    onSelect(groupId: string | undefined): void;
}

export function GroupChips(props: GroupChipsProps): ReactElement {
    const { tw } = useTheme();
    return (
        <ScrollView
            horizontal
            role="radiogroup"
            aria-label="Show posts from"
            scrollsToTop={false}
            showsHorizontalScrollIndicator={false}
            contentContainerStyle={tw`gap-2 px-3.5 pt-2.5 pb-3.5`}>
            {[{ id: undefined, name: 'Everyone' }, ...props.groups].map(({ id, name }) => (
                <Chip
                    key={id ?? 'everyone'}
                    label={name}
                    isElevated={props.isElevated}
                    isSelected={id === props.selectedId}
                    onPress={() => props.onSelect(id)}
                />
            ))}
        </ScrollView>
    );
}
