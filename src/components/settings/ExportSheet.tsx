import { useEffect, useRef, useState, type ReactElement } from 'react';
import { useExportMutation } from '@/api/account';
import { Button } from '@/components/ui/Button';
import { Sheet } from '@/components/ui/Sheet';
import { SheetMessage, type SheetMessageProps } from '@/components/ui/SheetMessage';
import { useServices } from '@/contexts/ServicesContext';

export function ExportSheet({ onClose }: { onClose(): void }): ReactElement {
    const { sharing } = useServices().device;
    const exportData = useExportMutation();
    const [downloadedBytes, setDownloadedBytes] = useState(0);
    const abortControllerRef = useRef<AbortController>(null);

    useEffect(() => () => abortControllerRef.current?.abort(), []);

    function shareArchive(uri: string): void {
        void sharing.shareFile(uri, 'application/zip');
    }

    function startDownload(): void {
        abortControllerRef.current = new AbortController();
        setDownloadedBytes(0);
        exportData.mutate(
            {
                signal: abortControllerRef.current.signal,
                onProgress: ({ transferredBytes }) => setDownloadedBytes(transferredBytes),
            },
            { onSuccess: shareArchive },
        );
    }

    const size = `${Math.max(0.1, downloadedBytes / 1_000_000).toFixed(1)} MB`;
    const messagesByStatus: Record<typeof exportData.status, SheetMessageProps> = {
        idle: {
            icon: 'download',
            tone: 'primary',
            title: 'Download my data',
            message:
                'One ZIP file with your photos, videos, posts, places, comments, friends and groups. It can be large, so Wi-Fi is best.',
        },
        pending: {
            icon: 'download',
            tone: 'primary',
            title: downloadedBytes === 0 ? 'Preparing your file' : `${size} so far`,
            message: 'Keep this open until it finishes.',
        },
        success: {
            icon: 'checkmark',
            tone: 'primary',
            title: 'Your data is ready',
            message: `The file is ${size}. Save it somewhere private.`,
        },
        error: {
            icon: 'cloud-offline-outline',
            tone: 'destructive',
            title: "The download didn't finish",
            message: 'Check your connection and free storage, then try again.',
        },
    };

    const footer = exportData.isSuccess ? (
        <Button
            label="Save or share"
            icon="share-outline"
            onPress={() => shareArchive(exportData.data)}
        />
    ) : (
        <Button
            label={exportData.isError ? 'Retry' : 'Download'}
            isLoading={exportData.isPending}
            onPress={startDownload}
        />
    );

    return (
        <Sheet onClose={onClose} footer={footer}>
            <SheetMessage {...messagesByStatus[exportData.status]} />
        </Sheet>
    );
}
