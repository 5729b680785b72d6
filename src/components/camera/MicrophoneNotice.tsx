import type { ReactElement } from 'react';
import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { MAX_CONTROL_FONT_SCALE } from '@/constants/typography';
import { useServices } from '@/contexts/ServicesContext';
import { useTheme } from '@/contexts/ThemeContext';

/** Says that videos are silent. It links to Settings, except where that would end a recording. */
export function MicrophoneNotice({ isRecording }: { isRecording: boolean }): ReactElement {
    const { tw } = useTheme();
    const { device } = useServices();

    return (
        <Touchable
            aria-label={isRecording ? undefined : 'No sound. Turn on the microphone in Settings'}
            disabled={isRecording}
            onPress={() => device.openSystemSettings()}
            style={tw`ml-auto min-h-11 shrink flex-row items-center gap-2 rounded-3xl bg-scrim px-3.5 py-1.5`}>
            <Icon name="mic-off-outline" size={18} />
            <Text variant="metadata" maxFontScale={MAX_CONTROL_FONT_SCALE}>
                {isRecording ? 'Recording without sound' : 'No sound'}
            </Text>
            {!isRecording && (
                <Text
                    variant="metadata"
                    weight="semibold"
                    color="primary-text"
                    maxFontScale={MAX_CONTROL_FONT_SCALE}>
                    Turn on
                </Text>
            )}
        </Touchable>
    );
}
