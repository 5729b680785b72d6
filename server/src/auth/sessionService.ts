import { randomBytes } from 'node:crypto';
import { differenceInHours } from 'date-fns/differenceInHours';
import { getTimestampAfterDays } from '../clock';
import type { AppDependencies } from '../dependencies';
import { ApiError } from '../errors';
import type { RepositorySet } from '../repositories';
import { hashSessionToken } from './hashing';
import type { Session } from './sessionRepository';

const SESSION_TOKEN_BYTES = 32;
const SESSION_IDLE_LIFETIME_DAYS = 180;
const SESSION_RENEWAL_INTERVAL_HOURS = 1;
const BEARER_PATTERN = /^Bearer +(\S+)$/i;

/** Returns the session token. */
export async function createSession(
    transaction: RepositorySet,
    userId: string,
    now: Date,
): Promise<string> {
    const token = randomBytes(SESSION_TOKEN_BYTES).toString('base64url');
    await transaction.sessions.insert({
        tokenHash: hashSessionToken(token),
        userId,
        expiresAt: getTimestampAfterDays(now, SESSION_IDLE_LIFETIME_DAYS),
    });
    return token;
}

export async function authenticateSession(
    { repositories, clock }: AppDependencies,
    authorizationHeader = '',
): Promise<Session> {
    const token = BEARER_PATTERN.exec(authorizationHeader)?.[1];
    if (!token) throw new ApiError('session_invalid', 'Authorization header has no bearer token');

    const now = clock.now();
    const session = await repositories.sessions.findByTokenHash(hashSessionToken(token));
    if (!session || session.expiresAt <= now.toISOString()) {
        throw new ApiError('session_invalid', 'bearer token is unknown, revoked or expired');
    }

    const expiresAt = getTimestampAfterDays(now, SESSION_IDLE_LIFETIME_DAYS);
    if (differenceInHours(expiresAt, session.expiresAt) >= SESSION_RENEWAL_INTERVAL_HOURS) {
        await repositories.sessions.setExpiry(session.tokenHash, expiresAt);
    }
    return session;
}
