import { useEffect } from 'react';
import type { GestureResponderEvent } from 'react-native';
import { useDebouncedCallback } from 'use-debounce';

const DOUBLE_PRESS_INTERVAL_MS = 280;

type PressHandler = (event: GestureResponderEvent) => void;

/** Returns an `onPress` handler. `onSinglePress` runs once no second press can follow. */
export function useDoublePress(
    onSinglePress: () => void,
    onDoublePress: PressHandler,
): PressHandler {
    const singlePress = useDebouncedCallback(onSinglePress, DOUBLE_PRESS_INTERVAL_MS);
    useEffect(() => singlePress.cancel, [singlePress]);

    return (event) => {
        if (singlePress.isPending()) {
            singlePress.cancel();
            onDoublePress(event);
        } else {
            singlePress();
        }
    };
}
