export const FONT_FAMILIES = {
    regular: 'Inter-Regular',
    semibold: 'Inter-SemiBold',
    bold: 'Inter-Bold',
} as const;

export type FontWeight = keyof typeof FONT_FAMILIES;

/** Layouts are designed to hold up to this multiple of the default text size. */
export const MAX_FONT_SCALE = 2;

/** The limit for text that shares a screen with media or a field, which must stay visible. */
export const MAX_CONTROL_FONT_SCALE = 1.3;

export const TEXT_VARIANTS = {
    largeTitle: { fontSize: 34, lineHeight: 41, letterSpacing: -0.8, weight: 'bold' },
    title: { fontSize: 24, lineHeight: 30, letterSpacing: -0.3, weight: 'bold' },
    header: { fontSize: 18, lineHeight: 24, letterSpacing: -0.1, weight: 'bold' },
    body: { fontSize: 16, lineHeight: 22, letterSpacing: 0, weight: 'regular' },
    caption: { fontSize: 15, lineHeight: 21, letterSpacing: 0, weight: 'regular' },
    metadata: { fontSize: 13, lineHeight: 18, letterSpacing: 0, weight: 'regular' },
    badge: { fontSize: 12, lineHeight: 16, letterSpacing: 0, weight: 'semibold' },
} as const;

export type TextVariant = keyof typeof TEXT_VARIANTS;

/** Large variants stop growing at this size, so that a word still fits a 320 pt screen. */
export const MAX_SCALED_FONT_SIZE = 40;
