import type { ReactElement } from 'react';
import { View, type StyleProp, type ViewStyle } from 'react-native';
import { useTheme } from '@/contexts/ThemeContext';
import { Text } from './Text';

const MAX_DISPLAYED_COUNT = 99;

interface CountBadgeProps {
    count: number;
    style?: StyleProp<ViewStyle>;
}

export function CountBadge({ count, style }: CountBadgeProps): ReactElement {
    const { tw } = useTheme();
    return (
        <View
            style={[
                tw`h-5 min-w-5 items-center justify-center rounded-full bg-primary px-1.5`,
                style,
            ]}>
            <Text variant="badge" weight="bold" color="on-primary" maxFontScale={1}>
                {count > MAX_DISPLAYED_COUNT ? `${MAX_DISPLAYED_COUNT}+` : count}
            </Text>
        </View>
    );
}
