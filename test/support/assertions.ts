import { ERROR_STATUS_BY_CODE, type ErrorCode } from '@pinfolk/contract';
import { expect } from 'vitest';

export function expectError(response: object, code: ErrorCode, messagePart = '') {
    expect(response).toMatchObject({
        status: ERROR_STATUS_BY_CODE[code],
        body: { error: { code, message: expect.stringContaining(messagePart) } },
    });
}
