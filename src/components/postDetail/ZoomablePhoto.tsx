import type { MediaItem } from '@pinfolk/contract';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { FittedImage } from '@/components/post/FittedImage';
import { IconButton } from '@/components/ui/IconButton';
import { ANIMATION_DURATION_MS } from '@/constants/motion';
import { useTheme } from '@/contexts/ThemeContext';
import { fitSize } from '@/lib/cropGeometry';
import type { Size } from '@/lib/mediaEdits';
import {
    clampTransform,
    IDENTITY_TRANSFORM,
    scaleTransform,
    type PhotoTransform,
} from '@/lib/photoZoom';

const TOGGLED_SCALE = 2.5;

interface ZoomablePhotoProps {
    item: MediaItem;
    size: Size;
    accessibilityLabel: string;
    isZoomed: boolean;
    onZoomChange(isZoomed: boolean): void;
}

/** Pinch and drag to inspect the photo. A double tap, or the button, zooms without dragging. */
export function ZoomablePhoto(props: ZoomablePhotoProps): ReactElement {
    const { item, size, isZoomed, onZoomChange } = props;
    const { tw } = useTheme();
    const photoSize = fitSize(item, size);
    const transform = useSharedValue(IDENTITY_TRANSFORM);
    const photoStyle = useAnimatedStyle(() => {
        const { scale, x, y } = transform.get();
        return { transform: [{ translateX: x }, { translateY: y }, { scale }] };
    });

    function getScaledTransform(factor: number, x: number, y: number): PhotoTransform {
        'worklet';
        const focalPoint = { x: x - size.width / 2, y: y - size.height / 2 };
        return clampTransform(scaleTransform(transform.get(), factor, focalPoint), photoSize, size);
    }

    function toggleZoom({ x, y }: { x: number; y: number }): void {
        'worklet';
        const target = isZoomed ? IDENTITY_TRANSFORM : getScaledTransform(TOGGLED_SCALE, x, y);
        transform.set(withTiming({ ...target }, { duration: ANIMATION_DURATION_MS }));
        scheduleOnRN(onZoomChange, !isZoomed);
    }

    const gesture = Gesture.Simultaneous(
        Gesture.Pinch()
            .onStart(() => scheduleOnRN(onZoomChange, true))
            .onChange(({ scaleChange, focalX, focalY }) => {
                transform.set(getScaledTransform(scaleChange, focalX, focalY));
            })
            .onEnd(() => scheduleOnRN(onZoomChange, transform.get().scale > 1)),
        Gesture.Pan()
            .enabled(isZoomed)
            .averageTouches(true)
            .onChange(({ changeX, changeY }) => {
                const { scale, x, y } = transform.get();
                transform.set(
                    clampTransform({ scale, x: x + changeX, y: y + changeY }, photoSize, size),
                );
            }),
        Gesture.Tap().numberOfTaps(2).maxDistance(24).onStart(toggleZoom),
    );

    return (
        <>
            <GestureDetector gesture={gesture} touchAction={isZoomed ? 'none' : 'pan-x'}>
                <View
                    accessible
                    role="img"
                    aria-label={props.accessibilityLabel}
                    style={tw`flex-1 overflow-hidden`}>
                    <Animated.View style={[tw`flex-1`, photoStyle]}>
                        <FittedImage
                            item={item}
                            bounds={size}
                            overlaySize={isZoomed ? 'full' : undefined}
                        />
                    </Animated.View>
                </View>
            </GestureDetector>
            <IconButton
                icon={isZoomed ? 'contract' : 'expand'}
                iconSize={20}
                accessibilityLabel={isZoomed ? 'Zoom out' : 'Zoom in'}
                onPress={() => toggleZoom({ x: size.width / 2, y: size.height / 2 })}
                style={tw`absolute right-3 bottom-3 bg-scrim`}
            />
        </>
    );
}
