import type { Post } from '@pinfolk/contract';
import { noop } from '@tanstack/react-query';
import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import { AppState } from 'react-native';
import { createStore, type StoreApi } from 'zustand';
import type { Draft } from '@/lib/draft';
import { hasQueuePosition, type DraftEvent } from '@/lib/draftState';
import { hasErrorCode } from '@/lib/errors';
import { subscribeToReconnect, type ConnectivityStore } from '@/stores/connectivityStore';
import { dispatchDraftEvent, findDraft } from '@/stores/draftStore';
import type { SessionStore } from '@/stores/sessionStore';
import { publishDraft, type PublisherDependencies } from './draftPublisher';
import { removeDraft } from './draftRemoval';
import { createFailureEvent } from './failureEvent';

/** Publishes the queued drafts of the signed-in member, one at a time and oldest first. */
export interface UploadQueue {
    /** The uploaded part of the bytes of the draft that is uploading, from 0 to 100. */
    progressStore: StoreApi<{ percent: number }>;
    /** Cancels the running attempt, if it is for `draftId`, and resolves once it has ended. */
    cancelAttempt(draftId?: string): Promise<void>;
    /** Returns the function that stops it. */
    start(): () => void;
}

interface UploadQueueDependencies extends PublisherDependencies {
    sessionStore: SessionStore;
    connectivityStore: ConnectivityStore;
    onPublished(post: Post): void;
}

interface Attempt {
    draftId: string;
    controller: AbortController;
    completion: Promise<void>;
}

export function createUploadQueue(dependencies: UploadQueueDependencies): UploadQueue {
    const { api, device, draftStore, sessionStore, connectivityStore } = dependencies;
    const progressStore = createStore(() => ({ percent: 0 }));
    let isStarted = false;
    let attempt: Attempt | null = null;
    let backoffTimer: ReturnType<typeof setTimeout> | undefined;

    function dispatchEvent(event: DraftEvent, draftId?: string): void {
        dispatchDraftEvent(draftStore, event, draftId);
    }

    function reportProgress(fraction: number): void {
        progressStore.setState({ percent: Math.floor(fraction * 100) });
    }

    /** Tells an outage, which stops all drafts and keeps their order, from one draft's failure. */
    async function detectOutage(): Promise<boolean> {
        if (connectivityStore.getState().isServerReachable) return false;
        await api.request('GET', '/ready').catch(noop);
        if (connectivityStore.getState().isServerReachable) return false;
        dispatchEvent({ type: 'disconnect' });
        return true;
    }

    async function runAttempt(draft: Draft, signal: AbortSignal): Promise<void> {
        const draftId = draft.id;
        reportProgress(0);
        dispatchEvent({ type: 'start' }, draftId);
        if (await detectOutage()) return;
        try {
            const options = { draftId, signal, onProgress: reportProgress };
            dependencies.onPublished(await publishDraft({ ...dependencies, ...options }));
        } catch (error) {
            // An earlier attempt can have created a post that its author has since deleted.
            const isPostDeleted = draft.isPublishAttempted && hasErrorCode(error, 'not_found');
            if (!isPostDeleted) {
                if (signal.aborted || (await detectOutage())) return;
                const { items } = findDraft(draftStore.getState(), draftId) ?? draft;
                return dispatchEvent(createFailureEvent(error, items), draftId);
            }
        }
        await removeDraft(draftStore, device.files, draft);
    }

    function scheduleBackoffTimer(drafts: Draft[]): void {
        clearTimeout(backoffTimer);
        const retryAtMs = Math.min(
            ...drafts.map(({ state }) => (state.status === 'backoff' ? state.retryAtMs : Infinity)),
        );
        if (retryAtMs === Infinity) return;
        backoffTimer = setTimeout(
            () => dispatchEvent({ type: 'tick', nowMs: retryAtMs }),
            Math.max(retryAtMs - Date.now(), 0),
        );
    }

    function processQueue(): void {
        if (!isStarted) return;
        const userId = sessionStore.getState().session?.userId;
        const drafts = draftStore.getState().drafts.filter(({ ownerId }) => ownerId === userId);
        scheduleBackoffTimer(drafts);

        const draft = drafts.find(({ state }) => hasQueuePosition(state));
        if (attempt || draft?.state.status !== 'queued') return;
        const controller = new AbortController();
        // The auto-lock suspends the app, which would end every upload that takes longer.
        activateKeepAwakeAsync(draft.id).catch(noop);
        // Deferred, so that `attempt` is set before the store notifies this function again.
        const completion = Promise.resolve()
            .then(() => runAttempt(draft, controller.signal))
            .finally(() => {
                deactivateKeepAwake(draft.id).catch(noop);
                attempt = null;
                processQueue();
            });
        attempt = { draftId: draft.id, controller, completion };
    }

    return {
        progressStore,
        async cancelAttempt(draftId = attempt?.draftId) {
            if (!attempt || attempt.draftId !== draftId) return;
            attempt.controller.abort();
            await attempt.completion;
        },
        start() {
            isStarted = true;
            const appStateSubscription = AppState.addEventListener('change', (appState) => {
                if (appState === 'active') dispatchEvent({ type: 'retry' });
            });
            const unsubscribeFunctions = [
                draftStore.subscribe(processQueue),
                sessionStore.subscribe(processQueue),
                subscribeToReconnect(connectivityStore, () => dispatchEvent({ type: 'reconnect' })),
            ];
            return () => {
                isStarted = false;
                attempt?.controller.abort();
                clearTimeout(backoffTimer);
                appStateSubscription.remove();
                unsubscribeFunctions.forEach((unsubscribe) => unsubscribe());
            };
        },
    };
}
