import { createVideoPlayer, type VideoPlayer as ExpoVideoPlayer } from 'expo-video';
import type { VideoPlayer, VideoPlayerEvent, VideoSource } from '../video';

const PROGRESS_INTERVAL_SECONDS = 0.05;

export interface NativeVideoPlayer extends VideoPlayer {
    expoPlayer: ExpoVideoPlayer;
}

/** `replaceAsync` resolves once the source is set; only the status tells whether it plays. */
function loadSource(expoPlayer: ExpoVideoPlayer, source: VideoSource): Promise<void> {
    let subscription: { remove(): void };
    return new Promise<void>((resolve, reject) => {
        subscription = expoPlayer.addListener('statusChange', ({ status, error }) => {
            if (status === 'readyToPlay') resolve();
            if (status === 'error') reject(new Error(error?.message));
        });
        // The library's cache is keyed by URL alone, so it would serve one account's video to another.
        expoPlayer.replaceAsync({ ...source, useCaching: false }).catch(reject);
    }).finally(() => subscription.remove());
}

function subscribeToEvents(
    expoPlayer: ExpoVideoPlayer,
    listener: (event: VideoPlayerEvent) => void,
): () => void {
    const subscriptions = [
        expoPlayer.addListener('timeUpdate', ({ currentTime }) =>
            listener({ type: 'progress', positionMs: Math.round(currentTime * 1000) }),
        ),
        expoPlayer.addListener('statusChange', ({ status, error }) => {
            if (status === 'error') listener({ type: 'error', error: new Error(error?.message) });
            else listener({ type: 'buffering', isBuffering: status === 'loading' });
        }),
        expoPlayer.addListener('playToEnd', () => listener({ type: 'ended' })),
    ];
    return () => subscriptions.forEach((subscription) => subscription.remove());
}

export function createPlayer(): NativeVideoPlayer {
    const expoPlayer = createVideoPlayer(null);
    // By default, even a muted video stops the member's music on iOS.
    expoPlayer.audioMixingMode = 'auto';

    function pause(): void {
        expoPlayer.pause();
        // Android would keep emitting time updates while paused.
        expoPlayer.timeUpdateEventInterval = 0;
    }

    return {
        expoPlayer,
        load(source) {
            pause();
            return loadSource(expoPlayer, source);
        },
        play() {
            expoPlayer.timeUpdateEventInterval = PROGRESS_INTERVAL_SECONDS;
            expoPlayer.play();
        },
        pause,
        seekTo(positionMs) {
            expoPlayer.currentTime = positionMs / 1000;
        },
        setMuted(isMuted) {
            expoPlayer.muted = isMuted;
        },
        subscribe: (listener) => subscribeToEvents(expoPlayer, listener),
        release: () => expoPlayer.release(),
    };
}
