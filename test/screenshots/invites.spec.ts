import { buildFollowLink } from '@pinfolk/contract';
import { completeProfileSetup, completeSignIn } from '../playwright/signInSteps';
import {
    createFollow,
    createMember,
    createUniqueEmail,
    getInviteToken,
} from '../support/factories';
import { expect, getDemoMediaPath, saveScreenshots, test } from './fixtures';

test('my qr', async ({ openApp, members }) => {
    const phone = await openApp({ member: members.elena, path: '/friends' });
    const { page, network } = phone;
    const restoreRequests = await network.failRequests('GET /me/invite');
    await phone.pressButton('My QR');
    await expect(page.getByText("Couldn't load this")).toBeVisible();
    await saveScreenshots(phone, 'my-qr-error');

    restoreRequests();
    const releaseRequests = await network.holdRequests('GET /me/invite');
    await phone.pressButton('Retry');
    await saveScreenshots(phone, 'my-qr-loading');

    releaseRequests();
    await expect(page.getByLabel('Your QR code')).toBeVisible();
    await saveScreenshots(phone, 'my-qr');
});

test('my qr with a new request', async ({ openApp, members, api }) => {
    const phone = await openApp({ member: members.maxi, path: '/my-qr' });
    await expect(phone.page.getByLabel('Your QR code')).toBeVisible();
    await createFollow(await createMember(api, 'Александра Константинопольская'), members.maxi);
    await expect(phone.page.getByRole('alert')).toBeVisible();
    await saveScreenshots(phone, 'my-qr-request');
});

test('scan results', async ({ openApp, members }) => {
    const phone = await openApp({ member: members.elena, path: '/scan' });
    await expect(phone.page.getByText('Point at a friend')).toBeVisible();
    await saveScreenshots(phone, 'scan');

    async function saveResult(title: string, name: string) {
        await expect(phone.page.getByText(title)).toBeVisible();
        await saveScreenshots(phone, name);
    }

    await phone.presentQrCode(buildFollowLink(await getInviteToken(members.elena)));
    await saveResult("That's your own code.", 'scan-own');

    await phone.pressButton('Scan again');
    await phone.presentQrCode(buildFollowLink('A'.repeat(22)));
    await saveResult('This code is no longer valid.', 'scan-invalid');

    await phone.pressButton('Scan again');
    await phone.presentQrCode('https://example.com/menu');
    await saveResult("That's not a Pinfolk code", 'scan-foreign');

    await phone.pressButton('Scan again');
    phone.queueGallerySelection([getDemoMediaPath('avatar-cat.jpg')]);
    await phone.pressButton('Choose image');
    await saveResult('No code in that image', 'scan-no-code');

    await phone.pressButton('Scan again');
    const restoreRequests = await phone.network.dropRequests('POST /follow');
    await phone.presentQrCode(buildFollowLink(await getInviteToken(members.amir)));
    await saveResult("Can't connect, try again", 'scan-offline');

    restoreRequests();
    await phone.pressButton('Retry');
    await saveResult("You're now friends", 'scan-friends');
});

for (const camera of ['undetermined', 'denied'] as const) {
    test(`scan with camera permission ${camera}`, async ({ openApp, members }) => {
        const settings = { permissions: { camera } };
        const phone = await openApp({ member: members.elena, path: '/scan', settings });
        await expect(phone.page.getByText('needs the camera')).toBeVisible();
        await saveScreenshots(phone, `scan-${camera}`);
    });
}

test('invite page', async ({ openApp, members, api }) => {
    const phone = await openApp();
    await phone.page.goto(`${api.url}/invite/${await getInviteToken(members.elena)}`);
    await saveScreenshots(phone, 'web-page');

    await phone.page.goto(`${api.url}/invite/truncated`);
    await saveScreenshots(phone, 'web-page-incomplete');
});

test('invite link', async ({ openApp, members, api }) => {
    const phone = await openApp({ path: `/invite/${await getInviteToken(members.elena)}` });
    await expect(phone.page.getByText('Sign in to accept your invite.')).toBeVisible();
    await saveScreenshots(phone, 'link-sign-in');

    await completeSignIn(phone, api, createUniqueEmail());
    await completeProfileSetup(phone, 'Gran');
    await expect(phone.page.getByText('Follow the sender?')).toBeVisible();
    await saveScreenshots(phone, 'link-confirmation');

    await phone.pressButton('Follow');
    await expect(phone.page.getByText('Request sent')).toBeVisible();
    await saveScreenshots(phone, 'link-requested');
});
