import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Icon } from '@/components/ui/Icon';
import { Touchable } from '@/components/ui/Touchable';
import { useTheme } from '@/contexts/ThemeContext';

const TABS = [
    { view: 'grid', label: 'Posts in a grid' },
    { view: 'map', label: 'Posts on a map' },
] as const;

export type ProfileView = (typeof TABS)[number]['view'];

interface ProfileViewTabsProps {
    selectedView: ProfileView;
    onSelect(view: ProfileView): void;
}

export function ProfileViewTabs({ selectedView, onSelect }: ProfileViewTabsProps): ReactElement {
    const { tw } = useTheme();
    return (
        <View role="tablist" style={tw`hairline-b flex-row border-separator`}>
            {TABS.map(({ view, label }) => {
                const isSelected = view === selectedView;
                return (
                    <Touchable
                        key={view}
                        role="tab"
                        aria-label={label}
                        aria-selected={isSelected}
                        onPress={() => onSelect(view)}
                        style={tw`h-12 flex-1 items-center justify-center border-b-2 ${isSelected ? 'border-primary-text' : 'border-transparent'}`}>
                        <Icon
                            name={isSelected ? view : `${view}-outline`}
                            size={22}
                            color={isSelected ? 'label' : 'label-tertiary'}
                        />
                    </Touchable>
                );
            })}
        </View>
    );
}
