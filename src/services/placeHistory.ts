import { geocodedPlaceSchema, type GeocodedPlace } from '@pinfolk/contract';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { z } from 'zod';
import type { PlacePickerStore } from '@/stores/placePickerStore';
import type { AccountResource } from './sessionManager';

const STORAGE_KEY = 'pinfolk.recentPlaces';
const STORAGE_VERSION = 1;
const MAX_RECENT_PLACE_COUNT = 8;

const storedHistorySchema = z.object({
    version: z.literal(STORAGE_VERSION),
    ownerId: z.string(),
    places: z.array(geocodedPlaceSchema),
});

export interface PlaceHistory extends Required<AccountResource> {
    addPlace(place: GeocodedPlace): Promise<void>;
    clearPlaces(): Promise<void>;
}

async function loadPlaces(userId: string): Promise<GeocodedPlace[]> {
    const json = await AsyncStorage.getItem(STORAGE_KEY);
    if (json === null) return [];
    const { ownerId, places } = storedHistorySchema.parse(JSON.parse(json));
    return ownerId === userId ? places : [];
}

/** Keeps the recent places of the signed-in account, in `store` and in AsyncStorage. */
export function createPlaceHistory(store: PlacePickerStore): PlaceHistory {
    let ownerId: string | undefined;

    return {
        async open(userId) {
            ownerId = userId;
            // An unreadable history must not prevent the session from opening.
            store.setState({ recentPlaces: await loadPlaces(userId).catch(() => []) });
        },
        async close() {
            store.setState(store.getInitialState());
            await AsyncStorage.removeItem(STORAGE_KEY);
        },
        async addPlace(place) {
            const otherPlaces = store
                .getState()
                .recentPlaces.filter(
                    ({ name, cityKey }) => name !== place.name || cityKey !== place.cityKey,
                );
            const places = [place, ...otherPlaces].slice(0, MAX_RECENT_PLACE_COUNT);
            store.setState({ recentPlaces: places });
            const json = JSON.stringify({ version: STORAGE_VERSION, ownerId, places });
            await AsyncStorage.setItem(STORAGE_KEY, json);
        },
        async clearPlaces() {
            store.setState({ recentPlaces: [] });
            await AsyncStorage.removeItem(STORAGE_KEY);
        },
    };
}
