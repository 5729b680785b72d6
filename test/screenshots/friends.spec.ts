import { createFollow, createMember } from '../support/factories';
import { expect, saveScreenshots, test } from './fixtures';

test('friends', async ({ openApp, members }) => {
    const phone = await openApp({ member: members.elena, path: '/friends' });
    const { page, network } = phone;
    await expect(page.getByText('5 friends')).toBeVisible();
    await saveScreenshots(phone, 'list');

    await page.getByLabel('Filter by name').fill('Zed');
    await saveScreenshots(phone, 'list-no-match');
    await phone.pressButton('Clear search');

    await phone.pressButton('Options for Jonas Lind');
    await saveScreenshots(phone, 'options');

    await network.setOnline(false);
    await page.getByRole('checkbox', { name: 'Work' }).click();
    await expect(page.getByRole('button', { name: 'Retry' })).toBeVisible();
    await saveScreenshots(phone, 'options-failed');

    await phone.pressButton('Unfollow');
    await saveScreenshots(phone, 'unfollow-confirmation');
});

test('friends without data', async ({ openApp, members }) => {
    const phone = await openApp({
        member: members.priya,
        path: '/friends',
        beforeLaunch: ({ network }) => network.holdRequests('GET /friends'),
    });
    await expect(phone.page.getByLabel('Loading')).toBeVisible();
    await saveScreenshots(phone, 'list-loading');

    await phone.network.failRequests('GET /friends');
    await phone.page.reload();
    await expect(phone.page.getByText("Couldn't load this")).toBeVisible();
    await saveScreenshots(phone, 'list-error');
});

test('no friends', async ({ openApp, members }) => {
    const phone = await openApp({ member: members.priya, path: '/friends' });
    await expect(phone.page.getByText('No friends yet')).toBeVisible();
    await saveScreenshots(phone, 'list-empty');
});

test('new group', async ({ openApp, members }) => {
    const phone = await openApp({ member: members.amir, path: '/friends' });
    await expect(phone.page.getByText('1 friend')).toBeVisible();
    await saveScreenshots(phone, 'list-no-groups');

    await phone.pressButton('New group');
    await phone.pressButton('Create group');
    await saveScreenshots(phone, 'group-new-invalid');
});

test('edit group', async ({ openApp, members }) => {
    const phone = await openApp({ member: members.elena, path: '/friends' });
    await phone.pressButton('Best Friends, 3 people');
    await saveScreenshots(phone, 'group-edit');

    await phone.network.dropRequests('PATCH /groups/*');
    await phone.pressButton('Save');
    await saveScreenshots(phone, 'group-save-failed');

    await phone.pressButton('Delete group');
    await saveScreenshots(phone, 'group-delete-confirmation');
});

test('requests', async ({ openApp, members, api }) => {
    await createFollow(members.elena, await createMember(api));
    const phone = await openApp({ member: members.elena, path: '/requests' });
    await expect(phone.page.getByText('Amir Khan')).toBeVisible();
    await saveScreenshots(phone, 'requests');

    await phone.page.getByText('Cancel', { exact: true }).scrollIntoViewIfNeeded();
    await saveScreenshots(phone, 'requests-sent');

    await phone.pressButton(/^Cancel the request/);
    await phone.pressButton('Ignore Priya Nair');
    await phone.pressButton('Follow back Amir Khan');
    await expect(phone.page.getByText('No requests')).toBeVisible();
    await saveScreenshots(phone, 'requests-empty');
});
