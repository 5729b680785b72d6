import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useStore } from 'zustand';
import { Chip } from '@/components/ui/Chip';
import { useServices } from '@/contexts/ServicesContext';
import { useTheme } from '@/contexts/ThemeContext';
import { useIsCompactWidth } from '@/hooks/useIsCompactWidth';

const OPTIONS = [
    { appearance: 'system', label: 'System', icon: 'contrast' },
    { appearance: 'light', label: 'Light', icon: 'sunny' },
    { appearance: 'dark', label: 'Dark', icon: 'moon' },
] as const;

export function AppearancePicker(): ReactElement {
    const { tw } = useTheme();
    const direction = useIsCompactWidth() ? 'flex-col' : 'flex-row flex-wrap';
    const { settingsStore } = useServices();
    const selectedAppearance = useStore(settingsStore, (state) => state.appearance);

    return (
        <View role="radiogroup" style={tw`${direction} gap-2 px-5 py-1`}>
            {OPTIONS.map(({ appearance, label, icon }) => (
                <Chip
                    key={appearance}
                    label={label}
                    icon={icon}
                    isSelected={appearance === selectedAppearance}
                    onPress={() => settingsStore.setState({ appearance })}
                    style={tw`min-h-11 grow justify-center px-2`}
                />
            ))}
        </View>
    );
}
