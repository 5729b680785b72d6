import type { PlaceInput } from '@pinfolk/contract';
import { router } from 'expo-router';
import type { PlacePickerStore } from '@/stores/placePickerStore';

/** Passes `place` to the field that opened the picker, and closes its screens. Acts only once. */
export function finishPlacePicker(
    store: PlacePickerStore,
    place: PlaceInput,
    { screenCount }: { screenCount: number },
): void {
    const { onPick } = store.getState();
    if (!onPick) return;
    store.setState({ initialPlace: null, onPick: null });
    onPick(place);
    router.dismiss(screenCount);
}
