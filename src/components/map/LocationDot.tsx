import type { Coordinates } from '@pinfolk/contract';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useServices } from '@/contexts/ServicesContext';
import { useTheme } from '@/contexts/ThemeContext';

const MARKER_SIZE = { width: 44, height: 44 };
const CENTER_ANCHOR = { x: 0.5, y: 0.5 };

interface LocationDotProps {
    coordinates: Coordinates;
    onPress(): void;
}

/** The position that the locate button read once. The map's own dot would track the member. */
export function LocationDot(props: LocationDotProps): ReactElement {
    const { tw } = useTheme();
    const { MapMarker } = useServices().device.map;
    return (
        <MapMarker
            {...props}
            {...MARKER_SIZE}
            anchor={CENTER_ANCHOR}
            isContentReady
            accessibilityLabel="Your location">
            <View style={[MARKER_SIZE, tw`items-center justify-center`]}>
                <View style={tw`absolute inset-0 rounded-full bg-primary opacity-25`} />
                <View style={tw`raised size-5 rounded-full border-[3px] border-white bg-primary`} />
            </View>
        </MapMarker>
    );
}
