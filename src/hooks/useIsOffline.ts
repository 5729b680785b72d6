import { useStore } from 'zustand';
import { useServices } from '@/contexts/ServicesContext';

/** True while the server is unreachable or slow. */
export function useIsOffline(): boolean {
    return useStore(
        useServices().connectivityStore,
        (state) => !state.isServerReachable || state.slowRequestCount > 0,
    );
}
