import { selectOption } from '../playwright/cameraSteps';
import { composePost } from '../playwright/composerSteps';
import type { Phone } from '../playwright/phone';
import { expect, getDemoMediaPath, saveScreenshots, test as baseTest } from './fixtures';

const LOCATION_TIMEOUT = { timeout: 30_000 };

/** `phone` shows the Composer with one photo. */
const test = baseTest.extend<{ phone: Phone }>({
    phone: async ({ openApp, members }, runTest) => {
        const phone = await openApp({ member: members.priya });
        await composePost(phone, [getDemoMediaPath('picos-trail.jpg')], 'Almost at the top.');
        await runTest(phone);
    },
});

function searchPlaces({ page }: Phone, text: string) {
    return page.getByLabel('Search cities').fill(text);
}

async function saveState(phone: Phone, name: string, expectedText: string) {
    await expect(phone.page.getByText(expectedText).last()).toBeVisible(LOCATION_TIMEOUT);
    await saveScreenshots(phone, name);
}

test('search', async ({ phone }) => {
    await selectOption(phone, 'Choose place');
    await saveState(phone, 'search-start', 'Where was this?');

    const releaseRequests = await phone.network.holdRequests('GET /geo/search');
    await searchPlaces(phone, 'portland');
    await saveScreenshots(phone, 'search-loading');
    releaseRequests();
    await saveState(phone, 'search-results', 'Oregon, United States');

    await searchPlaces(phone, 'Eiffel Tower');
    await saveState(phone, 'search-no-results', 'No places found');

    await phone.network.setOnline(false);
    await searchPlaces(phone, 'Paris');
    await saveState(phone, 'search-offline', "Can't connect");
});

test('a landmark, then recent places', async ({ phone }) => {
    await selectOption(phone, 'Choose place');
    await searchPlaces(phone, 'Paris');
    await phone.page
        .getByRole('button', { name: /^Paris, .*France$/ })
        .first()
        .click();
    await saveState(phone, 'adjust-city', 'Pinned at the center of Paris');

    const nameInput = phone.page.getByLabel('Place name (optional)');
    await nameInput.fill('The viewpoint behind the old battery. '.repeat(3));
    await saveState(phone, 'adjust-name-too-long', 'Use 100 characters or fewer.');

    await phone.pressButton('Move pin left');
    await nameInput.fill('Eiffel Tower');
    await saveScreenshots(phone, 'adjust-exact');

    await phone.pressButton('Use this place');
    await saveState(phone, 'field-landmark', 'Eiffel Tower, Paris');

    await selectOption(phone, 'Choose place');
    await saveState(phone, 'search-recent', 'Recent');
});

test('current location', async ({ phone }) => {
    await selectOption(phone, 'Current location');
    await saveState(phone, 'field-current', 'Barcelona, Spain');

    await phone.pressButton(/^Barcelona, Spain/);
    await selectOption(phone, 'City only');
    await saveScreenshots(phone, 'adjust-city-only');
});

test('current location, offline', async ({ phone }) => {
    await phone.network.setOnline(false);
    await selectOption(phone, 'Current location');
    await phone.pressButton(/^Your location/);
    await saveState(phone, 'adjust-offline', 'Needs a connection');
});

test('location timeout', async ({ phone }) => {
    await phone.updateSettings({ location: 'unresponsive' });
    await selectOption(phone, 'Current location');
    await saveState(phone, 'field-locating', 'Finding your location…');
    await saveState(phone, 'field-timeout', "Couldn't find your location");

    await phone.pressButton(/Search for the place$/);
    await phone.pressButton('Use current location');
    await saveState(phone, 'search-location-timeout', 'Search for the place instead.');
});

test('location denied', async ({ phone }) => {
    await phone.updateSettings({ permissions: { location: 'denied' } });
    await selectOption(phone, 'Current location');
    await saveState(phone, 'field-denied', 'Location access is off');

    await selectOption(phone, 'Choose place');
    await saveState(phone, 'search-location-denied', 'Where was this?');
});

test('without a map key', async ({ openApp, members }) => {
    const phone = await openApp({ member: members.priya, settings: { isMapAvailable: false } });
    await composePost(phone, [getDemoMediaPath('picos-trail.jpg')]);
    await selectOption(phone, 'Current location');
    await phone.pressButton(/^Barcelona, Spain/);
    await saveState(phone, 'adjust-no-key', 'Pinned at the center of Barcelona');
});
