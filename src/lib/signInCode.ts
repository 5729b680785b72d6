import { normalizeSignInCode, SIGN_IN_CODE_LENGTH } from '@pinfolk/contract';

/** Returns the code in the input's new `text`. A whole code pasted after `previousCode` replaces it. */
export function extractSignInCode(text: string, previousCode: string): string {
    const digits = normalizeSignInCode(text);
    const addedDigits = digits.startsWith(previousCode) ? digits.slice(previousCode.length) : '';
    const code = addedDigits.length >= SIGN_IN_CODE_LENGTH ? addedDigits : digits;
    return code.slice(0, SIGN_IN_CODE_LENGTH);
}
