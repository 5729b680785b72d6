import { z } from 'zod';
import { idSchema } from './common';
import { SIGN_IN_CODE_LENGTH } from './limits';

/** NFKC maps the full-width characters of CJK keyboards to ASCII. */
export const emailSchema = z
    .string()
    .normalize('NFKC')
    .overwrite((email) => email.replace(/\p{Cf}/gu, ''))
    .trim()
    .toLowerCase()
    .max(254)
    .check(z.email());

/** Reduces a typed or pasted code, such as `481 903`, to its digits. */
export function normalizeSignInCode(text: string): string {
    return text.normalize('NFKC').replace(/\D/g, '');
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
