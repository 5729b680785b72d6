import type { GeocodedPlace, PlaceInput } from '@pinfolk/contract';
import { createStore, type StoreApi } from 'zustand';

/** Route parameters cannot carry a callback, and coordinates must stay out of URLs. */
interface PlacePickerState {
    /** Receives the result. Set by the field that opened the picker. */
    onPick: ((place: PlaceInput) => void) | null;
    /** The place that the picker's second screen starts from. */
    initialPlace: PlaceInput | null;
    /** Newest first. */
    recentPlaces: GeocodedPlace[];
}

export type PlacePickerStore = StoreApi<PlacePickerState>;

export function createPlacePickerStore(): PlacePickerStore {
    return createStore<PlacePickerState>(() => ({
        onPick: null,
        initialPlace: null,
        recentPlaces: [],
    }));
}
