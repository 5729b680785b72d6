import { expect, saveScreenshots, test } from './fixtures';

test('pages', async ({ openApp, members }) => {
    const phone = await openApp({ member: members.elena, path: '/settings' });
    await expect(phone.page.getByText('elena@example.com')).toBeVisible();
    await saveScreenshots(phone, 'index');

    const namesByRow = {
        'Who sees what': 'privacy',
        'Blocked people': 'blocked-empty',
        Credits: 'credits',
    };
    for (const [row, name] of Object.entries(namesByRow)) {
        await phone.pressButton(row);
        await saveScreenshots(phone, name);
        await phone.pressButton('Back');
    }

    await phone.pressButton('Delete account');
    await saveScreenshots(phone, 'delete-confirmation');
});

test('blocked people', async ({ openApp, members }) => {
    for (const { id } of [members.maxi, members.haruka]) {
        await members.elena.request('POST', '/block', { userId: id });
    }
    const phone = await openApp({ member: members.elena, path: '/settings/blocked' });
    await expect(phone.page.getByText('2 people')).toBeVisible();
    await saveScreenshots(phone, 'blocked');
});

test('export', async ({ openApp, members }) => {
    const phone = await openApp({ member: members.elena, path: '/settings' });
    const { page, network } = phone;
    await phone.pressButton('Download my data');
    await saveScreenshots(phone, 'export');

    const restoreRequests = await network.dropRequests('GET /me/export');
    await phone.pressButton('Download');
    await expect(page.getByText("The download didn't finish")).toBeVisible();
    await saveScreenshots(phone, 'export-failed');

    restoreRequests();
    const releaseRequests = await network.holdRequests('GET /me/export');
    await phone.pressButton('Retry');
    await saveScreenshots(phone, 'export-in-progress');

    releaseRequests();
    await expect(page.getByText('Your data is ready')).toBeVisible();
    await saveScreenshots(phone, 'export-ready');
});

test('recovery', async ({ openApp, members }) => {
    const phone = await openApp({ member: members.elena, path: '/friends' });
    const { page } = phone;
    await expect(page.getByText('5 friends')).toBeVisible();
    // Me calls this method while it renders its counts.
    await page.evaluate(() => Reflect.set(Number.prototype, 'toLocaleString', null));
    await page.getByRole('tab', { name: 'Me', exact: true }).click();
    await expect(page.getByText('Something went wrong')).toBeVisible();
    await saveScreenshots(phone, 'recovery');
});
