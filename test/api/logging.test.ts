import { beforeEach, expect, test, vi } from 'vitest';
import { FAKE_CITIES } from '../fakes/geocoder';
import { setUpApi } from '../support/apiHarness';
import { buildPlaceInput, getCityPath } from '../support/apiQueries';
import { createHttpClient, createMember, createPost, getInviteToken } from '../support/factories';

const logLines: string[] = [];
const api = await setUpApi({ logStream: { write: (line) => logLines.push(line) } });

beforeEach(() => {
    logLines.length = 0;
});

test('a request is logged under its route pattern', async () => {
    await createHttpClient(api).send('GET', getCityPath(FAKE_CITIES.lisbon));

    expect(logLines.map((line) => JSON.parse(line))).toMatchObject([
        {
            req: { method: 'GET', route: '/city/:cityKey' },
            statusCode: 401,
            durationMs: expect.any(Number),
        },
    ]);
});

test('the log of a whole visit holds no personal data', async () => {
    const { lisbon } = FAKE_CITIES;
    const member = await createMember(api, 'Zebulon');
    const inviteToken = await getInviteToken(member);
    await createPost(member, { caption: 'Honeymoon', place: buildPlaceInput(lisbon) });
    await member.send('GET', `/invite/${inviteToken}`);
    await member.send('GET', `/unknown/${inviteToken}`);
    await member.send('GET', `/invite/${inviteToken}%ff`);
    await member.send('GET', '/geo/search?q=Lisbon');
    await member.send('GET', `/geo/reverse?lat=${lisbon.lat}&lon=${lisbon.lon}`);
    await member.send('GET', getCityPath(lisbon));

    const log = logLines.join('');

    expect(log).toContain('/geo/reverse');
    expect(log).not.toMatch(/Zebulon|Honeymoon|Lisbon|38\.7167|127\.0\.0\.1/);
    const secrets = [
        member.email,
        member.token,
        inviteToken,
        `"${api.readSignInCode(member.email)}"`,
    ];
    expect(secrets.filter((secret) => log.includes(secret))).toEqual([]);
});

test('an error is logged with its code and stack, and without its message', async () => {
    const email = 'gran@example.com';
    const error = Object.assign(new Error(`550 <${email}> is unknown`), {
        code: 'EENVELOPE',
        rejected: [email],
    });
    vi.spyOn(api.dependencies.mailer, 'sendSignInCode').mockRejectedValue(error);

    await createHttpClient(api).send('POST', '/auth/code', { email });

    expect(JSON.parse(logLines[0]).err).toMatchObject({
        code: 'mail_unavailable',
        cause: { code: 'EENVELOPE', stack: expect.stringContaining('logging.test.ts') },
    });
    expect(logLines.join('')).not.toContain(email);
});
