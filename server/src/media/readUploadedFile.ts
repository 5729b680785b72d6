import { MAX_MEDIA_BYTES } from '@pinfolk/contract';
import type { FastifyRequest } from 'fastify';
import { ApiError } from '../errors';

const FILE_FIELD_NAME = 'file';
/** Allows for the multipart boundaries and part headers. */
const MAX_BODY_BYTES = MAX_MEDIA_BYTES + 64 * 1024;
/** Text fields are ignored, but the parser holds them in memory. */
const MULTIPART_LIMITS = { fileSize: MAX_BODY_BYTES, fields: 10, fieldSize: 1024 };

/** Yields the bytes of the multipart file as they arrive. Every error is an `ApiError`. */
export async function* readUploadedFile(request: FastifyRequest): AsyncGenerator<Buffer> {
    try {
        if (Number(request.headers['content-length']) > MAX_BODY_BYTES) throwTooLargeError();
        const part = await request.file({ limits: MULTIPART_LIMITS });
        if (part?.fieldname !== FILE_FIELD_NAME) {
            throw new ApiError('request_invalid', `${FILE_FIELD_NAME}: is missing`);
        }

        let byteCount = 0;
        for await (const chunk of part.file as AsyncIterable<Buffer>) {
            byteCount += chunk.length;
            if (byteCount > MAX_MEDIA_BYTES) throwTooLargeError();
            yield chunk;
        }
        if (byteCount === 0) throw new ApiError('media_invalid', 'file is empty');
    } catch (error) {
        if (error instanceof ApiError) throw error;
        throw new ApiError('request_invalid', 'body: is not complete multipart/form-data', {
            cause: error,
        });
    } finally {
        // Phones read the response only after they have sent the whole body.
        request.raw.unpipe().resume();
    }
}

function throwTooLargeError(): never {
    throw new ApiError('media_too_large', `file exceeds ${MAX_MEDIA_BYTES} bytes`);
}
