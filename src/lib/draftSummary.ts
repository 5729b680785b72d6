import type { Draft } from './draft';
import { hasQueuePosition, type DraftState } from './draftState';

/** For the Feed's banner: the draft that the queue is working on, or else the most urgent one. */
export function findFeaturedDraft(drafts: Draft[]): Draft | undefined {
    return (
        drafts.find(({ state }) => state.status === 'uploading') ??
        drafts.find(({ state }) => hasQueuePosition(state)) ??
        drafts.find(({ state }) => state.status === 'rejected') ??
        drafts.find(canRetryDraft) ??
        drafts[0]
    );
}

export function canRetryDraft({ state }: Draft): boolean {
    return state.status === 'offline' || state.status === 'backoff';
}

/** Returns the words that the member sees. An upload shows its progress in place of `detail`. */
export function describeDraftState(state: DraftState): { title: string; detail: string } {
    switch (state.status) {
        case 'composing':
        case 'paused':
            return { title: 'Not shared yet', detail: 'Edit it to finish sharing' };
        case 'queued':
            return { title: 'Waiting to post', detail: 'Keep Pinfolk open to send it' };
        case 'uploading':
            return { title: 'Posting…', detail: '' };
        case 'offline':
            return { title: 'Saved as a draft', detail: "Will post when you're online" };
        case 'backoff':
            return { title: 'Retrying soon', detail: state.error };
        case 'rejected':
            return { title: "Couldn't post", detail: state.error };
    }
}
