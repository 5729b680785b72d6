/** The largest and the smallest supported phone. */
export const DISPLAYS = {
    large: { width: 430, height: 932, insets: { top: 59, bottom: 34 } },
    small: { width: 320, height: 568, insets: { top: 20, bottom: 0 } },
};

export type DisplayName = keyof typeof DISPLAYS;
