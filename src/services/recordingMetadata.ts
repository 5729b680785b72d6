import { AppState } from 'react-native';
import type { LocalVideo } from '@/device/localMedia';
import type { VideoService } from '@/device/video';

function waitForForeground(): Promise<void> {
    return new Promise((resolve) => {
        if (AppState.currentState === 'active') return resolve();
        const subscription = AppState.addEventListener('change', (appState) => {
            if (appState !== 'active') return;
            subscription.remove();
            resolve();
        });
    });
}

/** Leaving the app ends a recording, and iOS can refuse to decode it until the app returns. */
export async function readRecordingMetadata(video: VideoService, uri: string): Promise<LocalVideo> {
    try {
        return await video.readMetadata(uri);
    } catch {
        await waitForForeground();
        return video.readMetadata(uri);
    }
}
