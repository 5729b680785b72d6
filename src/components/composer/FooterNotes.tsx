import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';
import { Icon, type IconName } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { MAX_CONTROL_FONT_SCALE } from '@/constants/typography';
import { useTheme } from '@/contexts/ThemeContext';
import { useIsCompactHeight } from '@/hooks/useIsCompactHeight';
import { useIsOffline } from '@/hooks/useIsOffline';
import type { AudienceSelection } from '@/lib/audience';
import { useAudience } from './useAudience';

function Note({ icon, text }: { icon: IconName; text: string }): ReactElement {
    const { tw } = useTheme();
    return (
        <View role="status" style={tw`-mt-1 flex-row items-center justify-center gap-1.5`}>
            <Icon name={icon} size={14} color="label-secondary" />
            <Text
                variant="metadata"
                color="label-secondary"
                numberOfLines={1}
                maxFontScale={MAX_CONTROL_FONT_SCALE}
                style={tw`shrink`}>
                {text}
            </Text>
        </View>
    );
}

interface FooterNotesProps {
    audience: AudienceSelection;
    offlineMessage: string;
}

/**
 * Names the audience above the pinned button whenever its row can be out of view. The offline
 * state shows here too, since a banner would move the fields each time the connection drops.
 */
export function FooterNotes({ audience, offlineMessage }: FooterNotesProps): ReactElement {
    const { title } = useAudience(audience);
    const isOffline = useIsOffline();
    const isCompactHeight = useIsCompactHeight();
    const isKeyboardVisible = useKeyboardState((state) => state.isVisible);

    return (
        <>
            {isOffline && <Note icon="cloud-offline-outline" text={offlineMessage} />}
            {(isCompactHeight || isKeyboardVisible) && (
                <Note icon="lock-closed-outline" text={`Audience: ${title}`} />
            )}
        </>
    );
}
