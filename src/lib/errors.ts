import type { ErrorCode } from '@pinfolk/contract';

/** An error response from our own server. */
export class ApiError extends Error {
    override readonly name = 'ApiError';
    readonly status: number;
    readonly code: string;

    constructor(status: number, code: string, message: string) {
        super(message);
        this.status = status;
        this.code = code;
    }
}

/** No response from our own server: no network, a timeout, a proxy error or a captive portal. */
export class ConnectionError extends Error {
    override readonly name = 'ConnectionError';
}

export function hasErrorCode(error: unknown, code: ErrorCode): boolean {
    return error instanceof ApiError && error.code === code;
}

/** True if the same request can succeed later. */
export function isTransientError(error: unknown): boolean {
    if (error instanceof ApiError) return error.status >= 500 || error.status === 429;
    return error instanceof ConnectionError;
}
