import { Image } from 'expo-image';
import { useEffect, type ReactElement } from 'react';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { ANIMATION_DURATION_MS } from '@/constants/motion';
import { useTheme } from '@/contexts/ThemeContext';
import type { LocalPhoto } from '@/device/localMedia';
import { fitSize, rotateSize } from '@/lib/cropGeometry';
import type { Rotation, Size } from '@/lib/mediaEdits';

const TIMING = { duration: ANIMATION_DURATION_MS };

interface RotatedPhotoProps {
    photo: LocalPhoto;
    rotation: Rotation;
    /** The rotated photo is scaled to fit this size. */
    bounds: Size;
    onError(): void;
}

export function RotatedPhoto(props: RotatedPhotoProps): ReactElement {
    const { photo, rotation, bounds } = props;
    const { tw } = useTheme();
    const unrotatedSize = fitSize(photo, bounds);
    const scale = fitSize(photo, rotateSize(bounds, rotation)).width / unrotatedSize.width;
    const angle = useSharedValue<number>(rotation);

    useEffect(() => {
        // The nearest equivalent angle, so that 270° continues to 360° instead of unwinding to 0°.
        const turnCount = Math.round((angle.get() - rotation) / 360);
        angle.set(withTiming(rotation + turnCount * 360, TIMING));
    }, [angle, rotation]);

    const rotationStyle = useAnimatedStyle(() => ({
        transform: [{ rotate: `${angle.get()}deg` }],
    }));
    const scaleStyle = useAnimatedStyle(() => ({
        transform: [{ scale: withTiming(scale, TIMING) }],
    }));

    return (
        <Animated.View style={scaleStyle}>
            <Animated.View style={rotationStyle}>
                <Image
                    source={{ uri: photo.uri }}
                    cachePolicy="memory"
                    onError={() => props.onError()}
                    style={[tw`bg-fill`, unrotatedSize]}
                />
            </Animated.View>
        </Animated.View>
    );
}
