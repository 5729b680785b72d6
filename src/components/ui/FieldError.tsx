import type { ReactElement } from 'react';
import { Text } from './Text';
import { useAnnouncement } from './useAnnouncement';

interface FieldErrorProps {
    message: string;
    isOnBrand?: boolean;
    maxFontScale?: number;
}

export function FieldError({
    message,
    isOnBrand = false,
    maxFontScale,
}: FieldErrorProps): ReactElement {
    useAnnouncement(message);

    return (
        <Text
            role="alert"
            variant="caption"
            color={isOnBrand ? 'on-brand-destructive' : 'destructive'}
            isCentered={isOnBrand}
            maxFontScale={maxFontScale}>
            {message}
        </Text>
    );
}
