import sharp, { type Sharp } from 'sharp';
import { BRAND_GRADIENT, COLORS_BY_SCHEME } from '../src/constants/colors';
import { LOGO } from '../src/constants/logo';

const IMAGE_SIZE = 1024;
/** A launcher may mask all but a central circle, 61% as wide as an adaptive icon. */
const ADAPTIVE_MARK_HEIGHT = 460;
const colors = COLORS_BY_SCHEME.dark;

function drawBackground(): string {
    const stops = BRAND_GRADIENT.map(
        (color, index) =>
            `<stop offset="${index / (BRAND_GRADIENT.length - 1)}" stop-color="${color}"/>`,
    );
    return `
        <linearGradient id="brand" x2="0.6" y2="1.2">${stops.join('')}</linearGradient>
        <rect width="100%" height="100%" fill="url(#brand)"/>`;
}

function drawMark(
    height: number,
    pinColor = colors.primary,
    ringColor = colors['on-primary'],
): string {
    const scale = height / LOGO.height;
    const left = (IMAGE_SIZE - LOGO.width * scale) / 2;
    // The pin is widest at the top, and looks centered when it is slightly lower.
    const top = (IMAGE_SIZE - height) / 2 + height * 0.03;
    const rings = LOGO.rings.map(({ cx, cy, r }) => `<circle cx="${cx}" cy="${cy}" r="${r}"/>`);
    return `
        <g transform="translate(${left} ${top}) scale(${scale})">
            <path d="${LOGO.pinPath}" fill="${pinColor}"/>
            <g fill="none" stroke="${ringColor}" stroke-width="${LOGO.ringStrokeWidth}">
                ${rings.join('')}
            </g>
        </g>`;
}

/** Android tints a themed icon by its alpha channel alone, so the rings are cut out. */
function drawMonochromeMark(): string {
    return `
        <mask id="mark">${drawMark(ADAPTIVE_MARK_HEIGHT, 'white', 'black')}</mask>
        <rect width="100%" height="100%" fill="white" mask="url(#mark)"/>`;
}

function renderImage(content: string): Sharp {
    const size = `width="${IMAGE_SIZE}" height="${IMAGE_SIZE}"`;
    return sharp(Buffer.from(`<svg xmlns="http://www.w3.org/2000/svg" ${size}>${content}</svg>`));
}

const imagesByName = {
    // The App Store refuses an icon with an alpha channel.
    icon: renderImage(drawBackground() + drawMark(680)).removeAlpha(),
    'adaptive-icon-background': renderImage(drawBackground()),
    'adaptive-icon-foreground': renderImage(drawMark(ADAPTIVE_MARK_HEIGHT)),
    'adaptive-icon-monochrome': renderImage(drawMonochromeMark()),
    'splash-icon': renderImage(drawMark(900)),
};

for (const [name, image] of Object.entries(imagesByName)) {
    await image.png({ compressionLevel: 9 }).toFile(`assets/images/${name}.png`);
}
