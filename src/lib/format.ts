import { differenceInMinutes } from 'date-fns/differenceInMinutes';
import { format } from 'date-fns/format';
import { isSameYear } from 'date-fns/isSameYear';

const MINUTES_PER_HOUR = 60;
const MINUTES_PER_DAY = 24 * MINUTES_PER_HOUR;

/** `8 Jan`, with the year if it is not the current one. */
export function formatDate(timestamp: string, now: Date = new Date()): string {
    return format(timestamp, isSameYear(timestamp, now) ? 'd MMM' : 'd MMM yyyy');
}

/** `now`, `5m`, `2h` or `3d`; from one week on, the date. */
export function formatRelativeTime(timestamp: string, now: Date = new Date()): string {
    const minutes = differenceInMinutes(now, timestamp);
    if (minutes < 1) return 'now';
    if (minutes < MINUTES_PER_HOUR) return `${minutes}m`;
    if (minutes < MINUTES_PER_DAY) return `${Math.floor(minutes / MINUTES_PER_HOUR)}h`;
    if (minutes < 7 * MINUTES_PER_DAY) return `${Math.floor(minutes / MINUTES_PER_DAY)}d`;
    return formatDate(timestamp, now);
}

/** `0:07`, rounded to the nearest second. */
export function formatDuration(durationMs: number): string {
    const seconds = Math.round(durationMs / 1000);
    return `${Math.floor(seconds / 60)}:${String(seconds % 60).padStart(2, '0')}`;
}

/** `1 post`, `1,000 people`. */
export function formatCount(count: number, singular: string, plural = `${singular}s`): string {
    return `${count.toLocaleString('en-US')} ${count === 1 ? singular : plural}`;
}

export function formatPeopleCount(count: number): string {
    return formatCount(count, 'person', 'people');
}
