import type { DeviceServices } from '@/device/deviceServices';
import type { Draft } from '@/lib/draft';
import type { DraftItem, ItemResult } from '@/lib/draftItem';
import { exportPhoto } from '../photoExport';
import { getItemFilePath } from './draftFiles';
import type { UploadSource } from './monitoredUpload';
import { ensureVideoPoster } from './videoPoster';

type MediaDevice = Pick<DeviceServices, 'files' | 'video'>;
type ItemPart = keyof ItemResult;

const PARTS_BY_ITEM_TYPE: Record<DraftItem['type'], ItemPart[]> = {
    photo: ['media'],
    video: ['media', 'poster'],
};

interface PlannedUpload {
    itemId: string;
    part: ItemPart;
    source: UploadSource;
    byteCount: number;
}

/** An item's file is missing, or cannot be decoded or exported. */
export class ItemExportError extends Error {
    override readonly name = 'ItemExportError';
    readonly itemIndex: number;

    constructor(itemIndex: number, options?: ErrorOptions) {
        super(`export of the item at index ${itemIndex} failed`, options);
        this.itemIndex = itemIndex;
    }
}

async function exportPart(
    device: MediaDevice,
    draft: Draft,
    item: DraftItem,
    part: ItemPart,
): Promise<UploadSource> {
    const { files } = device;
    const sourceUri = files.resolveUri(item.source.path);
    if (item.type === 'photo') {
        const path = getItemFilePath(draft, item.id, 'export.jpg');
        await files.importFile((await exportPhoto(sourceUri, item.edits)).uri, path);
        return { uri: files.resolveUri(path), mimeType: 'image/jpeg' };
    }
    if (part === 'poster') {
        const path = await ensureVideoPoster(device, draft, item);
        return { uri: files.resolveUri(path), mimeType: 'image/jpeg' };
    }
    return { uri: sourceUri, mimeType: 'video/mp4', trimRange: item.edits };
}

/** Exports the files that the server lacks, one at a time: a decoded photo can take 190 MB. */
export async function planUploads(device: MediaDevice, draft: Draft): Promise<PlannedUpload[]> {
    const uploads: PlannedUpload[] = [];
    for (const [index, item] of draft.items.entries()) {
        for (const part of PARTS_BY_ITEM_TYPE[item.type]) {
            if (item.result[part]) continue;
            const source = await exportPart(device, draft, item, part).catch((cause: unknown) => {
                throw new ItemExportError(index, { cause });
            });
            const byteCount = await device.files.getByteCount(source.uri);
            if (byteCount === null) throw new ItemExportError(index);
            uploads.push({ itemId: item.id, part, source, byteCount });
        }
    }
    return uploads;
}
