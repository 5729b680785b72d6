import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useStore } from 'zustand';
import { Chip } from '@/components/ui/Chip';
import { useServices } from '@/contexts/ServicesContext';
import { useTheme } from '@/contexts/ThemeContext';

const OPTIONS = [
    { appearance: 'system', label: 'System', icon: 'contrast' },
    { appearance: 'light', label: 'Light', icon: 'sunny' },
    { appearance: 'dark', label: 'Dark', icon: 'moon' },
] as const;

export function AppearancePicker(): ReactElement {
    const { tw } = useTheme();
    const { settingsStore } = useServices();
    const selectedAppearance = useStore(settingsStore, (state) => state.appearance);

    return (
        <View role="radiogroup" style={tw`flex-row flex-wrap gap-2 px-5 py-1`}>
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
