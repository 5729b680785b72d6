import type { PlaceInput } from '@pinfolk/contract';
import { router } from 'expo-router';
import { useRef, type ReactElement } from 'react';
import { ActivityIndicator, Keyboard, View, type LayoutChangeEvent } from 'react-native';
import { ListRow } from '@/components/ui/ListRow';
import { SectionTitle } from '@/components/ui/SectionTitle';
import { useServices } from '@/contexts/ServicesContext';
import { useTheme } from '@/contexts/ThemeContext';
import { useCurrentLocation } from '@/hooks/useCurrentLocation';
import { LocationFailureRow } from './LocationFailureRow';
import { LocationOptions } from './LocationOptions';
import { PlaceRow } from './PlaceRow';

interface LocationFieldProps {
    value: PlaceInput | null;
    /** Can be called seconds after the render that passed it. */
    onChange(place: PlaceInput | null): void;
    /** `value` is outdated while the current location is being read, so the form should wait. */
    onLocatingChange(isLocating: boolean): void;
    /** A row was added, which a short screen must scroll to. `y` is the field's top edge. */
    onExpand(y: number): void;
}

export function LocationField(props: LocationFieldProps): ReactElement {
    const { value, onChange, onLocatingChange, onExpand } = props;
    const { tw, colors } = useTheme();
    const { placePickerStore } = useServices();
    const { isLocating, failure, requestLocation, cancelRequest } = useCurrentLocation();
    const heightRef = useRef(Infinity);

    async function selectCurrentLocation(): Promise<void> {
        if (isLocating) return;
        Keyboard.dismiss();
        onLocatingChange(true);
        const result = await requestLocation();
        if (result.status === 'found') {
            onChange({ ...result.coordinates, name: '', source: 'current' });
        }
        onLocatingChange(false);
    }

    function openPicker(initialPlace: PlaceInput | null): void {
        cancelRequest();
        Keyboard.dismiss();
        placePickerStore.setState({ initialPlace, onPick: onChange });
        router.navigate(initialPlace ? '/place-picker/adjust' : '/place-picker');
    }

    function clearPlace(): void {
        cancelRequest();
        onChange(null);
    }

    function handleLayout({ nativeEvent: { layout } }: LayoutChangeEvent): void {
        // A screen that is hidden behind the picker can report an empty layout.
        if (layout.height === 0) return;
        if (layout.height > heightRef.current) onExpand(layout.y);
        heightRef.current = layout.height;
    }

    return (
        <View onLayout={handleLayout}>
            <SectionTitle title="Location" />
            <LocationOptions
                source={isLocating ? 'current' : value?.source}
                onSelectCurrent={selectCurrentLocation}
                onSearch={() => openPicker(null)}
                onClear={clearPlace}
            />
            {isLocating && (
                <ListRow
                    leading={<ActivityIndicator color={colors.label} style={tw`size-6`} />}
                    title="Finding your location…"
                    subtitle="This can take a few seconds"
                />
            )}
            {failure && <LocationFailureRow failure={failure} onSearch={() => openPicker(null)} />}
            {value && !isLocating && <PlaceRow place={value} onPress={() => openPicker(value)} />}
        </View>
    );
}
