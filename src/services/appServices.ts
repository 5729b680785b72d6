import type { QueryClient } from '@tanstack/react-query';
import { createApiClient, type ApiClient } from '@/api/client';
import { createQueryClient } from '@/api/queryClient';
import type { DeviceServices } from '@/device/deviceServices';
import { createCommentDraftStore, type CommentDraftStore } from '@/stores/commentDraftStore';
import { createConnectivityStore, type ConnectivityStore } from '@/stores/connectivityStore';
import { createInviteStore, type InviteStore } from '@/stores/inviteStore';
import { createPlacePickerStore, type PlacePickerStore } from '@/stores/placePickerStore';
import { createSessionStore, type SessionStore } from '@/stores/sessionStore';
import { createSettingsStore, type SettingsStore } from '@/stores/settingsStore';
import { createSoundStore, type SoundStore } from '@/stores/soundStore';
import { createToastStore, type ToastStore } from '@/stores/toastStore';
import { startConnectivityMonitor } from './connectivityMonitor';
import { createDraftServices, type DraftServices } from './drafts/draftServices';
import { startInviteLinkListener } from './inviteLinkListener';
import { startFriendCacheSync } from './friendCacheSync';
import { createMediaCaches } from './mediaCaches';
import { createPlaceHistory, type PlaceHistory } from './placeHistory';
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
    placePickerStore: PlacePickerStore;
    placeHistory: PlaceHistory;
    commentDraftStore: CommentDraftStore;
    soundStore: SoundStore;
    playerAllocator: PlayerAllocator;
    /** Deletes the cached responses, from memory and from storage. */
    clearQueryCache(): Promise<void>;
    /** Restores the session and starts the background work. Returns the function that stops it. */
    start(): () => void;
}

export function createAppServices(device: DeviceServices): AppServices {
    const sessionStore = createSessionStore();
    const settingsStore = createSettingsStore();
    const connectivityStore = createConnectivityStore();
    const toastStore = createToastStore();
    const commentDraftStore = createCommentDraftStore();
    const inviteStore = createInviteStore();
    const placePickerStore = createPlacePickerStore();
    const placeHistory = createPlaceHistory(placePickerStore);

    const api = createApiClient({
        device,
        sessionStore,
        connectivityStore,
        onSessionRejected: (error) => sessionManager.handleRejection(error),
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
        toastStore,
        accountResources: [
            queryPersistence,
            draftPersistence,
            placeHistory,
            createMediaCaches(device.files),
            { close: async () => commentDraftStore.setState({}, true) },
        ],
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
        commentDraftStore,
        soundStore: createSoundStore(),
        playerAllocator: createPlayerAllocator(device.video),
        inviteStore,
        placePickerStore,
        placeHistory,
        clearQueryCache: queryPersistence.close,
        start() {
            void sessionManager.restoreSession();
            const stopFunctions = [
                startConnectivityMonitor({ api, queryClient, connectivityStore }),
                startInviteLinkListener(inviteStore),
                startFriendCacheSync(queryClient, sessionStore),
                draftServices.uploadQueue.start(),
                queryPersistence.stop,
            ];
            return () => stopFunctions.forEach((stop) => stop());
        },
    };
}
