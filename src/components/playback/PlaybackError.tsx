import type { ReactElement } from 'react';
import { useStore } from 'zustand';
import { MediaError } from '@/components/ui/MediaError';
import type { TrimmedPlayback } from '@/services/trimmedPlayback';

/** Renders nothing unless playback has failed. */
export function PlaybackError({ playback }: { playback: TrimmedPlayback }): ReactElement | null {
    const hasFailed = useStore(playback.store, (state) => state.status === 'error');
    if (!hasFailed) return null;
    return <MediaError message="Couldn't play this video" onRetry={playback.load} />;
}
