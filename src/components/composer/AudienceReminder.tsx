import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';
import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { MAX_CONTROL_FONT_SCALE } from '@/constants/typography';
import { useTheme } from '@/contexts/ThemeContext';
import { useIsCompactHeight } from '@/hooks/useIsCompactHeight';
import type { AudienceSelection } from '@/lib/audience';
import { useAudience } from './useAudience';

/** Names the audience above the pinned button whenever its row can be out of view. */
export function AudienceReminder({ value }: { value: AudienceSelection }): ReactElement | null {
    const { tw } = useTheme();
    const { title } = useAudience(value);
    const isCompactHeight = useIsCompactHeight();
    const isKeyboardVisible = useKeyboardState((state) => state.isVisible);
    if (!isCompactHeight && !isKeyboardVisible) return null;

    return (
        <View style={tw`-mt-1 flex-row items-center justify-center gap-1.5`}>
            <Icon name="lock-closed-outline" size={13} color="label-secondary" />
            <Text
                variant="metadata"
                color="label-secondary"
                numberOfLines={1}
                maxFontScale={MAX_CONTROL_FONT_SCALE}
                style={tw`shrink`}>
                Audience: {title}
            </Text>
        </View>
    );
}
