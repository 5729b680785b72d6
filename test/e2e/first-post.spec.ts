import type { Locator } from '@playwright/test';
import { getDemoMediaPath } from '../../dev/seed/demoMedia';
import { selectOption } from '../playwright/cameraSteps';
import { composePost } from '../playwright/composerSteps';
import type { Phone } from '../playwright/phone';
import { completeProfileSetup, completeSignIn } from '../playwright/signInSteps';
import { createUniqueEmail } from '../support/factories';
import { expect, test } from './fixtures';

const CAPTION = 'We found the sushi bar again';

function pressTab({ page }: Phone, name: string) {
    return page.getByRole('tab', { name }).click();
}

/** A thumbhash is at most 32 px wide, so a larger result means that the photo itself loaded. */
function getLargestImageWidth(container: Locator) {
    return container
        .locator('img')
        .evaluateAll((images: HTMLImageElement[]) =>
            Math.max(...images.map(({ naturalWidth }) => naturalWidth)),
        );
}

test('two members become friends by QR, and one sees the photo of the other in the Feed and on the Map', async ({
    openApp,
    api,
}) => {
    test.slow();
    const ana = await openApp();
    const ben = await openApp();

    await test.step('both sign in with a mailed code', async () => {
        await completeSignIn(ana, api, createUniqueEmail());
        await completeProfileSetup(ana, 'Ana');
        await completeSignIn(ben, api, createUniqueEmail());
        await completeProfileSetup(ben, 'Ben');
    });

    await test.step("Ben scans the code on Ana's screen", async () => {
        await ana.pressButton('Add friend');
        await expect(ana.page.getByRole('img', { name: 'Your QR code' })).toBeVisible();
        await ben.pressButton('Add friend');
        await ben.pressButton('Scan a code');
        await ben.presentQrCode(await ana.page.screenshot());
        await expect(ben.page.getByText('Request sent')).toBeVisible();
        await ben.pressButton('Done');
    });

    await test.step('Ana follows back', async () => {
        await ana.pressButton(/^(Back|Close)$/);
        await pressTab(ana, 'Friends');
        await ana.pressButton('Requests, Ben follows you');
        await ana.pressButton('Follow back Ben');
        await ana.pressButton('Back');
    });

    await test.step('Ana shares a photo with a place', async () => {
        await composePost(ana, [getDemoMediaPath('sushi.jpg')], CAPTION);
        await selectOption(ana, 'Choose place');
        await ana.page.getByLabel('Search cities').fill('kyoto');
        await ana.page
            .getByRole('button', { name: /^Kyoto, .*Japan$/ })
            .first()
            .click();
        await ana.pressButton('Use this place');
        await expect(ana.page.getByText('1 person can see this')).toBeVisible();
        await ana.pressButton('Share');
        await expect(ana.page.getByRole('button', { name: 'Photo by Ana' })).toBeVisible();
    });

    await test.step('Ben sees it in the Feed', async () => {
        await ben.page.reload();
        await expect(ben.page.getByText(CAPTION).first()).toBeVisible();
        const feed = ben.page.getByTestId('feed-pager');
        await expect.poll(() => getLargestImageWidth(feed)).toBeGreaterThan(300);
    });

    await test.step('Ben sees it on the Map', async () => {
        await pressTab(ben, 'Map');
        const pin = ben.page.getByRole('button', { name: '1 post, Kyoto' });
        await expect.poll(() => getLargestImageWidth(pin)).toBeGreaterThan(300);
    });
});
