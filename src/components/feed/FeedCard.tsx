import type { Post } from '@pinfolk/contract';
import { useRecyclingState } from '@shopify/flash-list';
import { LinearGradient } from 'expo-linear-gradient';
import { router } from 'expo-router';
import { memo, type ReactElement } from 'react';
import { Pressable, View } from 'react-native';
import { MediaPager } from '@/components/post/MediaPager';
import { MuteButton } from '@/components/post/MuteButton';
import { PageIndicator } from '@/components/post/PageIndicator';
import { PlaceChip } from '@/components/post/PlaceChip';
import { IconButton } from '@/components/ui/IconButton';
import { Overlay } from '@/components/ui/Overlay';
import { Text } from '@/components/ui/Text';
import { FEED_SCRIMS } from '@/constants/colors';
import { MAX_CONTROL_FONT_SCALE } from '@/constants/typography';
import { useTheme } from '@/contexts/ThemeContext';
import { useRelativeTime } from '@/hooks/useRelativeTime';
import type { Size } from '@/lib/mediaEdits';
import { buildPostHref } from '@/lib/routes';
import { FeedActions } from './FeedActions';
import { FeedCaption } from './FeedCaption';
import { FeedSlide } from './FeedSlide';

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
        <View aria-hidden={!isActive} style={size}>
            <MediaPager
                key={post.id}
                media={post.media}
                size={size}
                index={mediaIndex}
                onIndexChange={setMediaIndex}
                preloadCount={isActive ? 1 : 0}
                renderItem={(item, index) => (
                    <FeedSlide
                        post={post}
                        item={item}
                        index={index}
                        size={size}
                        isActive={isActive && index === mediaIndex}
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
                <View style={tw`-mb-1.5 -ml-2.5 flex-row self-start`}>
                    <PageIndicator
                        count={post.media.length}
                        index={mediaIndex}
                        onIndexChange={setMediaIndex}
                        style={tw`px-2.5`}
                    />
                    {post.media[mediaIndex]?.type === 'video' && (
                        <>
                            <MuteButton />
                            <IconButton
                                icon="expand"
                                iconSize={21}
                                accessibilityLabel="Open video"
                                onPress={() =>
                                    router.push(buildPostHref(post.id, { item: mediaIndex }))
                                }
                            />
                        </>
                    )}
                </View>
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
