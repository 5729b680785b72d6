import { Redirect, router, useLocalSearchParams } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { PlaceEditor } from '@/components/place/PlaceEditor';
import { useServices } from '@/contexts/ServicesContext';

export default function AdjustPlaceRoute(): ReactElement {
    const { from } = useLocalSearchParams<{ from?: 'search' }>();
    const { placePickerStore } = useServices();
    const [{ initialPlace, onPick }] = useState(placePickerStore.getState);
    if (!initialPlace || !onPick) return <Redirect href="/" />;

    return (
        <PlaceEditor
            initialPlace={initialPlace}
            onSubmit={(place) => {
                placePickerStore.setState({ initialPlace: null, onPick: null });
                onPick(place);
                router.dismiss(from === 'search' ? 2 : 1);
            }}
        />
    );
}
