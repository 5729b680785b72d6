import { normalizeSignInCode, SIGN_IN_CODE_LENGTH } from '@pinfolk/contract';

/**
 * Returns the code in the input's new `text`. Digits that do not fit beside `previousCode`
 * replace it, so that a rejected code need not be deleted first.
 */
export function extractSignInCode(text: string, previousCode: string): string {
    const digits = normalizeSignInCode(text);
    if (digits.length <= SIGN_IN_CODE_LENGTH) return digits;
    return digits.replace(previousCode, '').slice(0, SIGN_IN_CODE_LENGTH);
}
