import { Dimensions } from 'react-native';

/** Simulates the system's text size, which react-native-web always reports as 1. */
export function overrideFontScale(fontScale: number): void {
    const getDimensions = Dimensions.get;
    Dimensions.get = (name) => ({ ...getDimensions(name), fontScale });
}
