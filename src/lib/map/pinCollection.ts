import {
    isInBoundingBox,
    MAX_PIN_COUNT,
    type BoundingBox,
    type Pin,
    type PinList,
} from '@pinfolk/contract';

/** About 170 KB of JSON, so that several scopes fit in the persisted cache beside the Feed. */
export const MAX_CACHED_PIN_COUNT = 2 * MAX_PIN_COUNT;

/** The pins that a request asked for. */
export interface PinFilter {
    bounds: BoundingBox;
    /** Every author by default. */
    authorIds?: string[];
}

export function filterPins(pins: Pin[], { bounds, authorIds }: PinFilter): Pin[] {
    const authorIdSet = authorIds && new Set(authorIds);
    return pins.filter(
        (pin) => isInBoundingBox(pin, bounds) && (authorIdSet?.has(pin.authorId) ?? true),
    );
}

export function sortPinsByRecency(pins: Pin[]): Pin[] {
    const getSortKey = (pin: Pin): string => pin.createdAt + pin.postId;
    return [...pins].sort((first, second) => (getSortKey(first) < getSortKey(second) ? 1 : -1));
}

function excludePins(pins: Pin[], excludedPins: Pin[]): Pin[] {
    const excludedIds = new Set(excludedPins.map((pin) => pin.postId));
    return pins.filter((pin) => !excludedIds.has(pin.postId));
}

/**
 * Returns the cached pins that `response` would contain if they still existed. A truncated
 * response holds the newest pins, so it says nothing of those older than its last.
 */
export function findObsoletePins(cachedPins: Pin[], response: PinList, filter: PinFilter): Pin[] {
    const missingPins = excludePins(filterPins(cachedPins, filter), response.pins);
    if (!response.isTruncated) return missingPins;
    const oldestTime = Math.min(...response.pins.map((pin) => Date.parse(pin.createdAt)));
    return missingPins.filter((pin) => Date.parse(pin.createdAt) > oldestTime);
}

/** The result is ordered by time of fetch, so that the limit drops the least recently fetched. */
export function mergePins(cachedPins: Pin[], response: PinList, filter: PinFilter): Pin[] {
    const obsoletePins = findObsoletePins(cachedPins, response, filter);
    const retainedPins = excludePins(cachedPins, [...response.pins, ...obsoletePins]);
    return [...response.pins, ...retainedPins].slice(0, MAX_CACHED_PIN_COUNT);
}
