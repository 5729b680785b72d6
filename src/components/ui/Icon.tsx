import Ionicons from '@expo/vector-icons/Ionicons';
import type { ReactElement } from 'react';
import type { StyleProp, TextStyle } from 'react-native';
import type { ColorName } from '@/constants/colors';
import { MAX_CONTROL_FONT_SCALE } from '@/constants/typography';
import { useTheme } from '@/contexts/ThemeContext';

export type IconName = keyof typeof Ionicons.glyphMap;

interface IconProps {
    name: IconName;
    size?: number;
    color?: ColorName;
    /** Makes an icon that accompanies a label grow with the system's text size. */
    isScalable?: boolean;
    style?: StyleProp<TextStyle>;
}

/** Decorative: the control around it carries the accessibility label. */
export function Icon(props: IconProps): ReactElement {
    const { name, size = 24, color = 'label', style } = props;
    const { colors, fontScale } = useTheme();
    const scale = props.isScalable ? Math.min(fontScale, MAX_CONTROL_FONT_SCALE) : 1;
    return (
        <Ionicons aria-hidden name={name} size={size * scale} color={colors[color]} style={style} />
    );
}
