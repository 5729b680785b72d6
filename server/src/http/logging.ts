import type { FastifyReply, FastifyRequest, FastifyServerOptions } from 'fastify';

export interface LogStream {
    write(line: string): void;
}

type SerializedError = {
    type: string;
    message: string;
    stack: string;
    code?: unknown;
    cause?: SerializedError;
};

/** Omits the message and the other properties, where SMTP and SQL errors quote personal data. */
function serializeError(error: unknown): SerializedError {
    if (!(error instanceof Error)) return { type: typeof error, message: '[redacted]', stack: '' };
    const stackLines = (error.stack ?? '').replace(error.message, '').split('\n');
    return {
        type: error.constructor.name,
        message: '[redacted]',
        stack: stackLines.filter((line) => line.startsWith('    at ')).join('\n'),
        code: 'code' in error ? error.code : undefined,
        cause: error.cause === undefined ? undefined : serializeError(error.cause),
    };
}

/** The route pattern stands in for the URL, which can hold tokens, coordinates and search text. */
function serializeRequest(request: FastifyRequest): { method: string; route: string | undefined } {
    return { method: request.method, route: request.routeOptions.url };
}

export function createLoggerOptions(stream: LogStream | undefined): FastifyServerOptions['logger'] {
    if (!stream) return false;
    return { stream, serializers: { req: serializeRequest, err: serializeError } };
}

export async function logResponse(request: FastifyRequest, reply: FastifyReply): Promise<void> {
    request.log.info(
        { req: request, statusCode: reply.statusCode, durationMs: Math.round(reply.elapsedTime) },
        'request completed',
    );
}
