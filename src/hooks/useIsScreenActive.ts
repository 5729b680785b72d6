import { useIsFocused } from 'expo-router';
import { useSyncExternalStore } from 'react';
import { AppState } from 'react-native';

function subscribeToAppState(listener: () => void): () => void {
    const subscription = AppState.addEventListener('change', listener);
    return () => subscription.remove();
}

/** iOS reports `inactive` under a permission prompt, while the screen is still visible. */
function isAppVisible(): boolean {
    return AppState.currentState !== 'background';
}

/** True while this screen is focused and the app is not in the background. */
export function useIsScreenActive(): boolean {
    const isFocused = useIsFocused();
    return useSyncExternalStore(subscribeToAppState, isAppVisible) && isFocused;
}
