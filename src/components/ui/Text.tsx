import type { ReactElement } from 'react';
import { Text as NativeText, type TextProps as NativeTextProps } from 'react-native';
import type { ColorName } from '@/constants/colors';
import {
    FONT_FAMILIES,
    MAX_SCALED_FONT_SIZE,
    TEXT_VARIANTS,
    type FontWeight,
    type TextVariant,
} from '@/constants/typography';
import { useTheme } from '@/contexts/ThemeContext';

interface TextProps extends Omit<NativeTextProps, 'allowFontScaling' | 'maxFontSizeMultiplier'> {
    variant?: TextVariant;
    weight?: FontWeight;
    color?: ColorName;
    isCentered?: boolean;
    /** Limits how far the system's text size enlarges this text. */
    maxFontScale?: number;
}

export function Text(props: TextProps): ReactElement {
    const {
        variant = 'body',
        weight,
        color = 'label',
        isCentered,
        maxFontScale = Infinity,
        style,
        ...textProps
    } = props;
    const { tw, colors, fontScale } = useTheme();
    const { fontSize, lineHeight, letterSpacing, weight: defaultWeight } = TEXT_VARIANTS[variant];
    const scale = Math.min(fontScale, maxFontScale, MAX_SCALED_FONT_SIZE / fontSize);

    return (
        <NativeText
            // Android applies maxFontSizeMultiplier to fontSize but not to lineHeight.
            allowFontScaling={false}
            style={[
                {
                    color: colors[color],
                    fontFamily: FONT_FAMILIES[weight ?? defaultWeight],
                    fontSize: fontSize * scale,
                    lineHeight: lineHeight * scale,
                    letterSpacing,
                },
                isCentered && tw`text-center`,
                style,
            ]}
            {...textProps}
        />
    );
}
