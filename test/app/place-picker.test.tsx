import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { FAKE_CITIES } from '../fakes/geocoder';
import { selectOption, takePhoto, waitForFeedPost } from '../support/cameraSteps';
import { openComposer } from '../support/composerSteps';
import type { Member } from '../support/factories';
import { pressButton } from '../support/userActions';

const { kyoto, paris } = FAKE_CITIES;
const PONTOCHO = { lat: 35.005671, lon: 135.771049 };
const EIFFEL_TOWER = { lat: 48.8584, lon: 2.2945 };

async function openPicker() {
    fireEvent.press(await screen.findByRole('radio', { name: 'Choose place' }));
    return screen.findByLabelText('Search cities');
}

async function selectParis() {
    fireEvent.changeText(await openPicker(), ' PARIS ');
    await pressButton('Paris, Île-de-France, France');
}

async function sharePost(member: Member) {
    await pressButton('Share');
    return waitForFeedPost(member);
}

/** Returns the function that lets the device answer. */
function holdLocation(device) {
    let resolveLocation;
    const pendingLocation = new Promise((resolve) => (resolveLocation = resolve));
    device.location.getCurrentCoordinates.mockReturnValueOnce(pendingLocation);
    return () => act(async () => resolveLocation(PONTOCHO));
}

test('search tells two cities with one name apart by region', async () => {
    const { member } = await openComposer();

    fireEvent.changeText(await openPicker(), 'portland');
    await pressButton('Portland, Maine, United States');
    await pressButton('Use this place');

    expect((await sharePost(member)).place).toMatchObject({
        name: 'Portland',
        cityKey: 'Portland-4975802|US',
        source: 'search',
    });
});

test('moving the pin and typing a name posts a landmark', async () => {
    const { device, member } = await openComposer();
    await selectParis();

    fireEvent.changeText(await screen.findByLabelText(/^Place name/), ' Eiffel  Tower ');
    device.map.moveCamera({ center: EIFFEL_TOWER, zoom: 16 });
    await pressButton('Use this place');

    expect((await sharePost(member)).place).toMatchObject({
        ...EIFFEL_TOWER,
        name: 'Eiffel Tower',
        cityKey: 'Paris|FR',
    });
});

test('the arrow buttons move the pin without a drag', async () => {
    const { member } = await openComposer();
    await selectParis();

    await pressButton('Move pin up');
    await pressButton('Use this place');

    const { place } = await sharePost(member);
    expect(place.lat).toBeGreaterThan(paris.lat);
    expect(place.lon).toBe(paris.lon);
});

test('a recent place is chosen with one tap, also offline', async () => {
    const { device } = await openComposer();
    await selectParis();
    await pressButton('Use this place');
    await selectOption('None');
    device.network.setOnline(false);

    await openPicker();
    await pressButton('Paris, City only · Île-de-France, France');

    expect(
        await screen.findByLabelText('Paris, France, Friends see only the city'),
    ).toBeOnTheScreen();
});

test('a new post does not inherit the place of one whose items were removed', async () => {
    const { member, relaunch } = await openComposer();
    await selectParis();
    await pressButton('Use this place');
    await pressButton('Remove photo 1');

    await relaunch('/camera');
    await takePhoto();
    await pressButton('Next');

    expect((await sharePost(member)).place).toBeNull();
});

describe('"City only"', () => {
    async function selectCityOnly({ isMapAvailable }) {
        const app = await openComposer();
        app.services.device.map.isAvailable = isMapAvailable;
        app.device.location.getCurrentCoordinates.mockResolvedValueOnce(PONTOCHO);
        await openPicker();
        await pressButton('Use current location');
        await selectOption('City only, Pinned at the center of Kyoto');
        return app;
    }

    test("posts the city's coordinates, also without a Google Maps key", async () => {
        const { member } = await selectCityOnly({ isMapAvailable: false });
        expect(screen.queryByTestId('map-view')).not.toBeOnTheScreen();

        await pressButton('Use this place');

        expect((await sharePost(member)).place).toMatchObject({
            name: 'Kyoto',
            lat: kyoto.lat,
            lon: kyoto.lon,
        });
    });

    test('is not discarded by Back without a confirmation', async () => {
        const { device } = await selectCityOnly({ isMapAvailable: true });

        await pressButton('Back');

        await waitFor(() => expect(device.dialogs.confirm).toHaveBeenCalledTimes(1));
    });

    test('is not undone by a late report from the map', async () => {
        const { device, member } = await selectCityOnly({ isMapAvailable: true });

        device.map.moveCamera({ center: PONTOCHO, zoom: 15 });
        await pressButton('Use this place');

        expect((await sharePost(member)).place).toMatchObject({ lat: kyoto.lat, lon: kyoto.lon });
    });
});

describe('current location', () => {
    test('is not offered by the picker when the permission is denied', async () => {
        const { device } = await openComposer();
        device.location.permission.status = 'denied';

        await openPicker();
        await act(async () => {});

        expect(screen.queryByText('Use current location')).not.toBeOnTheScreen();
    });

    test('times out after 10 s and offers search', async () => {
        const { device } = await openComposer();
        holdLocation(device);
        jest.useFakeTimers();
        fireEvent.press(screen.getByRole('radio', { name: 'Current location' }));

        await act(() => jest.advanceTimersByTimeAsync(10_000));
        jest.useRealTimers();
        await pressButton(/Search for the place$/);

        expect(await screen.findByLabelText('Search cities')).toBeOnTheScreen();
    });

    test('is discarded if it arrives after "None" was chosen', async () => {
        const { device, member } = await openComposer();
        const releaseLocation = holdLocation(device);
        await selectOption('Current location');

        await selectOption('None');
        await releaseLocation();

        expect((await sharePost(member)).place).toBeNull();
    });

    test('disables Share until it arrives', async () => {
        const { device } = await openComposer();
        const releaseLocation = holdLocation(device);

        await selectOption('Current location');

        expect(screen.getByRole('button', { name: 'Share' })).toBeDisabled();
        await releaseLocation();
        await waitFor(() => expect(screen.getByRole('button', { name: 'Share' })).toBeEnabled());
    });
});
