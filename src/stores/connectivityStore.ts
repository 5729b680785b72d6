import { createStore, type StoreApi } from 'zustand';

interface ConnectivityState {
    /** False from a lost network or a failed request until the server next answers. */
    isServerReachable: boolean;
    /** Requests in flight that have exceeded the slow-request threshold. */
    slowRequestCount: number;
}

export type ConnectivityStore = StoreApi<ConnectivityState>;

export function createConnectivityStore(): ConnectivityStore {
    return createStore<ConnectivityState>(() => ({ isServerReachable: true, slowRequestCount: 0 }));
}

/** Returns the function that unsubscribes. */
export function subscribeToReconnect(store: ConnectivityStore, listener: () => void): () => void {
    return store.subscribe((state, previousState) => {
        if (state.isServerReachable && !previousState.isServerReachable) listener();
    });
}
