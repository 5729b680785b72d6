import { randomUUID } from 'node:crypto';
import { expect, test } from 'vitest';
import { setUpApi } from '../support/apiHarness';
import { expectError } from '../support/assertions';
import { createHttpClient, signIn } from '../support/factories';

const api = await setUpApi();

const PUBLIC_ROUTES = [
    'GET /health',
    'GET /ready',
    'GET /invite/:token',
    'POST /auth/code',
    'POST /auth/verify',
];

const ROUTES_WITHOUT_PROFILE = [
    'POST /me',
    'DELETE /me',
    'POST /media',
    'GET /media/:key',
    'DELETE /auth/session',
    'DELETE /auth/sessions',
];

/** Calls every registered route, and returns those that do not answer `deniedStatus`. */
async function listReachableRoutes(
    deniedStatus: number,
    getToken: () => Promise<string | undefined>,
) {
    const reachableRoutes = new Set<string>();
    for (const { method, url } of api.routes) {
        const client = createHttpClient(api, await getToken());
        const { status } = await client.send(method, url.replace(/:\w+/g, randomUUID()));
        if (status !== deniedStatus) reachableRoutes.add(`${method.replace('HEAD', 'GET')} ${url}`);
    }
    return reachableRoutes;
}

test('only the public routes answer without a token', async () => {
    const routes = await listReachableRoutes(401, async () => undefined);

    expect(routes).toEqual(new Set(PUBLIC_ROUTES));
});

test('only the public routes answer to an unknown token', async () => {
    const routes = await listReachableRoutes(401, async () => 'unknown-token');

    expect(routes).toEqual(new Set(PUBLIC_ROUTES));
});

test('a session without a profile reaches only profile setup and sign-out', async () => {
    const routes = await listReachableRoutes(403, async () => (await signIn(api)).token);

    expect(routes).toEqual(new Set([...PUBLIC_ROUTES, ...ROUTES_WITHOUT_PROFILE]));
});

test('a session without a profile is told to create one', async () => {
    const account = await signIn(api);

    expectError(await account.send('GET', '/feed'), 'profile_required', 'POST /me');
});
