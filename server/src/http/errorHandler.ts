import type { ErrorResponse } from '@pinfolk/contract';
import type {
    FastifyError,
    FastifyReply,
    FastifyRequest,
    FastifySchemaValidationError,
} from 'fastify';
import { ApiError } from '../errors';

const MAX_REPORTED_ISSUE_COUNT = 5;

export function formatValidationError(
    issues: FastifySchemaValidationError[],
    requestPart: string,
): ApiError {
    const messages = issues.slice(0, MAX_REPORTED_ISSUE_COUNT).map((issue) => {
        const fieldPath = issue.instancePath.slice(1).replaceAll('/', '.');
        return `${fieldPath || requestPart}: ${issue.message}`;
    });
    return new ApiError('request_invalid', messages.join('; '));
}

function toApiError(error: FastifyError): ApiError {
    if (error instanceof ApiError) return error;
    const { statusCode = 500, message } = error;
    if (statusCode === 413) return new ApiError('body_too_large', message);
    if (statusCode === 415) return new ApiError('media_type_unsupported', message);
    if (statusCode < 500) return new ApiError('request_invalid', message);
    return new ApiError('internal_error', 'internal server error');
}

export function handleError(
    error: FastifyError,
    request: FastifyRequest,
    reply: FastifyReply,
): void {
    const { statusCode, code, message, headers } = toApiError(error);
    if (statusCode >= 500) request.log.error({ err: error }, 'request failed');
    reply
        .code(statusCode)
        .headers({ ...headers, 'cache-control': 'no-store' })
        .send({ error: { code, message } } satisfies ErrorResponse);
}
