import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useGroupsQuery } from '@/api/groups';
import { Chip } from '@/components/ui/Chip';
import { useTheme } from '@/contexts/ThemeContext';
import { isSameName } from '@/lib/names';

const SUGGESTED_NAMES = ['Best Friends', 'Family', 'Work'];

export function GroupNameSuggestions({ onSelect }: { onSelect(name: string): void }): ReactElement {
    const { tw } = useTheme();
    const { data: groups = [] } = useGroupsQuery();
    const unusedNames = SUGGESTED_NAMES.filter(
        (name) => !groups.some((group) => isSameName(group.name, name)),
    );

    return (
        <View style={tw`flex-row flex-wrap gap-2 px-5 pt-1`}>
            {unusedNames.map((name) => (
                <Chip key={name} label={name} icon="add" onPress={() => onSelect(name)} />
            ))}
        </View>
    );
}
