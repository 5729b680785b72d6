import { screen } from '@testing-library/react-native';
import sharp from 'sharp';
import { createLocalPhoto } from '../fakes/device/localMedia';
import { signIn, type Account } from '../support/factories';
import { renderApp } from '../support/renderApp';
import { completeProfileSetup } from '../support/signInSteps';
import { testApi } from '../support/testApi';
import { pressButton } from '../support/userActions';

async function renderProfileSetup() {
    const account = await signIn(testApi);
    return { account, ...(await renderApp({ member: account })) };
}

async function waitForProfile(account: Account) {
    await screen.findByRole('tab', { name: 'Feed' });
    return account.request('GET', '/me');
}

test('accepts 39 letters and a family emoji as a name', async () => {
    const displayName = `${'a'.repeat(39)}👨‍👩‍👧‍👦`;
    const { account } = await renderProfileSetup();

    await completeProfileSetup(displayName);

    expect(await waitForProfile(account)).toMatchObject({ displayName });
});

test.each([
    { problem: 'only spaces', name: '   ', message: 'Enter a name.' },
    { problem: '41 letters', name: 'a'.repeat(41), message: 'Use 40 characters or fewer.' },
])('refuses a name of $problem without a request', async ({ name, message }) => {
    const { device } = await renderProfileSetup();

    await completeProfileSetup(name);

    expect(await screen.findByText(message)).toBeOnTheScreen();
    expect(device.network.getRequests('POST /me')).toEqual([]);
});

test('uploads a wide photo as a square avatar', async () => {
    const { account, device } = await renderProfileSetup();
    device.gallery.queueSelection(await createLocalPhoto({ width: 1600, height: 900 }));

    await pressButton('Add a photo');
    await screen.findByRole('button', { name: 'Change photo' });
    await completeProfileSetup('Gran');

    const { avatarKey } = await waitForProfile(account);
    const avatar = sharp(await account.download(`/media/${avatarKey}`));
    expect(await avatar.metadata()).toMatchObject({ width: 512, height: 512 });
});

test('keeps the typed name through a failed save', async () => {
    const { account, device } = await renderProfileSetup();
    device.network.loseResponses('POST /me', { count: 1 });

    await completeProfileSetup('Gran');
    await screen.findByText("Can't connect, try again");
    await pressButton('Continue');

    expect(await waitForProfile(account)).toMatchObject({ displayName: 'Gran' });
});

test('does not return to Profile Setup after a relaunch', async () => {
    const { account, relaunch } = await renderProfileSetup();
    await completeProfileSetup('Gran');
    await waitForProfile(account);

    await relaunch();

    expect(await screen.findByRole('tab', { name: 'Feed' })).toBeOnTheScreen();
});
