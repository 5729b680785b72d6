import type { PlaceInput } from '@pinfolk/contract';
import type { ReactElement } from 'react';
import { useReverseGeocodeQuery } from '@/api/places';
import { ListRow } from '@/components/ui/ListRow';
import { describePlacePrecision, formatPlaceTitle } from '@/lib/places';

interface PlaceRowProps {
    place: PlaceInput;
    onPress(): void;
}

/** A post's place, and how much of it friends will see. */
export function PlaceRow({ place, onPress }: PlaceRowProps): ReactElement {
    const geocoded = useReverseGeocodeQuery(place).data;
    return (
        <ListRow
            icon="location-outline"
            title={formatPlaceTitle(place, geocoded)}
            subtitle={describePlacePrecision(place, geocoded)}
            hasChevron
            onPress={onPress}
        />
    );
}
