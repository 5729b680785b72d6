import { createMember, createPost } from '../support/factories';
import { expect, saveScreenshots, test } from './fixtures';
import { LONG_CAPTION } from './postContent';

test('comments', async ({ openApp, members }) => {
    const phone = await openApp({ member: members.elena });
    const { page, network } = phone;
    const releaseRequests = await network.holdRequests('GET /posts/*/comments');
    await phone.pressButton(/^\d+ comments$/);
    await saveScreenshots(phone, 'comments-loading');

    releaseRequests();
    await page.getByRole('textbox').fill('That skyline! Bring me back some kaya.');
    await phone.pressButton('Send comment');
    await expect(page.getByRole('button', { name: 'Delete comment' })).toBeVisible();
    await saveScreenshots(phone, 'comments');

    await page.getByRole('textbox').fill(`${LONG_CAPTION} and more`);
    await saveScreenshots(phone, 'comment-too-long');

    await page.getByRole('textbox').fill('How long did you stay?');
    await network.setOnline(false);
    await phone.pressButton('Send comment');
    await expect(page.getByText("This wasn't sent.")).toBeVisible();
    await saveScreenshots(phone, 'comment-failed');
});

test('comments that fail to load, then none', async ({ openApp, members }) => {
    await createPost(members.elena);
    const phone = await openApp({ member: members.elena });
    const restoreComments = await phone.network.failRequests('GET /posts/*/comments');
    await phone.pressButton('0 comments');
    await expect(phone.page.getByText("Couldn't load this")).toBeVisible();
    await saveScreenshots(phone, 'comments-error');

    restoreComments();
    await phone.pressButton('Retry');
    await expect(phone.page.getByText('No comments yet')).toBeVisible();
    await saveScreenshots(phone, 'comments-empty');
});

test('likes', async ({ openApp, members }) => {
    const phone = await openApp({ member: members.elena });
    await phone.pressButton('More');
    await phone.pressButton('See who liked');
    await expect(phone.page.getByRole('dialog').getByText(members.rosa.displayName)).toBeVisible();
    await saveScreenshots(phone, 'likes');
});

test('activity', async ({ openApp, members: { elena } }) => {
    const { items } = await elena.request('GET', '/activity');
    await elena.request('POST', '/activity/read', { readUntil: items[3].createdAt });
    const phone = await openApp({ member: elena, path: '/activity' });
    await expect(phone.page.getByText('Earlier')).toBeVisible();
    await saveScreenshots(phone, 'activity');
});

test('activity that loads, and is empty', async ({ openApp, api }) => {
    const phone = await openApp({ member: await createMember(api) });
    const releaseRequests = await phone.network.holdRequests('GET /activity');
    await phone.pressButton('Activity');
    await saveScreenshots(phone, 'activity-loading');

    releaseRequests();
    await expect(phone.page.getByText('No activity yet')).toBeVisible();
    await saveScreenshots(phone, 'activity-empty');
});

test('activity offline', async ({ openApp, members }) => {
    const phone = await openApp({ member: members.elena });
    await phone.network.setOnline(false);
    await phone.pressButton(/^Activity/);
    await expect(phone.page.getByRole('heading', { name: "Can't connect" })).toBeVisible();
    await saveScreenshots(phone, 'activity-offline');
});
