import type { ReactElement } from 'react';
import { ActivityIndicator, type StyleProp, type ViewStyle } from 'react-native';
import type { ColorName } from '@/constants/colors';
import { useTheme } from '@/contexts/ThemeContext';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

const VARIANTS = {
    primary: { background: 'bg-primary', color: 'on-primary' },
    secondary: { background: 'bg-fill', color: 'label' },
    /** On the brand gradient or on media. */
    translucent: { background: 'bg-translucent', color: 'white' },
    destructive: { background: 'bg-destructive-fill', color: 'destructive' },
    plain: { background: 'bg-transparent', color: 'primary-text' },
} satisfies Record<string, { background: string; color: ColorName }>;

const SIZES = {
    large: { box: 'min-h-13 px-6 py-2', textVariant: 'body', weight: 'bold', hitSlop: 0 },
    medium: { box: 'min-h-11 px-4 py-1.5', textVariant: 'caption', weight: 'semibold', hitSlop: 0 },
    small: { box: 'min-h-9 px-3.5 py-1', textVariant: 'caption', weight: 'semibold', hitSlop: 4 },
} as const;

export interface ButtonProps {
    label: string;
    onPress(): void;
    icon?: IconName;
    variant?: keyof typeof VARIANTS;
    size?: keyof typeof SIZES;
    isDisabled?: boolean;
    isLoading?: boolean;
    /** For a label that is ambiguous without its row, such as "Unblock". */
    accessibilityLabel?: string;
    /** Limits how far the system's text size enlarges the label. */
    maxFontScale?: number;
    style?: StyleProp<ViewStyle>;
}

export function Button(props: ButtonProps): ReactElement {
    const { label, icon, isDisabled = false, isLoading = false } = props;
    const { tw, colors } = useTheme();
    const { background, color } = VARIANTS[props.variant ?? 'primary'];
    const { box, textVariant, weight, hitSlop } = SIZES[props.size ?? 'large'];

    return (
        <Touchable
            aria-label={props.accessibilityLabel ?? label}
            aria-busy={isLoading}
            disabled={isDisabled || isLoading}
            hitSlop={hitSlop}
            onPress={() => props.onPress()}
            style={[
                tw`flex-row items-center justify-center gap-2 rounded-full ${box} ${background}`,
                isDisabled && tw`opacity-40`,
                props.style,
            ]}>
            {isLoading && <ActivityIndicator size="small" color={colors[color]} />}
            {icon && !isLoading && <Icon name={icon} size={18} color={color} isScalable />}
            <Text
                variant={textVariant}
                weight={weight}
                color={color}
                maxFontScale={props.maxFontScale}
                isCentered
                style={tw`shrink`}>
                {label}
            </Text>
        </Touchable>
    );
}
