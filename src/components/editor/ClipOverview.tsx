import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle, useSharedValue } from 'react-native-reanimated';
import { IconButton } from '@/components/ui/IconButton';
import { useTheme } from '@/contexts/ThemeContext';
import { getTrimLengthMs } from '@/lib/trimRange';
import type { TrimEditorState } from './useTrimEditor';

const STEP_SECONDS = 15;

/** The position of the range in a clip that is longer than the filmstrip. A tap or drag moves it. */
export function ClipOverview({ editor }: { editor: TrimEditorState }): ReactElement {
    const { tw } = useTheme();
    const { durationMs, range, sharedRange, moveHandle } = editor;
    const trackWidth = useSharedValue(1);

    function centerRange({ x }: { x: number }): void {
        'worklet';
        const baseRange = sharedRange.get();
        const centerMs = (baseRange.startMs + baseRange.endMs) / 2;
        moveHandle(baseRange, 'range', (x / trackWidth.get()) * durationMs - centerMs);
    }

    const pan = Gesture.Pan().minDistance(0).onBegin(centerRange).onUpdate(centerRange);
    const thumbStyle = useAnimatedStyle(() => ({
        left: `${(100 * sharedRange.get().startMs) / durationMs}%`,
        width: `${(100 * getTrimLengthMs(sharedRange.get())) / durationMs}%`,
    }));

    return (
        <View style={tw`flex-row items-center px-2`}>
            <IconButton
                icon="chevron-back"
                iconSize={20}
                accessibilityLabel={`Move selection ${STEP_SECONDS} seconds earlier`}
                isDisabled={range.startMs === 0}
                onPress={() => moveHandle(range, 'range', -STEP_SECONDS * 1000)}
            />
            <GestureDetector gesture={pan}>
                <View
                    testID="clip-overview"
                    onLayout={(event) => trackWidth.set(event.nativeEvent.layout.width)}
                    style={tw`h-11 flex-1 justify-center`}>
                    <View style={tw`h-1 rounded-full bg-translucent-border`} />
                    <Animated.View
                        style={[tw`absolute h-3 min-w-3 rounded-full bg-primary`, thumbStyle]}
                    />
                </View>
            </GestureDetector>
            <IconButton
                icon="chevron-forward"
                iconSize={20}
                accessibilityLabel={`Move selection ${STEP_SECONDS} seconds later`}
                isDisabled={range.endMs === Math.floor(durationMs)}
                onPress={() => moveHandle(range, 'range', STEP_SECONDS * 1000)}
            />
        </View>
    );
}
