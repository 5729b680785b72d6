import type { MediaItem, Post } from '@pinfolk/contract';
import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { FittedImage } from '@/components/post/FittedImage';
import { MediaBackdrop } from '@/components/post/MediaBackdrop';
import { MediaPager } from '@/components/post/MediaPager';
import { PageIndicator } from '@/components/post/PageIndicator';
import { useTheme } from '@/contexts/ThemeContext';
import type { Size } from '@/lib/mediaEdits';
import { describeMediaItem } from '@/lib/postMedia';
import { DetailVideo } from './DetailVideo';
import { ZoomablePhoto } from './ZoomablePhoto';

interface DetailCarouselProps {
    post: Post;
    size: Size;
    /** Ignored unless it is the index of an item. */
    initialIndex: number;
}

export function DetailCarousel({ post, size, initialIndex }: DetailCarouselProps): ReactElement {
    const { tw } = useTheme();
    const [activeIndex, setActiveIndex] = useState(post.media[initialIndex] ? initialIndex : 0);
    const [zoomedIndex, setZoomedIndex] = useState<number | null>(null);
    const hasVideoControls = post.media.some(({ type }) => type === 'video');

    function renderItem(item: MediaItem, index: number): ReactElement {
        const label = describeMediaItem(post, index);
        return (
            <>
                <MediaBackdrop thumbhash={item.thumbhash} />
                {item.type === 'photo' ? (
                    <ZoomablePhoto
                        item={item}
                        size={size}
                        accessibilityLabel={label}
                        isZoomed={index === zoomedIndex}
                        onZoomChange={(isZoomed) => setZoomedIndex(isZoomed ? index : null)}
                    />
                ) : (
                    <>
                        <FittedImage item={item} bounds={size} />
                        {index === activeIndex && (
                            <DetailVideo item={item} accessibilityLabel={label} />
                        )}
                    </>
                )}
            </>
        );
    }

    return (
        <View style={size}>
            <MediaPager
                media={post.media}
                size={size}
                index={activeIndex}
                onIndexChange={setActiveIndex}
                isScrollEnabled={zoomedIndex !== activeIndex}
                renderItem={renderItem}
            />
            {zoomedIndex !== activeIndex && (
                <PageIndicator
                    count={post.media.length}
                    index={activeIndex}
                    onIndexChange={setActiveIndex}
                    hasBackground
                    style={tw`absolute self-center ${hasVideoControls ? 'bottom-14' : 'bottom-3'}`}
                />
            )}
        </View>
    );
}
