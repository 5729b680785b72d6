import type { ReactElement, Ref } from 'react';
import { TextInput as NativeTextInput, type TextInputProps as NativeProps } from 'react-native';
import { FONT_FAMILIES, TEXT_VARIANTS } from '@/constants/typography';
import { useServices } from '@/contexts/ServicesContext';
import { useTheme } from '@/contexts/ThemeContext';

export interface TextInputProps extends NativeProps {
    ref?: Ref<NativeTextInput>;
    /** Makes the enclosing sheet move above the keyboard. */
    isInSheet?: boolean;
}

/** An input in the app's type and colors, without a box or a label. */
export function TextInput({ isInSheet, style, ...inputProps }: TextInputProps): ReactElement {
    const { colors, colorScheme, fontScale } = useTheme();
    const { SheetTextInput } = useServices().device;
    const Input = isInSheet ? SheetTextInput : NativeTextInput;

    return (
        <Input
            allowFontScaling={false}
            keyboardAppearance={colorScheme}
            placeholderTextColor={colors['label-tertiary']}
            cursorColor={colors['primary-text']}
            style={[
                {
                    color: colors.label,
                    fontFamily: FONT_FAMILIES.regular,
                    fontSize: TEXT_VARIANTS.body.fontSize * fontScale,
                },
                style,
            ]}
            {...inputProps}
        />
    );
}
