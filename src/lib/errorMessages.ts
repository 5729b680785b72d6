import type { ErrorCode } from '@pinfolk/contract';
import { ApiError, ConnectionError } from './errors';

const GENERIC_MESSAGE = 'Something went wrong. Please try again.';
const UNAVAILABLE_MESSAGE = 'Pinfolk is having trouble right now. Try again in a moment.';

const MESSAGES_BY_CODE: Record<string, string> = {
    request_invalid: "That couldn't be saved. Check what you typed and try again.",
    code_invalid: 'That code is wrong or has expired.',
    invite_own: "That's your own code.",
    invite_invalid: 'This code is no longer valid.',
    friend_limit_reached: 'One of you already has 1,000 friends, the most Pinfolk allows.',
    group_limit_reached: 'You can have up to 100 groups.',
    group_member_invalid: 'Only your friends can be in a group.',
    media_key_invalid: 'That upload has expired. Please try again.',
    media_invalid: "This photo or video is damaged and can't be shared.",
    trim_invalid: 'Trim the video to between 1 and 60 seconds.',
    session_invalid: 'You were signed out. Please sign in again.',
    profile_required: 'Set up your profile first.',
    not_found: 'This is no longer available.',
    body_too_large: 'That is too long to send.',
    media_too_large: 'This item is too large. The limit is 200 MB, or 100 megapixels.',
    media_type_unsupported: "This kind of file can't be shared.",
    rate_limited: 'Too many tries. Please wait a while and try again.',
    range_invalid: GENERIC_MESSAGE,
    internal_error: GENERIC_MESSAGE,
    mail_unavailable: "We couldn't send the e-mail. Please try again.",
    storage_unavailable: UNAVAILABLE_MESSAGE,
    database_unavailable: UNAVAILABLE_MESSAGE,
} satisfies Record<ErrorCode, string>;

/** Returns the sentence that the member sees for an error. */
export function describeError(error: unknown): string {
    if (error instanceof ConnectionError) return "Can't connect, try again";
    if (error instanceof ApiError) return MESSAGES_BY_CODE[error.code] ?? GENERIC_MESSAGE;
    return GENERIC_MESSAGE;
}
