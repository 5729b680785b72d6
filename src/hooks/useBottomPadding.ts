import { useSafeAreaInsets } from 'react-native-safe-area-context';

/** The padding that keeps the last content of a stack screen or a sheet clear of the home bar. */
export function useBottomPadding(): number {
    return Math.max(useSafeAreaInsets().bottom + 8, 16);
}
