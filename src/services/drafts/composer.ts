import { MAX_MEDIA_ITEM_COUNT } from '@pinfolk/contract';
import { noop, replaceEqualDeep } from '@tanstack/react-query';
import type { DeviceServices } from '@/device/deviceServices';
import type { LocalMedia } from '@/device/localMedia';
import { insertItem, isDraftEditable, replaceItem, type Draft, type PostFields } from '@/lib/draft';
import type { DraftItem, PhotoItem } from '@/lib/draftItem';
import { getNextDraftState } from '@/lib/draftState';
import type { TrimRange } from '@/lib/mediaEdits';
import { findDraft, findItem, updateDraft, type DraftStore } from '@/stores/draftStore';
import type { ToastStore } from '@/stores/toastStore';
import { describeInvalidMedia, importMedia } from './mediaImport';
import { ensureVideoPoster } from './videoPoster';

export const ITEM_LIMIT_MESSAGE = `Up to ${MAX_MEDIA_ITEM_COUNT} items per post.`;

/** Changes the tray, or a draft that is open for editing. A draft in the queue never changes. */
export interface Composer {
    /** Takes over the temporary files, and explains each refusal in a toast. Never rejects. */
    addMedia(mediaList: LocalMedia[], draftId?: string): Promise<void>;
    /** Offers Undo in a toast. */
    removeItem(itemId: string): void;
    moveItem(itemId: string, index: number): void;
    setPhotoEdits(itemId: string, edits: PhotoItem['edits']): void;
    setTrimRange(itemId: string, trimRange: TrimRange): void;
    setFields(draftId: string, fields: Partial<PostFields>): void;
    /** A new post must not inherit the place of one that was abandoned by removing its items. */
    clearAbandonedPlace(): void;
}

interface ComposerDependencies {
    device: Pick<DeviceServices, 'files' | 'video'>;
    draftStore: DraftStore;
    toastStore: ToastStore;
}

export function createComposer({ device, draftStore, toastStore }: ComposerDependencies): Composer {
    const { files } = device;
    const { showToast } = toastStore.getState();

    function changeDraft(draft: Draft, changes: Partial<Draft>): void {
        if (!isDraftEditable(draft)) return;
        const state = getNextDraftState(draft.state, { type: 'change' });
        updateDraft(draftStore, draft.id, { ...changes, state });
    }

    function requireFreeSlot(draftId: string): Draft | undefined {
        const draft = findDraft(draftStore.getState(), draftId);
        if (!draft || draft.items.length < MAX_MEDIA_ITEM_COUNT) return draft;
        showToast({ message: ITEM_LIMIT_MESSAGE });
        return undefined;
    }

    function addItem(draftId: string, item: DraftItem, index: number): void {
        const draft = requireFreeSlot(draftId);
        if (draft) changeDraft(draft, { items: insertItem(draft.items, item, index) });
    }

    /** A failure only leaves the thumbnail as it is: publishing extracts the frame again. */
    async function refreshPoster(draft: Draft, item: DraftItem): Promise<void> {
        if (item.type !== 'video') return;
        const posterPath = await ensureVideoPoster(device, draft, item).catch(() => null);
        const current = findItem(draftStore.getState(), item.id);
        if (posterPath === null || current?.item.type !== 'video') return;
        if (current.item.edits.startMs !== item.edits.startMs) return;
        const items = replaceItem(current.draft.items, { ...current.item, posterPath });
        updateDraft(draftStore, draft.id, { items });
    }

    async function addOneMedia(media: LocalMedia, draftId: string): Promise<void> {
        const draft = requireFreeSlot(draftId);
        if (!draft) return;
        const message = await describeInvalidMedia(files, media);
        if (message !== undefined) return showToast({ message, tone: 'error' });

        const item = await importMedia(files, draft, media);
        addItem(draftId, item, MAX_MEDIA_ITEM_COUNT);
        await refreshPoster(draft, item);
    }

    function applyEdits<T extends DraftItem>(draft: Draft, item: T, edits: T['edits']): void {
        const isUnchanged = replaceEqualDeep(item.edits, edits) === item.edits;
        if (isUnchanged) return;
        const editedItem = { ...item, edits, result: {} };
        changeDraft(draft, { items: replaceItem(draft.items, editedItem) });
        void refreshPoster(draft, editedItem);
    }

    return {
        async addMedia(mediaList, draftId = draftStore.getState().tray.id) {
            for (const media of mediaList) {
                await addOneMedia(media, draftId).catch(() =>
                    showToast({
                        message: `Couldn't save that ${media.type}. Free up some space on your phone.`,
                        tone: 'error',
                    }),
                );
                await files.deleteFile(media.uri).catch(noop);
            }
        },
        removeItem(itemId) {
            const { draft, item } = findItem(draftStore.getState(), itemId) ?? {};
            if (!draft || !item) return;
            const index = draft.items.indexOf(item);
            changeDraft(draft, { items: draft.items.filter(({ id }) => id !== itemId) });
            showToast({
                message: item.type === 'photo' ? 'Photo removed' : 'Video removed',
                action: { label: 'Undo', onPress: () => addItem(draft.id, item, index) },
                isOverHeader: true,
            });
        },
        moveItem(itemId, index) {
            const { draft, item } = findItem(draftStore.getState(), itemId) ?? {};
            if (draft && item) changeDraft(draft, { items: insertItem(draft.items, item, index) });
        },
        setPhotoEdits(itemId, edits) {
            const { draft, item } = findItem(draftStore.getState(), itemId) ?? {};
            if (draft && item?.type === 'photo') applyEdits(draft, item, edits);
        },
        setTrimRange(itemId, trimRange) {
            const { draft, item } = findItem(draftStore.getState(), itemId) ?? {};
            if (draft && item?.type === 'video') applyEdits(draft, item, trimRange);
        },
        setFields(draftId, fields) {
            const draft = findDraft(draftStore.getState(), draftId);
            if (draft) changeDraft(draft, fields);
        },
        clearAbandonedPlace() {
            const { tray } = draftStore.getState();
            if (tray.items.length === 0 && tray.place) changeDraft(tray, { place: null });
        },
    };
}
