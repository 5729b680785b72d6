import type { Coordinates } from '@pinfolk/contract';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { FieldError } from '@/components/ui/FieldError';
import { IconTile } from '@/components/ui/IconTile';
import { ListRow } from '@/components/ui/ListRow';
import { useTheme } from '@/contexts/ThemeContext';
import { LOCATION_FAILURE_MESSAGES, useCurrentLocation } from '@/hooks/useCurrentLocation';

interface CurrentLocationRowProps {
    onLocate(coordinates: Coordinates): void;
}

/** Renders nothing while the location permission is denied. */
export function CurrentLocationRow({ onLocate }: CurrentLocationRowProps): ReactElement | null {
    const { tw } = useTheme();
    const { permissionStatus, isLocating, failure, requestLocation } = useCurrentLocation();
    if (permissionStatus === null || permissionStatus === 'denied') return null;

    async function locateMember(): Promise<void> {
        const result = await requestLocation();
        if (result.status === 'found') onLocate(result.coordinates);
    }

    return (
        <>
            <ListRow
                leading={<IconTile icon="navigate" tone="primary" />}
                title={isLocating ? 'Finding your location…' : 'Use current location'}
                isLoading={isLocating}
                onPress={locateMember}
            />
            {failure && (
                <View style={tw`px-5`}>
                    <FieldError
                        message={`${LOCATION_FAILURE_MESSAGES[failure]}. Search for the place instead.`}
                    />
                </View>
            )}
        </>
    );
}
