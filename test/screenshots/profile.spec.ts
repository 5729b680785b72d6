import { expect, saveScreenshots, test } from './fixtures';

test('me', async ({ openApp, members }) => {
    const phone = await openApp({ member: members.elena, path: '/me' });
    const { page } = phone;
    await expect(page.getByRole('button', { name: /^Post/ }).first()).toBeVisible();
    await saveScreenshots(phone, 'me-grid');

    await page.getByRole('tab', { name: 'Posts on a map' }).click();
    await saveScreenshots(phone, 'me-map');

    await page.getByRole('tab', { name: 'Posts in a grid' }).click();
    await phone.pressButton('Edit profile');
    await page.getByLabel('Your name').fill('Elena Voss-Lindqvist');
    await saveScreenshots(phone, 'edit');
});

test('me without posts', async ({ openApp, members }) => {
    const phone = await openApp({ member: members.priya, path: '/friends' });
    const releaseRequests = await phone.network.holdRequests('GET /me');
    await phone.page.getByRole('tab', { name: 'Me', exact: true }).click();
    await saveScreenshots(phone, 'me-loading');

    releaseRequests();
    await expect(phone.page.getByText('Nothing shared yet')).toBeVisible();
    await saveScreenshots(phone, 'me-empty');
});

test('friend', async ({ openApp, members }) => {
    const phone = await openApp({ member: members.elena, path: `/friend/${members.maxi.id}` });
    await expect(phone.page.getByText('Friends since')).toBeVisible();
    await saveScreenshots(phone, 'friend-grid');

    await phone.page.getByRole('tab', { name: 'Posts on a map' }).click();
    await saveScreenshots(phone, 'friend-map');
});

test('stranger', async ({ openApp, members }) => {
    const phone = await openApp({ member: members.elena, path: `/friend/${members.amir.id}` });
    await expect(phone.page.getByText("You're not friends")).toBeVisible();
    await saveScreenshots(phone, 'not-friends');
});
