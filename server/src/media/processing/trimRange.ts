import { MAX_TRIM_LENGTH_MS, MIN_TRIM_LENGTH_MS } from '@pinfolk/contract';
import { ApiError } from '../../errors';

/** Phones measure a clip's duration slightly differently from the server. */
const DURATION_TOLERANCE_MS = 250;

export interface TrimRange {
    trimStartMs: number;
    trimEndMs: number;
}

/** Defaults to the whole clip. */
export function resolveTrimRange(requested: Partial<TrimRange>, durationMs: number): TrimRange {
    const { trimStartMs = 0, trimEndMs = durationMs } = requested;
    if (trimEndMs > durationMs + DURATION_TOLERANCE_MS) {
        throw new ApiError(
            'trim_invalid',
            `trimEndMs (${trimEndMs}) exceeds durationMs (${durationMs})`,
        );
    }
    // Checked before clamping, so that the last second of a clip, as the phone measured it, passes.
    const lengthMs = trimEndMs - trimStartMs;
    if (lengthMs < MIN_TRIM_LENGTH_MS || lengthMs > MAX_TRIM_LENGTH_MS) {
        throw new ApiError(
            'trim_invalid',
            `trimEndMs (${trimEndMs}) - trimStartMs (${trimStartMs}) is outside ` +
                `${MIN_TRIM_LENGTH_MS} to ${MAX_TRIM_LENGTH_MS}`,
        );
    }
    return { trimStartMs, trimEndMs: Math.min(trimEndMs, durationMs) };
}
