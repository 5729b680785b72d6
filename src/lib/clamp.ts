/** Reanimated has the same function, but importing it would tie src/lib to React Native. */
export function clamp(value: number, min: number, max: number): number {
    'worklet';
    return Math.min(Math.max(value, min), max);
}
