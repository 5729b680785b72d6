import type { ReactElement, ReactNode } from 'react';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, {
    useAnimatedStyle,
    useSharedValue,
    withTiming,
    type SharedValue,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { ANIMATION_DURATION_MS } from '@/constants/motion';
import { useTheme } from '@/contexts/ThemeContext';
import { clamp } from '@/lib/clamp';

const TIMING = { duration: ANIMATION_DURATION_MS };
/** A shorter horizontal movement is a tap, or the start of a vertical scroll. */
const ACTIVATION_DISTANCE = 10;
const DRAG_SCALE = 1.08;

interface SortableTileProps {
    itemId: string;
    index: number;
    /** The distance between the left edges of two adjacent tiles. */
    stride: number;
    /** The item ids as displayed, which a drag reorders before `onMove` commits it. */
    displayedIds: SharedValue<string[]>;
    onMove(itemId: string, index: number): void;
    children: ReactNode;
}

export function SortableTile(props: SortableTileProps): ReactElement {
    const { itemId, index, stride, displayedIds, onMove } = props;
    const { tw } = useTheme();
    const dragX = useSharedValue<number | null>(null);

    const panGesture = Gesture.Pan()
        .withTestId(`reorder-${index}`)
        .activeOffsetX([-ACTIVATION_DISTANCE, ACTIVATION_DISTANCE])
        .onUpdate(({ translationX }) => {
            const ids = displayedIds.get().filter((id) => id !== itemId);
            const x = clamp(index * stride + translationX, 0, ids.length * stride);
            ids.splice(Math.round(x / stride), 0, itemId);
            dragX.set(x);
            if (ids.indexOf(itemId) !== displayedIds.get().indexOf(itemId)) displayedIds.set(ids);
        })
        .onEnd(() => {
            const displayedIndex = displayedIds.get().indexOf(itemId);
            dragX.set(null);
            if (displayedIndex !== index) scheduleOnRN(onMove, itemId, displayedIndex);
        });

    const positionStyle = useAnimatedStyle(() => {
        const x = dragX.get();
        const displayedIndex = displayedIds.get().indexOf(itemId);
        // A new tile renders once before `displayedIds` includes it.
        const restingX = (displayedIndex === -1 ? index : displayedIndex) * stride;
        return {
            zIndex: x === null ? 0 : 1,
            transform: [
                { translateX: x ?? withTiming(restingX, TIMING) },
                { scale: withTiming(x === null ? 1 : DRAG_SCALE, TIMING) },
            ],
        };
    });

    return (
        <GestureDetector gesture={panGesture}>
            {/* The padding contains the hit slop of the tile's remove button. */}
            <Animated.View style={[tw`absolute top-0 left-0 pt-4`, positionStyle]}>
                {props.children}
            </Animated.View>
        </GestureDetector>
    );
}
