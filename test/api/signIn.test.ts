import { describe, expect, test, vi } from 'vitest';
import { setUpApi } from '../support/apiHarness';
import { expectError } from '../support/assertions';
import { createHttpClient, createMember, createUniqueEmail, signIn } from '../support/factories';

const api = await setUpApi();
const client = createHttpClient(api);

async function requestCode(email = createUniqueEmail()) {
    await client.request('POST', '/auth/code', { email });
    const code = api.readSignInCode(email);
    return { email, code, wrongCode: code === '000000' ? '000001' : '000000' };
}

function verifyCode(email: string, code: string) {
    return client.send('POST', '/auth/verify', { email, code });
}

describe('POST /auth/code', () => {
    test('answers alike for known and unknown addresses', async () => {
        const member = await createMember(api);

        const knownResponse = await client.send('POST', '/auth/code', { email: member.email });
        const unknownResponse = await client.send('POST', '/auth/code', {
            email: createUniqueEmail(),
        });

        expect(knownResponse).toMatchObject({ status: 204, body: '' });
        expect(unknownResponse).toMatchObject({ status: 204, body: '' });
    });

    test.each(['', 'gran', 'a@example.com, b@example.com', 'a@example.com\r\nBcc: b@example.com'])(
        'rejects the address %j',
        async (email) => {
            expectError(
                await client.send('POST', '/auth/code', { email }),
                'request_invalid',
                'email',
            );
        },
    );

    test('refuses the eleventh code in an hour, with Retry-After', async () => {
        const email = createUniqueEmail();
        for (let index = 0; index < 10; index++) await requestCode(email);

        const response = await client.send('POST', '/auth/code', { email });

        expectError(response, 'rate_limited');
        expect(response.headers.get('retry-after')).toBe('3600');
    });

    test('sends codes again an hour after the limit was reached', async () => {
        const email = createUniqueEmail();
        for (let index = 0; index < 10; index++) await requestCode(email);

        api.clock.advanceBy({ hours: 1 });

        expect((await client.send('POST', '/auth/code', { email })).status).toBe(204);
    });

    test('does not count undelivered codes against the limit', async () => {
        const email = createUniqueEmail();
        const sendSignInCode = vi
            .spyOn(api.dependencies.mailer, 'sendSignInCode')
            .mockRejectedValue(new Error());
        for (let index = 0; index < 10; index++) await client.send('POST', '/auth/code', { email });

        sendSignInCode.mockRestore();

        expect((await client.send('POST', '/auth/code', { email })).status).toBe(204);
    });

    test('keeps the previous code valid when a resend fails', async () => {
        const { email, code } = await requestCode();
        vi.spyOn(api.dependencies.mailer, 'sendSignInCode').mockRejectedValue(new Error());

        await client.send('POST', '/auth/code', { email });

        expect((await verifyCode(email, code)).status).toBe(200);
    });

    test('stores neither the code nor the address', async () => {
        const { email, code } = await requestCode();

        const rows = JSON.stringify([
            await api.readRows('signInCodes'),
            await api.readRows('rateLimits'),
        ]);

        expect(rows).not.toContain(code);
        expect(rows).not.toContain(email);
    });
});

describe('POST /auth/verify', () => {
    test('keeps isNew true until a profile exists', async () => {
        const account = await signIn(api);
        const { email, code } = await requestCode(account.email);

        const { body } = await verifyCode(email, code);

        expect(body).toEqual({ token: expect.any(String), isNew: true, userId: account.id });
    });

    test('signs a member in to the existing account', async () => {
        const member = await createMember(api);
        const { email, code } = await requestCode(member.email);

        const { body } = await verifyCode(email, code);

        expect(body).toMatchObject({ isNew: false, userId: member.id });
    });

    test('ignores case and surrounding spaces in the address', async () => {
        const account = await signIn(api, 'gran@example.com');
        await client.request('POST', '/auth/code', { email: ' Gran@Example.com ' });

        const { body } = await verifyCode('GRAN@example.com ', api.readSignInCode(account.email));

        expect(body.userId).toBe(account.id);
    });

    test('accepts a code pasted with a space', async () => {
        const { email, code } = await requestCode();

        const response = await verifyCode(email, `${code.slice(0, 3)} ${code.slice(3)}`);

        expect(response.status).toBe(200);
    });

    test('rejects a wrong code', async () => {
        const { email, wrongCode } = await requestCode();

        expectError(await verifyCode(email, wrongCode), 'code_invalid');
    });

    test('rejects the code of another address', async () => {
        const { code } = await requestCode();

        expectError(await verifyCode(createUniqueEmail(), code), 'code_invalid');
    });

    test('rejects a code on its second use', async () => {
        const { email, code } = await requestCode();
        await verifyCode(email, code);

        expectError(await verifyCode(email, code), 'code_invalid');
    });

    test.each([
        { minutes: 9, status: 200 },
        { minutes: 10, status: 400 },
    ])('answers $status after $minutes minutes', async ({ minutes, status }) => {
        const { email, code } = await requestCode();

        api.clock.advanceBy({ minutes });

        expect((await verifyCode(email, code)).status).toBe(status);
    });

    test.each([
        { failureCount: 4, status: 200 },
        { failureCount: 5, status: 400 },
    ])(
        'answers $status to the code after $failureCount wrong attempts',
        async ({ failureCount, status }) => {
            const { email, code, wrongCode } = await requestCode();

            for (let index = 0; index < failureCount; index++) await verifyCode(email, wrongCode);

            expect((await verifyCode(email, code)).status).toBe(status);
        },
    );

    test('gives a new code five attempts of its own', async () => {
        const { email, wrongCode } = await requestCode();
        for (let index = 0; index < 5; index++) await verifyCode(email, wrongCode);

        const { code } = await requestCode(email);

        expect((await verifyCode(email, code)).status).toBe(200);
    });
});
