import type { ReactElement } from 'react';
import { Circle, Path, Svg } from 'react-native-svg';
import { LOGO } from '@/constants/logo';
import { useTheme } from '@/contexts/ThemeContext';

/** `size` is the height of the mark. */
export function Logo({ size }: { size: number }): ReactElement {
    const { colors } = useTheme();
    const { width, height, pinPath, rings, ringStrokeWidth } = LOGO;
    return (
        <Svg
            aria-hidden
            width={size * (width / height)}
            height={size}
            viewBox={`0 0 ${width} ${height}`}>
            <Path d={pinPath} fill={colors.primary} />
            {rings.map((ring) => (
                <Circle
                    key={ring.cx}
                    {...ring}
                    fill="none"
                    stroke={colors['on-primary']}
                    strokeWidth={ringStrokeWidth}
                />
            ))}
        </Svg>
    );
}
