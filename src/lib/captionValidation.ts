import {
    captionSchema,
    countGraphemes,
    MAX_CAPTION_LENGTH,
    normalizeMultilineText,
} from '@pinfolk/contract';

/** Returns the sentence for a caption that the server would refuse. */
export function describeCaptionError(caption: string): string | undefined {
    if (captionSchema.safeParse(caption).success) return undefined;
    return countGraphemes(normalizeMultilineText(caption)) > MAX_CAPTION_LENGTH
        ? `Use ${MAX_CAPTION_LENGTH} characters or fewer.`
        : "Pasted text has a hidden character that can't be posted.";
}
