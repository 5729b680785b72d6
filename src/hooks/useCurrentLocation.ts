import { useFocusEffect } from 'expo-router';
import { useCallback, useRef, useState } from 'react';
import { useServices } from '@/contexts/ServicesContext';
import type { PermissionStatus } from '@/device/permission';
import {
    readCurrentLocation,
    type LocationFailure,
    type LocationResult,
} from '@/services/currentLocation';
import { usePermission } from './usePermission';

export const LOCATION_FAILURE_MESSAGES: Record<LocationFailure, string> = {
    denied: 'Location access is off',
    unavailable: "Your location isn't available",
    timeout: "Couldn't find your location",
};

interface CurrentLocation {
    permissionStatus: PermissionStatus | null;
    isLocating: boolean;
    /** Why the last request failed. */
    failure: LocationFailure | null;
    /** Asks for the permission if needed. Leaving the screen cancels the request. */
    requestLocation(): Promise<LocationResult>;
    /** Also clears `failure`. */
    cancelRequest(): void;
}

export function useCurrentLocation(): CurrentLocation {
    const { location } = useServices().device;
    const permission = usePermission(location.permission);
    const [isLocating, setIsLocating] = useState(false);
    const [failure, setFailure] = useState<LocationFailure | null>(null);
    const controllerRef = useRef<AbortController>(null);

    useFocusEffect(useCallback(() => () => controllerRef.current?.abort(), []));

    function cancelRequest(): void {
        controllerRef.current?.abort();
        setFailure(null);
    }

    async function requestLocation(): Promise<LocationResult> {
        cancelRequest();
        const controller = new AbortController();
        controllerRef.current = controller;

        setIsLocating(true);
        const result: LocationResult =
            (await permission.request()) === 'granted'
                ? await readCurrentLocation(location, controller.signal)
                : { status: 'failed', failure: 'denied' };
        setIsLocating(false);
        if (result.status === 'failed') setFailure(result.failure);
        return result;
    }

    const isGrantedAfterDenial = failure === 'denied' && permission.status === 'granted';
    return {
        permissionStatus: permission.status,
        isLocating,
        failure: isGrantedAfterDenial ? null : failure,
        requestLocation,
        cancelRequest,
    };
}
