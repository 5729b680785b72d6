import sharp from 'sharp';

const COLOR_NAMES = ['black', 'blue', 'lime', 'cyan', 'red', 'magenta', 'yellow', 'white'];

/**
 * A 4:3 JPEG whose central square has the quadrants red and lime over blue and yellow. The bands
 * on its left and right are white, so its colors show both its rotation and its crop.
 */
export function createPatternJpeg(width: number) {
    const svg = `<svg width="${width}" height="${(width * 3) / 4}" viewBox="0 0 8 6">
        <path d="M0 0h8v6h-8z" fill="white"/>
        <path d="M1 0h3v3h-3z" fill="red"/><path d="M4 0h3v3h-3z" fill="lime"/>
        <path d="M1 3h3v3h-3z" fill="blue"/><path d="M4 3h3v3h-3z" fill="yellow"/>
    </svg>`;
    return sharp(Buffer.from(svg)).jpeg().toBuffer();
}

/** The name of the nearest corner of the RGB cube. */
export function getColorName([red, green, blue]: Iterable<number>) {
    return COLOR_NAMES[(red >> 7) * 4 + (green >> 7) * 2 + (blue >> 7)];
}

/** Colors are listed as top left, top right, bottom left, bottom right. */
export async function inspectPattern(jpeg: Buffer) {
    const { data, info } = await sharp(jpeg).raw().toBuffer({ resolveWithObject: true });
    const { width, height, channels } = info;

    function readColors(insetFraction: number) {
        const fractions = [insetFraction, 1 - insetFraction];
        return fractions.flatMap((y) =>
            fractions.map((x) => {
                const pixelIndex = Math.floor(y * height) * width + Math.floor(x * width);
                return getColorName(data.subarray(pixelIndex * channels));
            }),
        );
    }

    return { width, height, corners: readColors(0.02), quadrants: readColors(0.45) };
}
