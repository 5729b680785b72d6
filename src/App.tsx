import { ExpoRoot } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { ServicesProvider } from '@/contexts/ServicesContext';
import type { DeviceServices } from '@/device/deviceServices';
import { createAppServices } from '@/services/appServices';

const routeContext = require.context('./app');

export function App({ deviceServices }: { deviceServices: DeviceServices }): ReactElement {
    const [services] = useState(() => createAppServices(deviceServices));
    return (
        <ServicesProvider services={services}>
            <ExpoRoot context={routeContext} />
        </ServicesProvider>
    );
}
