import { countGraphemes, splitGraphemes } from 'unicode-segmenter/grapheme';
import { z } from 'zod';

export { countGraphemes, splitGraphemes };

/** One grapheme cluster can hold any number of combining marks; the longest emoji has 15 units. */
const MAX_CODE_UNITS_PER_GRAPHEME = 16;
/** Control characters other than tab and line breaks, and unpaired surrogates. */
const FORBIDDEN_CHARACTER_PATTERN = /[^\P{Cc}\p{White_Space}]|\p{Cs}/u;
/** Word processors and note apps put line breaks other than LF on the clipboard. */
const LINE_BREAK_PATTERN = /\r\n|[\r\v\f\u0085\u2028\u2029]/g;
/** Left by iOS dictation and by pasted images; Android draws it as a box. */
const OBJECT_REPLACEMENT_PATTERN = /\ufffc/g;
/** In a name, an unclosed embedding, override or isolate would reorder the rest of a sentence. */
const BIDI_CONTROL_PATTERN = /[\u202a-\u202e\u2066-\u2069]/g;
/** U+2800 is the blank Braille pattern. */
const INVISIBLE_TEXT_PATTERN = /^[\s\u2800\p{Default_Ignorable_Code_Point}]*$/u;

export function normalizeMultilineText(text: string): string {
    const plainText = text
        .replace(OBJECT_REPLACEMENT_PATTERN, '')
        .replace(LINE_BREAK_PATTERN, '\n');
    return INVISIBLE_TEXT_PATTERN.test(plainText) ? '' : plainText.normalize('NFC').trim();
}

export function normalizeSingleLineText(text: string): string {
    return normalizeMultilineText(text.replace(BIDI_CONTROL_PATTERN, '')).replace(/\s+/g, ' ');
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
