import type { MutationStatus } from '@tanstack/react-query';
import { useEffect, useRef, useState, type ReactElement } from 'react';
import { useExportMutation } from '@/api/account';
import { Button, type ButtonProps } from '@/components/ui/Button';
import { Sheet } from '@/components/ui/Sheet';
import { SheetMessage, type SheetMessageProps } from '@/components/ui/SheetMessage';
import { useServices } from '@/contexts/ServicesContext';
import type { TransferProgress } from '@/device/files';
import { ExportProgress } from './ExportProgress';

const INITIAL_PROGRESS: TransferProgress = { transferredBytes: 0, totalBytes: null };

const MESSAGES_BY_STATUS: Record<MutationStatus, SheetMessageProps> = {
    idle: {
        icon: 'download',
        tone: 'primary',
        title: 'Download my data',
        message:
            'One large ZIP file of your photos, videos, posts, places, comments, friends and groups.',
    },
    pending: {
        icon: 'download',
        tone: 'primary',
        title: 'Downloading',
        message: 'Keep this open until it finishes.',
    },
    success: {
        icon: 'checkmark',
        tone: 'primary',
        title: 'Your data is ready',
        message: 'Save the file somewhere private. The copy in Pinfolk is temporary.',
    },
    error: {
        icon: 'cloud-offline-outline',
        tone: 'destructive',
        title: "The download didn't finish",
        message: 'Check your connection and free storage, then try again.',
    },
};

/** Closing the sheet cancels the download. */
export function ExportSheet({ onClose }: { onClose(): void }): ReactElement {
    const { sharing } = useServices().device;
    const exportData = useExportMutation();
    const [progress, setProgress] = useState(INITIAL_PROGRESS);
    const abortControllerRef = useRef<AbortController>(null);

    useEffect(() => () => abortControllerRef.current?.abort(), []);

    function shareArchive(uri: string): void {
        void sharing.shareFile(uri, 'application/zip');
    }

    function startDownload(): void {
        abortControllerRef.current = new AbortController();
        const { signal } = abortControllerRef.current;
        setProgress(INITIAL_PROGRESS);
        exportData.mutate({ signal, onProgress: setProgress }, { onSuccess: shareArchive });
    }

    const mainAction: ButtonProps = exportData.isSuccess
        ? { label: 'Save or share', onPress: () => shareArchive(exportData.data) }
        : { label: exportData.isError ? 'Retry' : 'Download', onPress: startDownload };
    const footer = (
        <>
            {!exportData.isPending && <Button {...mainAction} />}
            <Button
                label={exportData.isSuccess ? 'Done' : 'Cancel'}
                variant="plain"
                size="medium"
                onPress={onClose}
            />
        </>
    );

    return (
        <Sheet onClose={onClose} footer={footer}>
            <SheetMessage {...MESSAGES_BY_STATUS[exportData.status]} />
            {exportData.isPending && <ExportProgress {...progress} />}
        </Sheet>
    );
}
