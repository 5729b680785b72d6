import { useSharedValue, type SharedValue } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { useStore } from 'zustand';
import { shallow } from 'zustand/shallow';
import { useTrimmedPlayback } from '@/hooks/useTrimmedPlayback';
import type { TrimRange } from '@/lib/mediaEdits';
import { createTrimRange, moveTrimHandle, type TrimHandle } from '@/lib/trimRange';
import type { TrimmedPlayback } from '@/services/trimmedPlayback';

export interface TrimEditorState {
    playback: TrimmedPlayback;
    durationMs: number;
    range: TrimRange;
    /** `range` on the UI thread, where a drag changes it first. */
    sharedRange: SharedValue<TrimRange>;
    hasChanges: boolean;
    canReset: boolean;
    /** A worklet. Moves a handle from its position in `baseRange`, and shows the frame there. */
    moveHandle(baseRange: TrimRange, handle: TrimHandle, deltaMs: number): void;
    resetRange(): void;
}

/** A working copy of one video's trim range, with its playback. */
export function useTrimEditor(
    uri: string,
    durationMs: number,
    savedRange: TrimRange,
): TrimEditorState {
    const playback = useTrimmedPlayback({ source: { uri }, range: savedRange });
    const range = useStore(playback.store, (state) => state.range);
    const sharedRange = useSharedValue(savedRange);
    const defaultRange = createTrimRange(durationMs);

    function previewRange(newRange: TrimRange, handle: TrimHandle): void {
        playback.pause();
        playback.setRange(newRange);
        playback.seekTo(handle === 'end' ? newRange.endMs : newRange.startMs);
    }

    function moveHandle(baseRange: TrimRange, handle: TrimHandle, deltaMs: number): void {
        'worklet';
        const movedRange = moveTrimHandle(baseRange, handle, deltaMs, durationMs);
        const { startMs, endMs } = sharedRange.get();
        if (movedRange.startMs === startMs && movedRange.endMs === endMs) return;
        sharedRange.set(movedRange);
        scheduleOnRN(previewRange, movedRange, handle);
    }

    return {
        playback,
        durationMs,
        range,
        sharedRange,
        hasChanges: !shallow(range, savedRange),
        canReset: !shallow(range, defaultRange),
        moveHandle,
        resetRange() {
            sharedRange.set(defaultRange);
            previewRange(defaultRange, 'start');
        },
    };
}
