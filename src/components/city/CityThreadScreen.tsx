import type { Post } from '@pinfolk/contract';
import { FlashList } from '@shopify/flash-list';
import { router } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { usePostListQuery } from '@/api/postLists';
import { PostListFooter } from '@/components/post/PostListFooter';
import { EmptyState } from '@/components/ui/EmptyState';
import { QueryFallback } from '@/components/ui/QueryFallback';
import { Screen } from '@/components/ui/Screen';
import { useBottomPadding } from '@/hooks/useBottomPadding';
import { usePullToRefresh } from '@/hooks/usePullToRefresh';
import { parseCityName } from '@/lib/places';
import { CityCover, COVER_HEIGHT } from './CityCover';
import { CityPostCard } from './CityPostCard';
import { CityThreadHeader } from './CityThreadHeader';
import { CityThreadSkeleton } from './CityThreadSkeleton';

/** The scroll offset at which the cover's title reaches the back button. */
const COLLAPSE_OFFSET = COVER_HEIGHT - 110;

function renderPost({ item }: { item: Post }): ReactElement {
    return <CityPostCard post={item} />;
}

export function CityThreadScreen({ cityKey }: { cityKey: string }): ReactElement {
    const insets = useSafeAreaInsets();
    const paddingBottom = useBottomPadding();
    const query = usePostListQuery({ type: 'city', cityKey });
    const refreshProps = usePullToRefresh(query.refetch);
    const [isCoverVisible, setIsCoverVisible] = useState(true);
    const cityName = parseCityName(cityKey);
    const posts = query.posts ?? [];

    return (
        <Screen statusBarStyle={isCoverVisible ? 'light' : undefined}>
            <FlashList
                {...refreshProps}
                data={posts}
                keyExtractor={(post) => post.id}
                renderItem={renderPost}
                // At the top, a refresh must reveal the new posts instead of keeping the position.
                maintainVisibleContentPosition={{ disabled: isCoverVisible }}
                progressViewOffset={insets.top}
                contentContainerStyle={{ paddingBottom }}
                onScroll={({ nativeEvent }) =>
                    setIsCoverVisible(nativeEvent.contentOffset.y < COLLAPSE_OFFSET)
                }
                onViewableItemsChanged={query.onViewableItemsChanged}
                ListHeaderComponent={<CityCover cityName={cityName} posts={posts} />}
                ListFooterComponent={<PostListFooter query={query} />}
                ListEmptyComponent={
                    query.posts ? (
                        <EmptyState
                            isInline
                            title="No posts from friends here yet."
                            message={`Been to ${cityName}? Be the first to share it.`}
                            action={{
                                label: 'New post',
                                icon: 'camera-outline',
                                onPress: () => router.navigate('/camera'),
                            }}
                        />
                    ) : (
                        <QueryFallback query={query} skeleton={<CityThreadSkeleton />} isInline />
                    )
                }
            />
            <CityThreadHeader cityName={cityName} isCoverVisible={isCoverVisible} />
        </Screen>
    );
}
