import { selectOption } from '../playwright/cameraSteps';
import { composePost } from '../playwright/composerSteps';
import type { Phone } from '../playwright/phone';
import { expect, getDemoMediaPath, saveScreenshots, test } from './fixtures';

async function sharePost(phone: Phone, fileNames: string[], caption?: string) {
    await composePost(
        phone,
        fileNames.map((name) => getDemoMediaPath(name)),
        caption,
    );
    await phone.pressButton('Share');
}

test('uploading', async ({ openApp, members }) => {
    const phone = await openApp({ member: members.elena });
    const releaseUploads = await phone.network.holdRequests('POST /media');
    let uploadCount = 0;
    await phone.network.interceptRequests('POST /media', (route) =>
        (uploadCount += 1) === 1 ? route.continue() : route.fallback(),
    );
    await sharePost(phone, ['picos-trail.jpg', 'stream.jpg'], 'Above the clouds by nine.');
    await expect(phone.page.getByText(/^[1-9]\d%$/)).toBeVisible();
    await saveScreenshots(phone, 'banner-uploading');

    await sharePost(phone, ['sushi.jpg']);
    await phone.pressButton(/^2 drafts/);
    await saveScreenshots(phone, 'uploading');

    await phone.pressButton('Back');
    releaseUploads();
    await expect(phone.page.getByRole('button', { name: /^\d draft/ })).toBeHidden();
    await saveScreenshots(phone, 'published');
});

test('offline', async ({ openApp, members }) => {
    const phone = await openApp({ member: members.elena });
    await composePost(
        phone,
        [getDemoMediaPath('lake.mp4')],
        'No signal up here, and nobody minds. '.repeat(5),
    );
    await selectOption(phone, 'Current location');
    await phone.network.setOnline(false);
    await phone.pressButton('Share');
    await expect(phone.page.getByText('Saved as a draft')).toBeVisible();
    await saveScreenshots(phone, 'banner-offline');

    await sharePost(phone, ['pancakes.jpg', 'fig.jpg'], 'Breakfast');
    await phone.pressButton(/^2 drafts/);
    await phone.pressButton('Edit');
    await phone.page.getByLabel('Caption', { exact: true }).fill('Breakfast at the hut');
    await saveScreenshots(phone, 'editing');

    await phone.pressButton('Back');
    await saveScreenshots(phone, 'offline');
});

test('failed', async ({ openApp, members }) => {
    const phone = await openApp({ member: members.elena });
    await phone.network.failRequests('POST /media', 'media_invalid');
    await sharePost(phone, ['otter.jpg'], 'Look who came to say hello');
    await expect(phone.page.getByText("Couldn't post")).toBeVisible();
    await saveScreenshots(phone, 'banner-rejected');

    await phone.network.failRequests('POST /media', 'storage_unavailable');
    await sharePost(phone, ['dune-ridge.jpg'], 'Sand in everything');
    await expect(phone.page.getByText('Retrying soon')).toBeVisible();
    await saveScreenshots(phone, 'banner-retrying');

    await phone.pressButton('2 drafts, Retrying soon');
    await saveScreenshots(phone, 'failed');
});

test('empty', async ({ openApp, members }) => {
    const phone = await openApp({ member: members.elena, path: '/drafts' });
    await expect(phone.page.getByText('No drafts')).toBeVisible();
    await saveScreenshots(phone, 'empty');
});
