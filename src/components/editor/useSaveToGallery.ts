import { useState } from 'react';
import { useServices } from '@/contexts/ServicesContext';
import { useGalleryPicker } from '@/hooks/useGalleryPicker';
import { useShowToast } from '@/hooks/useShowToast';
import type { DraftItem } from '@/lib/draftItem';
import { exportPhoto } from '@/services/photoExport';

const SUCCESS_MESSAGES = {
    photo: 'Saved to your gallery.',
    video: 'Saved the full video to your gallery.',
};

interface GalleryExport {
    isSaving: boolean;
    saveToGallery(): Promise<void>;
}

/** A photo is saved with its edits, at full resolution. A trim is not applied to the file. */
export function useSaveToGallery(item: DraftItem): GalleryExport {
    const { files, gallery } = useServices().device;
    const { requestAccess } = useGalleryPicker();
    const showToast = useShowToast();
    const [isSaving, setIsSaving] = useState(false);

    async function writeItem(): Promise<void> {
        const sourceUri = files.resolveUri(item.source.path);
        if (item.type === 'video') return gallery.saveMedia(sourceUri);
        const { uri } = await exportPhoto(sourceUri, item.edits, Infinity);
        await gallery.saveMedia(uri).finally(() => files.deleteFile(uri));
    }

    async function saveToGallery(): Promise<void> {
        setIsSaving(true);
        try {
            if (!(await requestAccess())) return;
            await writeItem();
            showToast({ message: SUCCESS_MESSAGES[item.type], tone: 'success' });
        } catch {
            showToast({
                message: "Couldn't save to your gallery. Please try again.",
                tone: 'error',
            });
        } finally {
            setIsSaving(false);
        }
    }

    return { isSaving, saveToGallery };
}
