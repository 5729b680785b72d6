import type { Post } from '@pinfolk/contract';
import type { ReactElement } from 'react';
import { Pressable } from 'react-native';
import Animated, {
    Easing,
    useAnimatedStyle,
    useSharedValue,
    withDelay,
    withSequence,
    withTiming,
} from 'react-native-reanimated';
import { Icon } from '@/components/ui/Icon';
import { ANIMATION_DURATION_MS } from '@/constants/motion';
import { useTheme } from '@/contexts/ThemeContext';
import { useDoublePress } from '@/hooks/useDoublePress';
import { useSetLiked } from '@/hooks/useSetLiked';

const HEART_HOLD_MS = 300;

interface LikeSurfaceProps {
    post: Post;
    accessibilityLabel: string;
    onSinglePress(): void;
}

/** Covers a photo or video. A double tap likes the post and shows a heart. */
export function LikeSurface({
    post,
    accessibilityLabel,
    onSinglePress,
}: LikeSurfaceProps): ReactElement {
    const { tw } = useTheme();
    const setLiked = useSetLiked(post);
    const heartScale = useSharedValue(0);
    const heartStyle = useAnimatedStyle(() => ({
        opacity: Math.min(heartScale.get(), 1),
        transform: [{ scale: heartScale.get() }],
    }));

    const handlePress = useDoublePress(onSinglePress, () => {
        const duration = ANIMATION_DURATION_MS;
        heartScale.set(
            withSequence(
                withTiming(1, { duration, easing: Easing.out(Easing.back(2.5)) }),
                withDelay(HEART_HOLD_MS, withTiming(0, { duration })),
            ),
        );
        setLiked(true);
    });

    return (
        <Pressable
            role="button"
            aria-label={accessibilityLabel}
            onPress={handlePress}
            style={tw`absolute inset-0 items-center justify-center`}>
            <Animated.View style={heartStyle}>
                <Icon name="heart" size={112} color="primary" />
            </Animated.View>
        </Pressable>
    );
}
