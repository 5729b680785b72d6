import type { Phone } from '../playwright/phone';
import { createGroup, createMember, createPost } from '../support/factories';
import { expect, saveScreenshots, test } from './fixtures';

const BARCELONA_CARD = /^Barcelona, 5 posts/;

async function waitForPins({ page }: Phone) {
    await expect(page.getByRole('button', { name: BARCELONA_CARD })).toBeVisible();
}

test('pins', async ({ openApp, members }) => {
    const phone = await openApp({ member: members.elena, path: '/map' });
    await waitForPins(phone);
    await saveScreenshots(phone, 'pins');

    await phone.network.setOnline(false);
    await expect(phone.page.getByText('Offline')).toBeVisible();
    await saveScreenshots(phone, 'offline');

    await phone.network.setOnline(true);
    await phone.page.getByRole('radio', { name: 'Family' }).click();
    await saveScreenshots(phone, 'group');
});

test('loading and failure', async ({ openApp, members }) => {
    const phone = await openApp({
        member: members.elena,
        path: '/map',
        beforeLaunch: ({ network }) => network.holdRequests('GET /map'),
    });
    await expect(phone.page.getByRole('radio', { name: 'Family' })).toBeVisible();
    await saveScreenshots(phone, 'loading');

    await phone.network.failRequests('GET /map');
    await phone.page.reload();
    await expect(phone.page.getByText("Couldn't load this")).toBeVisible();
    await saveScreenshots(phone, 'error');
});

test('incomplete viewport', async ({ openApp, members }) => {
    const { pins } = await members.elena.request('GET', '/map?bbox=-180,-90,180,90');
    const phone = await openApp({
        member: members.elena,
        path: '/map',
        beforeLaunch: ({ network }) =>
            network.stubResponses('GET /map', { pins, isTruncated: true }),
    });
    await expect(phone.page.getByText('Zoom in to see more')).toBeVisible();
    await saveScreenshots(phone, 'truncated');

    await phone.network.failRequests('GET /map');
    await phone.pressButton('Go to my location');
    await expect(phone.page.getByText("Couldn't update. Retry")).toBeVisible();
    await saveScreenshots(phone, 'viewport-error');
});

test('no posts', async ({ openApp, api }) => {
    const phone = await openApp({ member: await createMember(api), path: '/map' });
    await expect(phone.page.getByText('No places yet')).toBeVisible();
    await saveScreenshots(phone, 'empty');
});

test('no posts in view, or from a group', async ({ openApp, members }) => {
    await createGroup(members.elena, { name: 'Tuesday climbing at the quarry' });
    const phone = await openApp({ member: members.elena, path: '/map' });
    await waitForPins(phone);
    await phone.updateSettings({ location: { lat: 64.1466, lon: -21.9426 } });
    await phone.pressButton('Go to my location');
    await expect(phone.page.getByText('No posts here')).toBeVisible();
    await saveScreenshots(phone, 'empty-viewport');

    await phone.page.getByRole('radio', { name: /^Tuesday/ }).click();
    await expect(phone.page.getByText(/^Nothing from/)).toBeVisible();
    await saveScreenshots(phone, 'empty-group');
});

test('a cluster of several cities', async ({ openApp, members }) => {
    await createPost(members.maya, { place: { lat: 44.2, lon: -3, source: 'current' } });
    const phone = await openApp({ member: members.elena, path: '/map' });
    await phone.page
        .getByRole('button', { name: /^\d+ posts, .* \+\d$/ })
        .first()
        .click();
    await expect(phone.page.getByText('In this area')).toBeVisible();
    await saveScreenshots(phone, 'cluster-sheet');
});

test('a cluster of own posts', async ({ openApp, members }) => {
    const phone = await openApp({ member: members.elena, path: '/me' });
    await phone.page.getByRole('tab', { name: 'Posts on a map' }).click();
    await saveScreenshots(phone, 'own');
    await phone.page
        .getByRole('button', { name: /^\d+ posts, / })
        .first()
        .click();
    await expect(phone.page.getByRole('dialog')).toBeVisible();
    await saveScreenshots(phone, 'own-cluster-sheet');
});

test('a post from the Feed', async ({ openApp, members }) => {
    const phone = await openApp({ member: members.elena });
    await phone.pressButton('Show on map');
    await expect(phone.page.getByRole('button', { name: /^Rome, 3 posts/ })).toBeVisible();
    await saveScreenshots(phone, 'focused');
});

test('the locate button', async ({ openApp, members }) => {
    const phone = await openApp({ member: members.elena, path: '/map' });
    await phone.pressButton('Go to my location');
    await expect(phone.page.getByRole('button', { name: 'Your location' })).toBeVisible();
    await saveScreenshots(phone, 'located');

    await phone.updateSettings({ permissions: { location: 'denied' } });
    await phone.pressButton('Go to my location');
    await expect(phone.page.getByText('Location access is off')).toBeVisible();
    await saveScreenshots(phone, 'location-denied');
});

test('without a Google Maps key', async ({ openApp, members, api }) => {
    const settings = { isMapAvailable: false };
    const phone = await openApp({ member: members.elena, path: '/map', settings });
    await waitForPins(phone);
    await saveScreenshots(phone, 'no-key');

    const emptyPhone = await openApp({ member: await createMember(api), path: '/map', settings });
    await expect(emptyPhone.page.getByText('No places yet')).toBeVisible();
    await saveScreenshots(emptyPhone, 'no-key-empty');
});
