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
import { createDraftServices, type DraftServices } from './drafts/draftServices';
import { startInviteLinkListener } from './inviteLinkListener';
import { startFriendPostSync } from './friendPostSync';
import { createMediaCaches } from './mediaCaches';
import { createPlayerAllocator, type PlayerAllocator } from './playerAllocator';
import { createQueryPersistence } from './queryPersistence';
import { createSessionManager, type SessionManager } from './sessionManager';

export interface AppServices extends DraftServices {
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
    const { draftPersistence, ...draftServices } = createDraftServices({
        device,
        api,
        queryClient,
        sessionStore,
        connectivityStore,
        toastStore,
    });

    const sessionManager = createSessionManager({
        secureStorage: device.secureStorage,
        sessionStore,
        accountResources: [queryPersistence, draftPersistence, createMediaCaches(device.files)],
    });

    return {
        ...draftServices,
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
                startFriendPostSync(queryClient, sessionStore),
                draftServices.uploadQueue.start(),
                queryPersistence.stop,
            ];
            return () => stopFunctions.forEach((stop) => stop());
        },
    };
}
