import { countGraphemes } from '@pinfolk/contract';
import type { ReactElement } from 'react';
import { Text } from './Text';

interface CharacterCounterProps {
    text: string;
    maxLength: number;
}

/** Inputs accept text past `maxLength`, so that a paste loses nothing; the counter turns red. */
export function CharacterCounter({ text, maxLength }: CharacterCounterProps): ReactElement {
    const length = countGraphemes(text.trim());
    return (
        <Text
            aria-label={`${length} of ${maxLength} characters`}
            variant="metadata"
            color={length > maxLength ? 'destructive' : 'label-secondary'}>
            {length} / {maxLength}
        </Text>
    );
}
