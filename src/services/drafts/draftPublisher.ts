import { postSchema, type Post } from '@pinfolk/contract';
import type { ApiClient } from '@/api/client';
import type { DeviceServices } from '@/device/deviceServices';
import type { Draft } from '@/lib/draft';
import { hasErrorCode } from '@/lib/errors';
import { saveDrafts } from '@/stores/draftStorage';
import { dispatchDraftEvent, findDraft, updateDraft, type DraftStore } from '@/stores/draftStore';
import { uploadWithInactivityTimeout } from './monitoredUpload';
import { planUploads } from './uploadPlan';

export interface PublisherDependencies {
    api: ApiClient;
    device: Pick<DeviceServices, 'files' | 'video'>;
    draftStore: DraftStore;
}

interface PublishAttempt extends PublisherDependencies {
    draftId: string;
    signal: AbortSignal;
    /** `fraction` is the uploaded part of the draft's bytes, from 0 to 1. */
    onProgress(fraction: number): void;
}

function sumByteCounts(files: ({ byteCount: number } | undefined)[]): number {
    return files.reduce((sum, file) => sum + (file?.byteCount ?? 0), 0);
}

/** Each step starts with this, so a cancelled attempt sends nothing more. */
function requireDraft({ draftStore, draftId, signal }: PublishAttempt): Draft {
    const draft = findDraft(draftStore.getState(), draftId);
    if (!draft || signal.aborted) throw new Error('publish attempt was cancelled');
    return draft;
}

async function uploadMissingFiles(attempt: PublishAttempt): Promise<void> {
    const { api, device, draftStore, draftId, signal, onProgress } = attempt;
    const draft = requireDraft(attempt);
    const uploads = await planUploads(device, draft);
    let storedBytes = sumByteCounts(draft.items.flatMap(({ result }) => Object.values(result)));
    const totalBytes = storedBytes + sumByteCounts(uploads);

    for (const { itemId, part, source, byteCount } of uploads) {
        requireDraft(attempt);
        onProgress(storedBytes / totalBytes);
        const { key } = await uploadWithInactivityTimeout(api, source, {
            signal,
            // The transferred bytes include the multipart headers.
            onProgress: (transferredBytes) =>
                onProgress((storedBytes + Math.min(transferredBytes, byteCount)) / totalBytes),
        });
        storedBytes += byteCount;
        const items = requireDraft(attempt).items.map((item) =>
            item.id === itemId
                ? { ...item, result: { ...item.result, [part]: { key, byteCount } } }
                : item,
        );
        updateDraft(draftStore, draftId, { items });
        dispatchDraftEvent(draftStore, { type: 'storeFile' }, draftId);
    }
    onProgress(1);
}

async function uploadAndCreatePost(attempt: PublishAttempt): Promise<Post> {
    const { api, draftStore } = attempt;
    await uploadMissingFiles(attempt);

    updateDraft(draftStore, requireDraft(attempt).id, { isPublishAttempted: true });
    await saveDrafts(draftStore.getState());

    const { id, items, caption, place, audience, groupIds } = requireDraft(attempt);
    const media = items.map(({ result }) => ({
        key: result.media?.key,
        posterKey: result.poster?.key,
    }));
    // No signal: aborting would hide the outcome without undoing it.
    return api.request('POST', '/posts', {
        body: { id, media, caption, place, audience, groupIds },
        schema: postSchema,
    });
}

/** Uploads what the server lacks, then creates the post. It can be repeated after any failure. */
export async function publishDraft(attempt: PublishAttempt): Promise<Post> {
    try {
        return await uploadAndCreatePost(attempt);
    } catch (error) {
        if (!hasErrorCode(error, 'media_key_invalid')) throw error;
        // The server purges uploads that stay unattached for a day.
        const items = requireDraft(attempt).items.map((item) => ({ ...item, result: {} }));
        updateDraft(attempt.draftStore, attempt.draftId, { items });
        return uploadAndCreatePost(attempt);
    }
}
