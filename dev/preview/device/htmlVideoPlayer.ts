import type { VideoPlayer, VideoPlayerEvent, VideoSource } from '@/device/video';
import { fetchBlob } from './blobs';
import { getMediaError, waitForVideoEvent } from './videoElement';

const PROGRESS_INTERVAL_MS = 50;

export class HtmlVideoPlayer implements VideoPlayer {
    readonly element = document.createElement('video');
    private readonly listeners = new Set<(event: VideoPlayerEvent) => void>();
    private readonly progressTimer = setInterval(() => this.emitProgress(), PROGRESS_INTERVAL_MS);
    private latestSource: VideoSource | null = null;

    constructor() {
        const { element } = this;
        element.playsInline = true;
        element.style.cssText = 'display: block; width: 100%; height: 100%; object-fit: contain';
        element.onwaiting = () => this.emit({ type: 'buffering', isBuffering: true });
        element.oncanplay = () => this.emit({ type: 'buffering', isBuffering: false });
        element.onended = () => this.emit({ type: 'ended' });
        element.onerror = () => this.emit({ type: 'error', error: getMediaError(element) });
    }

    /** Fetches the whole file, because a video element cannot send `source.headers`. */
    async load(source: VideoSource): Promise<void> {
        this.latestSource = source;
        this.pause();
        const blob = await fetchBlob(source.uri, source.headers);
        if (this.latestSource !== source) return;

        URL.revokeObjectURL(this.element.src);
        this.element.src = URL.createObjectURL(blob);
        await waitForVideoEvent(this.element, 'loadeddata');
    }

    play(): void {
        this.element.play().catch((error: Error) => {
            // `pause` and `load` reject a pending `play` with an AbortError.
            if (error.name !== 'AbortError') this.emit({ type: 'error', error });
        });
    }

    pause(): void {
        this.element.pause();
    }

    seekTo(positionMs: number): void {
        this.element.currentTime = positionMs / 1000;
    }

    setMuted(isMuted: boolean): void {
        this.element.muted = isMuted;
    }

    subscribe(listener: (event: VideoPlayerEvent) => void): () => void {
        this.listeners.add(listener);
        return () => this.listeners.delete(listener);
    }

    release(): void {
        this.latestSource = null;
        this.listeners.clear();
        clearInterval(this.progressTimer);
        URL.revokeObjectURL(this.element.src);
        this.element.removeAttribute('src');
        this.element.load();
    }

    private emitProgress(): void {
        if (this.element.paused) return;
        this.emit({ type: 'progress', positionMs: Math.round(this.element.currentTime * 1000) });
    }

    private emit(event: VideoPlayerEvent): void {
        for (const listener of this.listeners) listener(event);
    }
}
