import type { ReactElement } from 'react';
import { ErrorState } from './ErrorState';
import { ListSkeleton } from './Skeleton';

interface QueryFallbackProps {
    query: { error: Error | null; refetch(): unknown };
    skeleton?: ReactElement;
    isInline?: boolean;
}

/** Stands in for a query without data: its skeleton while it loads, or its error with Retry. */
export function QueryFallback({ query, skeleton, isInline }: QueryFallbackProps): ReactElement {
    if (!query.error) return skeleton ?? <ListSkeleton />;
    return <ErrorState error={query.error} onRetry={query.refetch} isInline={isInline} />;
}
