import { expect, test } from 'vitest';
import { setUpApi } from '../support/apiHarness';
import { expectError } from '../support/assertions';
import { createMember, signIn } from '../support/factories';

const api = await setUpApi();

test('signing out revokes only the current session', async () => {
    const member = await createMember(api);
    const otherDevice = await signIn(api, member.email);

    await member.request('DELETE', '/auth/session');

    expectError(await member.send('GET', '/me'), 'session_invalid');
    expect((await otherDevice.send('GET', '/me')).status).toBe(200);
});

test("signing out everywhere revokes all of the member's sessions and no others", async () => {
    const member = await createMember(api);
    const otherDevice = await signIn(api, member.email);
    const otherMember = await createMember(api);

    await member.request('DELETE', '/auth/sessions');

    expectError(await member.send('GET', '/me'), 'session_invalid');
    expectError(await otherDevice.send('GET', '/me'), 'session_invalid');
    expect((await otherMember.send('GET', '/me')).status).toBe(200);
});

test('a session expires after 180 days without use', async () => {
    const member = await createMember(api);

    api.clock.advanceBy({ days: 180 });

    expectError(await member.send('GET', '/me'), 'session_invalid');
});

test('each use extends a session', async () => {
    const member = await createMember(api);
    api.clock.advanceBy({ days: 179 });
    await member.request('GET', '/me');

    api.clock.advanceBy({ days: 179 });

    expect((await member.send('GET', '/me')).status).toBe(200);
});

test('a session token is stored hashed', async () => {
    const member = await createMember(api);

    const rows = JSON.stringify(await api.readRows('sessions'));

    expect(rows).toContain(member.id);
    expect(rows).not.toContain(member.token);
});

test('simultaneous requests are each answered for their own session', async () => {
    const members = await Promise.all(Array.from({ length: 10 }, () => createMember(api)));
    await members[0].request('DELETE', '/auth/session');

    const responses = await Promise.all(members.map((member) => member.send('GET', '/me')));

    const expectedIds = [undefined, ...members.slice(1).map((member) => member.id)];
    expect(responses.map((response) => response.body.id)).toEqual(expectedIds);
});
