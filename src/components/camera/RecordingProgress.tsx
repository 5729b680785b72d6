import { MAX_TRIM_LENGTH_MS } from '@pinfolk/contract';
import { useKeepAwake } from 'expo-keep-awake';
import { useEffect, useState, type ReactElement } from 'react';
import { View } from 'react-native';
import Animated, {
    Easing,
    ReduceMotion,
    useAnimatedStyle,
    useSharedValue,
    withTiming,
} from 'react-native-reanimated';
import { Text } from '@/components/ui/Text';
import { MAX_CONTROL_FONT_SCALE } from '@/constants/typography';
import { useTheme } from '@/contexts/ThemeContext';
import { formatDuration } from '@/lib/format';

const TIMER_INTERVAL_MS = 200;

/** The bar carries information, so it also moves under reduced motion. */
const BAR_TIMING = {
    duration: MAX_TRIM_LENGTH_MS,
    easing: Easing.linear,
    reduceMotion: ReduceMotion.Never,
};

/** A timer and a bar that count from mounting up to the longest recording. */
export function RecordingProgress(): ReactElement {
    const { tw } = useTheme();
    const [elapsedSeconds, setElapsedSeconds] = useState(0);
    const progress = useSharedValue(0);
    const barStyle = useAnimatedStyle(() => ({ width: `${progress.get() * 100}%` }));

    // The auto-lock can be shorter than a recording, and would end it.
    useKeepAwake(undefined, { suppressDeactivateWarnings: true });

    useEffect(() => {
        const startTimeMs = Date.now();
        progress.set(withTiming(1, BAR_TIMING));
        const timer = setInterval(() => {
            const elapsedMs = Math.min(Date.now() - startTimeMs, MAX_TRIM_LENGTH_MS);
            setElapsedSeconds(Math.floor(elapsedMs / 1000));
        }, TIMER_INTERVAL_MS);
        return () => clearInterval(timer);
    }, [progress]);

    return (
        <View style={tw`items-center gap-3 px-5 pb-2`}>
            <View style={tw`flex-row items-center gap-2 rounded-full bg-scrim px-3.5 py-1.5`}>
                <View style={tw`size-2 rounded-full bg-recording`} />
                <Text
                    role="timer"
                    variant="caption"
                    weight="semibold"
                    maxFontScale={MAX_CONTROL_FONT_SCALE}
                    style={tw`tabular-nums`}>
                    {formatDuration(elapsedSeconds * 1000)} / {formatDuration(MAX_TRIM_LENGTH_MS)}
                </Text>
            </View>
            <View style={tw`h-[3px] self-stretch rounded-full bg-translucent-border`}>
                <Animated.View style={[tw`h-full rounded-full bg-recording`, barStyle]} />
            </View>
        </View>
    );
}
