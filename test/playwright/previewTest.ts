import { expect, test, type BrowserContext, type Page } from '@playwright/test';
import { buildPreviewLink } from '../../dev/preview/previewLink';
import type { SettingsUpdate } from '../../dev/preview/settings';
import type { Account, RunningApi } from '../support/factories';
import { DISPLAYS, type Display } from './displays';
import { createPhone, type Phone } from './phone';

const GRANTED_PERMISSIONS = {
    camera: 'granted',
    microphone: 'granted',
    gallery: 'granted',
    location: 'granted',
} as const;

interface OpenAppOptions {
    /** Without it, the app starts signed out. */
    member?: Account;
    path?: string;
    /** Permissions that it does not name are granted. */
    settings?: SettingsUpdate;
    /** Runs before the app loads, to intercept its first requests. */
    beforeLaunch?(phone: Phone): Promise<unknown>;
}

function buildLaunchLink(
    api: RunningApi,
    { fontScale }: Display,
    { member, path = '/', settings }: OpenAppOptions,
) {
    const permissions = { ...GRANTED_PERMISSIONS, ...settings?.permissions };
    return buildPreviewLink(new URL(path, process.env.PREVIEW_URL).href, {
        session: member && {
            token: member.token,
            userId: member.id,
            hasProfile: member.hasProfile,
        },
        settings: { apiUrl: api.url, fontScale, ...settings, permissions },
    });
}

async function loadPreview(page: Page, link: string) {
    // Metro's sockets stay unconnected, so that saving a file does not change a running page.
    await page.routeWebSocket(/\/(hot|message)/, () => {});
    const [bundleResponse] = await Promise.all([
        page.waitForResponse((response) => response.request().resourceType() === 'script', {
            timeout: 0,
        }),
        page.goto(link),
    ]);
    if (!bundleResponse.ok()) {
        throw new Error(
            `the preview bundle failed to build: ${(await bundleResponse.json()).message}`,
        );
    }
    await page.waitForFunction(() => 'preview' in window);
}

/** Each suite supplies `api`. Each `openApp` call is another phone; an uncaught error fails the test. */
export const previewTest = test.extend<{
    api: RunningApi;
    display: Display;
    openApp(options?: OpenAppOptions): Promise<Phone>;
}>({
    api: [undefined as never, { option: true }],
    display: [DISPLAYS.large, { option: true }],

    openApp: async ({ browser, api, display }, runTest) => {
        const contexts: BrowserContext[] = [];
        const uncaughtErrors: string[] = [];

        await runTest(async (options = {}) => {
            const context = await browser.newContext({
                permissions: ['clipboard-read', 'clipboard-write'],
            });
            contexts.push(context);
            const phone = await createPhone(await context.newPage(), api.url, display);
            phone.page.on('pageerror', (error) =>
                uncaughtErrors.push(error.stack || error.message),
            );
            await options.beforeLaunch?.(phone);
            await loadPreview(phone.page, buildLaunchLink(api, display, options));
            return phone;
        });

        await Promise.all(contexts.map((context) => context.close()));
        expect(uncaughtErrors).toEqual([]);
    },
});
