import type { Post } from '@pinfolk/contract';
import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { useScrollToTop } from 'expo-router';
import { useRef, type ReactElement } from 'react';
import { View } from 'react-native';
import { usePostListQuery } from '@/api/postLists';
import { PostMap } from '@/components/map/PostMap';
import { PostListFooter } from '@/components/post/PostListFooter';
import { OfflineBanner } from '@/components/ui/OfflineBanner';
import { QueryFallback } from '@/components/ui/QueryFallback';
import { usePullToRefresh } from '@/hooks/usePullToRefresh';
import { PostGridCell } from './PostGridCell';
import { GridSkeleton } from './ProfileSkeleton';
import { ProfileViewTabs, type ProfileView } from './ProfileViewTabs';

interface ProfilePostsProps {
    scope: { type: 'own' } | { type: 'friend'; userId: string };
    view: ProfileView;
    /** Scrolls with the grid. The map takes its room. */
    summary: ReactElement;
    emptyState: ReactElement;
    bottomInset?: number;
    onSelectView(view: ProfileView): void;
    refetchProfile(): Promise<unknown>;
}

/** One member's posts, as a grid or as a map. */
export function ProfilePosts(props: ProfilePostsProps): ReactElement {
    const { scope, view, summary, emptyState } = props;
    const query = usePostListQuery(scope);
    const refreshProps = usePullToRefresh(() =>
        Promise.all([query.refetch(), props.refetchProfile()]),
    );
    const listRef = useRef<FlashListRef<Post>>(null);
    useScrollToTop(listRef);

    const tabs = <ProfileViewTabs selectedView={view} onSelect={props.onSelectView} />;
    if (view === 'map') {
        return (
            <>
                {tabs}
                <PostMap scope={scope} />
                <View style={{ height: props.bottomInset }} />
            </>
        );
    }

    return (
        <FlashList
            {...refreshProps}
            ref={listRef}
            data={query.posts}
            numColumns={3}
            keyExtractor={({ id }) => id}
            renderItem={({ item }) => <PostGridCell post={item} />}
            onViewableItemsChanged={query.onViewableItemsChanged}
            maintainVisibleContentPosition={{ disabled: true }}
            contentContainerStyle={{ paddingBottom: props.bottomInset }}
            ListHeaderComponent={
                <>
                    {summary}
                    {tabs}
                    <OfflineBanner />
                </>
            }
            ListEmptyComponent={
                query.posts ? (
                    emptyState
                ) : (
                    <QueryFallback query={query} skeleton={<GridSkeleton />} isInline />
                )
            }
            ListFooterComponent={<PostListFooter query={query} />}
        />
    );
}
