import { BufferSource, EncodedPacketSink, Input, MP4 } from 'mediabunny';
import { describe, expect, test } from 'vitest';
import { setUpApi } from '../support/apiHarness';
import { expectError } from '../support/assertions';
import { createMember, uploadMedia } from '../support/factories';
import { readClip } from '../support/mediaFixtures';
import { sendUpload } from '../support/mediaRequests';

const api = await setUpApi();
const member = await createMember(api);
const clip = await readClip('colors-30s.mp4');
const quickTimeClip = await readClip('rotated-3s.mov');
const longClip = await readClip('silent-70s.mp4');

function formatTrimQuery(trimStartMs: number, trimEndMs: number) {
    return `?trimStartMs=${trimStartMs}&trimEndMs=${trimEndMs}`;
}

async function storeVideo(source: Buffer, query = '') {
    const item = await uploadMedia(member, source, query);
    const content = await member.download(`/media/${item.key}`);
    const input = new Input({ source: new BufferSource(content), formats: [MP4] });
    return { item, content, input, videoTrack: (await input.getPrimaryVideoTrack())! };
}

test('defaults the trim points to the whole clip', async () => {
    expect(await uploadMedia(member, clip)).toMatchObject({
        key: expect.stringMatching(/^[0-9a-f]{32}\.mp4$/),
        type: 'video',
        durationMs: 30_000,
        trimStartMs: 0,
        trimEndMs: 30_000,
        sourceOffsetMs: 0,
    });
});

test.each([
    ['an MP4', clip, 'loci'],
    ['a QuickTime file', quickTimeClip, '+38.6916'],
])('removes the location from %s', async (_, source, locationMarker) => {
    const { content } = await storeVideo(source);

    expect(source.includes(locationMarker)).toBe(true);
    expect(content.includes(locationMarker)).toBe(false);
});

test('removes the location tag that an Android camera writes', async () => {
    const source = Buffer.from(clip);
    source.write('©xyz\0\x12\x15\xc7+38.6916-009.2160/', source.indexOf('loci'), 'latin1');

    const { content } = await storeVideo(source);

    expect(content.includes('+38.6916')).toBe(false);
});

describe('a rotated QuickTime clip with a text track', async () => {
    const { item, content, input, videoTrack } = await storeVideo(quickTimeClip);

    test('keeps only its video and audio tracks', async () => {
        const codecs = await Promise.all(
            (await input.getTracks()).map((track) => track.getCodec()),
        );

        expect(codecs).toEqual(['avc', 'aac']);
    });

    test('keeps its rotation', async () => {
        expect(await videoTrack.getRotation()).toBe(270);
    });

    test('has the width and height at which it is displayed', () => {
        expect(item).toMatchObject({ width: 180, height: 320 });
    });

    test('gets its index before its packets, for fast start', () => {
        expect(content.subarray(0, content.indexOf('mdat')).includes('moov')).toBe(true);
    });
});

describe('a clip trimmed to 5-12 s, with a keyframe at 4 s', async () => {
    const { item, input, videoTrack } = await storeVideo(clip, formatTrimQuery(5000, 12_000));

    test("keeps the trim points and the source's duration", () => {
        expect(item).toMatchObject({ trimStartMs: 5000, trimEndMs: 12_000, durationMs: 30_000 });
    });

    test("has the keyframe's time as sourceOffsetMs", () => {
        expect(item.sourceOffsetMs).toBe(4000);
    });

    test('starts with the keyframe at time 0', async () => {
        const packet = await new EncodedPacketSink(videoTrack).getFirstPacket();

        expect(packet).toMatchObject({ type: 'key', timestamp: 0 });
    });

    test('holds only the 8 s of frames up to trimEndMs', async () => {
        expect((await videoTrack.computePacketStats()).packetCount).toBe(80);
    });

    test('holds only the sound of those 8 s', async () => {
        const audioTrack = (await input.getPrimaryAudioTrack())!;

        const { packetCount, averagePacketRate } = await audioTrack.computePacketStats();

        expect(packetCount / averagePacketRate).toBeCloseTo(8, 0);
    });
});

test('starts at trimStartMs when that is a keyframe', async () => {
    const item = await uploadMedia(member, clip, formatTrimQuery(8000, 9000));

    expect(item.sourceOffsetMs).toBe(8000);
});

test('stores 60 s of a longer clip without sound', async () => {
    const { input } = await storeVideo(longClip, formatTrimQuery(8000, 68_000));

    expect(await input.computeDuration()).toBe(60);
});

test('keeps every frame of a clip whose frame rate rises', async () => {
    const { videoTrack } = await storeVideo(await readClip('variable-rate.mp4'));

    expect((await videoTrack.computePacketStats()).packetCount).toBe(1500);
});

test('clamps a trimEndMs up to 250 ms past the end', async () => {
    const item = await uploadMedia(member, clip, formatTrimQuery(29_250, 30_250));

    expect(item).toMatchObject({ trimStartMs: 29_250, trimEndMs: 30_000 });
});

test.each([
    [20_000, 70_251, 'trimEndMs (70251) exceeds durationMs (70000)'],
    [80_000, 90_000, 'exceeds durationMs'],
    [5000, 5999, 'is outside 1000 to 60000'],
    [0, 60_001, 'is outside 1000 to 60000'],
    [12_000, 5000, 'is outside 1000 to 60000'],
])('refuses the trim range %i-%i of a 70 s clip', async (trimStartMs, trimEndMs, message) => {
    const response = await sendUpload(member, longClip, formatTrimQuery(trimStartMs, trimEndMs));

    expectError(response, 'trim_invalid', message);
});

test('refuses a clip of more than 60 s without trim points', async () => {
    expectError(await sendUpload(member, longClip), 'trim_invalid', 'trimEndMs (70000)');
});

test('refuses a file without a video track', async () => {
    expectError(
        await sendUpload(member, await readClip('audio-only.mp4')),
        'media_invalid',
        'no video track',
    );
});

test.each([
    ['first', clip],
    ['last', quickTimeClip],
])('refuses a truncated clip whose index comes %s', async (_, source) => {
    const response = await sendUpload(member, source.subarray(0, source.length / 2));

    expectError(response, 'media_invalid', 'truncated');
});

test('refuses a clip whose sound it would have to drop', async () => {
    const source = Buffer.from(clip);
    source.write('samr', source.indexOf('mp4a'));
    source.write('free', source.indexOf('esds'));

    expectError(await sendUpload(member, source), 'media_type_unsupported', 'audio codec (samr)');
});

test('refuses a clip whose index claims a duration of months', async () => {
    const source = Buffer.from(clip);
    const frameDurationOffset = source.indexOf('stts') + 16;
    source.writeUInt32BE(0xffffffff, frameDurationOffset);

    expectError(
        await sendUpload(member, source, formatTrimQuery(0, 2000)),
        'media_invalid',
        'durationMs',
    );
});

test('refuses a clip whose index lists more bytes than the file holds', async () => {
    const packetByteLength = 100_000;
    const source = Buffer.concat([clip, Buffer.alloc(20 * packetByteLength)]);
    source.writeUInt32BE(packetByteLength, source.indexOf('stsz') + 8);

    expectError(await sendUpload(member, source), 'media_invalid', 'corrupt');
});
