import { roundCoordinates, type Coordinates } from '@pinfolk/contract';
import type { LocationService } from '@/device/location';

const LOCATION_TIMEOUT_MS = 10_000;

export type LocationFailure = 'denied' | 'unavailable' | 'timeout';

export type LocationResult =
    | { status: 'found'; coordinates: Coordinates }
    | { status: 'failed'; failure: LocationFailure }
    | { status: 'cancelled' };

/** Needs the location permission, so that the time spent in its prompt is not counted. */
export function readCurrentLocation(
    location: Pick<LocationService, 'getCurrentCoordinates'>,
    signal: AbortSignal,
): Promise<LocationResult> {
    if (signal.aborted) return Promise.resolve({ status: 'cancelled' });

    return new Promise((resolve) => {
        const timer = setTimeout(
            () => resolve({ status: 'failed', failure: 'timeout' }),
            LOCATION_TIMEOUT_MS,
        );
        function settleRequest(result: LocationResult): void {
            clearTimeout(timer);
            resolve(result);
        }
        signal.addEventListener('abort', () => settleRequest({ status: 'cancelled' }));
        location.getCurrentCoordinates().then(
            (position) =>
                settleRequest({ status: 'found', coordinates: roundCoordinates(position) }),
            () => settleRequest({ status: 'failed', failure: 'unavailable' }),
        );
    });
}
