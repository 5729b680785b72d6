import { milliseconds, type Duration } from 'date-fns';
import type { Clock } from '../../server/src/clock';

export interface SeedClock extends Clock {
    /** Makes `now` lag the real time by `age`, so that new records are that old. */
    setAge(age: Duration): void;
}

export function createSeedClock(): SeedClock {
    let ageMs = 0;
    return {
        now: () => new Date(Date.now() - ageMs),
        setAge: (age) => {
            ageMs = milliseconds(age);
        },
    };
}
