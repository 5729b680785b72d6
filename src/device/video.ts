import type { ComponentType } from 'react';
import type { LocalPhoto, LocalVideo } from './localMedia';

export interface VideoSource {
    uri: string;
    headers?: Record<string, string>;
}

export type VideoPlayerEvent =
    /** About every 50 ms during playback. */
    | { type: 'progress'; positionMs: number }
    | { type: 'buffering'; isBuffering: boolean }
    | { type: 'ended' }
    | { type: 'error'; error: Error };

/** Positions are times in the loaded file. The player knows nothing of trim points. */
export interface VideoPlayer {
    /** Replaces the source, paused. Resolves when it can seek; rejects if it cannot be loaded. */
    load(source: VideoSource): Promise<void>;
    play(): void;
    pause(): void;
    seekTo(positionMs: number): void;
    setMuted(isMuted: boolean): void;
    /** Returns the function that unsubscribes. */
    subscribe(listener: (event: VideoPlayerEvent) => void): () => void;
    release(): void;
}

export interface VideoViewProps {
    player: VideoPlayer;
}

export interface VideoService {
    createPlayer(): VideoPlayer;
    /** Fills its parent and shows the whole frame, on a transparent background, without controls. */
    VideoView: ComponentType<VideoViewProps>;
    readMetadata(uri: string): Promise<LocalVideo>;
    /** Fast, but may return the nearest keyframe. Writes a temporary JPEG. */
    extractApproximateFrame(uri: string, timeMs: number): Promise<LocalPhoto>;
    /** Decodes the frame at `timeMs`. Writes a temporary JPEG. */
    extractExactFrame(uri: string, timeMs: number): Promise<LocalPhoto>;
}
