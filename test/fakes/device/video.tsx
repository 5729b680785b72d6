import { act } from '@testing-library/react-native';
import { View } from 'react-native';
import type { LocalVideo } from '@/device/localMedia';
import type { VideoPlayerEvent, VideoSource } from '@/device/video';
import { createLocalPhoto, DEFAULT_CLIP_METADATA } from './localMedia';

const PROGRESS_INTERVAL_MS = 50;

function createFakePlayer(loadSource: (source: VideoSource) => Promise<void>) {
    const listeners = new Set<(event: VideoPlayerEvent) => void>();

    function updateState(changes: Partial<typeof state>) {
        // The native player throws too.
        if (player.isReleased) throw new Error('VideoPlayer was used after release');
        Object.assign(player, changes);
    }

    const state = {
        source: null as VideoSource | null,
        positionMs: 0,
        /** The position at which the file ends. */
        durationMs: DEFAULT_CLIP_METADATA.durationMs,
        isPlaying: false,
        isMuted: false,
        isReleased: false,
    };

    const player = {
        ...state,
        async load(source: VideoSource) {
            updateState({ source, positionMs: 0, isPlaying: false });
            await loadSource(source);
        },
        play: () => updateState({ isPlaying: true }),
        pause: () => updateState({ isPlaying: false }),
        seekTo: (positionMs: number) => updateState({ positionMs }),
        setMuted: (isMuted: boolean) => updateState({ isMuted }),
        release: () => updateState({ isPlaying: false, isReleased: true }),
        subscribe(listener: (event: VideoPlayerEvent) => void) {
            listeners.add(listener);
            return () => void listeners.delete(listener);
        },
        emitEvent(event: VideoPlayerEvent) {
            act(() => [...listeners].forEach((listener) => listener(event)));
        },
        /** Plays for `elapsedMs`, or until paused or ended, and returns the time played. */
        advanceBy(elapsedMs: number) {
            let playedMs = 0;
            while (player.isPlaying && playedMs < elapsedMs) {
                playedMs += PROGRESS_INTERVAL_MS;
                player.positionMs += PROGRESS_INTERVAL_MS;
                player.emitEvent({ type: 'progress', positionMs: player.positionMs });
                if (player.positionMs >= player.durationMs) {
                    player.isPlaying = false;
                    player.emitEvent({ type: 'ended' });
                }
            }
            return playedMs;
        },
    };
    return player;
}

export function createFakeVideo() {
    const players: ReturnType<typeof createFakePlayer>[] = [];
    const loadSource = jest.fn(async () => {});

    return {
        /** Every player created so far, oldest first. */
        players,
        /** Each player's `load` awaits this, so a test can make it fail. */
        loadSource,
        /** Returns the newest player that has a source and is not released. */
        getLoadedPlayer() {
            const player = players.findLast(({ source, isReleased }) => source && !isReleased);
            if (!player) throw new Error('no VideoPlayer has a source');
            return player;
        },
        createPlayer() {
            const player = createFakePlayer(loadSource);
            players.push(player);
            return player;
        },
        VideoView: () => <View testID="video-view" />,
        readMetadata: jest.fn(async (uri: string): Promise<LocalVideo> => ({
            type: 'video',
            uri,
            ...DEFAULT_CLIP_METADATA,
        })),
        extractApproximateFrame: jest.fn(() => createLocalPhoto(DEFAULT_CLIP_METADATA)),
        extractExactFrame: jest.fn(() => createLocalPhoto(DEFAULT_CLIP_METADATA)),
    };
}
