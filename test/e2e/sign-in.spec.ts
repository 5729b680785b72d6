import { completeProfileSetup, completeSignIn } from '../playwright/signInSteps';
import { createMember, createPost, createUniqueEmail } from '../support/factories';
import { expect, test } from './fixtures';

test('a new member signs in with the mailed code and reaches the empty Feed', async ({
    openApp,
    api,
}) => {
    const phone = await openApp();

    await completeSignIn(phone, api, createUniqueEmail());
    await completeProfileSetup(phone, 'Ana');

    await expect(phone.page.getByText('No posts yet.')).toBeVisible();
    await expect(phone.page.getByRole('button', { name: 'Add friend' })).toBeVisible();
});

test('a returning member is still signed in after a restart', async ({ openApp, api }) => {
    const member = await createMember(api);
    await createPost(member, { caption: 'From my old phone' });
    const phone = await openApp();
    await completeSignIn(phone, api, member.email);
    const caption = phone.page.getByText('From my old phone').first();
    await caption.waitFor();

    await phone.page.reload();

    await expect(caption).toBeVisible();
});
