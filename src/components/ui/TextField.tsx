import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { useTheme } from '@/contexts/ThemeContext';
import { CharacterCounter } from './CharacterCounter';
import { FieldError } from './FieldError';
import { Text } from './Text';
import { TextInput, type TextInputProps } from './TextInput';

interface TextFieldProps extends Omit<TextInputProps, 'style' | 'onFocus' | 'onBlur'> {
    label: string;
    value: string;
    errorMessage?: string;
    /** Shows a counter of grapheme clusters. */
    characterLimit?: number;
    isOnBrand?: boolean;
}

export function TextField(props: TextFieldProps): ReactElement {
    const { label, errorMessage, characterLimit, isOnBrand = false, ...inputProps } = props;
    const { tw, colors } = useTheme();
    const [isFocused, setIsFocused] = useState(false);
    const secondaryColor = isOnBrand ? 'on-brand-secondary' : 'label-secondary';
    const errorBorder = isOnBrand ? tw`border-on-brand-destructive` : tw`border-destructive`;

    return (
        <View style={tw`gap-2`}>
            <View style={tw`flex-row justify-between gap-3`}>
                <Text
                    variant="metadata"
                    weight="semibold"
                    color={secondaryColor}
                    style={tw`shrink`}>
                    {label}
                </Text>
                {characterLimit !== undefined && (
                    <CharacterCounter
                        text={props.value}
                        maxLength={characterLimit}
                        isOnBrand={isOnBrand}
                    />
                )}
            </View>
            <TextInput
                aria-label={label}
                placeholderTextColor={colors[secondaryColor]}
                onFocus={() => setIsFocused(true)}
                onBlur={() => setIsFocused(false)}
                style={[
                    tw`min-h-13 rounded-xl border border-separator bg-fill px-4 py-3`,
                    isOnBrand && tw`border-translucent-border bg-translucent`,
                    isFocused && tw`border-primary-text`,
                    errorMessage !== undefined && errorBorder,
                ]}
                {...inputProps}
            />
            {errorMessage !== undefined && (
                <FieldError message={errorMessage} isOnBrand={isOnBrand} />
            )}
        </View>
    );
}
