import { useStore } from 'zustand';
import { useServices } from '@/contexts/ServicesContext';
import type { Draft } from '@/lib/draft';
import type { DraftItem } from '@/lib/draftItem';
import { findDraft, findItem } from '@/stores/draftStore';

/** The posts that were shared and are not yet published, oldest first. */
export function useDrafts(): Draft[] {
    return useStore(useServices().draftStore, (state) => state.drafts);
}

export function useDraft(draftId: string): Draft | undefined {
    return useStore(useServices().draftStore, (state) => findDraft(state, draftId));
}

export function useDraftItem(itemId: string): DraftItem | undefined {
    return useStore(useServices().draftStore, (state) => findItem(state, itemId)?.item);
}

export function useTrayItems(): DraftItem[] {
    return useStore(useServices().draftStore, (state) => state.tray.items);
}

/** What a sign-out would delete: the drafts, and the tray if it holds an item or a caption. */
export function useUnsentDraftCount(): number {
    return useStore(
        useServices().draftStore,
        ({ tray, drafts }) =>
            drafts.length + (tray.items.length > 0 || tray.caption !== '' ? 1 : 0),
    );
}
