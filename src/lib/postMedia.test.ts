import { selectMediaSize } from './postMedia';

test.each([
    { width: 140, height: 187, pixelRatio: 3, expected: 'thumbnail' },
    { width: 320, height: 427, pixelRatio: 2, expected: 'medium' },
    { width: 440, height: 782, pixelRatio: 3, expected: 'medium' },
    { width: 820, height: 615, pixelRatio: 2, expected: 'full' },
])(
    'selects $expected for $width x $height pt at $pixelRatio x',
    ({ pixelRatio, expected, ...size }) => {
        expect(selectMediaSize(size, pixelRatio)).toBe(expected);
    },
);
