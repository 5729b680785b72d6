import { createStore, type StoreApi } from 'zustand';
import { createEmptyDraft, type Draft } from '@/lib/draft';
import type { DraftItem } from '@/lib/draftItem';
import { getNextDraftState, type DraftEvent } from '@/lib/draftState';

/** The unsent work of the signed-in member. */
export interface DraftCollection {
    /** The next post, which the Camera adds to. It inherits the audience of the previous one. */
    tray: Draft;
    /** The posts that were shared and are not yet published, oldest first. */
    drafts: Draft[];
}

export type DraftStore = StoreApi<DraftCollection>;

export function createDraftStore(): DraftStore {
    return createStore<DraftCollection>(() => ({ tray: createEmptyDraft('', ''), drafts: [] }));
}

export function listDrafts({ tray, drafts }: DraftCollection): Draft[] {
    return [tray, ...drafts];
}

export function findDraft(collection: DraftCollection, draftId: string): Draft | undefined {
    return listDrafts(collection).find(({ id }) => id === draftId);
}

export function findItem(
    collection: DraftCollection,
    itemId: string,
): { draft: Draft; item: DraftItem } | undefined {
    return listDrafts(collection)
        .flatMap((draft) => draft.items.map((item) => ({ draft, item })))
        .find(({ item }) => item.id === itemId);
}

/** Does nothing if the draft no longer exists. */
export function updateDraft(store: DraftStore, draftId: string, changes: Partial<Draft>): void {
    store.setState(({ tray, drafts }) => {
        if (tray.id === draftId) return { tray: { ...tray, ...changes } };
        return {
            drafts: drafts.map((draft) =>
                draft.id === draftId ? { ...draft, ...changes } : draft,
            ),
        };
    });
}

/** Applies an event to one shared draft or, without `draftId`, to all of them. */
export function dispatchDraftEvent(store: DraftStore, event: DraftEvent, draftId?: string): void {
    const { drafts } = store.getState();
    const nextDrafts = drafts.map((draft) => {
        const isTarget = draftId === undefined || draft.id === draftId;
        const state = isTarget ? getNextDraftState(draft.state, event) : draft.state;
        return state === draft.state ? draft : { ...draft, state };
    });
    if (nextDrafts.some((draft, index) => draft !== drafts[index])) {
        store.setState({ drafts: nextDrafts });
    }
}
