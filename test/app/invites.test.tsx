import { buildFollowLink } from '@pinfolk/contract';
import { screen, waitFor } from '@testing-library/react-native';
import { getLinkingURL } from 'expo-linking';
import { AccessibilityInfo } from 'react-native';
import { createFakeDevice } from '../fakes/device/fakeDevice';
import { createLocalPhoto } from '../fakes/device/localMedia';
import {
    createFollow,
    createMember,
    createPost,
    createUniqueEmail,
    getInviteToken,
} from '../support/factories';
import { scanQrCode } from '../support/friendSteps';
import { renderApp } from '../support/renderApp';
import { completeProfileSetup, completeSignIn } from '../support/signInSteps';
import { openLink } from '../support/systemEvents';
import { testApi } from '../support/testApi';
import { pressButton } from '../support/userActions';

const CONFIRMATION_TITLE = 'Follow the sender?';

async function createInvite() {
    const inviter = await createMember(testApi, 'Ana');
    const member = await createMember(testApi, 'Ben');
    return { inviter, member, link: buildFollowLink(await getInviteToken(inviter)) };
}

async function openScanner() {
    const invite = await createInvite();
    return { ...invite, ...(await renderApp({ member: invite.member, url: '/scan' })) };
}

describe('Scan QR', () => {
    test('sends one request for a code that is reported 30 times', async () => {
        const { device, link } = await openScanner();

        await scanQrCode(device, link, 30);

        await screen.findByText('Request sent');
        expect(device.network.getRequests('POST /follow')).toHaveLength(1);
    });

    test("reports a friendship when the code's owner already follows the scanner", async () => {
        const { device, inviter, member, link } = await openScanner();
        await createFollow(inviter, member);

        await scanQrCode(device, link);

        expect(await screen.findByText("You're now friends")).toBeOnTheScreen();
    });

    test("recognizes the member's own code", async () => {
        const { device, member } = await openScanner();

        await scanQrCode(device, buildFollowLink(await getInviteToken(member)));

        expect(await screen.findByText("That's your own code.")).toBeOnTheScreen();
    });

    test('announces the result to screen readers', async () => {
        const { device, link } = await openScanner();
        const announce = jest.mocked(AccessibilityInfo.announceForAccessibility).mockClear();

        await scanQrCode(device, link);

        await waitFor(() => expect(announce).toHaveBeenCalledWith('Request sent'));
    });

    test('rejects a code that its owner has refreshed', async () => {
        const { device, inviter, link } = await openScanner();
        await inviter.request('POST', '/me/invite');

        await scanQrCode(device, link);

        expect(await screen.findByText('This code is no longer valid.')).toBeOnTheScreen();
    });

    test('does not send the content of a foreign code to the server', async () => {
        const { device } = await openScanner();

        await scanQrCode(device, 'WIFI:S:Home;T:WPA;P:secret;;');

        await screen.findByText("That's not a Pinfolk code");
        expect(device.network.getRequests('POST')).toEqual([]);
    });

    test('retries a scan that had no connection', async () => {
        const { device, link } = await openScanner();
        device.network.dropRequests('POST /follow', { count: 1 });
        await scanQrCode(device, link);
        await screen.findByText("Can't connect, try again");

        await pressButton('Retry');

        expect(await screen.findByText('Request sent')).toBeOnTheScreen();
    });

    test('follows from a saved image while the camera permission is denied', async () => {
        const { member, link } = await createInvite();
        const device = createFakeDevice();
        device.camera.permission.status = 'denied';
        device.camera.scanQrImage.mockResolvedValue(link);
        device.gallery.queueSelection(await createLocalPhoto());
        await renderApp({ member, device, url: '/scan' });
        await screen.findByRole('button', { name: 'Open Settings' });

        await pressButton('Choose image');

        expect(await screen.findByText('Request sent')).toBeOnTheScreen();
    });
});

describe('an invite link', () => {
    test('that launches the app follows after confirmation', async () => {
        const { inviter, member, link } = await createInvite();
        await renderApp({ member, url: link });

        await pressButton('Follow');

        await screen.findByText('Request sent');
        const { requests } = await inviter.request('GET', '/requests');
        expect(requests).toMatchObject([{ user: { id: member.id } }]);
    });

    test("fills the open Feed with the sender's posts once they follow back", async () => {
        const { inviter, member, link } = await createInvite();
        await createPost(inviter, { caption: 'Welcome, Ben' });
        const { services } = await renderApp({ member, url: link });
        await pressButton('Follow');
        await pressButton('Done');
        await waitFor(() => expect(services.queryClient.isFetching()).toBe(0));

        await createFollow(inviter, member);

        expect(await screen.findByText('Welcome, Ben')).toBeOnTheScreen();
    });

    test('opens over the current screen of the running app', async () => {
        const { member, link } = await createInvite();
        const { getPathname } = await renderApp({ member, url: '/settings' });

        await openLink(link);

        await screen.findByText(CONFIRMATION_TITLE);
        expect(getPathname()).toBe('/settings');
    });

    test('that is declined follows nobody', async () => {
        const { member, link } = await createInvite();
        const { device } = await renderApp({ member, url: link });

        await pressButton('Not now');

        await waitFor(() => expect(screen.queryByText(CONFIRMATION_TITLE)).not.toBeOnTheScreen());
        expect(device.network.getRequests('POST /follow')).toEqual([]);
    });

    test('is not left for the next mount of the app to read', async () => {
        const { member, link } = await createInvite();

        await renderApp({ member, url: link });

        await screen.findByText(CONFIRMATION_TITLE);
        expect(getLinkingURL()).toBeNull();
    });

    test('is mentioned on Sign-in', async () => {
        const { link } = await createInvite();

        await renderApp({ url: link });

        expect(await screen.findByText('Sign in to accept your invite.')).toBeOnTheScreen();
    });

    test('survives a restart, Sign-in and Profile Setup', async () => {
        const { link } = await createInvite();
        const { relaunch } = await renderApp({ url: link });

        await relaunch();
        await completeSignIn(createUniqueEmail());
        await completeProfileSetup('Gran');

        expect(await screen.findByText(CONFIRMATION_TITLE)).toBeOnTheScreen();
    });
});

describe('My QR', () => {
    test("shares the server's invite page", async () => {
        const { inviter } = await createInvite();
        const { device } = await renderApp({ member: inviter, url: '/my-qr' });

        await pressButton('Share invite');

        const invitePath = `/invite/${await getInviteToken(inviter)}`;
        expect(device.sharing.shareText).toHaveBeenCalledWith(expect.stringContaining(invitePath));
    });

    test('shows a new code after Refresh code', async () => {
        const { inviter, link } = await createInvite();
        await renderApp({ member: inviter, url: '/my-qr' });
        await waitFor(() => screen.UNSAFE_getByProps({ value: link }));

        await pressButton('Refresh code');

        await waitFor(() => expect(screen.UNSAFE_queryAllByProps({ value: link }).length).toBe(0));
        const newLink = buildFollowLink(await getInviteToken(inviter));
        expect(screen.UNSAFE_queryAllByProps({ value: newLink }).length).toBe(1);
    });

    test('announces a request that arrives while it is open', async () => {
        const { inviter, member } = await createInvite();
        await renderApp({ member: inviter, url: '/my-qr' });
        await screen.findByLabelText('Your QR code');

        await createFollow(member, inviter);

        expect(await screen.findByText('Ben follows you')).toBeOnTheScreen();
    });
});
