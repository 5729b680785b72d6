import { randomBytes } from 'node:crypto';
import { INVITE_LIFETIME_DAYS, INVITE_TOKEN_LENGTH, type Invite } from '@pinfolk/contract';
import { getTimestampAfterDays } from '../clock';
import type { Timestamp, UserRow } from '../db/tables';
import type { AppDependencies, AppSettings } from '../dependencies';
import { lockUsers } from '../users/userLocks';

const INVITE_TOKEN_PATTERN = new RegExp(`^[\\w-]{${INVITE_TOKEN_LENGTH}}$`);

export function isWellFormedInviteToken(token: string): boolean {
    return INVITE_TOKEN_PATTERN.test(token);
}

function generateInviteToken(): string {
    return randomBytes(INVITE_TOKEN_LENGTH).toString('base64url').slice(0, INVITE_TOKEN_LENGTH);
}

function buildInvite({ publicUrl }: AppSettings, token: string, issuedAt: Timestamp): Invite {
    return {
        token,
        expiresAt: getTimestampAfterDays(issuedAt, INVITE_LIFETIME_DAYS),
        url: `${publicUrl}/invite/${token}`,
    };
}

export function getValidInvite({ settings, clock }: AppDependencies, user: UserRow): Invite | null {
    if (!user.inviteToken || !user.inviteTokenIssuedAt) return null;
    const invite = buildInvite(settings, user.inviteToken, user.inviteTokenIssuedAt);
    return invite.expiresAt > clock.now().toISOString() ? invite : null;
}

/** Issues a new token if the current one has expired or `shouldReplace` is set. */
export function issueInvite(
    dependencies: AppDependencies,
    userId: string,
    { shouldReplace }: { shouldReplace: boolean },
): Promise<Invite> {
    const { repositories, settings, clock } = dependencies;
    return repositories.runTransaction(async (transaction) => {
        const { caller } = await lockUsers(transaction, userId);
        const currentInvite = getValidInvite(dependencies, caller);
        if (currentInvite && !shouldReplace) return currentInvite;

        const inviteToken = generateInviteToken();
        const inviteTokenIssuedAt = clock.now().toISOString();
        await transaction.users.update(userId, { inviteToken, inviteTokenIssuedAt });
        return buildInvite(settings, inviteToken, inviteTokenIssuedAt);
    });
}
