import { countGraphemes, normalizeSingleLineText } from '@pinfolk/contract';

/** Returns the sentence for a name of a member or a group that is blank or too long. */
export function describeNameError(text: string, maxLength: number): string | undefined {
    const length = countGraphemes(normalizeSingleLineText(text));
    if (length === 0) return 'Enter a name.';
    if (length > maxLength) return `Use ${maxLength} characters or fewer.`;
    return undefined;
}
