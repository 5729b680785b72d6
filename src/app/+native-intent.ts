import { parseInviteToken } from '@/lib/inviteLink';

/** An invite link opens a sheet over the current screen (see inviteLinkListener), not a route. */
export function redirectSystemPath(link: { path: string; initial: boolean }): string | null {
    if (parseInviteToken(link.path) === null) return link.path;
    return link.initial ? '/' : null;
}
