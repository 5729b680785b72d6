import { describe, expect, test } from 'vitest';
import { setUpApi } from '../support/apiHarness';
import { expectError } from '../support/assertions';
import { createHttpClient, createMember, getInviteToken } from '../support/factories';

const api = await setUpApi({ settings: { publicUrl: 'https://pinfolk.example' } });

async function createInvite() {
    const inviter = await createMember(api);
    return { inviter, scanner: await createMember(api), token: await getInviteToken(inviter) };
}

describe('an invite token', () => {
    test('has 22 characters and a link on the public URL', async () => {
        const member = await createMember(api);

        const invite = await member.request('GET', '/me/invite');

        expect(invite.token).toMatch(/^[\w-]{22}$/);
        expect(invite.url).toBe(`https://pinfolk.example/invite/${invite.token}`);
    });

    test('stays the same until it expires', async () => {
        const { inviter, token } = await createInvite();

        api.clock.advanceBy({ days: 6, hours: 23 });

        expect(await getInviteToken(inviter)).toBe(token);
    });

    test('is refused after 7 days', async () => {
        const { scanner, token } = await createInvite();

        api.clock.advanceBy({ days: 7 });

        expectError(await scanner.send('POST', '/follow', { token }), 'invite_invalid');
    });

    test('is renewed when it is read after expiry', async () => {
        const { inviter, scanner } = await createInvite();
        api.clock.advanceBy({ days: 7 });

        const token = await getInviteToken(inviter);

        expect(await scanner.request('POST', '/follow', { token })).toEqual({
            status: 'requested',
        });
    });

    test('is refused once it has been replaced', async () => {
        const { inviter, scanner, token } = await createInvite();

        await inviter.request('POST', '/me/invite');

        expectError(await scanner.send('POST', '/follow', { token }), 'invite_invalid');
    });

    test('cannot be used by its owner', async () => {
        const { inviter, token } = await createInvite();

        expectError(await inviter.send('POST', '/follow', { token }), 'invite_own');
    });

    test.each(['', 'short', 'a'.repeat(22), '\u0000'])(
        '%j gets the answer of an expired one',
        async (token) => {
            const member = await createMember(api);

            expectError(await member.send('POST', '/follow', { token }), 'invite_invalid');
        },
    );
});

describe('the invite page', () => {
    const client = createHttpClient(api);

    test('links to the app', async () => {
        const { token } = await createInvite();

        const { headers, body } = await client.send('GET', `/invite/${token}`);

        expect(headers.get('content-type')).toBe('text/html; charset=utf-8');
        expect(body).toContain(`href="app://follow?t=${token}"`);
    });

    test('is the same for a valid and an unknown token', async () => {
        const { token } = await createInvite();
        const unknownToken = 'a'.repeat(22);

        const validPage = await client.send('GET', `/invite/${token}`);
        const unknownPage = await client.send('GET', `/invite/${unknownToken}`);

        expect(validPage.body.replace(token, unknownToken)).toBe(unknownPage.body);
    });

    test('does not echo markup from the URL', async () => {
        const { body } = await client.send('GET', `/invite/${encodeURIComponent('"><script>')}`);

        expect(body).toContain("This link isn't complete");
        expect(body).not.toContain('script');
    });
});
