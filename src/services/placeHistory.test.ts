import AsyncStorage from '@react-native-async-storage/async-storage';
import { createPlacePickerStore } from '@/stores/placePickerStore';
import { PIN_PLACES } from '../../test/support/pinFixtures';
import { createPlaceHistory } from './placeHistory';

async function openHistory(userId: string, addedNames: string[] = []) {
    const store = createPlacePickerStore();
    const history = createPlaceHistory(store);
    await history.open(userId);
    for (const name of addedNames) {
        await history.addPlace({
            ...PIN_PLACES.lisbon,
            name,
            source: 'search',
            regionName: 'Lisbon',
            countryName: 'Portugal',
            cityCenter: null,
        });
    }
    return { history, listNames: () => store.getState().recentPlaces.map(({ name }) => name) };
}

test('restores the places after a restart, newest first', async () => {
    await openHistory('ana', ['Alfama', 'Belém']);

    const { listNames } = await openHistory('ana');

    expect(listNames()).toEqual(['Belém', 'Alfama']);
});

test('moves a place that is used again to the front', async () => {
    const { listNames } = await openHistory('ana', ['Alfama', 'Belém', 'Alfama']);

    expect(listNames()).toEqual(['Alfama', 'Belém']);
});

test('keeps the newest 8 places', async () => {
    const { listNames } = await openHistory('ana', [...'123456789']);

    expect(listNames()).toEqual([...'98765432']);
});

test("does not open another account's places", async () => {
    await openHistory('ana', ['Alfama']);

    const { listNames } = await openHistory('ben');

    expect(listNames()).toEqual([]);
});

test('leaves nothing in memory or in storage after sign-out', async () => {
    const { history, listNames } = await openHistory('ana', ['Alfama']);

    await history.close('ana', 'signOut');

    expect(listNames()).toEqual([]);
    expect(await AsyncStorage.getAllKeys()).toEqual([]);
});

test('opens empty if the stored history is corrupt', async () => {
    await AsyncStorage.setItem('pinfolk.recentPlaces', '{"version":');

    const { listNames } = await openHistory('ana');

    expect(listNames()).toEqual([]);
});
