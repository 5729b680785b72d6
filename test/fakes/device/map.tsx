import { act } from '@testing-library/react-native';
import { useEffect, useEffectEvent, useImperativeHandle, useState } from 'react';
import { Dimensions, Pressable, View } from 'react-native';
import type { MapCamera, MapHandle, MapMarkerProps, MapViewport, MapViewProps } from '@/device/map';
import { applyScreenOffset, TILE_SIZE } from '@/lib/map/projection';

/** Returns what a map that fills the window shows. */
function computeViewport({ center, zoom }: MapCamera): MapViewport {
    const { width, height } = Dimensions.get('window');
    const northWest = applyScreenOffset(center, { x: -width / 2, y: -height / 2 }, zoom);
    const southEast = applyScreenOffset(center, { x: width / 2, y: height / 2 }, zoom);
    const showsAllLongitudes = width >= TILE_SIZE * 2 ** zoom;
    const bounds = {
        west: showsAllLongitudes ? -180 : northWest.lon,
        east: showsAllLongitudes ? 180 : southEast.lon,
        south: southEast.lat,
        north: northWest.lat,
    };
    return { center, zoom, bounds };
}

function MapMarker({ accessibilityLabel, onPress, children }: MapMarkerProps) {
    return (
        <Pressable
            testID="map-marker"
            role="button"
            aria-label={accessibilityLabel}
            onPress={() => onPress()}>
            <View pointerEvents="none">{children}</View>
        </Pressable>
    );
}

export function createFakeMap() {
    const mountedMaps = new Set<MapHandle & { camera: MapCamera }>();

    function MapView({ ref, initialCamera, onViewportChange, children }: MapViewProps) {
        const [camera, moveCamera] = useState(initialCamera);
        const reportViewport = useEffectEvent(onViewportChange);
        useImperativeHandle(ref, () => ({ moveCamera }));

        useEffect(() => {
            const map = { camera, moveCamera };
            mountedMaps.add(map);
            reportViewport(computeViewport(camera));
            return () => void mountedMaps.delete(map);
        }, [camera]);

        return <View testID="map-view">{children}</View>;
    }

    function getNewestMap() {
        const map = [...mountedMaps].at(-1);
        if (!map) throw new Error('no MapView is mounted');
        return map;
    }

    return {
        isAvailable: true,
        MapView,
        MapMarker,
        getViewport: () => computeViewport(getNewestMap().camera),
        /** Pans and zooms the newest map, as a gesture does. */
        moveCamera: (camera: MapCamera) => void act(() => getNewestMap().moveCamera(camera)),
    };
}
