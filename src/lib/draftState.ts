const INITIAL_BACKOFF_MS = 3_000;
const MAX_BACKOFF_MS = 15 * 60_000;
/** Later drafts wait through this many failures in a row, so a weak connection keeps the order. */
const MAX_BLOCKING_FAILURE_COUNT = 3;

export type DraftState =
    /** Not shared since its last change. */
    | { status: 'composing' }
    /** Shared, but kept out of the queue while the member edits or discards it. */
    | { status: 'paused' }
    | { status: 'queued' | 'uploading'; failureCount: number }
    /** The server is unreachable, which is no failure of this draft. */
    | { status: 'offline'; failureCount: number }
    | { status: 'backoff'; failureCount: number; retryAtMs: number; error: string }
    /** The same attempt would fail again. `error` is the reason that the member sees. */
    | { status: 'rejected'; error: string };

export type DraftEvent =
    | { type: 'change' | 'share' | 'pause' | 'resume' | 'retry' }
    | { type: 'launch' | 'disconnect' | 'reconnect' | 'start' | 'storeFile' }
    | { type: 'tick'; nowMs: number }
    | { type: 'fail'; error: string; nowMs: number }
    | { type: 'reject'; error: string };

function getFailureCount(state: DraftState): number {
    return 'failureCount' in state ? state.failureCount : 0;
}

/** True if later drafts must wait for this one. */
export function hasQueuePosition(state: DraftState): boolean {
    if (state.status === 'queued') return true;
    return state.status === 'backoff' && state.failureCount <= MAX_BLOCKING_FAILURE_COUNT;
}

/** The upload queue's state machine. Returns `state` itself if the event does not apply to it. */
export function getNextDraftState(state: DraftState, event: DraftEvent): DraftState {
    const failureCount = getFailureCount(state);
    const queued: DraftState = { status: 'queued', failureCount };

    function transitionFrom(statuses: DraftState['status'][], nextState: DraftState): DraftState {
        return statuses.includes(state.status) ? nextState : state;
    }

    switch (event.type) {
        case 'change':
            return transitionFrom(['paused'], { status: 'composing' });
        case 'share':
            return transitionFrom(['composing', 'paused'], queued);
        case 'pause':
            return state.status === 'composing' ? state : { status: 'paused' };
        case 'resume':
            return transitionFrom(['paused'], queued);
        case 'retry':
            return transitionFrom(['offline', 'backoff'], queued);
        case 'launch':
            // An interrupted edit may have been meant to narrow the audience.
            if (state.status === 'paused') return { status: 'composing' };
            return transitionFrom(['uploading', 'offline', 'backoff'], queued);
        case 'disconnect':
            return transitionFrom(['queued', 'uploading'], { status: 'offline', failureCount });
        case 'reconnect':
            return transitionFrom(['offline'], queued);
        case 'tick':
            return state.status === 'backoff' && state.retryAtMs <= event.nowMs ? queued : state;
        case 'start':
            return transitionFrom(['queued'], { status: 'uploading', failureCount });
        case 'storeFile':
            return transitionFrom(['uploading'], { status: 'uploading', failureCount: 0 });
        case 'fail':
            return transitionFrom(['uploading'], {
                status: 'backoff',
                failureCount: failureCount + 1,
                retryAtMs:
                    event.nowMs + Math.min(INITIAL_BACKOFF_MS * 2 ** failureCount, MAX_BACKOFF_MS),
                error: event.error,
            });
        case 'reject':
            return transitionFrom(['uploading'], { status: 'rejected', error: event.error });
    }
}
