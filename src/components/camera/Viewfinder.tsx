import { LinearGradient } from 'expo-linear-gradient';
import { useEffect, type ReactElement, type Ref } from 'react';
import { View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { CAMERA_SCRIM } from '@/constants/colors';
import { ANIMATION_DURATION_MS } from '@/constants/motion';
import { useServices } from '@/contexts/ServicesContext';
import { useTheme } from '@/contexts/ThemeContext';
import type { CameraHandle } from '@/device/camera';
import { clamp } from '@/lib/clamp';
import type { CameraSettings } from './useCameraSettings';

/** The part of the zoom range that doubling the distance between the fingers covers. */
const ZOOM_PER_DOUBLING = 0.2;

interface ViewfinderProps {
    cameraRef: Ref<CameraHandle>;
    settings: CameraSettings;
    /** Dims the preview, as the feedback of a photo being taken. */
    isDimmed: boolean;
    /** Must be stable. */
    onReadyChange(isReady: boolean): void;
    onError(): void;
}

/** The full-screen preview, with pinch to zoom. The camera is held while this is mounted. */
export function Viewfinder(props: ViewfinderProps): ReactElement {
    const { cameraRef, settings, isDimmed, onReadyChange } = props;
    const { mode, zoom, setZoom } = settings;
    const { tw } = useTheme();
    const { CameraView } = useServices().device.camera;
    const baseZoom = useSharedValue(0);

    // The camera restarts after each change of mode, and after each release.
    useEffect(() => () => onReadyChange(false), [mode, onReadyChange]);

    const pinch = Gesture.Pinch()
        .withTestId('zoom-pinch')
        .onStart(() => baseZoom.set(zoom))
        .onUpdate(({ scale }) => {
            scheduleOnRN(
                setZoom,
                clamp(baseZoom.get() + Math.log2(scale) * ZOOM_PER_DOUBLING, 0, 1),
            );
        });
    const dimStyle = useAnimatedStyle(() => ({
        opacity: isDimmed ? 1 : withTiming(0, { duration: ANIMATION_DURATION_MS }),
    }));

    return (
        <GestureDetector gesture={pinch}>
            <View collapsable={false} style={tw`absolute inset-0`}>
                <CameraView
                    ref={cameraRef}
                    mode={mode}
                    facing={settings.facing}
                    flash={settings.flash}
                    zoom={zoom}
                    isMuted={settings.isMuted}
                    onReady={() => onReadyChange(true)}
                    onError={props.onError}
                />
                <LinearGradient {...CAMERA_SCRIM} style={tw`absolute inset-0`} />
                <Animated.View style={[tw`absolute inset-0 bg-scrim`, dimStyle]} />
            </View>
        </GestureDetector>
    );
}
