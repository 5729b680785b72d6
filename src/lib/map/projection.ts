import type { Coordinates } from '@pinfolk/contract';
import { clamp } from '@/lib/clamp';
import type { Point } from '@/lib/cropDrag';

export const TILE_SIZE = 256;
/** Web Mercator ends here, where the projected map is square. */
const MAX_LATITUDE = 85.0511;

export function wrapLongitude(lon: number): number {
    return ((((lon + 180) % 360) + 360) % 360) - 180;
}

function clampLatitude(lat: number): number {
    return clamp(lat, -MAX_LATITUDE, MAX_LATITUDE);
}

/** The distance north of the equator on the projected map, in degrees of longitude. */
function projectLatitude(lat: number): number {
    return (Math.asinh(Math.tan((clampLatitude(lat) * Math.PI) / 180)) * 180) / Math.PI;
}

function unprojectLatitude(northing: number): number {
    return clampLatitude((Math.atan(Math.sinh((northing * Math.PI) / 180)) * 180) / Math.PI);
}

function getPointsPerDegree(zoom: number): number {
    return (TILE_SIZE * 2 ** zoom) / 360;
}

/** The screen offset from `origin` to `target`, across the antimeridian if that is shorter. */
export function getScreenOffset(origin: Coordinates, target: Coordinates, zoom: number): Point {
    const scale = getPointsPerDegree(zoom);
    return {
        x: wrapLongitude(target.lon - origin.lon) * scale,
        y: (projectLatitude(origin.lat) - projectLatitude(target.lat)) * scale,
    };
}

/** The inverse of `getScreenOffset`. */
export function applyScreenOffset(origin: Coordinates, offset: Point, zoom: number): Coordinates {
    const scale = getPointsPerDegree(zoom);
    return {
        lat: unprojectLatitude(projectLatitude(origin.lat) - offset.y / scale),
        lon: wrapLongitude(origin.lon + offset.x / scale),
    };
}
