import { readFileSync } from 'node:fs';
import { basename } from 'node:path';
import { test } from '@playwright/test';
import { DISPLAYS, type DisplayName } from '../playwright/displays';
import type { Phone } from '../playwright/phone';
import { setLongTimersPaused } from './longTimers';

const DISPLAY_NAMES = Object.keys(DISPLAYS) as DisplayName[];
const SYSTEM_BARS_STYLE = readFileSync(new URL('systemBars.css', import.meta.url), 'utf8');

/** Runs in the page. `timeoutMs` ends the wait on a screen with an endless animation. */
async function waitUntilDomIsIdle({ idleMs, timeoutMs }: { idleMs: number; timeoutMs: number }) {
    await document.fonts.ready;
    const startTime = performance.now();
    let changeTime = startTime;
    const observer = new MutationObserver(() => (changeTime = performance.now()));
    observer.observe(document.body, { attributes: true, childList: true, subtree: true });
    while (performance.now() < Math.min(changeTime + idleMs, startTime + timeoutMs)) {
        await new Promise(requestAnimationFrame);
    }
    observer.disconnect();
}

async function waitUntilRendered({ page, network }: Phone) {
    let isLoading;
    do {
        isLoading = network.isLoadingMedia();
        await page.evaluate(waitUntilDomIsIdle, { idleMs: 250, timeoutMs: 1_000 });
    } while (isLoading || network.isLoadingMedia());
}

/**
 * Saves the current state in both color schemes on each display, as
 * `screenshots/<spec file>/<name>.<display>.<scheme>.png`, then restores the display.
 */
export async function saveScreenshots(
    phone: Phone,
    name: string,
    { displays = DISPLAY_NAMES } = {},
) {
    const { page } = phone;
    const outputDirectory = `screenshots/${basename(test.info().file, '.spec.ts')}`;
    const initialDisplay = phone.getDisplay();
    await setLongTimersPaused(page, true);

    for (const display of displays) {
        await phone.setDisplay(display);
        for (const colorScheme of ['light', 'dark'] as const) {
            await page.emulateMedia({ colorScheme });
            await waitUntilRendered(phone);
            const path = `${outputDirectory}/${name}.${display}.${colorScheme}.png`;
            await page.screenshot({ path, style: SYSTEM_BARS_STYLE });
        }
    }

    await phone.setDisplay(initialDisplay);
    await page.emulateMedia({ colorScheme: 'light' });
    await waitUntilRendered(phone);
    await setLongTimersPaused(page, false);
}
