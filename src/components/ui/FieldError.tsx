import { useEffect, type ReactElement } from 'react';
import { AccessibilityInfo } from 'react-native';
import { Text } from './Text';

interface FieldErrorProps {
    message: string;
    isOnBrand?: boolean;
}

export function FieldError({ message, isOnBrand = false }: FieldErrorProps): ReactElement {
    useEffect(() => {
        AccessibilityInfo.announceForAccessibility(message);
    }, [message]);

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
