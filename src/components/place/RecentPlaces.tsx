import type { GeocodedPlace } from '@pinfolk/contract';
import type { ReactElement } from 'react';
import { useStore } from 'zustand';
import { EmptyState } from '@/components/ui/EmptyState';
import { SectionTitle } from '@/components/ui/SectionTitle';
import { useServices } from '@/contexts/ServicesContext';
import { PlaceResultRow } from './PlaceResultRow';

export function RecentPlaces({ onSelect }: { onSelect(place: GeocodedPlace): void }): ReactElement {
    const { placeHistory, placePickerStore } = useServices();
    const places = useStore(placePickerStore, (state) => state.recentPlaces);

    if (places.length === 0) {
        return (
            <EmptyState
                isInline
                title="Where was this?"
                message="Search for a city or town. Only the friends you share with see the place."
            />
        );
    }
    return (
        <>
            <SectionTitle
                title="Recent"
                action={{
                    label: 'Clear',
                    accessibilityLabel: 'Clear recent places',
                    onPress: placeHistory.clearPlaces,
                }}
            />
            {places.map((place) => (
                <PlaceResultRow
                    key={[place.name, place.cityKey].join()}
                    place={place}
                    icon="time-outline"
                    onSelect={onSelect}
                />
            ))}
        </>
    );
}
