import { useEffect, useImperativeHandle, useRef, useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import GoogleMapView, { PROVIDER_GOOGLE, type BoundingBox, type Camera } from 'react-native-maps';
import { MAP_STYLES_BY_SCHEME } from '@/constants/mapStyles';
import { wrapLongitude } from '@/lib/map/projection';
import type { MapCamera, MapViewport, MapViewProps } from '../map';

const CAMERA_ANIMATION_MS = 350;

function convertCamera({ center, zoom }: MapCamera): Camera {
    return { center: { latitude: center.lat, longitude: center.lon }, zoom, heading: 0, pitch: 0 };
}

/** Keeps 180, the east edge of a view of the whole world, which wrapping would turn into -180. */
function normalizeLongitude(lon: number): number {
    return Math.abs(lon) <= 180 ? lon : wrapLongitude(lon);
}

function buildViewport(
    { center, zoom = 0 }: Camera,
    { southWest, northEast }: BoundingBox,
): MapViewport {
    return {
        center: { lat: center.latitude, lon: normalizeLongitude(center.longitude) },
        zoom,
        bounds: {
            west: normalizeLongitude(southWest.longitude),
            south: southWest.latitude,
            east: normalizeLongitude(northEast.longitude),
            north: northEast.latitude,
        },
    };
}

export function MapView({ ref, ...props }: MapViewProps): ReactElement {
    const { initialCamera, colorScheme, bottomInset = 0, onViewportChange, children } = props;
    const mapRef = useRef<GoogleMapView>(null);
    const [isReady, setIsReady] = useState(false);
    const [targetCamera, setTargetCamera] = useState<Camera>();

    useImperativeHandle(
        ref,
        () => ({ moveCamera: (camera) => setTargetCamera(convertCamera(camera)) }),
        [],
    );

    // The native map drops the commands that it gets before it is ready.
    useEffect(() => {
        if (!isReady || !targetCamera) return;
        mapRef.current?.animateCamera(targetCamera, { duration: CAMERA_ANIMATION_MS });
    }, [isReady, targetCamera]);

    // The region that the map's events carry is wrong across the antimeridian.
    async function reportViewport(): Promise<void> {
        const map = mapRef.current;
        if (!map) return;
        const [camera, boundaries] = await Promise.all([map.getCamera(), map.getMapBoundaries()]);
        onViewportChange(buildViewport(camera, boundaries));
    }

    function handleMapReady(): void {
        setIsReady(true);
        void reportViewport();
    }

    return (
        <GoogleMapView
            ref={mapRef}
            provider={PROVIDER_GOOGLE}
            style={StyleSheet.absoluteFill}
            initialCamera={convertCamera(initialCamera)}
            // Android reads userInterfaceStyle only once, so the custom style carries the theme.
            userInterfaceStyle="light"
            customMapStyle={MAP_STYLES_BY_SCHEME[colorScheme]}
            mapPadding={{ top: 0, right: 0, bottom: bottomInset, left: 0 }}
            rotateEnabled={false}
            pitchEnabled={false}
            showsIndoors={false}
            toolbarEnabled={false}
            moveOnMarkerPress={false}
            onMapReady={handleMapReady}
            onRegionChangeComplete={reportViewport}>
            {children}
        </GoogleMapView>
    );
}
