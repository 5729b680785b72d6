import * as Haptics from 'expo-haptics';
import { useRef, useState } from 'react';
import { useFollowMutation } from '@/api/requests';
import { useServices } from '@/contexts/ServicesContext';
import { useGalleryPicker } from '@/hooks/useGalleryPicker';
import { parseInviteToken } from '@/lib/inviteLink';

export type ScanResult = { type: 'invite'; token: string } | { type: 'foreignCode' | 'noCode' };

export interface QrScan {
    /** null while the scanner waits for a code. */
    result: ScanResult | null;
    follow: ReturnType<typeof useFollowMutation>;
    handlePayload(payload: string | null): void;
    scanSavedImage(): Promise<void>;
    resumeScanning(): void;
}

function classifyPayload(payload: string | null): ScanResult {
    if (payload === null) return { type: 'noCode' };
    const token = parseInviteToken(payload);
    return token === null ? { type: 'foreignCode' } : { type: 'invite', token };
}

export function useQrScan(): QrScan {
    const { camera, files } = useServices().device;
    const { pickMedia } = useGalleryPicker();
    const follow = useFollowMutation();
    const [result, setResult] = useState<ScanResult | null>(null);
    // The camera reports a code on every frame, faster than state updates.
    const isLatchedRef = useRef(false);

    function handlePayload(payload: string | null): void {
        if (isLatchedRef.current) return;
        isLatchedRef.current = true;
        void Haptics.impactAsync(Haptics.ImpactFeedbackStyle.Light);

        const scanResult = classifyPayload(payload);
        setResult(scanResult);
        if (scanResult.type === 'invite') follow.mutate(scanResult.token);
    }

    async function scanSavedImage(): Promise<void> {
        const [image] = await pickMedia({ types: ['photo'], selectionLimit: 1 });
        if (!image) return;
        handlePayload(await camera.scanQrImage(image.uri).catch(() => null));
        await files.deleteFile(image.uri);
    }

    function resumeScanning(): void {
        isLatchedRef.current = false;
        follow.reset();
        setResult(null);
    }

    return { result, follow, handlePayload, scanSavedImage, resumeScanning };
}
