import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useTheme } from '@/contexts/ThemeContext';
import { Icon } from './Icon';
import { IconButton } from './IconButton';
import { TextInput } from './TextInput';

interface SearchFieldProps {
    /** Shown as the placeholder. */
    label: string;
    value: string;
    onChangeText(text: string): void;
    autoFocus?: boolean;
}

export function SearchField({ label, ...inputProps }: SearchFieldProps): ReactElement {
    const { tw, colors } = useTheme();
    return (
        <View style={tw`min-h-11 flex-row items-center gap-2 rounded-xl bg-fill pl-3`}>
            <Icon name="search" size={18} color="label-secondary" isScalable />
            <TextInput
                aria-label={label}
                placeholder={label}
                placeholderTextColor={colors['label-secondary']}
                autoCorrect={false}
                enterKeyHint="search"
                style={tw`min-h-11 min-w-0 flex-1 py-2`}
                {...inputProps}
            />
            {inputProps.value !== '' && (
                <IconButton
                    icon="close-circle"
                    iconSize={18}
                    color="label-tertiary"
                    accessibilityLabel="Clear search"
                    onPress={() => inputProps.onChangeText('')}
                />
            )}
        </View>
    );
}
