import { useEffect, useRef, useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { useExportMutation } from '@/api/account';
import { Button } from '@/components/ui/Button';
import { ProgressBar } from '@/components/ui/ProgressBar';
import { Sheet } from '@/components/ui/Sheet';
import { SheetMessage, type SheetMessageProps } from '@/components/ui/SheetMessage';
import { useServices } from '@/contexts/ServicesContext';
import { useTheme } from '@/contexts/ThemeContext';
import type { TransferProgress } from '@/device/files';

export function ExportSheet({ onClose }: { onClose(): void }): ReactElement {
    const { tw } = useTheme();
    const { sharing } = useServices().device;
    const exportData = useExportMutation();
    const [progress, setProgress] = useState<TransferProgress | null>(null);
    const abortControllerRef = useRef<AbortController>(null);

    useEffect(() => () => abortControllerRef.current?.abort(), []);

    function shareArchive(uri: string): void {
        void sharing.shareFile(uri, 'application/zip');
    }

    function startDownload(): void {
        abortControllerRef.current = new AbortController();
        setProgress(null);
        exportData.mutate(
            {
                signal: abortControllerRef.current.signal,
                onProgress: setProgress,
            },
            { onSuccess: shareArchive },
        );
    }

    const totalBytes = progress?.totalBytes;
    const percent = totalBytes ? Math.floor((100 * progress.transferredBytes) / totalBytes) : 0;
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
            title: totalBytes
                ? `${percent}% of ${Math.ceil(totalBytes / 1_000_000)} MB`
                : 'Preparing your file',
            message: 'Keep this open until it finishes.',
        },
        success: {
            icon: 'checkmark',
            tone: 'primary',
            title: 'Your data is ready',
            message: 'Save the file somewhere private.',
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
            {exportData.isPending && (
                <View style={tw`px-5 py-2`}>
                    <ProgressBar percent={percent} accessibilityLabel="Download progress" />
                </View>
            )}
        </Sheet>
    );
}
