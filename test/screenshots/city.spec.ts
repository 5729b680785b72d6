import { createPost } from '../support/factories';
import { expect, saveScreenshots, test } from './fixtures';
import { LONG_CAPTION, LONG_PLACE } from './postContent';

function buildCityPath(cityKey = 'Barcelona|ES') {
    return `/city?cityKey=${encodeURIComponent(cityKey)}`;
}

test('posts', async ({ openApp, members }) => {
    const phone = await openApp({ member: members.elena, path: buildCityPath() });
    await expect(phone.page.getByText('Spain · last 90 days')).toBeVisible();
    await saveScreenshots(phone, 'posts');

    await phone.network.setOnline(false);
    await expect(phone.page.getByText('Offline').last()).toBeVisible();
    await saveScreenshots(phone, 'offline');

    await phone.network.setOnline(true);
    await phone.page.mouse.move(200, 300);
    await phone.page.mouse.wheel(0, 900);
    await expect(phone.page.getByRole('heading', { name: 'Barcelona' })).toHaveCount(2);
    await saveScreenshots(phone, 'scrolled');
});

test('loading and failure', async ({ openApp, members }) => {
    const phone = await openApp({
        member: members.elena,
        path: buildCityPath('Reykjavík|IS'),
        beforeLaunch: ({ network }) => network.holdRequests('GET /city/*'),
    });
    await expect(phone.page.getByText('Last 90 days')).toBeVisible();
    await saveScreenshots(phone, 'loading');

    await phone.network.dropRequests('GET /city/*');
    await phone.page.reload();
    await expect(phone.page.getByText("Can't connect")).toBeVisible();
    await saveScreenshots(phone, 'error');
});

test('no posts', async ({ openApp, members }) => {
    const path = buildCityPath('Saint-Rémy-de-Provence|FR');
    const phone = await openApp({ member: members.elena, path });
    await expect(phone.page.getByText('No posts from friends here yet.')).toBeVisible();
    await saveScreenshots(phone, 'empty');
});

test('long text', async ({ openApp, members }) => {
    await createPost(members.maxi, { caption: LONG_CAPTION, place: LONG_PLACE });
    const phone = await openApp({ member: members.elena, path: buildCityPath() });
    await expect(phone.page.getByText('Spain · last 90 days')).toBeVisible();
    await saveScreenshots(phone, 'long-text');
});
