import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useTheme } from '@/contexts/ThemeContext';

interface ProgressBarProps {
    /** An integer from 0 to 100. */
    percent: number;
    accessibilityLabel: string;
}

export function ProgressBar({ percent, accessibilityLabel }: ProgressBarProps): ReactElement {
    const { tw } = useTheme();
    return (
        <View
            accessible
            role="progressbar"
            aria-label={accessibilityLabel}
            aria-valuemin={0}
            aria-valuemax={100}
            aria-valuenow={percent}
            style={tw`h-1.5 overflow-hidden rounded-full bg-label-tertiary/30`}>
            <View style={[tw`h-full rounded-full bg-primary-text`, { width: `${percent}%` }]} />
        </View>
    );
}
