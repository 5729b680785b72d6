import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useStore } from 'zustand';
import { ProgressBar } from '@/components/ui/ProgressBar';
import { Text } from '@/components/ui/Text';
import { useServices } from '@/contexts/ServicesContext';
import { useTheme } from '@/contexts/ThemeContext';
import type { DraftState } from '@/lib/draftState';
import { describeDraftState } from '@/lib/draftSummary';

function UploadProgress({ maxFontScale }: { maxFontScale?: number }): ReactElement {
    const { tw } = useTheme();
    const percent = useStore(useServices().uploadQueue.progressStore, (state) => state.percent);
    return (
        <View style={tw`flex-row items-center gap-1`}>
            <View style={tw`flex-1`}>
                <ProgressBar percent={percent} accessibilityLabel="Upload progress" />
            </View>
            <Text
                variant="metadata"
                color="label-secondary"
                maxFontScale={maxFontScale}
                style={tw`min-w-10 text-right tabular-nums`}>
                {percent}%
            </Text>
        </View>
    );
}

interface DraftStatusProps {
    state: DraftState;
    maxFontScale?: number;
}

export function DraftStatus({ state, ...textProps }: DraftStatusProps): ReactElement {
    const { title, detail } = describeDraftState(state);
    const titleColor = state.status === 'rejected' ? 'destructive' : 'label';
    return (
        <View aria-live={state.status === 'uploading' ? 'off' : 'polite'}>
            <Text variant="caption" weight="semibold" color={titleColor} {...textProps}>
                {title}
            </Text>
            {state.status === 'uploading' ? (
                <UploadProgress {...textProps} />
            ) : (
                <Text variant="metadata" color="label-secondary" {...textProps}>
                    {detail}
                </Text>
            )}
        </View>
    );
}
