import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Logo } from '@/components/ui/Logo';
import { Text } from '@/components/ui/Text';
import { useTheme } from '@/contexts/ThemeContext';
import { useIsCompactHeight } from '@/hooks/useIsCompactHeight';

export function Wordmark(): ReactElement {
    const { tw } = useTheme();
    const isCompact = useIsCompactHeight();
    return (
        <View style={tw`items-center gap-1`}>
            <Logo size={isCompact ? 48 : 78} />
            <Text role="heading" variant="largeTitle" style={isCompact ? tw`mt-1` : tw`mt-3`}>
                Pinfolk
            </Text>
            <Text color="on-brand-secondary" isCentered>
                Your places, for your people.
            </Text>
        </View>
    );
}
