import { countGraphemes, splitGraphemes } from 'unicode-segmenter/grapheme';
import { z } from 'zod';

export { countGraphemes, splitGraphemes };

/** One grapheme cluster can hold any number of combining marks; the longest emoji has 15 units. */
const MAX_CODE_UNITS_PER_GRAPHEME = 16;
/** Control characters other than tab and line breaks, and unpaired surrogates. */
const FORBIDDEN_CHARACTER_PATTERN = /[^\P{Cc}\t\n\r]|\p{Cs}/u;
const INVISIBLE_TEXT_PATTERN = /^[\s\p{Default_Ignorable_Code_Point}]*$/u;

export function normalizeMultilineText(text: string): string {
    if (INVISIBLE_TEXT_PATTERN.test(text)) return '';
    return text.normalize('NFC').replace(/\r\n?/g, '\n').trim();
}

export function normalizeSingleLineText(text: string): string {
    return normalizeMultilineText(text).replace(/\s+/g, ' ');
}

interface TextSchemaOptions {
    minLength: 0 | 1;
    /** In grapheme clusters, counted after normalization. */
    maxLength: number;
    isMultiline?: boolean;
}

export function createTextSchema(options: TextSchemaOptions): z.ZodString {
    const { minLength, maxLength, isMultiline = false } = options;
    return z
        .string()
        .refine((text) => !FORBIDDEN_CHARACTER_PATTERN.test(text), {
            error: 'contains a control character or an unpaired surrogate',
        })
        .overwrite(isMultiline ? normalizeMultilineText : normalizeSingleLineText)
        .min(minLength, { error: 'is blank' })
        .refine(
            (text) =>
                text.length <= maxLength * MAX_CODE_UNITS_PER_GRAPHEME &&
                countGraphemes(text) <= maxLength,
            { error: `exceeds ${maxLength} characters` },
        )
        .describe(`${minLength} to ${maxLength} grapheme clusters`);
}
