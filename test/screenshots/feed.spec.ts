import { showFeedCard } from '../playwright/feedSteps';
import { createFriends, createMember, createPost, uploadPhoto } from '../support/factories';
import { expect, saveScreenshots, test } from './fixtures';
import { LONG_CAPTION, LONG_PLACE } from './postContent';

const CAPTIONS_BY_MEDIA = {
    portrait: 'layover',
    wide: 'snow',
    video: 'talking',
    square: '朝ごはん',
};

for (const [name, caption] of Object.entries(CAPTIONS_BY_MEDIA)) {
    test(`${name} card`, async ({ openApp, members }) => {
        const phone = await openApp({ member: members.elena });
        const { posts } = await members.elena.request('GET', '/feed');
        await showFeedCard(
            phone,
            posts.findIndex((post) => post.caption.includes(caption)),
        );
        await expect(phone.page.getByText(caption)).toBeInViewport();
        await saveScreenshots(phone, name);
    });
}

test('paused and failed video', async ({ openApp, members }) => {
    const phone = await openApp({ member: members.elena });
    const restoreVideos = await phone.network.dropRequests('GET /media/*.mp4');
    await showFeedCard(phone, 2);
    await expect(phone.page.getByText("Couldn't play this video")).toBeVisible();
    await saveScreenshots(phone, 'video-error');

    restoreVideos();
    await phone.pressButton('Retry');
    await expect(phone.page.locator('video')).toBeVisible();
    await phone.pressButton(/, pause$/);
    await expect(phone.page.getByRole('button', { name: /, play$/ })).toBeVisible();
    await saveScreenshots(phone, 'video-paused');
});

test('white photo with the longest text', async ({ openApp, members }) => {
    const whitePhoto = { width: 900, height: 1770, color: '#ffffff' };
    const media = [await uploadPhoto(members.maxi, whitePhoto), await uploadPhoto(members.maxi)];
    await createPost(members.maxi, { media, caption: LONG_CAPTION, place: LONG_PLACE });
    const phone = await openApp({ member: members.elena });
    await phone.pressButton('Like, 0 likes');
    await saveScreenshots(phone, 'white-photo');

    await phone.pressButton('Show more');
    await expect(phone.page.getByText('Show less')).toBeVisible();
    await saveScreenshots(phone, 'caption-expanded');
});

test('end of the feed', async ({ openApp, api }) => {
    const { author, friend } = await createFriends(api);
    await createPost(author);
    const phone = await openApp({ member: friend });
    await showFeedCard(phone, 1);
    await expect(phone.page.getByRole('button', { name: 'Back to top' })).toBeInViewport();
    await saveScreenshots(phone, 'end');
});

test('new posts', async ({ openApp, members }) => {
    const phone = await openApp({ member: members.elena });
    await showFeedCard(phone, 1);
    await phone.setAppState('background');
    await createPost(members.maya);
    await phone.setAppState('active');
    await expect(phone.page.getByRole('button', { name: '1 new post' })).toBeVisible();
    await saveScreenshots(phone, 'new-posts');
});

test('offline', async ({ openApp, members }) => {
    const phone = await openApp({ member: members.elena });
    await showFeedCard(phone, 1);
    await phone.page.waitForLoadState('networkidle');
    await phone.network.setOnline(false);
    await expect(phone.page.getByText('Offline')).toBeVisible();
    await saveScreenshots(phone, 'offline');

    await showFeedCard(phone, 7);
    await expect(phone.page.getByText('Waiting for a connection').first()).toBeVisible();
    await saveScreenshots(phone, 'offline-photo-not-cached');
});

test('empty', async ({ openApp, api }) => {
    const phone = await openApp({ member: await createMember(api) });
    await expect(phone.page.getByText('No posts yet.')).toBeVisible();
    await saveScreenshots(phone, 'empty');
});

test('loading', async ({ openApp, members }) => {
    const phone = await openApp({
        member: members.elena,
        beforeLaunch: ({ network }) => network.holdRequests('GET /feed'),
    });
    await expect(phone.page.getByRole('progressbar')).toBeVisible();
    await saveScreenshots(phone, 'loading');
});

test('error', async ({ openApp, members }) => {
    const phone = await openApp({
        member: members.elena,
        beforeLaunch: ({ network }) => network.failRequests('GET /feed'),
    });
    await expect(phone.page.getByText("Couldn't load this")).toBeVisible();
    await saveScreenshots(phone, 'error');

    await phone.network.setOnline(false);
    await phone.pressButton('Retry');
    await expect(phone.page.getByText("Can't connect")).toBeVisible();
    await saveScreenshots(phone, 'offline-without-cache');
});
