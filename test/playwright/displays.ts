/** The largest and the smallest supported phone, and a small one at the largest text size. */
export const DISPLAYS = {
    large: { width: 430, height: 932, insets: { top: 59, bottom: 34 }, fontScale: 1 },
    small: { width: 320, height: 568, insets: { top: 20, bottom: 0 }, fontScale: 1 },
    'large-text': { width: 320, height: 568, insets: { top: 20, bottom: 0 }, fontScale: 2 },
};

export type Display = typeof DISPLAYS.large;
