import { addMinutes } from 'date-fns/addMinutes';
import { differenceInSeconds } from 'date-fns/differenceInSeconds';
import type { AppDependencies } from '../dependencies';
import { RateLimitError } from '../errors';
import { hashWithSecret } from './hashing';

export interface RateLimit {
    key: string;
    maxRequestCount: number;
    windowMinutes: number;
}

/** Counts one request, and throws a RateLimitError if it exceeds the limit. */
export async function consumeRateLimit(
    { repositories, settings, clock }: AppDependencies,
    { key, maxRequestCount, windowMinutes }: RateLimit,
): Promise<void> {
    const now = clock.now();
    const { requestCount, expiresAt } = await repositories.rateLimits.incrementCount(
        hashWithSecret(settings.authSecret, key),
        now.toISOString(),
        addMinutes(now, windowMinutes).toISOString(),
    );
    if (requestCount > maxRequestCount) {
        throw new RateLimitError(differenceInSeconds(expiresAt, now, { roundingMethod: 'ceil' }));
    }
}

export async function refundRateLimit(
    { repositories, settings }: AppDependencies,
    { key }: RateLimit,
): Promise<void> {
    await repositories.rateLimits.decrementCount(hashWithSecret(settings.authSecret, key));
}
