import { normalizeSignInCode, SIGN_IN_CODE_LENGTH } from '@pinfolk/contract';

/**
 * Returns the code in the input's new `text`. The digits after `previousCode` replace it if
 * either is a whole code, so that a rejected code need not be deleted first.
 */
export function extractSignInCode(text: string, previousCode: string): string {
    const digits = normalizeSignInCode(text);
    const addedDigits = digits.startsWith(previousCode) ? digits.slice(previousCode.length) : '';
    const hasWholeCode = Math.max(previousCode.length, addedDigits.length) >= SIGN_IN_CODE_LENGTH;
    const code = hasWholeCode && addedDigits !== '' ? addedDigits : digits;
    return code.slice(0, SIGN_IN_CODE_LENGTH);
}
