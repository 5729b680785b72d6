import { Redirect, router, useLocalSearchParams } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { PlaceEditor } from '@/components/place/PlaceEditor';
import { useServices } from '@/contexts/ServicesContext';

export default function AdjustPlaceRoute(): ReactElement {
    const { from } = useLocalSearchParams<{ from?: 'search' }>();
    const { placePickerStore } = useServices();
    const [{ initialPlace }] = useState(placePickerStore.getState);
    if (!initialPlace) return <Redirect href="/" />;

    return (
        <PlaceEditor
            initialPlace={initialPlace}
            onSubmit={(place) => {
                // Taken once: a second press would also close the screen that opened the picker.
                const { onPick } = placePickerStore.getState();
                if (!onPick) return;
                placePickerStore.setState({ initialPlace: null, onPick: null });
                onPick(place);
                router.dismiss(from === 'search' ? 2 : 1);
            }}
        />
    );
}
