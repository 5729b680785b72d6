import { act } from '@testing-library/react-native';
import { useEffect, useEffectEvent, useImperativeHandle, useState } from 'react';
import { Dimensions, Pressable, View } from 'react-native';
import type { MapCamera, MapHandle, MapMarkerProps, MapViewport, MapViewProps } from '@/device/map';

const DEGREES_PER_RADIAN = 180 / Math.PI;

function wrapLongitude(lon: number) {
    return ((lon + 540) % 360) - 180;
}

/** Returns what a Web Mercator map that fills the window shows. */
function computeViewport({ center, zoom }: MapCamera): MapViewport {
    const { width, height } = Dimensions.get('window');
    const worldSize = 256 * 2 ** zoom;
    const halfWidthDegrees = (180 * width) / worldSize;
    const showsAllLongitudes = halfWidthDegrees >= 180;
    const centerY = Math.asinh(Math.tan(center.lat / DEGREES_PER_RADIAN));
    const halfHeight = (Math.PI * height) / worldSize;
    const bounds = {
        west: showsAllLongitudes ? -180 : wrapLongitude(center.lon - halfWidthDegrees),
        east: showsAllLongitudes ? 180 : wrapLongitude(center.lon + halfWidthDegrees),
        south: Math.atan(Math.sinh(centerY - halfHeight)) * DEGREES_PER_RADIAN,
        north: Math.atan(Math.sinh(centerY + halfHeight)) * DEGREES_PER_RADIAN,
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
