import type { ReactElement } from 'react';
import type { PostListQuery } from '@/api/postLists';
import { PagingFooter } from '@/components/ui/PagingFooter';

export function PostListFooter({ query }: { query: PostListQuery }): ReactElement | null {
    if (!query.hasNextPage) return null;
    return <PagingFooter hasFailed={query.pageError !== null} onRetry={query.retryPage} />;
}
