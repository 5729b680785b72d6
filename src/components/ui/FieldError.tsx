import type { ReactElement } from 'react';
import { Text } from './Text';
import { useAnnouncement } from './useAnnouncement';

interface FieldErrorProps {
    message: string;
    isOnBrand?: boolean;
}

export function FieldError({ message, isOnBrand = false }: FieldErrorProps): ReactElement {
    useAnnouncement(message);

    return (
        <Text
            role="alert"
            variant="caption"
            color={isOnBrand ? 'on-brand-destructive' : 'destructive'}
            isCentered={isOnBrand}>
            {message}
        </Text>
    );
}
