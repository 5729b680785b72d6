import { readFileSync } from 'node:fs';
import { basename } from 'node:path';
import { test } from '@playwright/test';
import type { Phone } from '../playwright/phone';
import { setLongTimersPaused } from './longTimers';

const SYSTEM_BARS_STYLE = readFileSync(new URL('systemBars.css', import.meta.url), 'utf8');

/**
 * Runs in the page. It counts frames, since a busy machine draws few in a given time.
 * `maxFrameCount` ends the wait on a screen with an endless animation.
 */
async function waitUntilDomIsIdle({ idleFrameCount, maxFrameCount }) {
    await document.fonts.ready;
    let frameIndex = 0;
    let changedFrameIndex = 0;
    const observer = new MutationObserver(() => (changedFrameIndex = frameIndex));
    observer.observe(document.body, { attributes: true, childList: true, subtree: true });
    while (frameIndex < Math.min(changedFrameIndex + idleFrameCount, maxFrameCount)) {
        await new Promise(requestAnimationFrame);
        frameIndex += 1;
    }
    observer.disconnect();
}

async function waitUntilRendered({ page, network }: Phone) {
    let isLoading;
    do {
        isLoading = network.isLoadingMedia();
        await page.evaluate(waitUntilDomIsIdle, { idleFrameCount: 12, maxFrameCount: 40 });
    } while (isLoading || network.isLoadingMedia());
}

/** Saves the current state as `screenshots/<spec file>/<name>.<display>.<color scheme>.png`. */
export async function saveScreenshots(phone: Phone, name: string) {
    const { page } = phone;
    const { file, project } = test.info();
    const outputDirectory = `screenshots/${basename(file, '.spec.ts')}`;
    await setLongTimersPaused(page, true);

    for (const colorScheme of ['light', 'dark'] as const) {
        await page.emulateMedia({ colorScheme });
        await waitUntilRendered(phone);
        const path = `${outputDirectory}/${name}.${project.name}.${colorScheme}.png`;
        await page.screenshot({ path, style: SYSTEM_BARS_STYLE });
    }

    await setLongTimersPaused(page, false);
}
