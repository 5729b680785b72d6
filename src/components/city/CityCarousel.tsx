import type { Post } from '@pinfolk/contract';
import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { MediaPager } from '@/components/post/MediaPager';
import { MediaSlide } from '@/components/post/MediaSlide';
import { PageIndicator } from '@/components/post/PageIndicator';
import { PlayBadge } from '@/components/post/PlayBadge';
import { useTheme } from '@/contexts/ThemeContext';
import type { Size } from '@/lib/mediaEdits';

/** A post's photos and video posters. In a recycling list, give it `key={post.id}`. */
export function CityCarousel({ post, size }: { post: Post; size: Size }): ReactElement {
    const { tw } = useTheme();
    const [activeIndex, setActiveIndex] = useState(0);

    return (
        <View style={[tw`self-center overflow-hidden rounded-2xl bg-fill`, size]}>
            <MediaPager
                media={post.media}
                size={size}
                index={activeIndex}
                onIndexChange={setActiveIndex}
                renderItem={(item, index) => (
                    <>
                        <MediaSlide post={post} item={item} index={index} size={size} />
                        {item.type === 'video' && <PlayBadge />}
                    </>
                )}
            />
            <PageIndicator
                count={post.media.length}
                index={activeIndex}
                onIndexChange={setActiveIndex}
                hasBackground
                style={tw`absolute bottom-0 self-center`}
            />
        </View>
    );
}
