import type { Coordinates } from '@pinfolk/contract';
import type { DevicePermission } from './permission';

export interface LocationService {
    permission: DevicePermission;
    /** Rejects when location services are off. May never settle, so callers apply a timeout. */
    getCurrentCoordinates(): Promise<Coordinates>;
}
