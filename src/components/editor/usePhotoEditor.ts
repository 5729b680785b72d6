import { useState } from 'react';
import { shallow } from 'zustand/shallow';
import {
    applyCropRatio,
    createPhotoEdits,
    rotatePhotoEdits,
    rotateSize,
    type CropRatio,
} from '@/lib/cropGeometry';
import type { PhotoItem } from '@/lib/draftItem';
import type { PhotoEdits, Rectangle, Size } from '@/lib/mediaEdits';

export interface PhotoEditorState {
    edits: PhotoItem['edits'];
    /** The size of the photo after `edits.rotation`. */
    imageSize: Size;
    hasChanges: boolean;
    canReset: boolean;
    setCrop(crop: Rectangle): void;
    selectRatio(ratio: CropRatio): void;
    rotatePhoto(): void;
    resetEdits(): void;
}

function areEditsEqual(first: PhotoEdits, second: PhotoEdits): boolean {
    return first.rotation === second.rotation && shallow(first.crop, second.crop);
}

/** A working copy of one photo's edits. */
export function usePhotoEditor(item: PhotoItem): PhotoEditorState {
    const [edits, setEdits] = useState(item.edits);
    const imageSize = rotateSize(item.source, edits.rotation);
    const defaultEdits = createPhotoEdits(item.source);

    return {
        edits,
        imageSize,
        hasChanges: !areEditsEqual(edits, item.edits),
        canReset: edits.ratio !== null || !areEditsEqual(edits, defaultEdits),
        setCrop: (crop) => setEdits({ ...edits, crop }),
        selectRatio(ratio) {
            setEdits({ ...edits, ratio, crop: applyCropRatio(edits.crop, ratio, imageSize) });
        },
        rotatePhoto() {
            setEdits({ ...edits, ...rotatePhotoEdits(edits, edits.ratio, item.source) });
        },
        resetEdits: () => setEdits({ ...defaultEdits, ratio: null }),
    };
}
