import { getNextDraftState, type DraftEvent, type DraftState } from './draftState';

const AUTOMATIC_EVENTS: DraftEvent[] = [
    { type: 'launch' },
    { type: 'retry' },
    { type: 'disconnect' },
    { type: 'reconnect' },
    { type: 'tick', nowMs: Infinity },
    { type: 'start' },
];
const BACKOFF: DraftState = { status: 'backoff', failureCount: 1, retryAtMs: 3_000, error: '' };

test.each([
    { failureCount: 0, delayMs: 3_000 },
    { failureCount: 1, delayMs: 6_000 },
    { failureCount: 4, delayMs: 48_000 },
    { failureCount: 2_000, delayMs: 900_000 },
])('backs off $delayMs ms after $failureCount earlier failures', ({ failureCount, delayMs }) => {
    const event: DraftEvent = { type: 'fail', error: '', nowMs: 0 };

    const state = getNextDraftState({ status: 'uploading', failureCount }, event);

    expect(state).toMatchObject({ failureCount: failureCount + 1, retryAtMs: delayMs });
});

test('keeps the failure count through an outage', () => {
    const events: DraftEvent[] = [{ type: 'retry' }, { type: 'disconnect' }, { type: 'reconnect' }];

    expect(events.reduce(getNextDraftState, BACKOFF)).toEqual({
        status: 'queued',
        failureCount: 1,
    });
});

test.each<DraftEvent>([{ type: 'reconnect' }, { type: 'tick', nowMs: 2_999 }])(
    'an early $type does not end a backoff',
    (event) => expect(getNextDraftState(BACKOFF, event)).toBe(BACKOFF),
);

test.each<DraftState>([{ status: 'composing' }, { status: 'rejected', error: '' }])(
    'no automatic event changes a $status draft',
    (state) => expect(AUTOMATIC_EVENTS.reduce(getNextDraftState, state)).toBe(state),
);

test('the failure of a cancelled attempt does not return a paused draft to the queue', () => {
    const state = getNextDraftState({ status: 'paused' }, { type: 'fail', error: '', nowMs: 0 });

    expect(state).toEqual({ status: 'paused' });
});
