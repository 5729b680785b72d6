import type { ReactElement } from 'react';
import { View, type StyleProp, type ViewStyle } from 'react-native';
import { Touchable } from '@/components/ui/Touchable';
import { useTheme } from '@/contexts/ThemeContext';

interface PageIndicatorProps {
    count: number;
    index: number;
    onIndexChange(index: number): void;
    /** For an indicator that lies directly on media. */
    hasBackground?: boolean;
    style?: StyleProp<ViewStyle>;
}

/** The carousel's dots. Pressing them shows the next item, as an alternative to swiping. */
export function PageIndicator(props: PageIndicatorProps): ReactElement | null {
    const { count, index } = props;
    const { tw } = useTheme();
    if (count < 2) return null;

    return (
        <Touchable
            aria-label={`Item ${index + 1} of ${count}, show next`}
            onPress={() => props.onIndexChange((index + 1) % count)}
            style={[tw`h-11 min-w-11 justify-center`, props.style]}>
            <View
                style={[
                    tw`flex-row gap-[5px]`,
                    props.hasBackground && tw`rounded-full bg-scrim px-2.5 py-2`,
                ]}>
                {Array.from({ length: count }, (_, dotIndex) => (
                    <View
                        key={dotIndex}
                        style={tw`h-1.5 rounded-full bg-white ${dotIndex === index ? 'w-4.5' : 'w-1.5 opacity-55'}`}
                    />
                ))}
            </View>
        </Touchable>
    );
}
