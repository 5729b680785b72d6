import type { GeocodedPlace } from '@pinfolk/contract';
import type { ReactElement } from 'react';
import type { IconName } from '@/components/ui/Icon';
import { IconTile } from '@/components/ui/IconTile';
import { ListRow } from '@/components/ui/ListRow';
import { formatPlaceContext } from '@/lib/places';

interface PlaceResultRowProps {
    place: GeocodedPlace;
    icon: IconName;
    onSelect(place: GeocodedPlace): void;
}

export function PlaceResultRow({ place, icon, onSelect }: PlaceResultRowProps): ReactElement {
    return (
        <ListRow
            leading={<IconTile icon={icon} />}
            title={place.name}
            subtitle={formatPlaceContext(place)}
            onPress={() => onSelect(place)}
        />
    );
}
