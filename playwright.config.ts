import { defineConfig } from '@playwright/test';
import { findChromium } from './test/playwright/chromium';
import { DISPLAYS } from './test/playwright/displays';

export default defineConfig({
    globalSetup: './test/playwright/servePreview.ts',
    // Playwright empties this directory at start, which would break a concurrent run.
    outputDir: `test-results/${(process.env.TEST_RUN_ID ??= String(process.pid))}`,
    forbidOnly: Boolean(process.env.CI),
    reporter: 'list',
    timeout: 120_000,
    expect: { timeout: 20_000 },
    use: {
        actionTimeout: 20_000,
        hasTouch: true,
        locale: 'en-US',
        screenshot: 'only-on-failure',
        launchOptions: {
            executablePath: findChromium(),
            // A phone app has neither a same-origin policy nor an autoplay policy.
            args: ['--disable-web-security', '--autoplay-policy=no-user-gesture-required'],
        },
    },
    projects: [
        { name: 'e2e', testDir: 'test/e2e' },
        ...Object.entries(DISPLAYS).map(([name, display]) => ({
            name,
            testDir: 'test/screenshots',
            use: { deviceScaleFactor: 2, display },
        })),
    ],
});
