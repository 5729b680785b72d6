import { createStore, type StoreApi } from 'zustand';
import type { VideoPlayer, VideoPlayerEvent, VideoSource } from '@/device/video';
import { clamp } from '@/lib/clamp';
import type { TrimRange } from '@/lib/mediaEdits';
import type { PlayerAllocator } from './playerAllocator';

/** The interval of progress events. Stopping this early keeps the last frame inside the range. */
const END_MARGIN_MS = 50;

export interface PlaybackState {
    status: 'idle' | 'loading' | 'ready' | 'error';
    /** Set while `status` is `ready`. */
    player: VideoPlayer | null;
    /** What the member asked for; it can be true before the video is ready. */
    isPlaying: boolean;
    isBuffering: boolean;
    isMuted: boolean;
    range: TrimRange;
    /** A time in the source clip, always within `range`. */
    positionMs: number;
}

export interface TrimmedPlayback {
    store: StoreApi<PlaybackState>;
    /** Takes the app's one player and loads the source, keeping `positionMs`. */
    load(): Promise<void>;
    unload(): void;
    play(): void;
    pause(): void;
    /** `positionMs` is a time in the source clip, and is clamped to the range. */
    seekTo(positionMs: number): void;
    setRange(range: TrimRange): void;
    setMuted(isMuted: boolean): void;
}

export interface TrimmedPlaybackOptions {
    source: VideoSource;
    range: TrimRange;
    /** Time in the file = time in the source clip - `sourceOffsetMs`. 0 by default. */
    sourceOffsetMs?: number;
    /** Otherwise playback pauses at the end of the range. */
    isLooping?: boolean;
}

export function createTrimmedPlayback(
    allocator: PlayerAllocator,
    options: TrimmedPlaybackOptions,
): TrimmedPlayback {
    const { source, sourceOffsetMs = 0, isLooping = false } = options;
    const store = createStore<PlaybackState>(() => ({
        status: 'idle',
        player: null,
        isPlaying: false,
        isBuffering: false,
        isMuted: false,
        range: options.range,
        positionMs: options.range.startMs,
    }));
    let acquiredPlayer: VideoPlayer | null = null;

    function clampToRange(positionMs: number): number {
        const { startMs, endMs } = store.getState().range;
        return clamp(positionMs, startMs, endMs);
    }

    function seekTo(requestedPositionMs: number): void {
        const positionMs = clampToRange(requestedPositionMs);
        store.setState({ positionMs });
        store.getState().player?.seekTo(positionMs - sourceOffsetMs);
    }

    function play(): void {
        const { player, positionMs, range } = store.getState();
        if (positionMs >= range.endMs - END_MARGIN_MS) seekTo(range.startMs);
        store.setState({ isPlaying: true });
        player?.play();
    }

    function pause(): void {
        store.setState({ isPlaying: false });
        store.getState().player?.pause();
    }

    function handleRangeEnd(): void {
        const { startMs, endMs } = store.getState().range;
        if (isLooping) {
            seekTo(startMs);
            // A player that reached the end of its file has stopped.
            play();
        } else {
            pause();
            seekTo(endMs);
        }
    }

    function handleProgress(positionMs: number): void {
        if (positionMs >= store.getState().range.endMs - END_MARGIN_MS) handleRangeEnd();
        else store.setState({ positionMs: clampToRange(positionMs) });
    }

    function handleFailure(): void {
        unload();
        store.setState({ status: 'error' });
    }

    function handleEvent(event: VideoPlayerEvent): void {
        const { status, isPlaying } = store.getState();
        if (event.type === 'error') handleFailure();
        else if (event.type === 'buffering') store.setState({ isBuffering: event.isBuffering });
        else if (status !== 'ready' || !isPlaying) return;
        else if (event.type === 'ended') handleRangeEnd();
        else handleProgress(event.positionMs + sourceOffsetMs);
    }

    async function load(): Promise<void> {
        const player = allocator.acquirePlayer(() => {
            unsubscribe();
            acquiredPlayer = null;
            store.setState({ status: 'idle', player: null, isBuffering: false });
        });
        const unsubscribe = player.subscribe(handleEvent);
        acquiredPlayer = player;
        store.setState({ status: 'loading' });
        try {
            await player.load(source);
        } catch {
            if (acquiredPlayer === player) handleFailure();
        }
        if (acquiredPlayer !== player) return;

        const { isMuted, isPlaying, positionMs } = store.getState();
        player.setMuted(isMuted);
        player.seekTo(positionMs - sourceOffsetMs);
        store.setState({ status: 'ready', player });
        if (isPlaying) play();
    }

    function unload(): void {
        if (acquiredPlayer) allocator.releasePlayer(acquiredPlayer);
    }

    return {
        store,
        load,
        unload,
        play,
        pause,
        seekTo,
        setRange(range) {
            store.setState({ range });
            const { positionMs } = store.getState();
            if (clampToRange(positionMs) !== positionMs) seekTo(positionMs);
        },
        setMuted(isMuted) {
            store.setState({ isMuted });
            store.getState().player?.setMuted(isMuted);
        },
    };
}
