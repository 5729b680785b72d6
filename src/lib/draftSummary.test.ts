import { createEmptyDraft } from './draft';
import type { DraftState } from './draftState';
import { findFeaturedDraft } from './draftSummary';

const QUEUED: DraftState = { status: 'queued', failureCount: 0 };
const BACKOFF: DraftState = { status: 'backoff', failureCount: 1, retryAtMs: 3_000, error: '' };
const OFFLINE: DraftState = { status: 'offline', failureCount: 0 };
const REJECTED: DraftState = { status: 'rejected', error: '' };

function findFeaturedState(states: DraftState[]) {
    const drafts = states.map((state) => ({ ...createEmptyDraft('draft', 'owner'), state }));
    return findFeaturedDraft(drafts)?.state;
}

test('features the interrupted draft that the others wait for', () => {
    expect(findFeaturedState([BACKOFF, QUEUED])).toBe(BACKOFF);
});

test('features a refused draft over those that wait for the network', () => {
    expect(findFeaturedState([OFFLINE, REJECTED])).toBe(REJECTED);
});
