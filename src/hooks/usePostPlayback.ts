import type { MediaItem } from '@pinfolk/contract';
import { useStore } from 'zustand';
import { useServices } from '@/contexts/ServicesContext';
import type { TrimmedPlayback } from '@/services/trimmedPlayback';
import { useTrimmedPlayback } from './useTrimmedPlayback';

/** Plays a published video within its trim range, for as long as the caller is mounted. */
export function usePostPlayback(item: MediaItem, options: { isLooping: boolean }): TrimmedPlayback {
    const { api, soundStore } = useServices();
    return useTrimmedPlayback({
        source: api.getMediaSource(item.key),
        range: { startMs: item.trimStartMs ?? 0, endMs: item.trimEndMs ?? 0 },
        sourceOffsetMs: item.sourceOffsetMs ?? 0,
        isMuted: useStore(soundStore, (state) => state.isMuted),
        isAutoplay: true,
        isLooping: options.isLooping,
    });
}
