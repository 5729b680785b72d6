import type { Post } from '@pinfolk/contract';
import type { QueryClient } from '@tanstack/react-query';
import type { ApiClient } from '@/api/client';
import { addPublishedPost, invalidatePosts, removeCachedPost } from '@/api/postCache';
import type { DeviceServices } from '@/device/deviceServices';
import type { ConnectivityStore } from '@/stores/connectivityStore';
import { createDraftStore, type DraftStore } from '@/stores/draftStore';
import type { SessionStore } from '@/stores/sessionStore';
import type { ToastStore } from '@/stores/toastStore';
import type { AccountResource } from '../sessionManager';
import { createComposer, type Composer } from './composer';
import { createDraftManager, type DraftManager } from './draftManager';
import { createDraftPersistence } from './draftPersistence';
import { createUploadQueue, type UploadQueue } from './uploadQueue';

export interface DraftServices {
    draftStore: DraftStore;
    composer: Composer;
    draftManager: DraftManager;
    uploadQueue: UploadQueue;
}

interface DraftServicesDependencies {
    device: DeviceServices;
    api: ApiClient;
    queryClient: QueryClient;
    sessionStore: SessionStore;
    connectivityStore: ConnectivityStore;
    toastStore: ToastStore;
}

export function createDraftServices(
    appDependencies: DraftServicesDependencies,
): DraftServices & { draftPersistence: AccountResource } {
    const { device, queryClient, toastStore } = appDependencies;
    const draftStore = createDraftStore();
    const dependencies = {
        ...appDependencies,
        files: device.files,
        draftStore,
        onPublished(post: Post): void {
            addPublishedPost(queryClient, post);
            // While other drafts remain, the toast would cover their banner.
            if (draftStore.getState().drafts.length > 1) return;
            toastStore.getState().showToast({ message: 'Post shared', tone: 'success' });
        },
        onDeleted(postId: string): void {
            removeCachedPost(queryClient, postId);
            invalidatePosts(queryClient);
        },
    };
    const uploadQueue = createUploadQueue(dependencies);

    return {
        draftStore,
        composer: createComposer(dependencies),
        uploadQueue,
        draftManager: createDraftManager({ ...dependencies, uploadQueue }),
        draftPersistence: createDraftPersistence({ ...dependencies, uploadQueue }),
    };
}
