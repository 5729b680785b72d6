import type { DraftItem } from '@/lib/draftItem';
import type { DraftEvent } from '@/lib/draftState';
import { describeError } from '@/lib/errorMessages';
import { ApiError, ConnectionError, isTransientError } from '@/lib/errors';
import { ItemExportError } from './uploadPlan';

function describeTransientError(error: unknown): string {
    if (error instanceof ConnectionError) return 'The upload was interrupted.';
    if (error instanceof ItemExportError) {
        return `Couldn't prepare item ${error.itemIndex + 1}. Free up some space, or remove it.`;
    }
    return 'Pinfolk is having trouble right now.';
}

/** Items upload in order, so the refused one is the first that the server has not stored. */
function describeRefusal(error: ApiError, items: DraftItem[]): string {
    const index = items.findIndex(({ result }) => !result.media);
    const prefix = items.length > 1 && index !== -1 ? `Item ${index + 1}: ` : '';
    return `${prefix}${describeError(error)}`;
}

/** Classifies the error of an attempt that failed although the server is reachable. */
export function createFailureEvent(error: unknown, items: DraftItem[]): DraftEvent {
    if (error instanceof ApiError && !isTransientError(error)) {
        return { type: 'reject', error: describeRefusal(error, items) };
    }
    return { type: 'fail', error: describeTransientError(error), nowMs: Date.now() };
}
