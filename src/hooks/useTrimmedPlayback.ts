import { useEffect, useState } from 'react';
import { useServices } from '@/contexts/ServicesContext';
import {
    createTrimmedPlayback,
    type TrimmedPlayback,
    type TrimmedPlaybackOptions,
} from '@/services/trimmedPlayback';
import { useIsScreenActive } from './useIsScreenActive';

interface UseTrimmedPlaybackOptions extends TrimmedPlaybackOptions {
    isMuted?: boolean;
    /** Plays whenever the screen becomes active. */
    isAutoplay?: boolean;
}

/**
 * Holds the app's one player while the screen is active. `range` and `isMuted` can change at any
 * time; for another source, change the component's `key`. Playback never re-renders the caller:
 * read its state with `useStore(playback.store, selector)`.
 */
export function useTrimmedPlayback(options: UseTrimmedPlaybackOptions): TrimmedPlayback {
    const { range, isMuted = false, isAutoplay = false } = options;
    const { startMs, endMs } = range;
    const { playerAllocator } = useServices();
    const isScreenActive = useIsScreenActive();
    const [playback] = useState(() => createTrimmedPlayback(playerAllocator, options));

    useEffect(() => playback.setRange({ startMs, endMs }), [playback, startMs, endMs]);
    useEffect(() => playback.setMuted(isMuted), [playback, isMuted]);

    useEffect(() => {
        if (!isScreenActive) return;
        void playback.load();
        if (isAutoplay) playback.play();
        return () => {
            playback.pause();
            playback.unload();
        };
    }, [playback, isScreenActive, isAutoplay]);

    return playback;
}
