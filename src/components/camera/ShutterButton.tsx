import type { ReactElement } from 'react';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';
import { Touchable } from '@/components/ui/Touchable';
import { ANIMATION_DURATION_MS } from '@/constants/motion';
import { useTheme } from '@/contexts/ThemeContext';
import type { CameraMode } from '@/device/camera';

const TIMING = { duration: ANIMATION_DURATION_MS };
const LABELS_BY_MODE = { photo: 'Take photo', video: 'Start recording' };

interface ShutterButtonProps {
    mode: CameraMode;
    isRecording: boolean;
    isDisabled: boolean;
    onPress(): void;
}

/** A ring around a disc, which becomes a square while recording. */
export function ShutterButton(props: ShutterButtonProps): ReactElement {
    const { mode, isRecording, isDisabled } = props;
    const { tw } = useTheme();
    const shapeStyle = useAnimatedStyle(() => ({
        borderRadius: withTiming(isRecording ? 14 : 31, TIMING),
        transform: [{ scale: withTiming(isRecording ? 0.5 : 1, TIMING) }],
    }));

    return (
        <Touchable
            aria-label={isRecording ? 'Stop recording' : LABELS_BY_MODE[mode]}
            disabled={isDisabled}
            onPress={() => props.onPress()}
            style={[
                tw`size-[78px] items-center justify-center rounded-full border-4 border-white`,
                isDisabled && tw`opacity-30`,
            ]}>
            <Animated.View
                style={[
                    tw`size-[62px] ${mode === 'video' ? 'bg-recording' : 'bg-white'}`,
                    shapeStyle,
                ]}
            />
        </Touchable>
    );
}
