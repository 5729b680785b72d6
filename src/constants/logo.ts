/** The mark: a map pin that holds two linked rings. After a change, run `npm run icons`. */
export const LOGO = {
    width: 64,
    height: 78,
    pinPath:
        'M32 0C14.3 0 0 14 0 31.4 0 49 17.5 65.5 32 78 46.5 65.5 64 49 64 31.4 64 14 49.7 0 32 0Z',
    rings: [
        { cx: 24, cy: 31, r: 11.5 },
        { cx: 40, cy: 31, r: 11.5 },
    ],
    ringStrokeWidth: 4.5,
} as const;
