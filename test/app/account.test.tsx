import AsyncStorage from '@react-native-async-storage/async-storage';
import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { Image } from 'expo-image';
import { readFileSync } from 'node:fs';
import { fileURLToPath } from 'node:url';
import { PROFILE_QUERY_KEY } from '@/api/profile';
import { createFakeDevice } from '../fakes/device/fakeDevice';
import { createLocalPhoto } from '../fakes/device/localMedia';
import { createFriends, createGroup, createMember, createPost, signIn } from '../support/factories';
import { renderApp } from '../support/renderApp';
import { completeSignIn } from '../support/signInSteps';
import { testApi } from '../support/testApi';
import { pressButton, pressTab } from '../support/userActions';

async function openSettings() {
    const member = await createMember(testApi);
    return { member, ...(await renderApp({ member, url: '/settings' })) };
}

async function readStorage() {
    return JSON.stringify(await AsyncStorage.multiGet(await AsyncStorage.getAllKeys()));
}

test('nothing of a member who signed out remains for the next one', async () => {
    const { author: member, friend } = await createFriends(testApi);
    const place = { name: 'Secret Garden', lat: 38.71, lon: -9.13, source: 'search' };
    const post = await createPost(friend, { caption: 'Private caption', place });
    await createGroup(member, { name: 'Inner Circle' });
    const clearDiskCache = jest.spyOn(Image, 'clearDiskCache');
    const { device, services } = await renderApp({ member });
    await services.composer.addMedia([await createLocalPhoto()]);
    await createLocalPhoto();
    for (const tab of ['Map', 'Friends', 'Me']) await pressTab(tab);
    const markers = [member.id, member.email, friend.id, post.id, post.caption, 'Inner Circle'];
    for (const marker of markers) {
        await waitFor(async () => expect(await readStorage()).toContain(marker));
    }

    await pressButton('Settings');
    await pressButton('Sign out');
    const nextMember = await createMember(testApi, 'Cy');
    await completeSignIn(nextMember.email);
    await waitFor(async () =>
        expect(await AsyncStorage.getItem('pinfolk.queries')).toContain(nextMember.id),
    );

    const stores = Object.values(services).filter((service) => 'getState' in service);
    const deviceContent = JSON.stringify([
        await readStorage(),
        [...device.secureStorage.items],
        services.queryClient.getQueriesData({}),
        stores.map((store) => store.getState()),
    ]);
    expect([...markers, member.token].filter((text) => deviceContent.includes(text))).toEqual([]);
    expect([...device.files.listDocumentFiles(), ...device.files.listTemporaryFiles()]).toEqual([]);
    expect(clearDiskCache).toHaveBeenCalled();
});

test('Sign out revokes the session', async () => {
    const { member } = await openSettings();

    await pressButton('Sign out');

    await screen.findByLabelText('E-mail address');
    expect((await member.send('GET', '/me')).status).toBe(401);
});

test('Sign out works offline', async () => {
    const { device } = await openSettings();
    device.network.dropRequests('');

    await pressButton('Sign out');

    await screen.findByLabelText('E-mail address');
    await waitFor(() => expect(device.secureStorage.items.size).toBe(0));
});

test('Sign out asks first when a draft is unsent', async () => {
    const { device, services } = await openSettings();
    await services.composer.addMedia([await createLocalPhoto()]);
    device.dialogs.confirm.mockResolvedValue(false);

    await pressButton('Sign out');

    expect(device.dialogs.confirm.mock.lastCall?.[0].message).toContain('1 unsent draft');
});

test.each(['Sign out', 'Delete account'])(
    '%s deletes the drafts when the session is already revoked',
    async (action) => {
        const { member, device, services } = await openSettings();
        await services.composer.addMedia([await createLocalPhoto()]);
        await waitFor(() => expect(services.queryClient.isFetching()).toBe(0));
        await member.request('DELETE', '/auth/sessions');

        await pressButton(action);

        await waitFor(() => expect(device.files.listDocumentFiles()).toEqual([]));
    },
);

test('a failed Delete account keeps the session', async () => {
    const { device, services } = await openSettings();
    device.network.dropRequests('DELETE /me');

    await pressButton('Delete account');

    await screen.findByText("Can't connect, try again");
    expect(services.sessionStore.getState().session).not.toBeNull();
});

test('Sign out everywhere revokes the sessions of other devices', async () => {
    const { member } = await openSettings();
    const otherSession = await signIn(testApi, member.email);

    await pressButton('Sign out everywhere');

    await screen.findByLabelText('E-mail address');
    expect((await otherSession.send('GET', '/me')).status).toBe(401);
});

test('after Delete account, the address signs up as a new member', async () => {
    const { member } = await openSettings();

    await pressButton('Delete account');
    await completeSignIn(member.email);

    expect(await screen.findByText('Set up your profile')).toBeOnTheScreen();
});

test('Download my data hands a ZIP file to the share sheet', async () => {
    const { device } = await openSettings();

    await pressButton('Download my data');
    await pressButton('Download');

    await screen.findByText('Your data is ready');
    const [uri] = device.sharing.shareFile.mock.lastCall;
    expect(readFileSync(fileURLToPath(uri), 'latin1')).toMatch(/^PK.*posts\.json/s);
});

test('the appearance setting survives a restart', async () => {
    const { relaunch } = await openSettings();

    fireEvent.press(await screen.findByRole('radio', { name: 'Dark' }));
    await relaunch('/settings');

    expect(await screen.findByRole('radio', { name: 'Dark' })).toBeChecked();
});

test('an edited name shows on Me', async () => {
    await renderApp({ member: await createMember(testApi, 'Ana'), url: '/me' });

    await pressButton('Edit profile');
    fireEvent.changeText(await screen.findByLabelText('Your name'), 'Ana Lima');
    await pressButton('Save');

    expect(await screen.findByRole('heading', { name: 'Ana Lima' })).toBeOnTheScreen();
});

describe('a render error', () => {
    beforeEach(() => {
        // React logs each error that a boundary catches.
        jest.spyOn(console, 'error').mockImplementation(() => {});
    });

    async function crashApp() {
        const device = createFakeDevice();
        device.camera.QrScannerView = () => {
            throw new TypeError('cannot render "Our new house" by gran@example.com');
        };
        await renderApp({ member: await createMember(testApi), device, url: '/friends' });
        await pressButton('Scan QR');
        await screen.findByText('Something went wrong');
        return device;
    }

    test('is reported without its message', async () => {
        const device = await crashApp();

        const [report] = device.crashReporter.recordError.mock.lastCall;
        expect(report.name).toBe('TypeError');
        expect(`${report.message} ${report.stack}`).not.toMatch(/new house|gran@/);
    });

    test('can be recovered from', async () => {
        await crashApp();

        await pressButton('Restart');

        expect(await screen.findByRole('tab', { name: 'Feed' })).toBeOnTheScreen();
    });

    test('that a cached response causes does not repeat after a restart', async () => {
        const { services } = await renderApp({ member: await createMember(testApi), url: '/me' });
        await screen.findByRole('heading', { name: 'Ana' });
        services.queryClient.setQueryData(PROFILE_QUERY_KEY, {});

        await pressButton('Restart');
        await pressTab('Me');

        expect(await screen.findByRole('heading', { name: 'Ana' })).toBeOnTheScreen();
    });
});
