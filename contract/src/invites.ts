import { z } from 'zod';
import { timestampSchema } from './common';

export const inviteSchema = z.object({
    token: z.string(),
    expiresAt: timestampSchema,
    /** The server's `/invite/:token` page, for sharing as a link. */
    url: z.string(),
});
export type Invite = z.infer<typeof inviteSchema>;

/** The QR payload, which is also the deep link. */
export function buildFollowLink(token: string): string {
    return `app://follow?t=${encodeURIComponent(token)}`;
}
