import { useEffect, type ReactElement } from 'react';
import { View } from 'react-native';
import Animated, {
    useAnimatedStyle,
    useSharedValue,
    type SharedValue,
} from 'react-native-reanimated';
import { useTheme } from '@/contexts/ThemeContext';
import { clamp } from '@/lib/clamp';
import { getTrimLengthMs } from '@/lib/trimRange';
import type { TrimEditorState } from './useTrimEditor';

/** The handles lie outside the range, so they cannot overlap however short it is. */
const HANDLE_WIDTH = 14;

interface TrimSelectionProps {
    editor: TrimEditorState;
    /** The position of the clip's start in the parent, in points. */
    originX: SharedValue<number>;
    pointsPerMs: number;
}

function Handle({ side }: { side: 'start' | 'end' }): ReactElement {
    const { tw } = useTheme();
    const corners = side === 'start' ? 'rounded-l-lg' : 'rounded-r-lg';
    return (
        <View
            testID={`trim-${side}-handle`}
            style={[
                tw`items-center justify-center bg-primary ${corners}`,
                { width: HANDLE_WIDTH },
            ]}>
            <View style={tw`h-4.5 w-0.5 rounded-full bg-on-primary`} />
        </View>
    );
}

/** Fills its parent: dims all but the range, and draws its handles and the playhead. */
export function TrimSelection({ editor, originX, pointsPerMs }: TrimSelectionProps): ReactElement {
    const { tw } = useTheme();
    const { sharedRange, playback } = editor;
    const positionMs = useSharedValue(editor.range.startMs);

    useEffect(
        () => playback.store.subscribe((state) => positionMs.set(state.positionMs)),
        [playback, positionMs],
    );

    const leftStyle = useAnimatedStyle(() => ({
        left: originX.get() + sharedRange.get().startMs * pointsPerMs - HANDLE_WIDTH,
    }));
    const widthStyle = useAnimatedStyle(() => ({
        width: getTrimLengthMs(sharedRange.get()) * pointsPerMs,
    }));
    const playheadStyle = useAnimatedStyle(() => {
        const { startMs, endMs } = sharedRange.get();
        const translateX = (clamp(positionMs.get(), startMs, endMs) - startMs) * pointsPerMs;
        return { transform: [{ translateX }] };
    });
    const leftScrimStyle = useAnimatedStyle(() => ({
        width: Math.max(0, originX.get() + sharedRange.get().startMs * pointsPerMs),
    }));
    const rightScrimStyle = useAnimatedStyle(() => ({
        left: originX.get() + sharedRange.get().endMs * pointsPerMs,
    }));

    return (
        <View style={tw`absolute inset-0`}>
            <Animated.View style={[tw`absolute inset-y-0 left-0 bg-scrim`, leftScrimStyle]} />
            <Animated.View style={[tw`absolute inset-y-0 right-0 bg-scrim`, rightScrimStyle]} />
            <Animated.View style={[tw`absolute inset-y-0 flex-row`, leftStyle]}>
                <Handle side="start" />
                <Animated.View
                    style={[tw`z-10 border-t-[3px] border-b-[3px] border-primary`, widthStyle]}>
                    <Animated.View
                        style={[
                            tw`elevated -ml-[1.5px] h-full w-[3px] rounded-full bg-white`,
                            playheadStyle,
                        ]}
                    />
                </Animated.View>
                <Handle side="end" />
            </Animated.View>
        </View>
    );
}
