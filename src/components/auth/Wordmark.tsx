import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Logo } from '@/components/ui/Logo';
import { Text } from '@/components/ui/Text';
import { MAX_CONTROL_FONT_SCALE } from '@/constants/typography';
import { useTheme } from '@/contexts/ThemeContext';
import { useIsCompactHeight } from '@/hooks/useIsCompactHeight';

export function Wordmark({ tagline }: { tagline: string }): ReactElement {
    const { tw } = useTheme();
    const isCompact = useIsCompactHeight();
    return (
        <View style={tw`items-center gap-1`}>
            <View style={tw`items-center ${isCompact ? 'flex-row gap-2.5' : 'gap-4'}`}>
                <Logo size={isCompact ? 40 : 78} />
                <Text role="heading" variant="largeTitle">
                    Pinfolk
                </Text>
            </View>
            <Text color="on-brand-secondary" maxFontScale={MAX_CONTROL_FONT_SCALE} isCentered>
                {tagline}
            </Text>
        </View>
    );
}
