import { createHmac, hash } from 'node:crypto';

/** A session token has 256 random bits, so it needs no key, and survives a new AUTH_SECRET. */
export function hashSessionToken(token: string): string {
    return hash('sha256', token, 'base64url');
}

/** For values that can be enumerated: codes, e-mail addresses and IP addresses. */
export function hashWithSecret(secret: string, value: string): string {
    return createHmac('sha256', secret).update(value).digest('base64url');
}
