import Ionicons from '@expo/vector-icons/Ionicons';
import type { ReactElement } from 'react';
import type { StyleProp, TextStyle } from 'react-native';
import type { ColorName } from '@/constants/colors';
import { useTheme } from '@/contexts/ThemeContext';

export type IconName = keyof typeof Ionicons.glyphMap;

interface IconProps {
    name: IconName;
    size?: number;
    color?: ColorName;
    style?: StyleProp<TextStyle>;
}

/** Decorative: the control around it carries the accessibility label. */
export function Icon({ name, size = 24, color = 'label', style }: IconProps): ReactElement {
    const { colors } = useTheme();
    return <Ionicons aria-hidden name={name} size={size} color={colors[color]} style={style} />;
}
