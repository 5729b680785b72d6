import type { ReactElement } from 'react';
import { Circle, Path, Svg } from 'react-native-svg';
import { useTheme } from '@/contexts/ThemeContext';

/** The mark: a map pin that holds two linked rings. `size` is its height. */
export function Logo({ size }: { size: number }): ReactElement {
    const { colors } = useTheme();
    const ring = { cy: 31, r: 11.5, fill: 'none', stroke: colors['on-primary'], strokeWidth: 4.5 };
    return (
        <Svg aria-hidden width={size * (64 / 78)} height={size} viewBox="0 0 64 78">
            <Path
                d="M32 0C14.3 0 0 14 0 31.4 0 49 17.5 65.5 32 78 46.5 65.5 64 49 64 31.4 64 14 49.7 0 32 0Z"
                fill={colors.primary}
            />
            <Circle cx={24} {...ring} />
            <Circle cx={40} {...ring} />
        </Svg>
    );
}
