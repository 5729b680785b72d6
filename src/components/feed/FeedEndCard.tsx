import type { ReactElement } from 'react';
import { View } from 'react-native';
import type { PostListQuery } from '@/api/postLists';
import { NEW_POST_ACTION } from '@/components/post/newPostAction';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { ErrorState } from '@/components/ui/ErrorState';
import { useTheme } from '@/contexts/ThemeContext';
import { FeedSkeleton } from './FeedSkeleton';

interface FeedEndCardProps {
    query: PostListQuery;
    onScrollToTop(): void;
}

/** The page after the last loaded post: the next page's progress or failure, or the end. */
export function FeedEndCard({ query, onScrollToTop }: FeedEndCardProps): ReactElement {
    const { tw } = useTheme();
    if (query.hasNextPage && !query.pageError) return <FeedSkeleton />;

    return (
        <View style={tw`flex-1 items-center justify-center pt-16`}>
            {query.hasNextPage ? (
                <ErrorState error={query.pageError} onRetry={query.retryPage} isInline />
            ) : (
                <>
                    <EmptyState
                        icon="checkmark-done"
                        title="You're all caught up"
                        message="That's everything your friends have shared."
                        action={NEW_POST_ACTION}
                        isInline
                    />
                    <Button
                        label="Back to top"
                        variant="plain"
                        size="medium"
                        onPress={onScrollToTop}
                        style={tw`mb-4`}
                    />
                </>
            )}
        </View>
    );
}
