import { extname } from 'node:path';
import type { LocalPhoto, LocalVideo } from '@/device/localMedia';
import { createJpeg, readClip } from '../../support/mediaFixtures';
import { writeTemporaryFileAsync } from './sandbox';

export const DEFAULT_CLIP_METADATA = { width: 180, height: 320, durationMs: 30_000 };

/** Writes a JPEG of one color to the cache directory, as the camera and the picker do. */
export async function createLocalPhoto({
    width = 400,
    height = 300,
    color = 'teal',
} = {}): Promise<LocalPhoto> {
    const uri = await writeTemporaryFileAsync(createJpeg({ width, height, color }), '.jpg');
    return { type: 'photo', uri, width, height };
}

interface LocalVideoOptions extends Partial<typeof DEFAULT_CLIP_METADATA> {
    clipName?: Parameters<typeof readClip>[0];
}

/** Copies a fixture clip to the cache directory. The metadata is reported as given. */
export async function createLocalVideo(options: LocalVideoOptions = {}): Promise<LocalVideo> {
    const { clipName = 'colors-30s.mp4', ...metadata } = options;
    const uri = await writeTemporaryFileAsync(readClip(clipName), extname(clipName));
    return { type: 'video', uri, ...DEFAULT_CLIP_METADATA, ...metadata };
}
