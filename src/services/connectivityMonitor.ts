import * as NetInfo from '@react-native-community/netinfo';
import { focusManager, noop, type QueryClient } from '@tanstack/react-query';
import { AppState } from 'react-native';
import type { ApiClient } from '@/api/client';
import { subscribeToReconnect, type ConnectivityStore } from '@/stores/connectivityStore';

const PROBE_INTERVAL_MS = 5_000;

interface ConnectivityMonitorDependencies {
    api: ApiClient;
    queryClient: QueryClient;
    connectivityStore: ConnectivityStore;
}

/**
 * Probes the server while it is unreachable, and refetches the queries on screen when it
 * answers again or the app returns to the foreground. Returns the function that stops it.
 */
export function startConnectivityMonitor(
    dependencies: ConnectivityMonitorDependencies,
): () => void {
    const { api, queryClient, connectivityStore } = dependencies;

    function probeServer(): void {
        if (connectivityStore.getState().isServerReachable) return;
        // The client records the outcome in connectivityStore.
        api.request('GET', '/ready').catch(noop);
    }

    // NetInfo's own reachability check would poll a Google address.
    NetInfo.configure({ reachabilityShouldRun: () => false });
    const unsubscribeFromNetInfo = NetInfo.addEventListener(({ isConnected }) => {
        if (isConnected === false) connectivityStore.setState({ isServerReachable: false });
        else probeServer();
    });
    const appStateSubscription = AppState.addEventListener('change', (appState) => {
        focusManager.setFocused(appState === 'active');
        if (appState === 'active') probeServer();
    });
    const probeTimer = setInterval(() => {
        if (focusManager.isFocused()) probeServer();
    }, PROBE_INTERVAL_MS);
    const unsubscribeFromReconnect = subscribeToReconnect(connectivityStore, () => {
        void queryClient.refetchQueries({ type: 'active', stale: true }, { cancelRefetch: false });
    });

    return () => {
        unsubscribeFromNetInfo();
        appStateSubscription.remove();
        clearInterval(probeTimer);
        unsubscribeFromReconnect();
    };
}
