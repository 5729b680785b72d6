import type { DraftEvent } from '@/lib/draftState';
import { describeError } from '@/lib/errorMessages';
import { ApiError, ConnectionError, isTransientError } from '@/lib/errors';
import { ItemExportError } from './uploadPlan';

function describePublishError(error: unknown): string {
    if (error instanceof ConnectionError) return 'The upload was interrupted.';
    if (error instanceof ItemExportError) {
        return `Couldn't prepare item ${error.itemIndex + 1}. Free up some space, or remove it.`;
    }
    return describeError(error);
}

/** Classifies the error of an attempt that failed although the server is reachable. */
export function createFailureEvent(cause: unknown): DraftEvent {
    const error = describePublishError(cause);
    const isPermanent = cause instanceof ApiError && !isTransientError(cause);
    return isPermanent ? { type: 'reject', error } : { type: 'fail', error, nowMs: Date.now() };
}
