import type { ReactElement } from 'react';
import { Button } from '@/components/ui/Button';
import { Sheet } from '@/components/ui/Sheet';
import { SheetMessage, type SheetMessageProps } from '@/components/ui/SheetMessage';
import { isTransientError } from '@/lib/errors';
import { navigateBack } from '@/services/navigation';
import { FollowResult } from './FollowResult';
import type { QrScan, ScanResult } from './useQrScan';

const MESSAGES_BY_RESULT_TYPE: Record<ScanResult['type'], SheetMessageProps> = {
    invite: { icon: 'qr-code', title: 'Code scanned', message: 'Sending your request.' },
    foreignCode: {
        icon: 'qr-code',
        title: "That's not a Pinfolk code",
        message: 'Ask your friend to open My QR in Pinfolk.',
    },
    noCode: {
        icon: 'image',
        title: 'No code in that image',
        message: 'Choose an image that shows the whole QR code.',
    },
};

interface ScanResultSheetProps {
    result: ScanResult;
    follow: QrScan['follow'];
    onClose(): void;
}

function ResultButton({ result, follow, onClose }: ScanResultSheetProps): ReactElement {
    if (follow.isPending) return <Button label="Sending" isLoading onPress={onClose} />;
    if (follow.isSuccess) return <Button label="Done" onPress={navigateBack} />;
    if (result.type === 'invite' && isTransientError(follow.error)) {
        return <Button label="Retry" onPress={() => follow.mutate(result.token)} />;
    }
    return <Button label="Scan again" onPress={onClose} />;
}

export function ScanResultSheet(props: ScanResultSheetProps): ReactElement {
    const { result, follow, onClose } = props;
    return (
        // After a success, a resumed scanner would read the same code again.
        <Sheet
            onClose={follow.isSuccess ? navigateBack : onClose}
            footer={<ResultButton {...props} />}>
            {follow.isSuccess || follow.isError ? (
                <FollowResult response={follow.data} error={follow.error} />
            ) : (
                <SheetMessage {...MESSAGES_BY_RESULT_TYPE[result.type]} />
            )}
        </Sheet>
    );
}
