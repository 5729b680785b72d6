import { errorResponseSchema } from '@pinfolk/contract';
import type { ZodType } from 'zod';
import { ApiError, ConnectionError } from '@/lib/errors';

export interface RawResponse {
    status: number;
    body: string;
}

function parseJson(text: string): unknown {
    try {
        return JSON.parse(text);
    } catch {
        return undefined;
    }
}

/**
 * Returns the body that `schema` describes; without a schema the status must be 204. A response
 * in neither this form nor our error format came from a proxy or a captive portal.
 */
export function parseResponse<T>({ status, body }: RawResponse, schema?: ZodType<T>): T {
    if (!schema && status === 204) return undefined as T;

    const json = parseJson(body);
    const result = status < 300 ? schema?.safeParse(json) : undefined;
    if (result?.success) return result.data;

    const error = errorResponseSchema.safeParse(json).data?.error;
    if (error) throw new ApiError(status, error.code, error.message);
    throw new ConnectionError(`response with status ${status} is not in the API's format`);
}
