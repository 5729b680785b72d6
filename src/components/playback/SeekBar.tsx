import { useEffect, useState, type ReactElement } from 'react';
import { View, type AccessibilityActionEvent } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle, useSharedValue } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { useStore } from 'zustand';
import { Text } from '@/components/ui/Text';
import { MAX_CONTROL_FONT_SCALE } from '@/constants/typography';
import { useTheme } from '@/contexts/ThemeContext';
import { clamp } from '@/lib/clamp';
import { formatDuration } from '@/lib/format';
import type { PlaybackState, TrimmedPlayback } from '@/services/trimmedPlayback';

const ACCESSIBILITY_STEP_MS = 1_000;
const ACCESSIBILITY_ACTIONS = [{ name: 'increment' }, { name: 'decrement' }];

function getProgress({ positionMs, range }: PlaybackState): number {
    return (positionMs - range.startMs) / (range.endMs - range.startMs);
}

/** A slider with the elapsed and total time. Its timeline is the trim range. A tap seeks too. */
export function SeekBar({ playback }: { playback: TrimmedPlayback }): ReactElement {
    const { tw } = useTheme();
    const { store, seekTo } = playback;
    const { startMs, endMs } = useStore(store, (state) => state.range);
    const lengthMs = endMs - startMs;
    const elapsedSeconds = useStore(store, (state) =>
        Math.round((state.positionMs - state.range.startMs) / 1000),
    );
    const elapsedText = formatDuration(elapsedSeconds * 1000);
    const [trackWidth, setTrackWidth] = useState(1);
    const progress = useSharedValue(getProgress(store.getState()));
    const dragProgress = useSharedValue<number | null>(null);

    useEffect(
        () => store.subscribe((state) => progress.set(getProgress(state))),
        [store, progress],
    );

    function handleDrag({ x }: { x: number }): void {
        'worklet';
        const fraction = clamp(x / trackWidth, 0, 1);
        dragProgress.set(fraction);
        scheduleOnRN(seekTo, startMs + fraction * lengthMs);
    }

    const gesture = Gesture.Pan()
        .withTestId('seek-pan')
        .minDistance(0)
        .onBegin(handleDrag)
        .onUpdate(handleDrag)
        .onFinalize(() => dragProgress.set(null));
    const fillStyle = useAnimatedStyle(() => ({
        transform: [{ translateX: ((dragProgress.get() ?? progress.get()) - 1) * trackWidth }],
    }));
    const thumbStyle = useAnimatedStyle(() => ({
        transform: [{ translateX: (dragProgress.get() ?? progress.get()) * trackWidth }],
    }));

    return (
        <View style={tw`flex-1 flex-row items-center gap-3.5`}>
            <GestureDetector gesture={gesture}>
                <View
                    accessible
                    role="slider"
                    aria-label="Playback position"
                    aria-valuemin={0}
                    aria-valuemax={Math.round(lengthMs / 1000)}
                    aria-valuenow={elapsedSeconds}
                    aria-valuetext={`${elapsedText} of ${formatDuration(lengthMs)}`}
                    accessibilityActions={ACCESSIBILITY_ACTIONS}
                    onAccessibilityAction={({ nativeEvent }: AccessibilityActionEvent) => {
                        const direction = nativeEvent.actionName === 'increment' ? 1 : -1;
                        seekTo(store.getState().positionMs + direction * ACCESSIBILITY_STEP_MS);
                    }}
                    onLayout={(event) => setTrackWidth(event.nativeEvent.layout.width)}
                    style={tw`h-11 flex-1 justify-center`}>
                    <View style={tw`h-1 overflow-hidden rounded-full bg-translucent-border`}>
                        <Animated.View style={[tw`h-1 bg-primary`, fillStyle]} />
                    </View>
                    <Animated.View
                        style={[
                            tw`absolute -left-[7px] size-3.5 rounded-full bg-white`,
                            thumbStyle,
                        ]}
                    />
                </View>
            </GestureDetector>
            <Text
                aria-hidden
                variant="metadata"
                maxFontScale={MAX_CONTROL_FONT_SCALE}
                style={tw`tabular-nums`}>
                {elapsedText} / {formatDuration(lengthMs)}
            </Text>
        </View>
    );
}
