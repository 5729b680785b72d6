import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useTheme } from '@/contexts/ThemeContext';
import type { IconName } from './Icon';
import { IconButton } from './IconButton';

export const STEP_DIRECTIONS = [
    { icon: 'arrow-back', name: 'left', x: -1, y: 0 },
    { icon: 'arrow-up', name: 'up', x: 0, y: -1 },
    { icon: 'arrow-down', name: 'down', x: 0, y: 1 },
    { icon: 'arrow-forward', name: 'right', x: 1, y: 0 },
] as const;

interface StepButtonsProps {
    steps: { icon: IconName; accessibilityLabel: string; onPress(): void }[];
    /** For buttons that lie on the map. */
    isElevated?: boolean;
}

/** A pill of icon buttons: the alternative to a drag or a pinch. */
export function StepButtons({ steps, isElevated }: StepButtonsProps): ReactElement {
    const { tw } = useTheme();
    return (
        <View
            style={tw`flex-row rounded-full px-1 ${isElevated ? 'elevated bg-sheet' : 'bg-fill'}`}>
            {steps.map((step) => (
                <IconButton key={step.icon} iconSize={20} {...step} />
            ))}
        </View>
    );
}
