import { ERROR_STATUS_BY_CODE, type ErrorCode } from '@pinfolk/contract';

/** An error whose `code`, `message` and `headers` are sent to the client. */
export class ApiError extends Error {
    readonly statusCode: number;
    readonly headers: Record<string, string>;

    constructor(
        readonly code: ErrorCode,
        message: string,
        options: ErrorOptions & { headers?: Record<string, string> } = {},
    ) {
        super(message, options);
        this.statusCode = ERROR_STATUS_BY_CODE[code];
        this.headers = options.headers ?? {};
    }
}

/** The one answer for a resource that is missing and for one that the caller may not see. */
export class NotFoundError extends ApiError {
    constructor(resourceName: string) {
        super('not_found', `${resourceName} not found`);
    }
}

export class RateLimitError extends ApiError {
    constructor(retryAfterSeconds: number) {
        super('rate_limited', `rate limit exceeded; retry after ${retryAfterSeconds} s`, {
            headers: { 'retry-after': String(retryAfterSeconds) },
        });
    }
}
