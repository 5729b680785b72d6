import type { MediaItem } from '@pinfolk/contract';
import { useEffect, useRef, type ReactElement } from 'react';
import { ScrollView, View, type NativeScrollEvent, type NativeSyntheticEvent } from 'react-native';
import { clamp } from '@/lib/clamp';
import type { Size } from '@/lib/mediaEdits';

interface MediaPagerProps {
    media: MediaItem[];
    size: Size;
    index: number;
    onIndexChange(index: number): void;
    /** How many items after the current one are mounted, and so downloaded. */
    preloadCount?: number;
    isScrollEnabled?: boolean;
    renderItem(item: MediaItem, index: number): ReactElement;
}

export function MediaPager(props: MediaPagerProps): ReactElement {
    const { media, size, index, preloadCount = 1, isScrollEnabled = true } = props;
    const scrollViewRef = useRef<ScrollView>(null);
    const scrolledIndexRef = useRef(index);

    useEffect(() => {
        const pageDistance = Math.abs(index - scrolledIndexRef.current);
        if (pageDistance === 0) return;
        // An animation would activate, and play, each item that it passes.
        scrollViewRef.current?.scrollTo({ x: index * size.width, animated: pageDistance === 1 });
    }, [index, size.width]);

    function handleScroll({ nativeEvent }: NativeSyntheticEvent<NativeScrollEvent>): void {
        const pageIndex = Math.round(nativeEvent.contentOffset.x / size.width);
        const scrolledIndex = clamp(pageIndex, 0, media.length - 1);
        if (scrolledIndex === scrolledIndexRef.current) return;
        scrolledIndexRef.current = scrolledIndex;
        props.onIndexChange(scrolledIndex);
    }

    return (
        <ScrollView
            ref={scrollViewRef}
            horizontal
            pagingEnabled
            scrollEnabled={isScrollEnabled && media.length > 1}
            scrollsToTop={false}
            showsHorizontalScrollIndicator={false}
            scrollEventThrottle={16}
            onScroll={handleScroll}
            onContentSizeChange={() =>
                scrollViewRef.current?.scrollTo({ x: index * size.width, animated: false })
            }
            style={size}>
            {media.map((item, itemIndex) => (
                // Fabric would flatten the visible page, and so reattach its views in mid-swipe.
                <View
                    key={item.key}
                    collapsable={false}
                    aria-hidden={itemIndex !== index}
                    style={size}>
                    {itemIndex <= index + preloadCount && props.renderItem(item, itemIndex)}
                </View>
            ))}
        </ScrollView>
    );
}
