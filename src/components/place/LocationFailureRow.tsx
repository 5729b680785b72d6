import type { ReactElement } from 'react';
import { ListRow } from '@/components/ui/ListRow';
import { useAnnouncement } from '@/components/ui/useAnnouncement';
import { useServices } from '@/contexts/ServicesContext';
import { LOCATION_FAILURE_MESSAGES } from '@/hooks/useCurrentLocation';
import type { LocationFailure } from '@/services/currentLocation';

interface LocationFailureRowProps {
    failure: LocationFailure;
    onSearch(): void;
}

/** Says why there is no current location, and leads to Settings or to the search. */
export function LocationFailureRow({ failure, onSearch }: LocationFailureRowProps): ReactElement {
    const { device } = useServices();
    const isDenied = failure === 'denied';
    useAnnouncement(LOCATION_FAILURE_MESSAGES[failure]);

    return (
        <ListRow
            icon="alert-circle-outline"
            title={LOCATION_FAILURE_MESSAGES[failure]}
            subtitle={isDenied ? 'Turn it on in Settings' : 'Search for the place'}
            hasChevron
            onPress={isDenied ? device.openSystemSettings : onSearch}
        />
    );
}
