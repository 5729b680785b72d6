import type { PlaceInput } from '@pinfolk/contract';
import { useEffect, useEffectEvent, useState, type ReactElement } from 'react';
import { ScrollView, View } from 'react-native';
import { cacheGeocodedPlace } from '@/api/places';
import { Button } from '@/components/ui/Button';
import { Footer } from '@/components/ui/Footer';
import { Header } from '@/components/ui/Header';
import { Screen } from '@/components/ui/Screen';
import { TextField } from '@/components/ui/TextField';
import { useServices } from '@/contexts/ServicesContext';
import { useTheme } from '@/contexts/ThemeContext';
import { useDiscardGuard } from '@/hooks/useDiscardGuard';
import { PinMap } from './PinMap';
import { PrecisionOptions } from './PrecisionOptions';
import { usePlaceForm } from './usePlaceForm';

interface PlaceEditorProps {
    initialPlace: PlaceInput;
    onSubmit(place: PlaceInput): void;
}

/** The name is above the map, so that the keyboard never covers it. */
export function PlaceEditor({ initialPlace, onSubmit }: PlaceEditorProps): ReactElement {
    const { tw } = useTheme();
    const { device, placeHistory, queryClient } = useServices();
    const form = usePlaceForm(initialPlace);
    const cityName = form.geocoded?.cityName;
    const [isSubmitted, setIsSubmitted] = useState(false);
    useDiscardGuard(form.hasChanges && !isSubmitted);

    const submitPlace = useEffectEvent(() => {
        if (form.geocoded) {
            const geocodedPlace = { ...form.geocoded, ...form.place };
            cacheGeocodedPlace(queryClient, geocodedPlace);
            if (geocodedPlace.name !== '') void placeHistory.addPlace(geocodedPlace);
        }
        onSubmit(form.place);
    });

    // An effect, so that the guard is off when `onSubmit` leaves the screen.
    useEffect(() => {
        if (isSubmitted) submitPlace();
    }, [isSubmitted]);

    return (
        <Screen>
            <Header title="Adjust place" />
            <ScrollView
                alwaysBounceVertical={false}
                keyboardShouldPersistTaps="handled"
                contentContainerStyle={tw`grow`}>
                <View style={tw`px-5 py-3`}>
                    <TextField
                        label="Place name (optional)"
                        placeholder={cityName || 'Name this spot'}
                        autoCapitalize="words"
                        enterKeyHint="done"
                        value={form.customName}
                        errorMessage={form.nameError}
                        onChangeText={form.setCustomName}
                    />
                </View>
                {device.map.isAvailable && (
                    <PinMap
                        coordinates={form.coordinates}
                        isCityOnly={form.isCityOnly}
                        isLocked={form.isPinLocked}
                        onMove={form.movePin}
                    />
                )}
                <PrecisionOptions form={form} />
            </ScrollView>
            <Footer>
                <Button
                    label="Use this place"
                    isDisabled={form.nameError !== undefined}
                    onPress={() => setIsSubmitted(true)}
                />
            </Footer>
        </Screen>
    );
}
