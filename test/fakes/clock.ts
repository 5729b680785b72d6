import { milliseconds } from 'date-fns/milliseconds';
import type { Duration } from 'date-fns';

/** Starts at the real time and advances 1 ms on each reading, so that events have a strict order. */
export function createFakeClock() {
    let timeMs = Date.now();
    return {
        now: () => new Date(timeMs++),
        advanceBy(duration: Duration) {
            timeMs += milliseconds(duration);
        },
    };
}
