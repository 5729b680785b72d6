import AsyncStorage from '@react-native-async-storage/async-storage';
import { screen, waitFor } from '@testing-library/react-native';
import { createFakeDevice } from '../fakes/device/fakeDevice';
import { createMember, signIn } from '../support/factories';
import { renderApp } from '../support/renderApp';
import { completeSignIn } from '../support/signInSteps';
import { openLink } from '../support/systemEvents';
import { testApi } from '../support/testApi';

test('stays signed in after a relaunch', async () => {
    const { email } = await createMember(testApi);
    const { relaunch } = await renderApp();
    await completeSignIn(email);
    await screen.findByRole('tab', { name: 'Feed' });

    await relaunch();

    expect(await screen.findByRole('tab', { name: 'Feed' })).toBeOnTheScreen();
});

test.each([
    { source: 'a captive portal', status: 200, body: '<html>Hotel Wi-Fi</html>' },
    { source: 'a captive portal', status: 401, body: '<html>Log in first</html>' },
    { source: 'a proxy', status: 502, body: 'Bad Gateway' },
])('treats a $status from $source as offline, and keeps the session', async (response) => {
    const member = await createMember(testApi);
    const device = createFakeDevice();
    device.network.stubResponses('', response);

    const { services } = await renderApp({ member, device });

    await waitFor(() =>
        expect(services.connectivityStore.getState().isServerReachable).toBe(false),
    );
    expect(screen.getByRole('tab', { name: 'Feed' })).toBeOnTheScreen();
    expect([...device.secureStorage.items.values()]).toEqual([member.token]);
});

test('signs out when our server answers 401', async () => {
    const member = await createMember(testApi);
    await member.request('DELETE', '/auth/sessions');

    const { device } = await renderApp({ member });

    expect(await screen.findByLabelText('E-mail address')).toBeOnTheScreen();
    expect(device.secureStorage.items.size).toBe(0);
});

test('explains a sign-out that the server caused', async () => {
    const member = await createMember(testApi);
    await member.request('DELETE', '/auth/sessions');

    await renderApp({ member });

    expect(await screen.findByText('You were signed out. Please sign in again.')).toBeOnTheScreen();
});

test('discards a token that the keychain kept through a reinstall', async () => {
    const { device, relaunch } = await renderApp({ member: await createMember(testApi) });

    await AsyncStorage.clear();
    await relaunch();

    expect(await screen.findByLabelText('E-mail address')).toBeOnTheScreen();
    expect(device.secureStorage.items.size).toBe(0);
});

describe('a link that matches no route', () => {
    test.each([
        { text: 'Send code', createAccount: async () => undefined },
        { text: 'Set up your profile', createAccount: signIn },
        { text: 'No posts yet.', createAccount: createMember },
    ])('launches the app on the screen with "$text"', async ({ text, createAccount }) => {
        await renderApp({ member: await createAccount(testApi), url: 'app://follow' });

        expect(await screen.findByText(text)).toBeOnTheScreen();
    });

    test('leaves the running app on its screen', async () => {
        await renderApp({ member: await createMember(testApi), url: '/settings' });

        await openLink('app://follow');

        expect(await screen.findByRole('heading', { name: 'Settings' })).toBeOnTheScreen();
    });
});
