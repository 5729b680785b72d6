import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useTheme } from '@/contexts/ThemeContext';
import { Icon, type IconName } from './Icon';

const TONES = {
    neutral: { background: 'bg-fill', color: 'label' },
    primary: { background: 'bg-primary', color: 'on-primary' },
    destructive: { background: 'bg-destructive-fill', color: 'destructive' },
} as const;

export interface IconTileProps {
    icon: IconName;
    tone?: keyof typeof TONES;
    size?: number;
}

/** An icon on a rounded square, in the shape of an avatar. */
export function IconTile({ icon, tone = 'neutral', size = 44 }: IconTileProps): ReactElement {
    const { tw } = useTheme();
    const { background, color } = TONES[tone];
    return (
        <View
            style={[
                tw`items-center justify-center ${background}`,
                { width: size, height: size, borderRadius: size * 0.3 },
            ]}>
            <Icon name={icon} size={size / 2} color={color} />
        </View>
    );
}
