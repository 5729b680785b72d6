import { useEffect } from 'react';
import { useDebouncedCallback } from 'use-debounce';

const DOUBLE_PRESS_INTERVAL_MS = 280;

/** Returns an `onPress` handler. `onSinglePress` runs once no second press can follow. */
export function useDoublePress(onSinglePress: () => void, onDoublePress: () => void): () => void {
    const singlePress = useDebouncedCallback(onSinglePress, DOUBLE_PRESS_INTERVAL_MS);
    useEffect(() => singlePress.cancel, [singlePress]);

    return () => {
        if (singlePress.isPending()) {
            singlePress.cancel();
            onDoublePress();
        } else {
            singlePress();
        }
    };
}
