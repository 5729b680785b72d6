import type { ReactElement } from 'react';
import { View, type StyleProp, type ViewStyle } from 'react-native';
import { MAX_CONTROL_FONT_SCALE } from '@/constants/typography';
import { useTheme } from '@/contexts/ThemeContext';
import { useIsOffline } from '@/hooks/useIsOffline';
import { Icon } from './Icon';
import { Text } from './Text';

/** Renders nothing while the server answers in time. */
export function OfflineBanner({ style }: { style?: StyleProp<ViewStyle> }): ReactElement | null {
    const { tw } = useTheme();
    const isOffline = useIsOffline();
    if (!isOffline) return null;

    return (
        <View
            role="status"
            aria-live="polite"
            style={[
                tw`flex-row items-center justify-center gap-1.5 bg-separator px-3 py-1.5`,
                style,
            ]}>
            <Icon name="cloud-offline-outline" size={16} />
            <Text variant="metadata" weight="semibold" maxFontScale={MAX_CONTROL_FONT_SCALE}>
                Offline
            </Text>
        </View>
    );
}
