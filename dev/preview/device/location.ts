import type { Coordinates } from '@pinfolk/contract';
import type { LocationService } from '@/device/location';
import { useSettings } from '../settings';
import { createPermission } from './permissions';

async function getCurrentCoordinates(): Promise<Coordinates> {
    const { location } = useSettings.getState();
    if (location === 'disabled') throw new Error('Location services are disabled');
    if (location === 'unresponsive') return new Promise(() => {});
    return location;
}

export const locationService: LocationService = {
    permission: createPermission('location'),
    getCurrentCoordinates,
};
