import type { SharingService } from '@/device/system';
import { saveToDownloads } from './blobs';
import { dialogs } from './dialogs';

async function shareText(text: string): Promise<void> {
    const isConfirmed = await dialogs.confirm({
        title: 'Share',
        message: text,
        confirmLabel: 'Copy',
    });
    if (isConfirmed) await navigator.clipboard.writeText(text);
}

export const sharing: SharingService = {
    shareText,
    shareFile: async (uri) => saveToDownloads(uri),
};
