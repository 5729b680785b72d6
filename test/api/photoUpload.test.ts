import { randomBytes } from 'node:crypto';
import sharp from 'sharp';
import { thumbHashToAverageRGBA } from 'thumbhash';
import { expect, test } from 'vitest';
import { setUpApi } from '../support/apiHarness';
import { expectError } from '../support/assertions';
import { createMember, uploadMedia, uploadPhoto } from '../support/factories';
import { createJpeg, readClip } from '../support/mediaFixtures';
import { sendUpload } from '../support/mediaRequests';
import { createPatternJpeg, inspectPattern } from '../support/patternPhoto';

const api = await setUpApi();
const member = await createMember(api);

async function storePhoto(content: Buffer, size = 'full') {
    const { key } = await uploadMedia(member, content);
    return member.download(`/media/${key}?size=${size}`);
}

function createImage(width: number, height: number, background: string) {
    return sharp({ create: { width, height, channels: 4, background } });
}

async function readFirstPixel(image: Buffer) {
    return [...(await sharp(image, { ignoreIcc: true }).raw().toBuffer()).subarray(0, 3)];
}

test.each([
    [1, 80, ['red', 'lime', 'blue', 'yellow']],
    [2, 80, ['lime', 'red', 'yellow', 'blue']],
    [3, 80, ['yellow', 'blue', 'lime', 'red']],
    [4, 80, ['blue', 'yellow', 'red', 'lime']],
    [5, 60, ['red', 'blue', 'lime', 'yellow']],
    [6, 60, ['blue', 'red', 'yellow', 'lime']],
    [7, 60, ['yellow', 'lime', 'blue', 'red']],
    [8, 60, ['lime', 'yellow', 'red', 'blue']],
])('stores a photo with EXIF orientation %i upright', async (orientation, width, quadrants) => {
    const source = await sharp(await createPatternJpeg(80))
        .withMetadata({ orientation })
        .toBuffer();

    expect(await inspectPattern(await storePhoto(source))).toMatchObject({ width, quadrants });
});

test('answers with the upright, stored dimensions', async () => {
    const source = await createImage(4000, 3000, 'teal')
        .withMetadata({ orientation: 6 })
        .jpeg()
        .toBuffer();

    expect(await uploadMedia(member, source)).toMatchObject({
        key: expect.stringMatching(/^[0-9a-f]{32}\.jpg$/),
        type: 'photo',
        width: 1536,
        height: 2048,
        durationMs: null,
    });
});

test.each([
    ['full', 2048, 1536],
    ['medium', 1080, 810],
    ['thumbnail', 533, 400],
])('scales the %s size to %ix%i', async (size, width, height) => {
    const photo = await storePhoto(await createJpeg({ width: 2400, height: 1800 }), size);

    expect(await sharp(photo).metadata()).toMatchObject({ format: 'jpeg', width, height });
});

test.each(['full', 'medium', 'thumbnail'])('never enlarges the %s size', async (size) => {
    const photo = await storePhoto(await createJpeg({ width: 64, height: 48 }), size);

    expect(await sharp(photo).metadata()).toMatchObject({ width: 64, height: 48 });
});

test.each(['full', 'medium', 'thumbnail'])('stores the %s size without metadata', async (size) => {
    const source = await createImage(64, 48, 'teal')
        .withExif({ IFD0: { Model: 'Phone' }, IFD3: { GPSLatitude: '38/1 41/1 30/1' } })
        .withXmp('<x:xmpmeta xmlns:x="adobe:ns:meta/">Lisbon</x:xmpmeta>')
        .withIccProfile('p3')
        .jpeg()
        .toBuffer();

    const { exif, xmp, icc } = await sharp(await storePhoto(source, size)).metadata();

    expect({ exif, xmp, icc }).toEqual({});
});

test('drops a video that is appended to a JPEG', async () => {
    const jpeg = await createJpeg();

    const photo = await storePhoto(Buffer.concat([jpeg, await readClip()]));

    expect(photo).toEqual(await storePhoto(jpeg));
});

test('converts a wide color profile to sRGB', async () => {
    // In Display P3, this red is stored as about (234, 51, 35).
    const source = await createImage(64, 48, 'red')
        .withIccProfile('p3')
        .jpeg({ quality: 100 })
        .toBuffer();

    const [red, green] = await readFirstPixel(await storePhoto(source));

    expect(red).toBeGreaterThan(250);
    expect(green).toBeLessThan(10);
});

test.each(['png', 'webp'] as const)('converts %s to JPEG', async (format) => {
    const photo = await storePhoto(await createImage(64, 48, 'teal').toFormat(format).toBuffer());

    expect(await sharp(photo).metadata()).toMatchObject({ format: 'jpeg', width: 64 });
});

test('turns transparent pixels white', async () => {
    const photo = await storePhoto(await createImage(64, 48, 'transparent').png().toBuffer());

    expect(await readFirstPixel(photo)).toEqual([255, 255, 255]);
});

test('accepts a JPEG with stray bytes between its segments', async () => {
    const jpeg = await createJpeg();
    const scanOffset = jpeg.indexOf(Buffer.from([0xff, 0xda]));
    const source = Buffer.concat([
        jpeg.subarray(0, scanOffset),
        Buffer.alloc(4),
        jpeg.subarray(scanOffset),
    ]);

    expect(await storePhoto(source)).toEqual(await storePhoto(jpeg));
});

test('computes a thumbhash of the pixels', async () => {
    const { thumbhash } = await uploadPhoto(member, { color: 'blue' });

    const { r, g, b } = thumbHashToAverageRGBA(Buffer.from(thumbhash!, 'base64'));

    expect([r, g, b].map(Math.round)).toEqual([0, 0, 1]);
});

test('keeps the medium size of the most detailed photo within 300 KB', async () => {
    const raw = { width: 1080, height: 2048, channels: 3 } as const;
    const noise = await sharp(randomBytes(1080 * 2048 * 3), { raw })
        .jpeg({ quality: 95 })
        .toBuffer();

    expect((await storePhoto(noise, 'medium')).length).toBeLessThanOrEqual(300_000);
});

test.each(['jpeg', 'png', 'webp'] as const)('refuses a truncated %s', async (format) => {
    const source = await sharp(await createPatternJpeg(800))
        .toFormat(format)
        .toBuffer();

    const response = await sendUpload(member, source.subarray(0, source.length * 0.8));

    expectError(response, 'media_invalid', 'truncated');
});

test('refuses a photo of more than 100 megapixels from its header', async () => {
    const jpeg = await createJpeg();
    const frameOffset = jpeg.indexOf(Buffer.from([0xff, 0xc0]));
    jpeg.writeUInt16BE(10_000, frameOffset + 5);
    jpeg.writeUInt16BE(10_001, frameOffset + 7);

    expectError(await sendUpload(member, jpeg), 'media_too_large', '10001x10000');
});

test.each([
    ['HEIC', Buffer.from('\0\0\0\x18ftypheic\0\0\0\0mif1heic')],
    ['SVG', Buffer.from('<svg xmlns="http://www.w3.org/2000/svg" width="8" height="8"/>')],
    ['GIF', await createImage(8, 8, 'teal').gif().toBuffer()],
    ['TIFF', await createImage(8, 8, 'teal').tiff().toBuffer()],
    ['text', Buffer.from('a')],
])('answers 415 to %s', async (_, content) => {
    expectError(await sendUpload(member, content), 'media_type_unsupported', 'file type');
});
