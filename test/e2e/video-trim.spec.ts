import type { Page } from '@playwright/test';
import { dragPointer, dragTrimHandle, pickFromGallery } from '../playwright/cameraSteps';
import type { Phone } from '../playwright/phone';
import { createFriends } from '../support/factories';
import { getClipPath } from '../support/mediaFixtures';
import { getColorName } from '../support/patternPhoto';
import { expect, test } from './fixtures';

/** The clip is red to 5 s, lime to 12 s, then blue. The stored file starts at this keyframe. */
const SOURCE_OFFSET_MS = 4_000;

async function shareTrimmedClip(phone: Phone) {
    await pickFromGallery(phone, getClipPath('colors-30s.mp4'));
    await phone.pressButton('Edit video 1');
    await dragTrimHandle(phone, 'start', 5 / 30);
    await dragTrimHandle(phone, 'end', -18 / 30);
    await phone.pressButton('Done');
    await phone.pressButton('Share');
    await expect(phone.page.getByText('Post shared')).toBeVisible();
    await phone.page.close();
}

/** Runs in the page: records the video's time and color on every animation frame. */
function startSampling() {
    const samples = [];
    const context = new OffscreenCanvas(1, 1).getContext('2d', { willReadFrequently: true });
    Reflect.set(window, 'videoSamples', samples);

    requestAnimationFrame(function recordSample() {
        requestAnimationFrame(recordSample);
        const video = document.querySelector('video');
        if (!video || video.readyState < video.HAVE_CURRENT_DATA) return;
        context.drawImage(video, 0, 0, 1, 1);
        const pixel = [...context.getImageData(0, 0, 1, 1).data];
        samples.push({ fileTimeMs: video.currentTime * 1000, pixel });
    });
}

/** Summarizes the samples since the previous call, once a pending seek has been sampled too. */
async function collectSamples(page: Page) {
    await expect(page.locator('video')).toHaveJSProperty('seeking', false);
    const samples = await page.evaluate(async () => {
        await new Promise(requestAnimationFrame);
        return Reflect.get(window, 'videoSamples').splice(0);
    });
    const clipTimesMs = samples.map(({ fileTimeMs }) => fileTimeMs + SOURCE_OFFSET_MS);
    return {
        colors: [...new Set(samples.map(({ pixel }) => getColorName(pixel)))],
        minSeconds: Math.min(...clipTimesMs) / 1000,
        maxSeconds: Math.max(...clipTimesMs) / 1000,
    };
}

async function seekPastEdge(page: Page, direction: -1 | 1) {
    const { x, y, width, height } = await page.getByRole('slider').boundingBox();
    const center = { x: x + width / 2, y: y + height / 2 };
    await dragPointer(page, center, { x: direction * (width / 2 + 40), y: 0 });
}

test('a friend can play and seek only the 5–12 s that a 30 s clip was trimmed to', async ({
    openApp,
    api,
}) => {
    const { author, friend } = await createFriends(api);
    await shareTrimmedClip(await openApp({ member: author, path: '/camera' }));
    const [post] = (await friend.request('GET', '/feed')).posts;
    expect(post.media[0]).toMatchObject({
        trimStartMs: 5_000,
        trimEndMs: 12_000,
        sourceOffsetMs: SOURCE_OFFSET_MS,
    });
    const { page } = await openApp({
        member: friend,
        path: `/post/${post.id}`,
        beforeLaunch: (phone) => phone.page.addInitScript(startSampling),
    });

    await test.step('playback', async () => {
        await expect(page.getByText('0:07 / 0:07')).toBeVisible();
        await expect(page.getByRole('button', { name: 'Play', exact: true })).toBeVisible();

        const samples = await collectSamples(page);
        expect(samples).toMatchObject({ colors: ['lime'], maxSeconds: expect.closeTo(12, 1) });
        expect(samples.minSeconds).toBeGreaterThanOrEqual(5);
    });

    await test.step('a seek past the start of the bar', async () => {
        await seekPastEdge(page, -1);

        expect(await collectSamples(page)).toMatchObject({ colors: ['lime'], minSeconds: 5 });
    });

    await test.step('a seek past the end of the bar', async () => {
        await seekPastEdge(page, 1);

        expect(await collectSamples(page)).toMatchObject({
            colors: ['lime'],
            maxSeconds: expect.closeTo(12, 1),
        });
    });
});
