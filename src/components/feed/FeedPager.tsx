import type { Post } from '@pinfolk/contract';
import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { useEffect, useState, type ReactElement, type RefObject } from 'react';
import { RefreshControl, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useDebouncedCallback } from 'use-debounce';
import type { PostListQuery } from '@/api/postLists';
import { useTheme } from '@/contexts/ThemeContext';
import { usePullToRefresh } from '@/hooks/usePullToRefresh';
import { clamp } from '@/lib/clamp';
import type { Size } from '@/lib/mediaEdits';
import { FeedCard } from './FeedCard';
import { FeedEndCard } from './FeedEndCard';
import { FEED_HEADER_HEIGHT } from './FeedHeader';
import { OFFSET_CORRECTION_DELAY_MS, type FeedScroll } from './useFeedScroll';

interface FeedPagerProps {
    listRef: RefObject<FlashListRef<Post> | null>;
    query: PostListQuery;
    scroll: FeedScroll;
    size: Size;
}

/** Every offset depends on the height, so give it `key={size.height}`. */
export function FeedPager({ listRef, query, scroll, size }: FeedPagerProps): ReactElement {
    const { posts = [] } = query;
    const { tw, colors } = useTheme();
    const insets = useSafeAreaInsets();
    const pullToRefreshProps = usePullToRefresh(scroll.refreshFeed);
    const [initialIndex] = useState(Math.min(scroll.activeIndex, posts.length - 1));

    function activatePageAt(offset: number): void {
        scroll.setActiveIndex(clamp(Math.round(offset / size.height), 0, posts.length));
    }

    const activateVisiblePage = useDebouncedCallback(() => {
        if (listRef.current) activatePageAt(listRef.current.getAbsoluteLastScrollOffset());
    }, OFFSET_CORRECTION_DELAY_MS);
    // FlashList does not report where it leaves the offset after the posts change.
    useEffect(() => {
        activateVisiblePage();
        return activateVisiblePage.cancel;
    }, [activateVisiblePage, query.posts]);

    return (
        <View style={size}>
            <FlashList
                ref={listRef}
                initialScrollIndex={initialIndex > 0 ? initialIndex : undefined}
                testID="feed-pager"
                data={posts}
                keyExtractor={(post) => post.id}
                renderItem={({ item, index }) => (
                    <FeedCard post={item} isActive={index === scroll.activeIndex} {...size} />
                )}
                ListFooterComponent={
                    <View
                        collapsable={false}
                        aria-hidden={scroll.activeIndex < posts.length}
                        style={size}>
                        <FeedEndCard query={query} onScrollToTop={scroll.scrollToTop} />
                    </View>
                }
                // Mounts the next card, which downloads its first photo.
                drawDistance={size.height / 2}
                pagingEnabled
                decelerationRate="fast"
                showsVerticalScrollIndicator={false}
                onScroll={({ nativeEvent }) => activatePageAt(nativeEvent.contentOffset.y)}
                refreshControl={
                    <RefreshControl
                        {...pullToRefreshProps}
                        tintColor={colors.white}
                        progressViewOffset={insets.top + FEED_HEADER_HEIGHT}
                        // iOS draws the spinner behind the cards otherwise.
                        style={tw`z-10`}
                    />
                }
            />
        </View>
    );
}
