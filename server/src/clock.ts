import { addHours } from 'date-fns/addHours';
import type { Timestamp } from './db/tables';

export interface Clock {
    now(): Date;
}

export const systemClock: Clock = { now: () => new Date() };

/** Adds 24-hour days; calendar days would depend on the server's time zone. */
export function getTimestampAfterDays(date: Date | Timestamp, dayCount: number): Timestamp {
    return addHours(date, dayCount * 24).toISOString();
}
