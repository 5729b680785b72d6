import { useWindowDimensions } from 'react-native';

const MIN_REGULAR_WIDTH = 260;

/** True when the text is so large that a line has no room for anything beside it. */
export function useIsCompactWidth(): boolean {
    const { width, fontScale } = useWindowDimensions();
    return width / fontScale < MIN_REGULAR_WIDTH;
}
