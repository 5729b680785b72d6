import type { Coordinates } from '@pinfolk/contract';
import { geoMercator } from 'd3-geo';
import { zoomIdentity, type ZoomTransform } from 'd3-zoom';
import type { MapCamera, MapViewport } from '@/device/map';

/** Width and height of the world at zoom 0, in points. */
export const WORLD_SIZE = 256;

export const worldProjection = geoMercator()
    .scale(WORLD_SIZE / (2 * Math.PI))
    .translate([WORLD_SIZE / 2, WORLD_SIZE / 2])
    .precision(0);

export interface Size {
    width: number;
    height: number;
}

/** `transform` maps world points to view points. The world repeats horizontally. */
export interface MapLayout extends Size {
    transform: ZoomTransform;
}

type Point = [x: number, y: number];

function getWorldPoint({ lat, lon }: Coordinates): Point {
    return worldProjection([lon, lat]) as Point;
}

function getCoordinates(viewPoint: Point, transform: ZoomTransform): Coordinates {
    // The projection wraps longitudes to the range from -180 to 180.
    const [lon, lat] = worldProjection.invert?.(transform.invert(viewPoint)) as Point;
    return { lat, lon };
}

/** Uses the copy of the world that is nearest to the center of the view. */
export function getViewPoint(coordinates: Coordinates, { width, transform }: MapLayout): Point {
    const [x, y] = getWorldPoint(coordinates);
    const copyIndex = Math.round((transform.invertX(width / 2) - x) / WORLD_SIZE);
    return transform.apply([x + copyIndex * WORLD_SIZE, y]);
}

/** The scale at which the world just covers the view. */
export function getMinScale({ width, height }: Size): number {
    return Math.max(width + 1, height) / WORLD_SIZE;
}

export function getCameraTransform({ center, zoom }: MapCamera, size: Size): ZoomTransform {
    const scale = Math.max(2 ** zoom, getMinScale(size));
    const halfHeight = size.height / 2 / scale;
    const [x, y] = getWorldPoint(center);
    const clampedY = Math.min(Math.max(y, halfHeight), WORLD_SIZE - halfHeight);
    return zoomIdentity
        .translate(size.width / 2, size.height / 2)
        .scale(scale)
        .translate(-x, -clampedY);
}

export function getViewport({ width, height, transform }: MapLayout): MapViewport {
    const { lat: north, lon: west } = getCoordinates([0, 0], transform);
    const { lat: south, lon: east } = getCoordinates([width, height], transform);
    return {
        center: getCoordinates([width / 2, height / 2], transform),
        zoom: Math.log2(transform.k),
        bounds: { west, south, east, north },
    };
}
