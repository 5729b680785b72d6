import { readFile } from 'node:fs/promises';
import { resolve } from 'node:path';
import sharp from 'sharp';

/** `test/fixtures/generate.sh` describes each clip. */
type ClipName =
    | 'colors-30s.mp4'
    | 'rotated-3s.mov'
    | 'silent-70s.mp4'
    | 'bars-600s.mp4'
    | 'audio-only.mp4'
    | 'variable-rate.mp4';

/** Every test runner starts in the repository root. */
export function getClipPath(name: ClipName = 'colors-30s.mp4'): string {
    return resolve('test/fixtures', name);
}

/** The default clip is 180x320 H.264: red to 5 s, green to 12 s, blue to 30 s. */
export function readClip(name?: ClipName): Promise<Buffer<ArrayBuffer>> {
    return readFile(getClipPath(name));
}

export function createJpeg({ width = 64, height = 48, color = 'teal' } = {}): Promise<Buffer> {
    return sharp({ create: { width, height, channels: 3, background: color } })
        .jpeg()
        .toBuffer();
}
