import { useKeepAwake } from 'expo-keep-awake';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { ProgressBar } from '@/components/ui/ProgressBar';
import { Text } from '@/components/ui/Text';
import { useTheme } from '@/contexts/ThemeContext';
import type { TransferProgress } from '@/device/files';

const BYTES_PER_MEGABYTE = 1_000_000;

export function ExportProgress({ transferredBytes, totalBytes }: TransferProgress): ReactElement {
    const { tw } = useTheme();
    // Auto-lock would suspend the app, and with it the download.
    useKeepAwake(undefined, { suppressDeactivateWarnings: true });
    const percent = totalBytes ? Math.floor((100 * transferredBytes) / totalBytes) : 0;

    return (
        <View style={tw`gap-2 px-6 py-2`}>
            <ProgressBar percent={percent} accessibilityLabel="Download progress" />
            <Text variant="metadata" color="label-secondary" isCentered>
                {totalBytes
                    ? `${percent}% of ${Math.ceil(totalBytes / BYTES_PER_MEGABYTE)} MB`
                    : 'Preparing your file'}
            </Text>
        </View>
    );
}
