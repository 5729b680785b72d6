import type { ReactElement } from 'react';
import { ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import type { PostListQuery } from '@/api/postLists';
import { NEW_POST_ACTION } from '@/components/post/newPostAction';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { ErrorState } from '@/components/ui/ErrorState';
import { useTheme } from '@/contexts/ThemeContext';
import { FEED_HEADER_HEIGHT } from './FeedHeader';
import { FeedSkeleton } from './FeedSkeleton';

interface FeedEndCardProps {
    query: PostListQuery;
    onScrollToTop(): void;
}

/** The page after the last loaded post: the next page's progress or failure, or the end. */
export function FeedEndCard({ query, onScrollToTop }: FeedEndCardProps): ReactElement {
    const { tw } = useTheme();
    const insets = useSafeAreaInsets();
    if (query.hasNextPage && !query.pageError) return <FeedSkeleton />;

    return (
        <ScrollView
            nestedScrollEnabled
            bounces={false}
            scrollsToTop={false}
            style={{ marginTop: insets.top + FEED_HEADER_HEIGHT }}
            contentContainerStyle={tw`grow justify-center`}>
            <View>
                {query.hasNextPage ? (
                    <ErrorState error={query.pageError} onRetry={query.retryPage} isInline />
                ) : (
                    <>
                        <EmptyState
                            icon="checkmark-done"
                            title="You're all caught up"
                            message="You've seen every post."
                            action={NEW_POST_ACTION}
                            isInline
                        />
                        <Button
                            label="Back to top"
                            variant="plain"
                            size="medium"
                            onPress={onScrollToTop}
                            style={tw`-mt-3 mb-2 self-center`}
                        />
                    </>
                )}
            </View>
        </ScrollView>
    );
}
