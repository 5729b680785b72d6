import { MAX_MEDIA_ITEM_COUNT } from '@pinfolk/contract';
import { useState } from 'react';
import { useServices } from '@/contexts/ServicesContext';
import { ITEM_LIMIT_MESSAGE } from '@/services/drafts/composer';
import { findDraft } from '@/stores/draftStore';
import { useGalleryPicker } from './useGalleryPicker';
import { useShowToast } from './useShowToast';

interface GalleryImport {
    /** True until the picked items are in the draft; a cloud download reports no progress. */
    isAdding: boolean;
    addFromGallery(): Promise<void>;
}

/** Picks as many items as a draft, by default the tray, has free slots. */
export function useAddFromGallery(draftId?: string): GalleryImport {
    const { composer, draftStore } = useServices();
    const { pickMedia } = useGalleryPicker();
    const showToast = useShowToast();
    const [isAdding, setIsAdding] = useState(false);

    async function addFromGallery(): Promise<void> {
        const collection = draftStore.getState();
        const draft = findDraft(collection, draftId ?? collection.tray.id);
        if (!draft || isAdding) return;
        const selectionLimit = MAX_MEDIA_ITEM_COUNT - draft.items.length;
        if (selectionLimit === 0) return showToast({ message: ITEM_LIMIT_MESSAGE });

        setIsAdding(true);
        const mediaList = await pickMedia({ types: ['photo', 'video'], selectionLimit });
        await composer.addMedia(mediaList, draft.id);
        setIsAdding(false);
    }

    return { isAdding, addFromGallery };
}
