import type { ReactElement } from 'react';
import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { useServices } from '@/contexts/ServicesContext';
import { useTheme } from '@/contexts/ThemeContext';

/** Says that videos are silent. It links to Settings, except where that would end a recording. */
export function MicrophoneNotice({ isRecording }: { isRecording: boolean }): ReactElement {
    const { tw } = useTheme();
    const { device } = useServices();

    return (
        <Touchable
            disabled={isRecording}
            onPress={() => device.openSystemSettings()}
            style={tw`ml-auto min-h-11 shrink flex-row items-center gap-2 rounded-3xl bg-scrim px-4 py-1.5`}>
            <Icon name="mic-off-outline" size={18} />
            <Text variant="metadata" maxFontSizeMultiplier={1.5} style={tw`shrink`}>
                {isRecording ? 'Recording without sound' : 'No sound: mic access is off'}
            </Text>
            {!isRecording && (
                <Text
                    variant="metadata"
                    weight="semibold"
                    color="primary-text"
                    maxFontSizeMultiplier={1.5}>
                    Settings
                </Text>
            )}
        </Touchable>
    );
}
