import type { Pin } from '@pinfolk/contract';
import { router, useIsFocused } from 'expo-router';
import { useState } from 'react';
import type { PinScope } from '@/api/pins';
import { findSharedCityKey, type PinGroup } from '@/lib/map/cityGroups';
import { buildCityHref, buildPostHref } from '@/lib/routes';

export interface PinActions {
    /** For a photo marker: opens its one post, its city, or a sheet of its posts. */
    openPosts(pins: PinGroup): void;
    /** For a label or a card: opens the city of `pins`, even if that is one pin. */
    openCity(pins: PinGroup): void;
}

interface PinNavigation {
    actions: PinActions;
    /** The pins that the sheet lists; null while it is closed. */
    sheetPins: PinGroup | null;
    closeSheet(): void;
}

/**
 * A City Thread holds everyone's recent posts, so the map of one member lists that member's
 * posts in a sheet instead.
 */
export function usePinNavigation(scope: PinScope, allPins: Pin[]): PinNavigation {
    const isFocused = useIsFocused();
    // Ids instead of pins, so that a removed post leaves the open sheet.
    const [sheetPostIds, setSheetPostIds] = useState(new Set<string>());
    const [firstSheetPin, ...otherSheetPins] = allPins.filter((pin) =>
        sheetPostIds.has(pin.postId),
    );

    function openPosts(pins: PinGroup): void {
        const cityKey = findSharedCityKey(pins);
        if (pins.length === 1) router.navigate(buildPostHref(pins[0].postId));
        else if (cityKey !== null && scope.type === 'all') router.navigate(buildCityHref(cityKey));
        else setSheetPostIds(new Set(pins.map((pin) => pin.postId)));
    }

    function openCity(pins: PinGroup): void {
        const cityKey = findSharedCityKey(pins);
        if (cityKey === null) openPosts(pins);
        else if (scope.type === 'all') router.navigate(buildCityHref(cityKey));
        else openPosts(allPins.filter((pin) => pin.cityKey === cityKey) as PinGroup);
    }

    return {
        actions: { openPosts, openCity },
        // The sheet would cover the screen that it opened; it returns with this one.
        sheetPins: isFocused && firstSheetPin ? [firstSheetPin, ...otherSheetPins] : null,
        closeSheet: () => setSheetPostIds(new Set()),
    };
}
