import { INVITE_TOKEN_LENGTH } from '@pinfolk/contract';
import { differenceInHours } from 'date-fns/differenceInHours';
import { formatCount } from './format';

const FOLLOW_LINK_PATTERN = /^app:\/\/follow\/?\?(?:[^#]*&)?t=([\w-]{0,200})/i;
const INVITE_PAGE_PATTERN = new RegExp(
    `^https?://.+/invite/([\\w-]{${INVITE_TOKEN_LENGTH}})(?:[/?#]|$)`,
);

/** Returns the token of a follow link or an invite page's URL, and null for any other text. */
export function parseInviteToken(text: string): string | null {
    const link = text.trim();
    return (FOLLOW_LINK_PATTERN.exec(link) ?? INVITE_PAGE_PATTERN.exec(link))?.[1] ?? null;
}

export function describeInviteExpiry(expiresAt: string, now: Date = new Date()): string {
    const hours = differenceInHours(expiresAt, now, { roundingMethod: 'round' });
    if (hours >= 24) return `Valid for ${formatCount(Math.floor(hours / 24), 'more day')}`;
    if (hours >= 1) return `Valid for ${formatCount(hours, 'more hour')}`;
    return new Date(expiresAt) > now ? 'Expires in a few minutes' : 'This code has expired';
}
