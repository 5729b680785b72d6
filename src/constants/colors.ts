export type ColorScheme = 'light' | 'dark';

const sharedColors = {
    primary: '#22D3EE',
    'on-primary': '#04222A',
    white: '#FFFFFF',
    black: '#000000',
    recording: '#FF3B4E',
    /** Behind text and controls that lie on media. */
    scrim: 'rgba(0, 0, 0, 0.6)',
    'scrim-light': 'rgba(0, 0, 0, 0.35)',
    /** Fill, border and text on the brand gradient. */
    translucent: 'rgba(255, 255, 255, 0.14)',
    'translucent-border': 'rgba(255, 255, 255, 0.28)',
    'on-brand-secondary': '#DCF3F8',
    'on-brand-destructive': '#FFC4C4',
};

const darkColors = {
    ...sharedColors,
    canvas: '#000000',
    sheet: '#121212',
    fill: '#1C1C1E',
    separator: '#2C2C2E',
    label: '#FFFFFF',
    'label-secondary': '#A1A1A6',
    'label-tertiary': '#8E8E93',
    'primary-text': '#22D3EE',
    'primary-fill': '#062A33',
    destructive: '#FF6B6B',
    'destructive-fill': '#2E1215',
};

export type ColorName = keyof typeof darkColors;
export type Colors = Record<ColorName, string>;

const lightColors: Colors = {
    ...sharedColors,
    canvas: '#FFFFFF',
    sheet: '#FFFFFF',
    fill: '#F3F4F6',
    separator: '#E5E7EB',
    label: '#111827',
    'label-secondary': '#4B5563',
    'label-tertiary': '#6B7280',
    'primary-text': '#0E7490',
    'primary-fill': '#ECFEFF',
    destructive: '#DC2626',
    'destructive-fill': '#FFF5F5',
};

export const COLORS_BY_SCHEME: Record<ColorScheme, Colors> = {
    light: lightColors,
    dark: darkColors,
};

export const BRAND_GRADIENT = ['#0E7490', '#083344', '#020617'] as const;

/** Behind the Feed's header and captions: white text keeps 4.5:1 over a white photo. */
export const FEED_SCRIMS = {
    top: {
        colors: ['#000000A8', '#0000008C', '#00000040', '#00000010', '#00000000'],
        locations: [0, 0.5, 0.72, 0.88, 1],
    },
    bottom: {
        colors: ['#00000000', '#00000018', '#00000068', '#0000008F', '#000000C4'],
        locations: [0, 0.12, 0.34, 0.48, 1],
    },
} as const;

/** Behind the status bar and the controls of the Camera. */
export const CAMERA_SCRIM = {
    colors: [
        '#00000070',
        '#00000028',
        '#00000000',
        '#00000000',
        '#00000014',
        '#0000004D',
        '#0000009E',
        '#000000CC',
    ],
    locations: [0, 0.09, 0.22, 0.46, 0.55, 0.65, 0.78, 1],
} as const;

/** Behind the status bar and the title on the cover of a City Thread. */
export const COVER_SCRIM = {
    colors: ['#00000080', '#00000033', '#00000080', '#000000B8'],
    locations: [0, 0.32, 0.62, 1],
} as const;

export const ILLUSTRATION_GRADIENTS = {
    left: ['#0891B2', '#083344'],
    right: ['#7C3AED', '#2E1065'],
} as const;

/** Each has a contrast of at least 4.5:1 with white initials. */
export const AVATAR_COLORS = [
    '#0E7490',
    '#7C3AED',
    '#C2410C',
    '#0F766E',
    '#BE185D',
    '#1D4ED8',
    '#4D7C0F',
    '#A21CAF',
] as const;

/** Behind the label and the icon of a grid cell. */
export const GRID_CELL_SCRIM = {
    colors: ['#00000030', '#00000000', '#00000000', '#000000B8'],
    locations: [0, 0.25, 0.58, 1],
} as const;
