import type { Post } from '@pinfolk/contract';
import type { ReactElement } from 'react';
import Animated, {
    useAnimatedStyle,
    useSharedValue,
    withSequence,
    withTiming,
} from 'react-native-reanimated';
import { Icon } from '@/components/ui/Icon';
import { ANIMATION_DURATION_MS } from '@/constants/motion';
import { useSetLiked } from '@/hooks/useSetLiked';
import { formatCount } from '@/lib/format';
import { ACTION_ICON_SIZES, CountButton, type ActionLayout } from './CountButton';

const PULSE_TIMING = { duration: ANIMATION_DURATION_MS / 2 };

export function LikeButton({ post, layout }: { post: Post; layout: ActionLayout }): ReactElement {
    const { isLikedByViewer: isLiked, likeCount } = post;
    const setLiked = useSetLiked(post);
    const scale = useSharedValue(1);
    const pulseStyle = useAnimatedStyle(() => ({ transform: [{ scale: scale.get() }] }));

    function toggleLike(): void {
        const peakScale = isLiked ? 0.85 : 1.3;
        scale.set(withSequence(withTiming(peakScale, PULSE_TIMING), withTiming(1, PULSE_TIMING)));
        setLiked(!isLiked);
    }

    return (
        <CountButton
            icon={
                <Animated.View style={pulseStyle}>
                    <Icon
                        name={isLiked ? 'heart' : 'heart-outline'}
                        size={ACTION_ICON_SIZES[layout] + 1}
                        color={isLiked ? 'primary-text' : 'label'}
                    />
                </Animated.View>
            }
            count={likeCount}
            layout={layout}
            accessibilityLabel={`${isLiked ? 'Unlike' : 'Like'}, ${formatCount(likeCount, 'like')}`}
            onPress={toggleLike}
        />
    );
}
