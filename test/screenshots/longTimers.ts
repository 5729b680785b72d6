import type { Page } from '@playwright/test';

// Saving a state takes seconds, in which a toast would expire or a held request would time out.
// Playwright's clock can pause only all timers, including those that rendering needs.

const PAUSE_KEY = 'test.areLongTimersPaused';
const MIN_DELAY_MS = 2_000;

export async function installLongTimerControl(page: Page) {
    await page.addInitScript(
        ({ pauseKey, minDelayMs }) => {
            const setNativeTimeout = window.setTimeout;
            function setPausableTimeout(
                callback: (...values: unknown[]) => void,
                delayMs = 0,
                ...values: unknown[]
            ) {
                if (delayMs < minDelayMs) return setNativeTimeout(callback, delayMs, ...values);
                const timer = setInterval(() => {
                    if (sessionStorage[pauseKey] === 'true') return;
                    clearInterval(timer);
                    callback(...values);
                }, delayMs);
                return timer;
            }
            Object.assign(window, { setTimeout: setPausableTimeout });
        },
        { pauseKey: PAUSE_KEY, minDelayMs: MIN_DELAY_MS },
    );
}

/** While paused, a timeout of `MIN_DELAY_MS` or more restarts instead of firing. */
export async function setLongTimersPaused(page: Page, isPaused: boolean) {
    await page.evaluate(([key, value]) => sessionStorage.setItem(key, value), [
        PAUSE_KEY,
        String(isPaused),
    ] as const);
}
