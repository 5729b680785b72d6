import { Redirect, useLocalSearchParams } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { finishPlacePicker } from '@/components/place/finishPlacePicker';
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
            onSubmit={(place) =>
                finishPlacePicker(placePickerStore, place, {
                    screenCount: from === 'search' ? 2 : 1,
                })
            }
        />
    );
}
