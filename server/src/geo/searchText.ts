/** Latin letters that Unicode does not decompose into a base letter and a mark. */
const ASCII_BY_LETTER: Record<string, string> = {
    æ: 'ae',
    ð: 'd',
    đ: 'd',
    ħ: 'h',
    ı: 'i',
    ł: 'l',
    ø: 'o',
    œ: 'oe',
    ß: 'ss',
    þ: 'th',
};

/** Removes case, accents and punctuation, so that `St. John’s` equals `st johns`. */
export function normalizeSearchText(text: string): string {
    return text
        .normalize('NFKD')
        .toLowerCase()
        .replace(/[\u0300-\u036f\p{Cf}'‘’ʻʼ`]/gu, '')
        .replace(/[^\0-\x7f]/gu, (letter) => ASCII_BY_LETTER[letter] ?? letter)
        .replace(/[^\p{L}\p{M}\p{N}]+/gu, ' ')
        .trim();
}
