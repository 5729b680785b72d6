import { select } from 'd3-selection';
import 'd3-transition';
import { zoom, type D3ZoomEvent } from 'd3-zoom';
import type { MapCamera, MapHandle, MapViewport } from '@/device/map';
import {
    getCameraTransform,
    getMinScale,
    getViewport,
    WORLD_SIZE,
    type MapLayout,
    type Size,
} from './projection';

const MAX_ZOOM = 20;
const CAMERA_ANIMATION_MS = 300;
/** A press that moves less than this is a tap on a marker, not a pan. */
const TAP_DISTANCE_PX = 4;

type ZoomEvent = D3ZoomEvent<HTMLElement, unknown>;

interface MapControllerOptions {
    initialCamera: MapCamera;
    onLayoutChange(layout: MapLayout): void;
    onViewportChange(viewport: MapViewport): void;
}

export interface MapController extends MapHandle {
    detach(): void;
}

/** Turns the gestures and size changes of `element` into map layouts. */
export function attachMapController(
    element: HTMLElement,
    options: MapControllerOptions,
): MapController {
    let camera = options.initialCamera;
    let size: Size = { width: 0, height: 0 };

    const behavior = zoom<HTMLElement, unknown>()
        .clickDistance(TAP_DISTANCE_PX)
        .translateExtent([
            [-Infinity, 0],
            [Infinity, WORLD_SIZE],
        ])
        .on('zoom', ({ transform, sourceEvent }: ZoomEvent) => {
            const layout = { ...size, transform };
            if (sourceEvent) camera = getViewport(layout);
            options.onLayoutChange(layout);
        })
        .on('end', ({ transform }: ZoomEvent) => {
            options.onViewportChange(getViewport({ ...size, transform }));
        });
    const selection = select(element).call(behavior);

    const resizeObserver = new ResizeObserver(() => {
        // The screens of inactive tabs have no size.
        if (element.clientWidth === 0 || element.clientHeight === 0) return;
        size = { width: element.clientWidth, height: element.clientHeight };
        behavior.extent([
            [0, 0],
            [size.width, size.height],
        ]);
        behavior.scaleExtent([getMinScale(size), 2 ** MAX_ZOOM]);
        behavior.transform(selection, getCameraTransform(camera, size));
    });
    resizeObserver.observe(element);

    return {
        moveCamera: (targetCamera) => {
            camera = targetCamera;
            if (size.width === 0) return;
            const transition = selection.transition().duration(CAMERA_ANIMATION_MS);
            behavior.transform(transition, getCameraTransform(camera, size));
        },
        detach: () => {
            resizeObserver.disconnect();
            behavior.on('zoom end', null);
            selection.interrupt().on('.zoom', null);
        },
    };
}
