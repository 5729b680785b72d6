import type { Post } from '@pinfolk/contract';
import { router } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { Pressable, View } from 'react-native';
import { useTheme } from '@/contexts/ThemeContext';
import type { Size } from '@/lib/mediaEdits';
import { describeMediaItem } from '@/lib/postMedia';
import { buildPostHref } from '@/lib/routes';
import { FittedImage } from './FittedImage';
import { MediaBackdrop } from './MediaBackdrop';
import { MediaPager } from './MediaPager';
import { PageIndicator } from './PageIndicator';
import { PlayBadge } from './PlayBadge';

/**
 * A post's photos and video posters, each of which opens Post Detail. In a recycling list, give
 * it `key={post.id}`.
 */
export function MediaCarousel({ post, size }: { post: Post; size: Size }): ReactElement {
    const { tw } = useTheme();
    const [index, setIndex] = useState(0);

    return (
        <View style={size}>
            <MediaPager
                media={post.media}
                size={size}
                index={index}
                onIndexChange={setIndex}
                renderItem={(item, itemIndex) => (
                    <Pressable
                        role="button"
                        aria-label={describeMediaItem(post, itemIndex)}
                        onPress={() => router.push(buildPostHref(post.id, { item: itemIndex }))}
                        style={size}>
                        <MediaBackdrop thumbhash={item.thumbhash} />
                        <FittedImage item={item} bounds={size} />
                        {item.type === 'video' && <PlayBadge />}
                    </Pressable>
                )}
            />
            <PageIndicator
                count={post.media.length}
                index={index}
                onIndexChange={setIndex}
                hasBackground
                style={tw`absolute bottom-0 self-center`}
            />
        </View>
    );
}
