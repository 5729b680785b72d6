import { noop } from '@tanstack/react-query';
import { randomUUID } from 'expo-crypto';
import type { FileService } from '@/device/files';
import { createEmptyDraft, type Draft } from '@/lib/draft';
import type { DraftStore } from '@/stores/draftStore';
import { deleteDraftFiles } from './draftFiles';

export function createNextTray(tray: Draft): Draft {
    return createEmptyDraft(randomUUID(), tray.ownerId, tray);
}

/** Removes a draft, or empties the tray, and deletes its files. */
export async function removeDraft(
    draftStore: DraftStore,
    files: FileService,
    draft: Draft,
): Promise<void> {
    draftStore.setState(({ tray, drafts }) => ({
        tray: tray.id === draft.id ? createNextTray(tray) : tray,
        drafts: drafts.filter(({ id }) => id !== draft.id),
    }));
    // The next launch deletes any file that remains.
    await deleteDraftFiles(files, draft).catch(noop);
}
