import { postSchema, type Post } from '@pinfolk/contract';
import type { ApiClient } from '@/api/client';
import type { FileService } from '@/device/files';
import { hasErrorCode } from '@/lib/errors';
import { dispatchDraftEvent, findDraft, type DraftStore } from '@/stores/draftStore';
import { createNextTray, removeDraft } from './draftRemoval';
import type { UploadQueue } from './uploadQueue';

/**
 * Moves drafts into and out of the upload queue. `openDraft` and `discardDraft` reject if the
 * post may exist and the server cannot be asked; the draft then waits until it is shared again.
 */
export interface DraftManager {
    shareDraft(draftId: string): void;
    /** Retries every draft that waits for the network or for its backoff, so they stay in order. */
    retryDrafts(): void;
    /** Takes a draft out of the queue for editing, unless it turns out to be published. */
    openDraft(draftId: string): Promise<{ isPublished: boolean }>;
    /** Returns an opened draft to the queue, unless it was changed. */
    closeDraft(draftId: string): void;
    /** Also deletes the post, if the draft turns out to be published. */
    discardDraft(draftId: string): Promise<void>;
}

interface DraftManagerDependencies {
    api: ApiClient;
    files: FileService;
    draftStore: DraftStore;
    uploadQueue: UploadQueue;
    onPublished(post: Post): void;
    onDeleted(postId: string): void;
}

export function createDraftManager(dependencies: DraftManagerDependencies): DraftManager {
    const { api, files, draftStore, uploadQueue, onPublished, onDeleted } = dependencies;

    /** Resolves with the post that an earlier or the current attempt created, or with null. */
    async function pauseDraft(draftId: string): Promise<Post | null> {
        dispatchDraftEvent(draftStore, { type: 'pause' }, draftId);
        await uploadQueue.cancelAttempt(draftId);
        const draft = findDraft(draftStore.getState(), draftId);
        if (draft && !draft.isPublishAttempted) return null;
        try {
            return await api.request('GET', `/posts/${draftId}`, { schema: postSchema });
        } catch (error) {
            if (hasErrorCode(error, 'not_found')) return null;
            dispatchDraftEvent(draftStore, { type: 'change' }, draftId);
            throw error;
        }
    }

    async function deleteDraft(draftId: string): Promise<void> {
        const draft = findDraft(draftStore.getState(), draftId);
        if (draft) await removeDraft(draftStore, files, draft);
    }

    return {
        shareDraft(draftId) {
            const { tray, drafts } = draftStore.getState();
            if (tray.id === draftId) {
                draftStore.setState({ tray: createNextTray(tray), drafts: [...drafts, tray] });
            }
            // Older drafts that wait for the network keep their position in the queue.
            dispatchDraftEvent(draftStore, { type: 'reconnect' });
            dispatchDraftEvent(draftStore, { type: 'share' }, draftId);
        },
        retryDrafts: () => dispatchDraftEvent(draftStore, { type: 'retry' }),
        async openDraft(draftId) {
            const post = await pauseDraft(draftId);
            if (post) {
                onPublished(post);
                await deleteDraft(draftId);
            }
            return { isPublished: post !== null };
        },
        closeDraft: (draftId) => dispatchDraftEvent(draftStore, { type: 'resume' }, draftId),
        async discardDraft(draftId) {
            if (await pauseDraft(draftId)) {
                await api.request('DELETE', `/posts/${draftId}`);
                onDeleted(draftId);
            }
            await deleteDraft(draftId);
        },
    };
}
