import { z } from 'zod';

export const ERROR_STATUS_BY_CODE = {
    request_invalid: 400,
    code_invalid: 400,
    invite_own: 400,
    friend_limit_reached: 400,
    group_limit_reached: 400,
    group_member_invalid: 400,
    /** A media key is unknown, purged, already attached, or another member's. */
    media_key_invalid: 400,
    /** The file is empty, truncated or has no video track. */
    media_invalid: 400,
    trim_invalid: 400,
    session_invalid: 401,
    profile_required: 403,
    not_found: 404,
    invite_invalid: 404,
    body_too_large: 413,
    media_too_large: 413,
    media_type_unsupported: 415,
    range_invalid: 416,
    rate_limited: 429,
    internal_error: 500,
    mail_unavailable: 503,
    storage_unavailable: 503,
    database_unavailable: 503,
} as const;

export type ErrorCode = keyof typeof ERROR_STATUS_BY_CODE;

/** `code` is any string, so that an installed app can parse the codes of a newer server. */
export const errorResponseSchema = z.object({
    error: z.object({ code: z.string(), message: z.string() }),
});
export type ErrorResponse = z.infer<typeof errorResponseSchema>;
