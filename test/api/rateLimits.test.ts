import { describe, expect, test } from 'vitest';
import { setUpApi, startApiForTest } from '../support/apiHarness';
import { expectError } from '../support/assertions';
import { createMember, createUniqueEmail } from '../support/factories';

const { repositories } = (await setUpApi()).dependencies;

describe('the limit per member', () => {
    async function exhaustMemberLimit() {
        const api = await startApiForTest({ repositories, settings: { rateLimitPerMinute: 2 } });
        const member = await createMember(api);
        await member.request('GET', '/feed');
        return { api, member };
    }

    test('answers 429 with Retry-After', async () => {
        const { member } = await exhaustMemberLimit();

        const response = await member.send('GET', '/friends');

        expectError(response, 'rate_limited');
        expect(Number(response.headers.get('retry-after'))).toBeGreaterThan(0);
    });

    test('does not affect another member at the same address', async () => {
        const { api } = await exhaustMemberLimit();
        const otherMember = await createMember(api);

        expect((await otherMember.send('GET', '/feed')).status).toBe(200);
    });
});

describe('the sign-in limit per IP address', () => {
    async function startLimitedApi(trustedProxies: string[] = []) {
        const settings = { authRateLimitPerMinute: 1, trustedProxies };
        const { app } = await startApiForTest({ repositories, settings });

        return async function getStatus(
            remoteAddress: string,
            { url = '/auth/code', forwardedFor = '' } = {},
        ) {
            const headers = { 'x-forwarded-for': forwardedFor };
            const payload = { email: createUniqueEmail(), code: '123456' };
            const response = await app.inject({
                method: 'POST',
                url,
                remoteAddress,
                headers,
                payload,
            });
            return response.statusCode;
        };
    }

    test('counts both sign-in routes together, for that address only', async () => {
        const getStatus = await startLimitedApi();
        await getStatus('192.0.2.1');

        expect(await getStatus('192.0.2.1', { url: '/auth/verify' })).toBe(429);
        expect(await getStatus('192.0.2.2')).toBe(204);
    });

    test('holds across API instances', async () => {
        const getFirstStatus = await startLimitedApi();
        const getSecondStatus = await startLimitedApi();
        await getFirstStatus('192.0.2.3');

        expect(await getSecondStatus('192.0.2.3')).toBe(429);
    });

    test('treats an IPv6 /64 as one address', async () => {
        const getStatus = await startLimitedApi();
        await getStatus('2001:db8::1');

        expect(await getStatus('2001:db8::2')).toBe(429);
    });

    test('ignores X-Forwarded-For by default', async () => {
        const getStatus = await startLimitedApi();
        await getStatus('192.0.2.4', { forwardedFor: '198.51.100.1' });

        expect(await getStatus('192.0.2.4', { forwardedFor: '198.51.100.2' })).toBe(429);
    });

    test('uses X-Forwarded-For from a trusted proxy', async () => {
        const getStatus = await startLimitedApi(['192.0.2.5']);
        await getStatus('192.0.2.5', { forwardedFor: '198.51.100.3' });

        expect(await getStatus('192.0.2.5', { forwardedFor: '198.51.100.4' })).toBe(204);
    });

    test('ignores the entries that a client put before those of a trusted proxy', async () => {
        const getStatus = await startLimitedApi(['192.0.2.6']);
        await getStatus('192.0.2.6', { forwardedFor: '203.0.113.1, 198.51.100.5' });

        expect(await getStatus('192.0.2.6', { forwardedFor: '203.0.113.2, 198.51.100.5' })).toBe(
            429,
        );
    });

    test.each(['198.51.100.6', '[2001:db8:1::1]'])('ignores a port after %s', async (address) => {
        const getStatus = await startLimitedApi(['192.0.2.7']);
        await getStatus('192.0.2.7', { forwardedFor: `${address}:50001` });

        expect(await getStatus('192.0.2.7', { forwardedFor: `${address}:50002` })).toBe(429);
    });
});
