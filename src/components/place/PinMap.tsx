import type { Coordinates } from '@pinfolk/contract';
import { useEffect, useEffectEvent, useRef, useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { Logo } from '@/components/ui/Logo';
import { Overlay } from '@/components/ui/Overlay';
import { STEP_DIRECTIONS, StepButtons } from '@/components/ui/StepButtons';
import { useServices } from '@/contexts/ServicesContext';
import { useTheme } from '@/contexts/ThemeContext';
import type { MapCamera, MapHandle } from '@/device/map';
import { clamp } from '@/lib/clamp';
import {
    BUILDING_ZOOM,
    CITY_ZOOM,
    CONTINENT_ZOOM,
    isCenteredOn,
    STREET_ZOOM,
} from '@/lib/map/camera';
import { applyScreenOffset } from '@/lib/map/projection';

const PIN_HEIGHT = 44;
/** Between the tip of the pin and the dot that marks the center of the map. */
const PIN_GAP = 5;
const STEP_POINTS = 40;
const ZOOM_STEPS = [
    { icon: 'remove', accessibilityLabel: 'Zoom out', delta: -1 },
    { icon: 'add', accessibilityLabel: 'Zoom in', delta: 1 },
] as const;

interface PinMapProps {
    coordinates: Coordinates;
    isCityOnly: boolean;
    isLocked: boolean;
    onMove(coordinates: Coordinates): void;
}

/** A map that moves under a fixed pin. */
export function PinMap(props: PinMapProps): ReactElement {
    const { coordinates: center, isCityOnly, isLocked, onMove } = props;
    const { tw, colorScheme } = useTheme();
    const { MapView } = useServices().device.map;
    const mapRef = useRef<MapHandle>(null);
    const defaultCamera = { center, zoom: isCityOnly ? CITY_ZOOM : STREET_ZOOM };
    const [initialCamera] = useState(defaultCamera);
    const [reportedCamera, setReportedCamera] = useState<MapCamera>();
    const camera = reportedCamera ?? initialCamera;

    const centerOnPin = useEffectEvent(() => {
        if (!isCenteredOn(camera, center)) mapRef.current?.moveCamera(defaultCamera);
    });
    useEffect(() => centerOnPin(), [isCityOnly]);

    function handleViewportChange(viewport: MapCamera): void {
        setReportedCamera(viewport);
        // The first report only says that the map is ready.
        if (!reportedCamera || isLocked) return;
        if (!isCenteredOn(viewport, center)) onMove(viewport.center);
    }

    function stepPin(x: number, y: number): void {
        const offset = { x: x * STEP_POINTS, y: y * STEP_POINTS };
        const steppedCenter = applyScreenOffset(center, offset, camera.zoom);
        onMove(steppedCenter);
        mapRef.current?.moveCamera({ center: steppedCenter, zoom: camera.zoom });
    }

    function stepZoom(delta: number): void {
        const zoom = clamp(camera.zoom + delta, CONTINENT_ZOOM, BUILDING_ZOOM);
        mapRef.current?.moveCamera({ center, zoom });
    }

    return (
        <View style={tw`min-h-52 flex-1 overflow-hidden bg-fill`}>
            <MapView
                ref={mapRef}
                initialCamera={initialCamera}
                colorScheme={colorScheme}
                onViewportChange={handleViewportChange}
            />
            <View
                // A flattened view would let touches through to the locked map.
                collapsable={false}
                style={[
                    tw`absolute inset-0 items-center justify-center`,
                    !isLocked && tw`pointer-events-none`,
                ]}>
                {isCityOnly && (
                    <View style={tw`absolute size-36 rounded-full bg-primary opacity-20`} />
                )}
                <View style={tw`absolute size-1.5 rounded-full bg-label`} />
                <View style={{ marginBottom: PIN_HEIGHT + 2 * PIN_GAP }}>
                    <Logo size={PIN_HEIGHT} />
                </View>
            </View>
            {!isLocked && (
                <Overlay style={tw`inset-x-3.5 top-1.5 flex-row justify-between`}>
                    <StepButtons
                        isElevated
                        steps={STEP_DIRECTIONS.map(({ icon, name, x, y }) => ({
                            icon,
                            accessibilityLabel: `Move pin ${name}`,
                            onPress: () => stepPin(x, y),
                        }))}
                    />
                    <StepButtons
                        isElevated
                        steps={ZOOM_STEPS.map(({ delta, ...step }) => ({
                            ...step,
                            onPress: () => stepZoom(delta),
                        }))}
                    />
                </Overlay>
            )}
        </View>
    );
}
