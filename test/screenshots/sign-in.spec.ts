import { completeProfileSetup, submitEmail } from '../playwright/signInSteps';
import { signIn } from '../support/factories';
import { expect, getDemoMediaPath, saveScreenshots, test } from './fixtures';

const EMAIL = 'elena.voss@example.com';

test('address step', async ({ openApp }) => {
    const phone = await openApp();
    const { page, network } = phone;
    await expect(page.getByLabel('E-mail address')).toBeVisible();
    await saveScreenshots(phone, 'address-empty');

    await submitEmail(phone, 'elena.voss');
    await expect(page.getByText('Enter an address like')).toBeVisible();
    await saveScreenshots(phone, 'address-invalid');

    await network.setOnline(false);
    await submitEmail(phone, EMAIL);
    await expect(page.getByText("Can't connect, try again")).toBeVisible();
    await saveScreenshots(phone, 'address-offline');

    await network.setOnline(true);
    await network.failRequests('POST /auth/code', 'mail_unavailable');
    await submitEmail(phone, EMAIL);
    await expect(page.getByText(/couldn't send/i)).toBeVisible();
    await saveScreenshots(phone, 'address-mail-unavailable');

    await network.holdRequests('POST /auth/code');
    await submitEmail(phone, EMAIL);
    await saveScreenshots(phone, 'address-sending');
});

test('code step', async ({ openApp }) => {
    const phone = await openApp({ beforeLaunch: ({ page }) => page.clock.install() });
    const { page, network } = phone;
    const codeInput = page.getByLabel('Sign-in code');
    await submitEmail(phone, EMAIL);
    await codeInput.fill('481');
    await saveScreenshots(phone, 'code-partial');

    await network.failRequests('POST /auth/verify', 'code_invalid');
    const releaseRequests = await network.holdRequests('POST /auth/verify');
    await codeInput.fill('481903');
    await saveScreenshots(phone, 'code-verifying');

    releaseRequests();
    await page.clock.fastForward(31_000);
    await expect(page.getByRole('alert')).toBeVisible();
    await saveScreenshots(phone, 'code-invalid');

    await phone.pressButton('Resend code');
    await expect(page.getByText('We sent a new code.')).toBeVisible();
    await saveScreenshots(phone, 'code-resent');
});

test('profile setup', async ({ openApp, api }) => {
    const phone = await openApp({ member: await signIn(api) });
    const { page, network } = phone;
    await expect(page.getByLabel('Your name')).toBeVisible();
    await saveScreenshots(phone, 'profile-empty');

    await completeProfileSetup(phone, 'Maximiliane Theodora von Hohenberg-Castellanos');
    await expect(page.getByRole('alert')).toBeVisible();
    await saveScreenshots(phone, 'profile-name-too-long');

    phone.queueGallerySelection(getDemoMediaPath('avatar-sunflower.jpg'));
    await phone.pressButton('Add a photo');
    await expect(page.getByText('Change photo')).toBeVisible();
    await page.getByLabel('Your name').fill('Elena Voss');
    await saveScreenshots(phone, 'profile-filled');

    await network.holdRequests('POST /me');
    await phone.pressButton('Continue');
    await saveScreenshots(phone, 'profile-saving');
});
