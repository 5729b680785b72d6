import type { QueryClient } from '@tanstack/react-query';
import { createApiClient, type ApiClient } from '@/api/client';
import { createQueryClient } from '@/api/queryClient';
import type { DeviceServices } from '@/device/deviceServices';
import { createConnectivityStore, type ConnectivityStore } from '@/stores/connectivityStore';
import { createInviteStore, type InviteStore } from '@/stores/inviteStore';
import { createSessionStore, type SessionStore } from '@/stores/sessionStore';
import { createSettingsStore, type SettingsStore } from '@/stores/settingsStore';
import { createToastStore, type ToastStore } from '@/stores/toastStore';
import { startConnectivityMonitor } from './connectivityMonitor';
import { startInviteLinkListener } from './inviteLinkListener';
import { createMediaCaches } from './mediaCaches';
import { createPlayerAllocator, type PlayerAllocator } from './playerAllocator';
import { createQueryPersistence } from './queryPersistence';
import { createSessionManager, type SessionManager } from './sessionManager';

export interface AppServices {
    device: DeviceServices;
    api: ApiClient;
    queryClient: QueryClient;
    sessionManager: SessionManager;
    sessionStore: SessionStore;
    settingsStore: SettingsStore;
    connectivityStore: ConnectivityStore;
    toastStore: ToastStore;
    inviteStore: InviteStore;
    playerAllocator: PlayerAllocator;
    /** Restores the session and starts the background work. Returns the function that stops it. */
    start(): () => void;
}

export function createAppServices(device: DeviceServices): AppServices {
    const sessionStore = createSessionStore();
    const settingsStore = createSettingsStore();
    const connectivityStore = createConnectivityStore();
    const toastStore = createToastStore();
    const inviteStore = createInviteStore();

    const api = createApiClient({
        device,
        sessionStore,
        connectivityStore,
        onSessionRejected: () => void sessionManager.endSession('rejected'),
    });
    const queryClient = createQueryClient(toastStore);
    const queryPersistence = createQueryPersistence(queryClient);

    const sessionManager = createSessionManager({
        secureStorage: device.secureStorage,
        sessionStore,
        accountResources: [queryPersistence, createMediaCaches(device.files)],
    });

    return {
        device,
        api,
        queryClient,
        sessionManager,
        sessionStore,
        settingsStore,
        connectivityStore,
        toastStore,
        playerAllocator: createPlayerAllocator(device.video),
        inviteStore,
        start() {
            void sessionManager.restoreSession();
            const stopFunctions = [
                startConnectivityMonitor({ api, queryClient, connectivityStore }),
                startInviteLinkListener(inviteStore),
                queryPersistence.stop,
            ];
            return () => stopFunctions.forEach((stop) => stop());
        },
    };
}
