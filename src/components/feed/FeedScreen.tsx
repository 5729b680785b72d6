import type { Post } from '@pinfolk/contract';
import type { FlashListRef } from '@shopify/flash-list';
import { useRef, type ReactElement } from 'react';
import { usePostListQuery } from '@/api/postLists';
import { ADD_FRIEND_ACTION } from '@/components/friends/addFriendAction';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { MeasuredView } from '@/components/ui/MeasuredView';
import { QueryFallback } from '@/components/ui/QueryFallback';
import { Screen } from '@/components/ui/Screen';
import { MAX_CONTROL_FONT_SCALE } from '@/constants/typography';
import { useTheme } from '@/contexts/ThemeContext';
import { formatCount } from '@/lib/format';
import { FeedHeader } from './FeedHeader';
import { FeedPager } from './FeedPager';
import { FeedSkeleton } from './FeedSkeleton';
import { useFeedPolling } from './useFeedPolling';
import { useFeedScroll } from './useFeedScroll';

export function FeedScreen(): ReactElement {
    const { tw } = useTheme();
    const listRef = useRef<FlashListRef<Post>>(null);
    const query = usePostListQuery({ type: 'feed' });
    const scroll = useFeedScroll(query, listRef);
    const hasCards = Boolean(query.posts?.length) || query.hasNextPage;
    useFeedPolling();

    function renderContent(): ReactElement {
        if (!query.posts) return <QueryFallback query={query} skeleton={<FeedSkeleton />} />;
        if (!hasCards) {
            return (
                <EmptyState
                    title="No posts yet."
                    message="Add a friend with a QR code"
                    action={ADD_FRIEND_ACTION}
                />
            );
        }
        return (
            <MeasuredView style={tw`flex-1`}>
                {(size) => (
                    <FeedPager
                        key={size.height}
                        listRef={listRef}
                        query={query}
                        scroll={scroll}
                        size={size}
                    />
                )}
            </MeasuredView>
        );
    }

    return (
        <Screen>
            <FeedHeader isOverlaid={hasCards || (!query.posts && !query.error)}>
                {scroll.newPostCount > 0 && (
                    <Button
                        label={formatCount(scroll.newPostCount, 'new post')}
                        icon="arrow-up"
                        size="small"
                        maxFontScale={MAX_CONTROL_FONT_SCALE}
                        onPress={scroll.scrollToTop}
                        style={tw`elevated my-2 self-center`}
                    />
                )}
            </FeedHeader>
            {renderContent()}
        </Screen>
    );
}
