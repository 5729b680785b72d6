import type { GeocodedPlace } from '@pinfolk/contract';
import type { ReactElement } from 'react';
import { usePlaceSearchQuery } from '@/api/places';
import { EmptyState } from '@/components/ui/EmptyState';
import { IconTile } from '@/components/ui/IconTile';
import { ListRow } from '@/components/ui/ListRow';
import { QueryFallback } from '@/components/ui/QueryFallback';
import { formatPlaceContext } from '@/lib/places';

interface PlaceSearchResultsProps {
    searchText: string;
    onSelect(place: GeocodedPlace): void;
}

export function PlaceSearchResults({
    searchText,
    onSelect,
}: PlaceSearchResultsProps): ReactElement {
    const query = usePlaceSearchQuery(searchText);
    if (!query.data) return <QueryFallback query={query} isInline />;

    if (query.data.length === 0) {
        return (
            <EmptyState
                isInline
                icon="search-outline"
                title="No places found"
                message="Search for the nearest city or town. You can then move the pin and name the spot."
            />
        );
    }
    return (
        <>
            {query.data.map((place) => (
                <ListRow
                    key={[place.name, place.lat, place.lon].join()}
                    leading={<IconTile icon="location-outline" />}
                    title={place.name}
                    subtitle={formatPlaceContext(place)}
                    onPress={() => onSelect(place)}
                />
            ))}
        </>
    );
}
