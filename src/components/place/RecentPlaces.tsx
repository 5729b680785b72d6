import type { GeocodedPlace } from '@pinfolk/contract';
import type { ReactElement } from 'react';
import { useStore } from 'zustand';
import { EmptyState } from '@/components/ui/EmptyState';
import { IconTile } from '@/components/ui/IconTile';
import { ListRow } from '@/components/ui/ListRow';
import { SectionTitle } from '@/components/ui/SectionTitle';
import { useServices } from '@/contexts/ServicesContext';
import { describeRecentPlace } from '@/lib/places';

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
                <ListRow
                    key={[place.name, place.cityKey].join()}
                    leading={<IconTile icon="time-outline" />}
                    title={place.name}
                    subtitle={describeRecentPlace(place)}
                    onPress={() => onSelect(place)}
                />
            ))}
        </>
    );
}
