import { randomUUID } from 'node:crypto';
import type { Member } from '../support/factories';
import { expect, saveScreenshots, test } from './fixtures';
import { LONG_CAPTION, LONG_PLACE } from './postContent';

async function findPostId(member: Member, caption: string) {
    const { posts } = await member.request('GET', '/feed');
    return posts.find((post) => post.caption.includes(caption)).id;
}

test('photos', async ({ openApp, members: { elena } }) => {
    const phone = await openApp({
        member: elena,
        path: `/post/${await findPostId(elena, 'layover')}`,
    });
    await expect(phone.page.getByRole('img', { name: /^Photo 1 of 2/ })).toBeVisible();
    await saveScreenshots(phone, 'photo');

    await phone.pressButton('Zoom in');
    await saveScreenshots(phone, 'zoomed');

    await phone.pressButton('Zoom out');
    await phone.pressButton('Item 1 of 2, show next');
    await phone.network.setOnline(false);
    await expect(phone.page.getByRole('img', { name: /^Photo 2 of 2/ })).toBeInViewport({
        ratio: 1,
    });
    await saveScreenshots(phone, 'wide-offline');
});

test('video', async ({ openApp, members: { elena } }) => {
    const phone = await openApp({
        member: elena,
        path: `/post/${await findPostId(elena, 'talking')}`,
    });
    await expect(phone.page.getByText(/^0:02 \//)).toBeVisible();
    await phone.pressButton('Pause');
    await saveScreenshots(phone, 'video');
});

test('own post with the longest text', async ({ openApp, members: { maxi } }) => {
    const [{ id: postId }] = (await maxi.request('GET', '/me/posts')).posts;
    await maxi.request('PATCH', `/posts/${postId}`, { caption: LONG_CAPTION, place: LONG_PLACE });
    const phone = await openApp({ member: maxi, path: `/post/${postId}` });
    await expect(phone.page.getByText('All mutual friends')).toBeVisible();
    await saveScreenshots(phone, 'own');

    await phone.pressButton('More');
    await saveScreenshots(phone, 'own-menu');

    await phone.pressButton('Delete post');
    await saveScreenshots(phone, 'delete');
});

test('report', async ({ openApp, members }) => {
    const phone = await openApp({ member: members.elena });
    await phone.pressButton('More');
    await saveScreenshots(phone, 'menu');

    await phone.pressButton('Report post');
    // Playwright would scroll a sheet that is still opening into view, and so displace it.
    await expect(phone.page.getByText('Send report')).toBeInViewport();
    await phone.page.getByRole('radio', { name: 'Spam' }).click();
    await saveScreenshots(phone, 'report');

    const restoreReports = await phone.network.failRequests('POST /reports');
    await phone.pressButton('Send report');
    await expect(phone.page.getByRole('alert')).toBeVisible();
    await saveScreenshots(phone, 'report-error');

    restoreReports();
    await phone.pressButton('Send report');
    await expect(phone.page.getByText('Report sent')).toBeVisible();
    await saveScreenshots(phone, 'report-sent');
});

test('loading, then unavailable', async ({ openApp, members }) => {
    let releaseRequests = () => {};
    const phone = await openApp({
        member: members.elena,
        path: `/post/${randomUUID()}`,
        beforeLaunch: async ({ network }) =>
            (releaseRequests = await network.holdRequests('GET /posts/*')),
    });
    await expect(phone.page.getByRole('progressbar')).toBeVisible();
    await saveScreenshots(phone, 'loading');

    releaseRequests();
    await expect(phone.page.getByText("This post isn't available")).toBeVisible();
    await saveScreenshots(phone, 'unavailable');
});

test('error', async ({ openApp, members }) => {
    const phone = await openApp({
        member: members.elena,
        path: `/post/${randomUUID()}`,
        beforeLaunch: ({ network }) => network.failRequests('GET /posts/*'),
    });
    await expect(phone.page.getByText("Couldn't load this")).toBeVisible();
    await saveScreenshots(phone, 'error');
});
