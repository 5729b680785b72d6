import type { BoundingBox, Coordinates } from '@pinfolk/contract';
import type { MapCamera } from '@/device/map';
import type { Size } from '@/lib/mediaEdits';
import { applyScreenOffset, getScreenOffset, wrapLongitude } from './projection';

export const CITY_ZOOM = 11;
export const STREET_ZOOM = 15;
/** A tall phone cannot zoom out much further, so posts on other continents are left out of a fit. */
export const CONTINENT_ZOOM = 3;
export const BUILDING_ZOOM = 19;

const DEFAULT_CAMERA: MapCamera = { center: { lat: 35, lon: 10 }, zoom: CONTINENT_ZOOM };
const LATEST_POST_COUNT = 20;
/** The map reports a center that differs slightly from the one that it was given. */
const CENTER_TOLERANCE_POINTS = 3;
/** Half of a city label; and the city cards with the label above them. */
const MARKER_MARGINS = { x: 64, y: 140 };
const MIN_FRAME_HEIGHT = 140;

/** The centered part of a map in which a marker is clear of the edges and the overlays. */
export function getMarkerFrame({ width, height }: Size, topInset: number): Size {
    return {
        width: width - 2 * MARKER_MARGINS.x,
        height: Math.max(height - 2 * (topInset + MARKER_MARGINS.y), MIN_FRAME_HEIGHT),
    };
}

function fitCamera(origin: Coordinates, positions: Coordinates[], frame: Size): MapCamera {
    const offsets = [origin, ...positions].map((position) => getScreenOffset(origin, position, 0));
    const xValues = offsets.map(({ x }) => x);
    const yValues = offsets.map(({ y }) => y);
    const [left, right] = [Math.min(...xValues), Math.max(...xValues)];
    const [top, bottom] = [Math.min(...yValues), Math.max(...yValues)];
    const scale = Math.min(frame.width / (right - left), frame.height / (bottom - top));
    return {
        center: applyScreenOffset(origin, { x: (left + right) / 2, y: (top + bottom) / 2 }, 0),
        zoom: Math.min(Math.log2(scale), CITY_ZOOM),
    };
}

/** Frames the first of `positions`, which are newest first, and as many of the next as fit. */
export function fitLatestPositions(positions: Coordinates[], frame: Size): MapCamera {
    const [newest, ...candidates] = positions.slice(0, LATEST_POST_COUNT);
    if (!newest) return DEFAULT_CAMERA;

    const includedPositions: Coordinates[] = [];
    for (const candidate of candidates) {
        const { zoom } = fitCamera(newest, [...includedPositions, candidate], frame);
        if (zoom >= CONTINENT_ZOOM) includedPositions.push(candidate);
    }
    return fitCamera(newest, includedPositions, frame);
}

export function isCenteredOn({ center, zoom }: MapCamera, coordinates: Coordinates): boolean {
    const { x, y } = getScreenOffset(center, coordinates, zoom);
    return Math.hypot(x, y) < CENTER_TOLERANCE_POINTS;
}

/** Adds half of the width and height of `bounds` on each side. */
export function expandBounds({ west, south, east, north }: BoundingBox): BoundingBox {
    const width = east >= west ? east - west : east - west + 360;
    const height = north - south;
    const isFullWidth = 2 * width >= 360;
    return {
        west: isFullWidth ? -180 : wrapLongitude(west - width / 2),
        south: Math.max(south - height / 2, -90),
        east: isFullWidth ? 180 : wrapLongitude(east + width / 2),
        north: Math.min(north + height / 2, 90),
    };
}
