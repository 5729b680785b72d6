import {
    useEffectEvent,
    useImperativeHandle,
    useLayoutEffect,
    useRef,
    useState,
    type ReactElement,
} from 'react';
import type { MapViewProps } from '@/device/map';
import { drawBasemap } from './drawBasemap';
import { attachMapController, type MapController } from './mapController';
import { MapLayoutContext } from './mapLayoutContext';
import type { MapLayout } from './projection';
import './map.css';

export function MapView({ ref, colorScheme, children, ...props }: MapViewProps): ReactElement {
    const containerRef = useRef<HTMLDivElement>(null);
    const canvasRef = useRef<HTMLCanvasElement>(null);
    const controllerRef = useRef<MapController>(null);
    const [initialCamera] = useState(props.initialCamera);
    const [layout, setLayout] = useState<MapLayout | null>(null);
    const reportViewport = useEffectEvent(props.onViewportChange);

    useLayoutEffect(() => {
        if (!containerRef.current) return;
        controllerRef.current = attachMapController(containerRef.current, {
            initialCamera,
            onLayoutChange: setLayout,
            onViewportChange: (viewport) => reportViewport(viewport),
        });
        return controllerRef.current.detach;
    }, [initialCamera]);

    useLayoutEffect(() => {
        if (canvasRef.current && layout) drawBasemap(canvasRef.current, layout, colorScheme);
    }, [layout, colorScheme]);

    useImperativeHandle(
        ref,
        () => ({ moveCamera: (camera) => controllerRef.current?.moveCamera(camera) }),
        [],
    );

    return (
        <div ref={containerRef} className="map-view" data-testid="map-view">
            <canvas ref={canvasRef} />
            <MapLayoutContext value={layout}>{children}</MapLayoutContext>
        </div>
    );
}
