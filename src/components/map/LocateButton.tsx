import type { Coordinates } from '@pinfolk/contract';
import type { ReactElement } from 'react';
import { ActivityIndicator } from 'react-native';
import { Icon } from '@/components/ui/Icon';
import { Touchable } from '@/components/ui/Touchable';
import { useServices } from '@/contexts/ServicesContext';
import { useTheme } from '@/contexts/ThemeContext';
import { LOCATION_FAILURE_MESSAGES, useCurrentLocation } from '@/hooks/useCurrentLocation';
import { useShowToast } from '@/hooks/useShowToast';

export function LocateButton(props: { onLocate(coordinates: Coordinates): void }): ReactElement {
    const { tw, colors } = useTheme();
    const { openSystemSettings } = useServices().device;
    const { isLocating, requestLocation } = useCurrentLocation();
    const showToast = useShowToast();

    async function locateMember(): Promise<void> {
        const result = await requestLocation();
        if (result.status === 'found') props.onLocate(result.coordinates);
        if (result.status !== 'failed') return;
        showToast({
            message: LOCATION_FAILURE_MESSAGES[result.failure],
            action:
                result.failure === 'timeout'
                    ? { label: 'Retry', onPress: locateMember }
                    : { label: 'Open Settings', onPress: openSystemSettings },
        });
    }

    return (
        <Touchable
            aria-label="Go to my location"
            aria-busy={isLocating}
            disabled={isLocating}
            onPress={locateMember}
            style={tw`elevated mr-3.5 size-12 items-center justify-center self-end rounded-full bg-sheet`}>
            {isLocating ? (
                <ActivityIndicator color={colors.label} />
            ) : (
                <Icon name="navigate-outline" size={22} style={tw`mt-0.5 mr-0.5`} />
            )}
        </Touchable>
    );
}
