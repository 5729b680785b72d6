import { createContext } from 'react';
import type { MapLayout } from './projection';

/** null until the map view has a size. */
export const MapLayoutContext = createContext<MapLayout | null>(null);
