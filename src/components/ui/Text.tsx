import type { ReactElement } from 'react';
import { Text as NativeText, type TextProps as NativeTextProps } from 'react-native';
import type { ColorName } from '@/constants/colors';
import {
    FONT_FAMILIES,
    MAX_FONT_SCALE,
    MAX_SCALED_FONT_SIZE,
    TEXT_VARIANTS,
    type FontWeight,
    type TextVariant,
} from '@/constants/typography';
import { useTheme } from '@/contexts/ThemeContext';

interface TextProps extends NativeTextProps {
    variant?: TextVariant;
    weight?: FontWeight;
    color?: ColorName;
    isCentered?: boolean;
}

export function Text(props: TextProps): ReactElement {
    const { variant = 'body', weight, color = 'label', isCentered, style, ...textProps } = props;
    const { tw, colors } = useTheme();
    const { weight: defaultWeight, ...metrics } = TEXT_VARIANTS[variant];

    return (
        <NativeText
            maxFontSizeMultiplier={Math.min(
                MAX_FONT_SCALE,
                MAX_SCALED_FONT_SIZE / metrics.fontSize,
            )}
            style={[
                metrics,
                { color: colors[color], fontFamily: FONT_FAMILIES[weight ?? defaultWeight] },
                isCentered && tw`text-center`,
                style,
            ]}
            {...textProps}
        />
    );
}
