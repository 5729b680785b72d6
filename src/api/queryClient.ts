import { MutationCache, noop, QueryClient } from '@tanstack/react-query';
import { describeError } from '@/lib/errorMessages';
import { isTransientError } from '@/lib/errors';
import type { ToastStore } from '@/stores/toastStore';

declare module '@tanstack/react-query' {
    interface Register {
        queryMeta: { isPersisted?: boolean; isEphemeral?: boolean };
        mutationMeta: {
            /** The screen shows the error itself, in place of the default toast. */
            hasInlineError?: boolean;
        };
    }
}

const STALE_TIME_MS = 30_000;

/** Spread into the options of a query whose data must be readable offline, after a restart. */
export const PERSISTED_QUERY_OPTIONS = { meta: { isPersisted: true }, gcTime: Infinity } as const;

/** Spread into the options of a query whose data must outlive neither its screen nor a friendship. */
export const EPHEMERAL_QUERY_OPTIONS = { meta: { isEphemeral: true }, gcTime: 0 } as const;

/** Spread into the options of a mutation whose screen shows the error. */
export const INLINE_ERROR_OPTIONS = { meta: { hasInlineError: true } } as const;

export function createQueryClient(toastStore: ToastStore): QueryClient {
    const mutationCache = new MutationCache({
        onError: (error, variables, _context, mutation) => {
            if (mutation.meta?.hasInlineError) return;
            const retryMutation = (): void => void mutation.execute(variables).catch(noop);
            toastStore.getState().showToast({
                message: describeError(error),
                tone: 'error',
                action: isTransientError(error)
                    ? { label: 'Retry', onPress: retryMutation }
                    : undefined,
            });
        },
    });

    // Requests fail at once when offline, instead of pausing; the connectivity monitor refetches.
    return new QueryClient({
        mutationCache,
        defaultOptions: {
            queries: { networkMode: 'always', retry: false, staleTime: STALE_TIME_MS },
            mutations: { networkMode: 'always' },
        },
    });
}
