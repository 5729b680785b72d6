import { useEffect, useRef, useState, type ComponentRef, type ReactElement } from 'react';
import { View } from 'react-native';
import { Marker } from 'react-native-maps';
import type { MapMarkerProps } from '../map';

/** An image reports that it has loaded a few frames before it is drawn. */
const SNAPSHOT_DELAY_MS = 150;

export function MapMarker(props: MapMarkerProps): ReactElement {
    const { coordinates, width, height, isContentReady, onPress, children, ...markerProps } = props;
    const markerRef = useRef<ComponentRef<typeof Marker>>(null);
    const [hasFinalSnapshot, setHasFinalSnapshot] = useState(false);

    useEffect(() => {
        if (!isContentReady) return;
        const timer = setTimeout(() => {
            // Android tracks only changes of layout, and would miss the loaded image.
            markerRef.current?.redraw();
            setHasFinalSnapshot(true);
        }, SNAPSHOT_DELAY_MS);
        return () => clearTimeout(timer);
    }, [isContentReady]);

    return (
        <Marker
            {...markerProps}
            ref={markerRef}
            coordinate={{ latitude: coordinates.lat, longitude: coordinates.lon }}
            tracksViewChanges={!hasFinalSnapshot}
            onPress={() => onPress()}>
            {/* Android sizes the bitmap from the first native child. */}
            <View collapsable={false} style={{ width, height }}>
                {children}
            </View>
        </Marker>
    );
}
