import { normalizeSingleLineText, splitGraphemes } from '@pinfolk/contract';

function splitWords(displayName: string): string[] {
    return displayName.split(/\s+/).filter((word) => word !== '');
}

function findFirstLetter(word: string): string | undefined {
    return [...splitGraphemes(word)].find((grapheme) => /^[\p{L}\p{N}]/u.test(grapheme));
}

/** The first letters of the first and last word, or the first symbol of a name without letters. */
export function getInitials(displayName: string): string {
    const letters = splitWords(displayName).flatMap((word) => findFirstLetter(word) ?? []);
    if (letters.length === 0) return [...splitGraphemes(displayName.trim())][0] ?? '';
    const initials = letters.length > 1 ? [letters[0], letters.at(-1)] : letters;
    return initials.join('').toUpperCase();
}

export function getFirstName(displayName: string): string {
    return splitWords(displayName)[0] ?? displayName;
}

/** True if the names differ only in case and spacing. */
export function isSameName(name: string, otherName: string): boolean {
    const [first, second] = [name, otherName].map((text) =>
        normalizeSingleLineText(text).toLowerCase(),
    );
    return first === second;
}

function normalizeForSearch(text: string): string {
    return text
        .normalize('NFKD')
        .replace(/[\u0300-\u036f'’]/g, '')
        .toLowerCase();
}

/** True if the name contains every word of `query`, ignoring case, accents and apostrophes. */
export function matchesNameQuery(displayName: string, query: string): boolean {
    const normalizedName = normalizeForSearch(displayName);
    return splitWords(normalizeForSearch(query)).every((word) => normalizedName.includes(word));
}
