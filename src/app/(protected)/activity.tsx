import { FlashList } from '@shopify/flash-list';
import { useEffect, type ReactElement } from 'react';
import { useActivityQuery, useMarkActivityReadMutation } from '@/api/activity';
import { ActivityRow } from '@/components/activity/ActivityRow';
import { ADD_FRIEND_ACTION } from '@/components/friends/addFriendAction';
import { EmptyState } from '@/components/ui/EmptyState';
import { Header } from '@/components/ui/Header';
import { OfflineBanner } from '@/components/ui/OfflineBanner';
import { getPagingProps } from '@/components/ui/pagingProps';
import { QueryFallback } from '@/components/ui/QueryFallback';
import { Screen } from '@/components/ui/Screen';
import { SectionTitle } from '@/components/ui/SectionTitle';
import { useBottomPadding } from '@/hooks/useBottomPadding';
import { usePullToRefresh } from '@/hooks/usePullToRefresh';

function ActivityList(): ReactElement {
    const activityQuery = useActivityQuery();
    const { mutate: markRead } = useMarkActivityReadMutation();
    const pullToRefreshProps = usePullToRefresh(activityQuery.refetch);
    const paddingBottom = useBottomPadding();
    const items = activityQuery.data;
    const newestCreatedAt = items?.[0]?.createdAt;

    useEffect(() => {
        if (newestCreatedAt !== undefined) markRead(newestCreatedAt);
    }, [markRead, newestCreatedAt]);

    if (!items) return <QueryFallback query={activityQuery} />;
    if (items.length === 0) {
        return (
            <EmptyState
                icon="notifications-outline"
                title="No activity yet"
                message="New friends, and their likes and comments on your posts, show up here."
                action={ADD_FRIEND_ACTION}
            />
        );
    }
    return (
        <FlashList
            data={items}
            keyExtractor={(item) => item.id}
            maintainVisibleContentPosition={{ disabled: true }}
            contentContainerStyle={{ paddingBottom }}
            renderItem={({ item, index }) => (
                <>
                    {item.isUnread !== items[index - 1]?.isUnread && (
                        <SectionTitle title={item.isUnread ? 'New' : 'Earlier'} />
                    )}
                    <ActivityRow item={item} />
                </>
            )}
            {...pullToRefreshProps}
            {...getPagingProps(activityQuery)}
        />
    );
}

export default function ActivityScreen(): ReactElement {
    return (
        <Screen>
            <Header title="Activity" />
            <OfflineBanner />
            <ActivityList />
        </Screen>
    );
}
