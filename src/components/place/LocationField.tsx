import type { PlaceInput } from '@pinfolk/contract';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { AccessibilityInfo, ActivityIndicator, Keyboard, View } from 'react-native';
import { Button } from '@/components/ui/Button';
import { Chip } from '@/components/ui/Chip';
import { ListRow } from '@/components/ui/ListRow';
import { SectionTitle } from '@/components/ui/SectionTitle';
import { useServices } from '@/contexts/ServicesContext';
import { useTheme } from '@/contexts/ThemeContext';
import { LOCATION_FAILURE_MESSAGES, useCurrentLocation } from '@/hooks/useCurrentLocation';
import { useIsCompactHeight } from '@/hooks/useIsCompactHeight';
import { useShowToast } from '@/hooks/useShowToast';
import { PlaceRow } from './PlaceRow';

interface LocationFieldProps {
    value: PlaceInput | null;
    /** Can be called seconds after the render that passed it. */
    onChange(place: PlaceInput | null): void;
    /** `value` is outdated while the current location is being read, so the form should wait. */
    onLocatingChange(isLocating: boolean): void;
}

export function LocationField(props: LocationFieldProps): ReactElement {
    const { value, onChange, onLocatingChange } = props;
    const { tw, colors } = useTheme();
    const { device, placePickerStore } = useServices();
    const { isLocating, failure, requestLocation, cancelRequest } = useCurrentLocation();
    const isCompactHeight = useIsCompactHeight();
    const showToast = useShowToast();
    const source = isLocating ? 'current' : value?.source;
    // Keeps the three chips on one line from a width of 360 pt.
    const chipStyle = tw`grow justify-center px-2`;

    function announceFailure(message: string): void {
        // On a short screen, the row that explains the failure can be scrolled out of view.
        if (isCompactHeight) showToast({ message });
        else AccessibilityInfo.announceForAccessibility(message);
    }

    async function selectCurrentLocation(): Promise<void> {
        if (isLocating) return;
        onLocatingChange(true);
        const result = await requestLocation();
        if (result.status === 'found') {
            onChange({ ...result.coordinates, name: '', source: 'current' });
        }
        if (result.status === 'failed') announceFailure(LOCATION_FAILURE_MESSAGES[result.failure]);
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

    const recoveryAction =
        failure === 'denied'
            ? { label: 'Settings', onPress: device.openSystemSettings }
            : { label: 'Search', onPress: () => openPicker(null) };

    return (
        <View>
            <SectionTitle title="Location" />
            <View
                role="radiogroup"
                aria-label="Location"
                style={tw`flex-row flex-wrap gap-x-1.5 gap-y-2 px-5 py-1`}>
                <Chip
                    label="Current location"
                    isSelected={source === 'current'}
                    onPress={selectCurrentLocation}
                    style={chipStyle}
                />
                <Chip
                    label="Choose place"
                    isSelected={source === 'search'}
                    onPress={() => openPicker(null)}
                    style={chipStyle}
                />
                <Chip
                    label="None"
                    isSelected={source === undefined}
                    onPress={clearPlace}
                    style={chipStyle}
                />
            </View>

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
            {value && !isLocating && <PlaceRow place={value} onPress={() => openPicker(value)} />}
        </View>
    );
}
