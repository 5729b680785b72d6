import type { PlaceInput } from '@pinfolk/contract';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { ActivityIndicator, Keyboard, View } from 'react-native';
import { Button } from '@/components/ui/Button';
import { Chip } from '@/components/ui/Chip';
import { ListRow } from '@/components/ui/ListRow';
import { SectionTitle } from '@/components/ui/SectionTitle';
import { useServices } from '@/contexts/ServicesContext';
import { useTheme } from '@/contexts/ThemeContext';
import { LOCATION_FAILURE_MESSAGES, useCurrentLocation } from '@/hooks/useCurrentLocation';
import { PlaceRow } from './PlaceRow';

interface LocationFieldProps {
    value: PlaceInput | null;
    /** Can be called seconds after the render that passed it. */
    onChange(place: PlaceInput | null): void;
    /** `value` is outdated while the current location is being read, so the form should wait. */
    onLocatingChange?(isLocating: boolean): void;
}

export function LocationField(props: LocationFieldProps): ReactElement {
    const { value, onChange, onLocatingChange } = props;
    const { tw, colors } = useTheme();
    const { device, placePickerStore } = useServices();
    const { isLocating, failure, requestLocation, cancelRequest } = useCurrentLocation();
    const source = isLocating ? 'current' : value?.source;

    async function selectCurrentLocation(): Promise<void> {
        if (isLocating) return;
        onLocatingChange?.(true);
        const result = await requestLocation();
        if (result.status === 'found') {
            onChange({ ...result.coordinates, name: '', source: 'current' });
        }
        onLocatingChange?.(false);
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

    const recoveryAction =
        failure === 'denied'
            ? { label: 'Settings', onPress: device.openSystemSettings }
            : { label: 'Search', onPress: () => openPicker(null) };

    return (
        <View>
            <SectionTitle title="Location" />
            <View role="radiogroup" style={tw`flex-row flex-wrap gap-2 px-5 py-1`}>
                <Chip
                    label="Current location"
                    isSelected={source === 'current'}
                    onPress={selectCurrentLocation}
                />
                <Chip
                    label="Choose place"
                    isSelected={source === 'search'}
                    onPress={() => openPicker(null)}
                />
                <Chip label="None" isSelected={source === undefined} onPress={clearPlace} />
            </View>
            <View aria-live="polite">
                {isLocating && (
                    <ListRow
                        leading={<ActivityIndicator color={colors.label} style={tw`size-6`} />}
                        title="Finding your location…"
                    />
                )}
                {failure && (
                    <ListRow
                        icon="alert-circle-outline"
                        title={LOCATION_FAILURE_MESSAGES[failure]}
                        subtitle="You can choose a place instead."
                        action={<Button variant="secondary" size="small" {...recoveryAction} />}
                    />
                )}
                {value && !isLocating && (
                    <PlaceRow place={value} onPress={() => openPicker(value)} />
                )}
            </View>
        </View>
    );
}
