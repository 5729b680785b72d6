import * as Location from 'expo-location';
import type { LocationService } from '../location';
import { createPermission } from './permission';

export const location: LocationService = {
    permission: createPermission(
        Location.getForegroundPermissionsAsync,
        Location.requestForegroundPermissionsAsync,
    ),
    async getCurrentCoordinates() {
        if (!(await Location.hasServicesEnabledAsync())) {
            throw new Error('location services are disabled');
        }
        // Higher accuracies wait for a satellite fix, which indoors outlasts the caller's timeout.
        const { coords } = await Location.getCurrentPositionAsync({
            accuracy: Location.Accuracy.Balanced,
        });
        return { lat: coords.latitude, lon: coords.longitude };
    },
};
