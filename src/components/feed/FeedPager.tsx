import type { Post } from '@pinfolk/contract';
import { FlashList, type FlashListRef } from '@shopify/flash-list';
import type { ReactElement, Ref } from 'react';
import { RefreshControl, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import type { PostListQuery } from '@/api/postLists';
import { useTheme } from '@/contexts/ThemeContext';
import { usePullToRefresh } from '@/hooks/usePullToRefresh';
import { clamp } from '@/lib/clamp';
import type { Size } from '@/lib/mediaEdits';
import { FeedCard } from './FeedCard';
import { FeedEndCard } from './FeedEndCard';
import { FEED_HEADER_HEIGHT } from './FeedHeader';
import type { FeedScroll } from './useFeedScroll';

interface FeedPagerProps {
    ref: Ref<FlashListRef<Post>>;
    query: PostListQuery;
    scroll: FeedScroll;
    size: Size;
}

export function FeedPager({ ref, query, scroll, size }: FeedPagerProps): ReactElement {
    const { posts = [] } = query;
    const { colors } = useTheme();
    const insets = useSafeAreaInsets();
    const pullToRefreshProps = usePullToRefresh(scroll.refreshFeed);

    return (
        <View style={size}>
            <FlashList
                ref={ref}
                testID="feed-pager"
                data={posts}
                keyExtractor={(post) => post.id}
                renderItem={({ item, index }) => (
                    <FeedCard post={item} isActive={index === scroll.activeIndex} {...size} />
                )}
                ListFooterComponent={
                    <View aria-hidden={scroll.activeIndex < posts.length} style={size}>
                        <FeedEndCard query={query} onScrollToTop={scroll.scrollToTop} />
                    </View>
                }
                // Mounts the next card, which downloads its first photo.
                drawDistance={size.height / 2}
                pagingEnabled
                decelerationRate="fast"
                showsVerticalScrollIndicator={false}
                onScroll={({ nativeEvent }) => {
                    const pageIndex = Math.round(nativeEvent.contentOffset.y / size.height);
                    scroll.setActiveIndex(clamp(pageIndex, 0, posts.length));
                }}
                refreshControl={
                    <RefreshControl
                        {...pullToRefreshProps}
                        tintColor={colors.white}
                        progressViewOffset={insets.top + FEED_HEADER_HEIGHT}
                    />
                }
            />
        </View>
    );
}
