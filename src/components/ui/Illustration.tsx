import { LinearGradient } from 'expo-linear-gradient';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { ILLUSTRATION_GRADIENTS } from '@/constants/colors';
import { useTheme } from '@/contexts/ThemeContext';
import { Icon, type IconName } from './Icon';
import { Logo } from './Logo';

/** Three fanned cards, the front one with an icon or, by default, the mark. */
export function Illustration({ icon }: { icon?: IconName }): ReactElement {
    const { tw } = useTheme();
    const sideCard = tw`absolute top-6 h-26 w-20 rounded-2xl`;

    return (
        <View aria-hidden style={tw`h-35 w-48 items-center`}>
            <LinearGradient
                colors={ILLUSTRATION_GRADIENTS.left}
                style={[sideCard, tw`left-3 -rotate-12`]}
            />
            <LinearGradient
                colors={ILLUSTRATION_GRADIENTS.right}
                style={[sideCard, tw`right-3 rotate-12`]}
            />
            <View
                style={tw`elevated h-31 w-24 items-center justify-center rounded-2xl border border-separator bg-fill`}>
                {icon ? <Icon name={icon} size={42} color="primary-text" /> : <Logo size={48} />}
            </View>
        </View>
    );
}
