import type { DemoMembers } from '../../dev/seed/members';
import { previewTest } from '../playwright/previewTest';
import { startDemoApi, type DemoApi } from './demoApi';
import { installLongTimerControl } from './longTimers';

export { expect } from '@playwright/test';
export { getDemoMediaPath } from '../../dev/seed/demoMedia';
export { saveScreenshots } from './saveScreenshots';

/** Each test starts on unchanged demo data. */
export const test = previewTest.extend<{ members: DemoMembers }, { demoApi: DemoApi }>({
    demoApi: [
        // eslint-disable-next-line no-empty-pattern -- Playwright requires a destructuring pattern.
        async ({}, runTests) => {
            const demoApi = await startDemoApi();
            await runTests(demoApi);
            await demoApi.stop();
        },
        { scope: 'worker', timeout: 180_000 },
    ],
    api: async ({ demoApi }, runTest) => {
        demoApi.restoreDemoData();
        await runTest(demoApi);
    },
    members: ({ demoApi }, runTest) => runTest(demoApi.members),
    openApp: ({ openApp }, runTest) =>
        runTest((options) =>
            openApp({
                ...options,
                async beforeLaunch(phone) {
                    await installLongTimerControl(phone.page);
                    await options?.beforeLaunch?.(phone);
                },
            }),
        ),
});
