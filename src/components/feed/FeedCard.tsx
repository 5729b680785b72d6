import type { Post } from '@pinfolk/contract';
import { useRecyclingState } from '@shopify/flash-list';
import { LinearGradient } from 'expo-linear-gradient';
import { memo, type ReactElement } from 'react';
import { Pressable, View } from 'react-native';
import { MediaPager } from '@/components/post/MediaPager';
import { MediaSlide } from '@/components/post/MediaSlide';
import { PlaceChip } from '@/components/post/PlaceChip';
import { Overlay } from '@/components/ui/Overlay';
import { Text } from '@/components/ui/Text';
import { FEED_SCRIMS } from '@/constants/colors';
import { MAX_CONTROL_FONT_SCALE } from '@/constants/typography';
import { useTheme } from '@/contexts/ThemeContext';
import { useRelativeTime } from '@/hooks/useRelativeTime';
import type { Size } from '@/lib/mediaEdits';
import { FeedActions } from './FeedActions';
import { FeedCaption } from './FeedCaption';
import { FeedMediaControls } from './FeedMediaControls';

const MAX_CAPTION_HEIGHT_RATIO = 0.45;

interface FeedCardProps extends Size {
    post: Post;
    /** True for the card on the screen. The others load their first photo and nothing else. */
    isActive: boolean;
}

export const FeedCard = memo(function FeedCard(props: FeedCardProps): ReactElement {
    const { post, isActive, ...size } = props;
    const { tw } = useTheme();
    const relativeTime = useRelativeTime(post.createdAt);
    const [mediaIndex, setMediaIndex] = useRecyclingState(0, [post.id]);
    const [isExpanded, setIsExpanded] = useRecyclingState(false, [post.id, post.caption]);

    return (
        // Fabric would flatten the visible card, and so reattach its views in mid-swipe.
        <View collapsable={false} aria-hidden={!isActive} style={size}>
            <MediaPager
                key={post.id}
                media={post.media}
                size={size}
                index={mediaIndex}
                onIndexChange={setMediaIndex}
                preloadCount={isActive ? 1 : 0}
                renderItem={(item, index) => (
                    <MediaSlide
                        post={post}
                        item={item}
                        index={index}
                        size={size}
                        isAutoplay={isActive && index === mediaIndex}
                    />
                )}
            />
            <LinearGradient
                {...FEED_SCRIMS.bottom}
                style={tw`pointer-events-none absolute inset-x-0 bottom-0 h-85 max-h-[58%]`}
            />
            {isExpanded && (
                <Pressable
                    accessible={false}
                    onPress={() => setIsExpanded(false)}
                    style={tw`absolute inset-0 bg-scrim`}
                />
            )}
            <Overlay style={tw`right-19 bottom-0 left-5 pb-5`}>
                <FeedMediaControls post={post} index={mediaIndex} onIndexChange={setMediaIndex} />
                <PlaceChip post={post} />
                <View accessible style={tw`mt-0.5 mb-1 flex-row items-baseline gap-1.5`}>
                    <Text
                        variant="header"
                        numberOfLines={1}
                        maxFontScale={MAX_CONTROL_FONT_SCALE}
                        style={tw`shrink`}>
                        {post.author.displayName}
                    </Text>
                    <Text
                        variant="caption"
                        maxFontScale={MAX_CONTROL_FONT_SCALE}
                        style={tw`shrink-0`}>
                        · {relativeTime}
                    </Text>
                </View>
                {post.caption !== '' && (
                    <FeedCaption
                        key={post.caption}
                        caption={post.caption}
                        isExpanded={isExpanded}
                        maxHeight={size.height * MAX_CAPTION_HEIGHT_RATIO}
                        onToggle={() => setIsExpanded(!isExpanded)}
                    />
                )}
            </Overlay>
            <FeedActions post={post} />
        </View>
    );
});
