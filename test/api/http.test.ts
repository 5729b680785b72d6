import { describe, expect, test, vi } from 'vitest';
import { setUpApi } from '../support/apiHarness';
import { expectError } from '../support/assertions';
import { createHttpClient, createMember } from '../support/factories';

const api = await setUpApi();
const client = createHttpClient(api);

async function sendRawBody(contentType: string, payload: string) {
    const headers = { 'content-type': contentType };
    const response = await api.app.inject({ method: 'POST', url: '/auth/code', headers, payload });
    return { status: response.statusCode, body: response.json() };
}

test.each(['/health', '/ready'])('GET %s answers 204', async (path) => {
    expect((await client.send('GET', path)).status).toBe(204);
});

describe('the error format covers', () => {
    test('an unknown route', async () => {
        expectError(await client.send('GET', '/users'), 'not_found');
    });

    test('a malformed URL', async () => {
        expectError(await client.send('GET', '/posts/%ff'), 'request_invalid');
    });

    test('malformed JSON', async () => {
        expectError(await sendRawBody('application/json', '{"email":'), 'request_invalid');
    });

    test('an unsupported content type', async () => {
        expectError(await sendRawBody('application/xml', '<email/>'), 'media_type_unsupported');
    });

    test('a JSON body over 64 KB', async () => {
        const payload = JSON.stringify({ email: 'a'.repeat(64 * 1024) });

        expectError(await sendRawBody('application/json', payload), 'body_too_large');
    });

    test('an unexpected error, without its message', async () => {
        const { health } = api.dependencies.repositories;
        vi.spyOn(health, 'checkConnection').mockRejectedValue(new Error('internal detail'));

        const response = await client.send('GET', '/ready');

        expectError(response, 'internal_error');
        expect(response.body.error.message).not.toContain('internal detail');
    });
});

test.each(['/feed', '/unknown'])(
    'headers forbid caching, sniffing and framing of %s',
    async (path) => {
        const member = await createMember(api);

        const { headers } = await member.send('GET', path);

        expect(Object.fromEntries(headers)).toMatchObject({
            'cache-control': 'no-store',
            'content-security-policy': expect.stringContaining("default-src 'none'"),
            'referrer-policy': 'no-referrer',
            'strict-transport-security': expect.stringContaining('max-age='),
            'x-content-type-options': 'nosniff',
            'x-frame-options': 'DENY',
        });
    },
);
