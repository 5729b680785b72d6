import { MAX_TRIM_LENGTH_MS } from '@pinfolk/contract';
import { clamp } from './clamp';
import type { TrimRange } from './mediaEdits';
import type { TrimHandle } from './trimRange';

/** The filmstrip shows at most this much of a clip, so that its handles stay precise. */
const MAX_VIEWPORT_LENGTH_MS = 2 * MAX_TRIM_LENGTH_MS;
const VIEWPORT_FRAME_COUNT = 8;

/** The touch target of a handle, in points outside and inside the selection. */
const OUTER_HIT_SLOP = 40;
const INNER_HIT_SLOP = 14;

export function getViewportLengthMs(durationMs: number): number {
    'worklet';
    return Math.min(durationMs, MAX_VIEWPORT_LENGTH_MS);
}

/** The time at the left edge of the filmstrip: `range` is centered as far as the clip allows. */
export function getViewportStartMs(range: TrimRange, durationMs: number): number {
    'worklet';
    const viewportLengthMs = getViewportLengthMs(durationMs);
    const centeredStartMs = (range.startMs + range.endMs - viewportLengthMs) / 2;
    return clamp(centeredStartMs, 0, durationMs - viewportLengthMs);
}

export function getFrameIntervalMs(durationMs: number): number {
    return Math.ceil(getViewportLengthMs(durationMs) / VIEWPORT_FRAME_COUNT);
}

/** The start times of the frames that cover the viewport around `range`. */
export function listFrameTimesMs(range: TrimRange, durationMs: number): number[] {
    const intervalMs = getFrameIntervalMs(durationMs);
    const startMs = getViewportStartMs(range, durationMs);
    const startIndex = Math.floor(startMs / intervalMs);
    const endIndex = Math.ceil((startMs + getViewportLengthMs(durationMs)) / intervalMs);
    return Array.from(
        { length: endIndex - startIndex },
        (_, index) => (startIndex + index) * intervalMs,
    );
}

/** `offset` is the touch's distance from the left edge of the selection, in points. */
export function findTrimHandle(offset: number, selectionWidth: number): TrimHandle | null {
    'worklet';
    if (offset < -OUTER_HIT_SLOP || offset > selectionWidth + OUTER_HIT_SLOP) return null;
    const innerHitSlop = Math.min(INNER_HIT_SLOP, selectionWidth / 4);
    if (offset < innerHitSlop) return 'start';
    return offset > selectionWidth - innerHitSlop ? 'end' : 'range';
}
