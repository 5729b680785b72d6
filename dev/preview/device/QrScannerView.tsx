import { useEffect, useEffectEvent, type ReactElement } from 'react';
import type { QrScannerViewProps } from '@/device/camera';
import { decodeQrCode } from './images';
import { Viewfinder } from './Viewfinder';

/** A phone reports a code once per frame that shows it. */
const SCAN_EVENT_COUNT = 3;

async function readPayload(transfer: DataTransfer | null): Promise<string | null | undefined> {
    const image = transfer?.files[0];
    return image ? decodeQrCode(image) : transfer?.getData('text/plain');
}

/** Scans what is pasted or dropped on the page: an image of a QR code, or its payload as text. */
export function QrScannerView({ isTorchOn, onScan }: QrScannerViewProps): ReactElement {
    const scanTransfer = useEffectEvent(async (event: ClipboardEvent | DragEvent) => {
        event.preventDefault();
        const payload = await readPayload(
            'dataTransfer' in event ? event.dataTransfer : event.clipboardData,
        );
        if (!payload) return;
        for (let index = 0; index < SCAN_EVENT_COUNT; index++) onScan(payload);
    });

    useEffect(() => {
        const controller = new AbortController();
        const { signal } = controller;
        window.addEventListener('paste', (event) => scanTransfer(event), { signal });
        window.addEventListener('drop', (event) => scanTransfer(event), { signal });
        window.addEventListener('dragover', (event) => event.preventDefault(), { signal });
        return () => controller.abort();
    }, []);

    return <Viewfinder testId="qr-scanner-view" facing="back" zoom={0} isTorchOn={isTorchOn} />;
}
