import { useEffect, type ReactElement } from 'react';
import { View, type StyleProp, type ViewStyle } from 'react-native';
import Animated, {
    useAnimatedStyle,
    useSharedValue,
    withRepeat,
    withTiming,
} from 'react-native-reanimated';
import { useTheme } from '@/contexts/ThemeContext';

const PULSE_DURATION_MS = 800;

/** A pulsing block; `style` gives it the shape of the content that it stands for. */
export function Skeleton({ style }: { style: StyleProp<ViewStyle> }): ReactElement {
    const { tw } = useTheme();
    const opacity = useSharedValue(1);
    const pulseStyle = useAnimatedStyle(() => ({ opacity: opacity.get() }));

    useEffect(() => {
        opacity.set(withRepeat(withTiming(0.5, { duration: PULSE_DURATION_MS }), -1, true));
    }, [opacity]);

    return <Animated.View style={[tw`rounded-lg bg-separator`, style, pulseStyle]} />;
}

export function ListSkeleton({ rowCount = 5 }: { rowCount?: number }): ReactElement {
    const { tw } = useTheme();
    return (
        <View accessible role="progressbar" aria-label="Loading">
            {Array.from({ length: rowCount }, (_, index) => (
                <View key={index} style={tw`flex-row items-center gap-3.5 px-5 py-2.5`}>
                    <Skeleton style={tw`size-11 rounded-[13px]`} />
                    <View style={tw`flex-1 gap-2`}>
                        <Skeleton style={tw`h-3.5 ${index % 2 === 0 ? 'w-1/2' : 'w-2/5'}`} />
                        <Skeleton style={tw`h-3 w-1/4`} />
                    </View>
                </View>
            ))}
        </View>
    );
}
