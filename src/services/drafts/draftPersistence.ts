import { noop } from '@tanstack/react-query';
import { randomUUID } from 'expo-crypto';
import type { FileService } from '@/device/files';
import { createEmptyDraft } from '@/lib/draft';
import { deleteDrafts, loadDrafts, saveDrafts } from '@/stores/draftStorage';
import {
    dispatchDraftEvent,
    listDrafts,
    type DraftCollection,
    type DraftStore,
} from '@/stores/draftStore';
import type { ToastStore } from '@/stores/toastStore';
import type { AccountResource } from '../sessionManager';
import { deleteUnreferencedFiles } from './draftFiles';
import type { UploadQueue } from './uploadQueue';

interface DraftPersistenceDependencies {
    files: FileService;
    draftStore: DraftStore;
    toastStore: ToastStore;
    uploadQueue: UploadQueue;
}

/** Loads the drafts of the member who signs in, and saves each change to them. */
export function createDraftPersistence(
    dependencies: DraftPersistenceDependencies,
): AccountResource {
    const { files, draftStore, toastStore, uploadQueue } = dependencies;
    let stopSaving: () => void = noop;

    function saveChange(collection: DraftCollection): void {
        saveDrafts(collection).catch(() =>
            toastStore.getState().showToast({
                message: "Couldn't save your draft. Free up some space on your phone.",
                tone: 'error',
            }),
        );
    }

    return {
        async open(userId) {
            // A restart after a render error opens the account again without closing it.
            stopSaving();
            const collection = (await loadDrafts(userId)) ?? {
                tray: createEmptyDraft(randomUUID(), userId),
                drafts: [],
            };
            // Removed items keep their files for Undo, and a killed app can leave others.
            await deleteUnreferencedFiles(files, userId, listDrafts(collection)).catch(noop);
            draftStore.setState(collection);
            stopSaving = draftStore.subscribe(saveChange);
            dispatchDraftEvent(draftStore, { type: 'launch' });
        },
        async close(userId, reason) {
            stopSaving();
            const pendingCancellation = uploadQueue.cancelAttempt();
            draftStore.setState(draftStore.getInitialState());
            if (reason === 'rejected') return;

            await Promise.all([deleteDrafts(userId), pendingCancellation]);
            await deleteUnreferencedFiles(files, userId, []);
        },
    };
}
