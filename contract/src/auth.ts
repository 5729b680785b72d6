import { z } from 'zod';
import { idSchema } from './common';
import { SIGN_IN_CODE_LENGTH } from './limits';

/** zod's default pattern refuses `tom&ann@example.com` and internationalized domain names. */
const EMAIL_PATTERN = /^[\w&'+=-]+(\.[\w&'+=-]+)*@([\p{L}\p{M}\d-]+\.)+\p{L}[\p{L}\p{M}\d-]+$/u;

/** NFKC maps the full-width characters of CJK keyboards to ASCII. */
export const emailSchema = z
    .string()
    .normalize('NFKC')
    .overwrite((email) =>
        email.replace(/\p{Default_Ignorable_Code_Point}/gu, '').replace(/’/g, "'"),
    )
    .trim()
    .toLowerCase()
    .max(254)
    .check(z.email({ pattern: EMAIL_PATTERN }));

/** Unicode encodes the decimal digits of each script as a contiguous run from 0 to 9. */
function getDigitValue(digit: string): number {
    const codePoint = digit.codePointAt(0)!;
    let offset = 0;
    while (/\p{Nd}/u.test(String.fromCodePoint(codePoint - offset - 1))) offset += 1;
    return offset % 10;
}

/** Reduces `481 903`, or the digits of an Arabic, Persian or Indic number pad, to ASCII digits. */
export function normalizeSignInCode(text: string): string {
    const digits = text.match(/\p{Nd}/gu) ?? [];
    return digits.map(getDigitValue).join('');
}

export const requestCodeBodySchema = z.object({ email: emailSchema });

export const verifyCodeBodySchema = z.object({
    email: emailSchema,
    code: z.string().overwrite(normalizeSignInCode).length(SIGN_IN_CODE_LENGTH),
});
export type VerifyCodeBody = z.input<typeof verifyCodeBodySchema>;

export const verifyCodeResponseSchema = z.object({
    token: z.string(),
    isNew: z.boolean(),
    /** The id that the member's User has, or will have after `POST /me`. */
    userId: idSchema,
});
export type VerifyCodeResponse = z.infer<typeof verifyCodeResponseSchema>;
