import { randomInt, randomUUID } from 'node:crypto';
import { SIGN_IN_CODE_LENGTH, type VerifyCodeResponse } from '@pinfolk/contract';
import { addMinutes } from 'date-fns/addMinutes';
import type { AppDependencies } from '../dependencies';
import { ApiError } from '../errors';
import { hashWithSecret } from './hashing';
import { SIGN_IN_CODE_LIFETIME_MINUTES } from './mailer';
import { consumeRateLimit, refundRateLimit, type RateLimit } from './rateLimitService';
import { createSession } from './sessionService';

const MAX_ATTEMPT_COUNT = 5;
const MAX_CODES_PER_HOUR = 10;

function hashCredentials(
    secret: string,
    email: string,
    code: string,
): { emailHash: string; codeHash: string } {
    return {
        emailHash: hashWithSecret(secret, email),
        codeHash: hashWithSecret(secret, `${email} ${code}`),
    };
}

export async function sendSignInCode(dependencies: AppDependencies, email: string): Promise<void> {
    const { repositories, mailer, settings, clock } = dependencies;
    const rateLimit: RateLimit = {
        key: `email ${email}`,
        maxRequestCount: MAX_CODES_PER_HOUR,
        windowMinutes: 60,
    };
    await consumeRateLimit(dependencies, rateLimit);

    const code = String(randomInt(10 ** SIGN_IN_CODE_LENGTH)).padStart(SIGN_IN_CODE_LENGTH, '0');
    try {
        await mailer.sendSignInCode(email, code);
    } catch (cause) {
        await refundRateLimit(dependencies, rateLimit);
        throw new ApiError('mail_unavailable', 'the SMTP server did not accept the message', {
            cause,
        });
    }

    // Stored after sending, so that a failed resend leaves the previous code valid.
    await repositories.signInCodes.upsert({
        ...hashCredentials(settings.authSecret, email, code),
        attemptCount: 0,
        expiresAt: addMinutes(clock.now(), SIGN_IN_CODE_LIFETIME_MINUTES).toISOString(),
    });
}

export async function verifySignInCode(
    { repositories, settings, clock }: AppDependencies,
    email: string,
    code: string,
): Promise<VerifyCodeResponse> {
    const now = clock.now();
    const { emailHash, codeHash } = hashCredentials(settings.authSecret, email, code);

    // A failed attempt returns null instead of throwing, because its count must be committed.
    const response = await repositories.runTransaction(async (transaction) => {
        const storedCode = await transaction.signInCodes.findForUpdate(emailHash);
        if (!storedCode || storedCode.expiresAt <= now.toISOString()) return null;
        if (storedCode.attemptCount >= MAX_ATTEMPT_COUNT) return null;
        if (storedCode.codeHash !== codeHash) {
            const attemptCount = storedCode.attemptCount + 1;
            await transaction.signInCodes.upsert({ ...storedCode, attemptCount });
            return null;
        }

        await transaction.signInCodes.delete(emailHash);
        const user = await transaction.users.findOrInsert({
            id: randomUUID(),
            email,
            createdAt: now.toISOString(),
        });
        const token = await createSession(transaction, user.id, now);
        return { token, isNew: user.displayName === null, userId: user.id };
    });

    if (!response) throw new ApiError('code_invalid', 'code is incorrect, used or expired');
    return response;
}
