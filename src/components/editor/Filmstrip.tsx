import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, {
    useAnimatedReaction,
    useAnimatedStyle,
    useDerivedValue,
    useSharedValue,
    withTiming,
} from 'react-native-reanimated';
import { ANIMATION_DURATION_MS } from '@/constants/motion';
import { useTheme } from '@/contexts/ThemeContext';
import { findTrimHandle, getViewportLengthMs, getViewportStartMs } from '@/lib/filmstripGeometry';
import type { Size, TrimRange } from '@/lib/mediaEdits';
import { getTrimLengthMs, type TrimHandle } from '@/lib/trimRange';
import { FilmstripFrames } from './FilmstripFrames';
import { TrimSelection } from './TrimSelection';
import type { TrimEditorState } from './useTrimEditor';

/** Leaves room for a handle, outside the zone of Android's back gesture. */
const HORIZONTAL_MARGIN = 38;

interface FilmstripProps {
    videoUri: string;
    editor: TrimEditorState;
    size: Size;
}

/** The clip's frames under the trim range. A drag moves one handle, or the range between them. */
export function Filmstrip({ videoUri, editor, size }: FilmstripProps): ReactElement {
    const { tw } = useTheme();
    const { durationMs, range, sharedRange, moveHandle } = editor;
    const pointsPerMs = (size.width - 2 * HORIZONTAL_MARGIN) / getViewportLengthMs(durationMs);
    const viewportStartMs = useSharedValue(getViewportStartMs(range, durationMs));
    const originX = useDerivedValue(() => HORIZONTAL_MARGIN - viewportStartMs.get() * pointsPerMs);
    const activeDrag = useSharedValue<{ baseRange: TrimRange; handle: TrimHandle } | null>(null);

    // A long clip scrolls to center the range, but not while the range is under a finger.
    useAnimatedReaction(
        () => (activeDrag.get() ? null : getViewportStartMs(sharedRange.get(), durationMs)),
        (startMs) => {
            if (startMs === null) return;
            viewportStartMs.set(withTiming(startMs, { duration: ANIMATION_DURATION_MS }));
        },
    );

    const pan = Gesture.Pan()
        .withTestId('filmstrip-pan')
        .minDistance(0)
        .maxPointers(1)
        .onBegin(({ x }) => {
            const baseRange = sharedRange.get();
            const offset = x - originX.get() - baseRange.startMs * pointsPerMs;
            const handle = findTrimHandle(offset, getTrimLengthMs(baseRange) * pointsPerMs);
            activeDrag.set(handle ? { baseRange, handle } : null);
        })
        .onUpdate(({ translationX }) => {
            const drag = activeDrag.get();
            if (drag) moveHandle(drag.baseRange, drag.handle, translationX / pointsPerMs);
        })
        .onFinalize(() => activeDrag.set(null));

    const scrollStyle = useAnimatedStyle(() => ({
        transform: [{ translateX: -viewportStartMs.get() * pointsPerMs }],
    }));

    return (
        <GestureDetector gesture={pan}>
            <View aria-hidden collapsable={false} style={[tw`overflow-hidden`, size]}>
                <View
                    testID="filmstrip-viewport"
                    style={[
                        tw`flex-1 overflow-hidden rounded-sm bg-separator`,
                        { marginHorizontal: HORIZONTAL_MARGIN },
                    ]}>
                    <Animated.View
                        style={[tw`h-full`, { width: durationMs * pointsPerMs }, scrollStyle]}>
                        <FilmstripFrames
                            videoUri={videoUri}
                            durationMs={durationMs}
                            range={range}
                            pointsPerMs={pointsPerMs}
                        />
                    </Animated.View>
                </View>
                <TrimSelection editor={editor} originX={originX} pointsPerMs={pointsPerMs} />
            </View>
        </GestureDetector>
    );
}
