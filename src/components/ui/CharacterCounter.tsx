import { countGraphemes } from '@pinfolk/contract';
import type { ReactElement } from 'react';
import { Text } from './Text';

interface CharacterCounterProps {
    text: string;
    maxLength: number;
    isOnBrand?: boolean;
}

/** Inputs accept text past `maxLength`, so that a paste loses nothing; the counter turns red. */
export function CharacterCounter({
    text,
    maxLength,
    isOnBrand,
}: CharacterCounterProps): ReactElement {
    const length = countGraphemes(text.trim());
    const color = isOnBrand ? 'on-brand-secondary' : 'label-secondary';
    const errorColor = isOnBrand ? 'on-brand-destructive' : 'destructive';
    return (
        <Text
            aria-label={`${length} of ${maxLength} characters`}
            variant="metadata"
            color={length > maxLength ? errorColor : color}>
            {length} / {maxLength}
        </Text>
    );
}
