import type { Coordinates, Pin } from '@pinfolk/contract';
import { useEffect, useEffectEvent, useRef, useState } from 'react';
import type { MapCamera, MapHandle, MapViewport, MapViewProps } from '@/device/map';
import { fitLatestPositions, isCenteredOn, STREET_ZOOM } from '@/lib/map/camera';
import type { Size } from '@/lib/mediaEdits';

/** A post to move the camera to. Each new object moves it again. */
export interface MapFocus {
    postId: string;
    coordinates: Coordinates;
}

interface MapCameraState {
    mapProps: Pick<MapViewProps, 'ref' | 'initialCamera' | 'onViewportChange'>;
    /** undefined until the map is ready. */
    viewport: MapViewport | undefined;
    moveCamera(camera: MapCamera): void;
    showLatestPins(): void;
}

/** Frames `focus`, or else the latest of `pins`, which it follows until the member pans away. */
export function useMapCamera(
    pins: Pin[],
    frame: Size,
    focus: MapFocus | undefined,
): MapCameraState {
    const mapRef = useRef<MapHandle>(null);
    const [viewport, setViewport] = useState<MapViewport>();
    const [initialCamera] = useState(() =>
        focus ? getFocusCamera(focus) : fitLatestPositions(pins, frame),
    );
    const latestPinsCenterRef = useRef(focus ? null : initialCamera.center);
    const isReady = viewport !== undefined;
    const newestPostId = pins[0]?.postId;

    function moveCamera(camera: MapCamera): void {
        mapRef.current?.moveCamera(camera);
    }

    function showLatestPins(): void {
        const camera = fitLatestPositions(pins, frame);
        latestPinsCenterRef.current = camera.center;
        moveCamera(camera);
    }

    const followLatestPins = useEffectEvent(() => {
        const center = latestPinsCenterRef.current;
        if (viewport && center && isCenteredOn(viewport, center)) showLatestPins();
    });

    useEffect(() => {
        if (isReady && newestPostId !== undefined) followLatestPins();
    }, [isReady, newestPostId]);

    useEffect(() => {
        if (!isReady || !focus) return;
        latestPinsCenterRef.current = null;
        mapRef.current?.moveCamera(getFocusCamera(focus));
    }, [isReady, focus]);

    return {
        mapProps: { ref: mapRef, initialCamera, onViewportChange: setViewport },
        viewport,
        moveCamera,
        showLatestPins,
    };
}

function getFocusCamera({ coordinates }: MapFocus): MapCamera {
    return { center: coordinates, zoom: STREET_ZOOM };
}
