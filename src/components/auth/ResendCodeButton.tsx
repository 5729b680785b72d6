import { useEffect, useState, type ReactElement } from 'react';
import { useRequestCodeMutation } from '@/api/auth';
import { Button } from '@/components/ui/Button';
import { Text } from '@/components/ui/Text';
import { useTheme } from '@/contexts/ThemeContext';
import { useShowToast } from '@/hooks/useShowToast';
import { describeError } from '@/lib/errorMessages';
import { formatDuration } from '@/lib/format';

const RESEND_DELAY_MS = 30_000;

interface ResendCodeButtonProps {
    email: string;
    onCodeSent(): void;
}

export function ResendCodeButton({ email, onCodeSent }: ResendCodeButtonProps): ReactElement {
    const { tw } = useTheme();
    const showToast = useShowToast();
    const requestCode = useRequestCodeMutation();
    const [remainingMs, setRemainingMs] = useState(RESEND_DELAY_MS);
    const isWaiting = remainingMs > 0;

    useEffect(() => {
        if (!isWaiting) return;
        // Timers pause while the member is in the mail app, so the clock decides.
        const deadline = Date.now() + RESEND_DELAY_MS;
        const timer = setInterval(() => setRemainingMs(deadline - Date.now()), 1_000);
        return () => clearInterval(timer);
    }, [isWaiting]);

    function resendCode(): void {
        requestCode.mutate(email, {
            onSuccess: () => {
                setRemainingMs(RESEND_DELAY_MS);
                showToast({ message: 'We sent a new code.', tone: 'success', isOverHeader: true });
                onCodeSent();
            },
            onError: (error) => showToast({ message: describeError(error), tone: 'error' }),
        });
    }

    if (isWaiting) {
        return (
            <Text variant="caption" color="on-brand-secondary" isCentered style={tw`min-h-11 pt-3`}>
                Resend code in {formatDuration(remainingMs)}
            </Text>
        );
    }
    return (
        <Button
            label="Resend code"
            variant="plain"
            size="medium"
            isLoading={requestCode.isPending}
            onPress={resendCode}
        />
    );
}
