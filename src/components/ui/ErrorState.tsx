import type { ReactElement } from 'react';
import { describeError } from '@/lib/errorMessages';
import { ConnectionError } from '@/lib/errors';
import { EmptyState } from './EmptyState';

interface ErrorStateProps {
    error: unknown;
    onRetry(): void;
    isInline?: boolean;
}

export function ErrorState({ error, onRetry, isInline }: ErrorStateProps): ReactElement {
    const isOffline = error instanceof ConnectionError;
    return (
        <EmptyState
            icon={isOffline ? 'cloud-offline-outline' : 'alert-circle-outline'}
            title={isOffline ? "Can't connect" : "Couldn't load this"}
            message={isOffline ? 'Check your connection and try again.' : describeError(error)}
            action={{ label: 'Retry', icon: 'refresh', onPress: onRetry }}
            isInline={isInline}
        />
    );
}
