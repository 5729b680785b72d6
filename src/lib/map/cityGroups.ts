import type { Pin } from '@pinfolk/contract';
import { formatCount, formatRelativeTime } from '@/lib/format';

export const NO_CITY_TITLE = 'Outside a city';

/** At least one pin, newest first. */
export type PinGroup = [Pin, ...Pin[]];

/** Keeps the order of `pins`. The pins without a city form one group. */
export function groupPinsByCity(pins: Pin[]): PinGroup[] {
    const groupsByCityKey = new Map<string, PinGroup>();
    for (const pin of pins) {
        const group = groupsByCityKey.get(pin.cityKey);
        if (group) group.push(pin);
        else groupsByCityKey.set(pin.cityKey, [pin]);
    }
    return [...groupsByCityKey.values()];
}

/** The city of all the pins; null if they are in several, or any is in none. */
export function findSharedCityKey([first, ...others]: PinGroup): string | null {
    const isShared = first.cityKey !== '' && others.every((pin) => pin.cityKey === first.cityKey);
    return isShared ? first.cityKey : null;
}

/** `Venice`, or `Venice +2` with two more cities. */
export function formatGroupTitle(pins: PinGroup): string {
    const groups = groupPinsByCity(pins);
    const cityName = pins.find((pin) => pin.cityKey !== '')?.cityName;
    if (cityName === undefined) return NO_CITY_TITLE;
    return groups.length === 1 ? cityName : `${cityName} +${groups.length - 1}`;
}

/** `5 posts · 3h`, with the age of the newest. */
export function formatGroupSummary(pins: PinGroup): string {
    return `${formatCount(pins.length, 'post')} · ${formatRelativeTime(pins[0].createdAt)}`;
}
