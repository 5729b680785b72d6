import type { Post } from '@pinfolk/contract';
import { FlashList } from '@shopify/flash-list';
import { useState, type ReactElement } from 'react';
import { RefreshControl, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { usePostListQuery } from '@/api/postLists';
import { NEW_POST_ACTION } from '@/components/post/newPostAction';
import { PostListFooter } from '@/components/post/PostListFooter';
import { EmptyState } from '@/components/ui/EmptyState';
import { QueryFallback } from '@/components/ui/QueryFallback';
import { Screen } from '@/components/ui/Screen';
import { useTheme } from '@/contexts/ThemeContext';
import { useBottomPadding } from '@/hooks/useBottomPadding';
import { usePullToRefresh } from '@/hooks/usePullToRefresh';
import { parseCityName } from '@/lib/places';
import { CityCover } from './CityCover';
import { CityPostCard } from './CityPostCard';
import { CityThreadHeader } from './CityThreadHeader';
import { CityThreadSkeleton } from './CityThreadSkeleton';

const COVER_HEIGHT_FRACTION = 0.29;
/** The room that the back button and the title need on the cover, below the status bar. */
const COVER_CONTENT_HEIGHT = 120;

function renderPost({ item }: { item: Post }): ReactElement {
    return <CityPostCard post={item} />;
}

export function CityThreadScreen({ cityKey }: { cityKey: string }): ReactElement {
    const { tw, colors } = useTheme();
    const insets = useSafeAreaInsets();
    const { height: windowHeight } = useWindowDimensions();
    const paddingBottom = useBottomPadding();
    const query = usePostListQuery({ type: 'city', cityKey });
    const refreshProps = usePullToRefresh(query.refetch);
    const [isCoverVisible, setIsCoverVisible] = useState(true);
    const cityName = parseCityName(cityKey);
    const posts = query.posts ?? [];
    const coverHeight = Math.round(windowHeight * COVER_HEIGHT_FRACTION);
    const collapseOffset = Math.max(coverHeight - insets.top - COVER_CONTENT_HEIGHT, 0);

    return (
        <Screen statusBarStyle={isCoverVisible ? 'light' : undefined}>
            <FlashList
                data={posts}
                keyExtractor={(post) => post.id}
                renderItem={renderPost}
                // At the top, a refresh must reveal the new posts instead of keeping the position.
                maintainVisibleContentPosition={{ autoscrollToTopThreshold: collapseOffset }}
                refreshControl={
                    <RefreshControl
                        {...refreshProps}
                        tintColor={colors.white}
                        progressViewOffset={insets.top}
                        // iOS draws the spinner behind the cover otherwise.
                        style={tw`z-10`}
                    />
                }
                contentContainerStyle={{ paddingBottom }}
                onScroll={({ nativeEvent }) =>
                    setIsCoverVisible(nativeEvent.contentOffset.y <= collapseOffset)
                }
                onViewableItemsChanged={query.onViewableItemsChanged}
                ListHeaderComponent={
                    <CityCover cityName={cityName} posts={posts} minHeight={coverHeight} />
                }
                ListFooterComponent={<PostListFooter query={query} />}
                ListEmptyComponent={
                    <View style={{ minHeight: windowHeight - coverHeight - paddingBottom }}>
                        {query.posts ? (
                            <EmptyState
                                isInline
                                title="No posts from friends here yet."
                                message="Yours can be the first."
                                action={NEW_POST_ACTION}
                            />
                        ) : (
                            <QueryFallback
                                query={query}
                                skeleton={<CityThreadSkeleton />}
                                isInline
                            />
                        )}
                    </View>
                }
            />
            <CityThreadHeader cityName={cityName} isCoverVisible={isCoverVisible} />
        </Screen>
    );
}
