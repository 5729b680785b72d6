import { MAX_TRIM_LENGTH_MS, MIN_TRIM_LENGTH_MS } from '@pinfolk/contract';
import { clamp } from './clamp';
import type { TrimRange } from './mediaEdits';

/** Trim points snap to the tenths of a second that the editor displays. */
const TRIM_PRECISION_MS = 100;

/** `range` moves both points and keeps the length. */
export type TrimHandle = 'start' | 'end' | 'range';

/** The whole clip, or its first 60 s. */
export function createTrimRange(durationMs: number): TrimRange {
    return { startMs: 0, endMs: Math.min(Math.floor(durationMs), MAX_TRIM_LENGTH_MS) };
}

export function getTrimLengthMs({ startMs, endMs }: TrimRange): number {
    'worklet';
    return endMs - startMs;
}

function roundTrimPoint(timeMs: number): number {
    'worklet';
    return Math.round(timeMs / TRIM_PRECISION_MS) * TRIM_PRECISION_MS;
}

/** Moves a handle by `deltaMs`, as far as the clip and the length limits allow. */
export function moveTrimHandle(
    range: TrimRange,
    handle: TrimHandle,
    deltaMs: number,
    durationMs: number,
): TrimRange {
    'worklet';
    const { startMs, endMs } = range;
    const clipEndMs = Math.floor(durationMs);

    if (handle === 'start') {
        const minMs = Math.max(0, endMs - MAX_TRIM_LENGTH_MS);
        const maxMs = endMs - MIN_TRIM_LENGTH_MS;
        return { startMs: clamp(roundTrimPoint(startMs + deltaMs), minMs, maxMs), endMs };
    }
    if (handle === 'end') {
        const minMs = startMs + MIN_TRIM_LENGTH_MS;
        const maxMs = Math.min(clipEndMs, startMs + MAX_TRIM_LENGTH_MS);
        return { startMs, endMs: clamp(roundTrimPoint(endMs + deltaMs), minMs, maxMs) };
    }
    const lengthMs = getTrimLengthMs(range);
    const movedStartMs = clamp(roundTrimPoint(startMs + deltaMs), 0, clipEndMs - lengthMs);
    return { startMs: movedStartMs, endMs: movedStartMs + lengthMs };
}
