import type { DeviceServices } from '@/device/deviceServices';
import type { Draft } from '@/lib/draft';
import type { VideoItem } from '@/lib/draftItem';
import { getItemFilePath } from './draftFiles';

/** A decoder returns the frame nearest to a time, which can precede the trim point itself. */
const POSTER_OFFSET_MS = 100;

/** Resolves with the path of a frame inside the item's trim range, extracting it if needed. */
export async function ensureVideoPoster(
    { files, video }: Pick<DeviceServices, 'files' | 'video'>,
    draft: Draft,
    { id, source, edits: { startMs } }: VideoItem,
): Promise<string> {
    const path = getItemFilePath(draft, id, `poster-${startMs}.jpg`);
    if ((await files.getByteCount(files.resolveUri(path))) !== null) return path;

    const sourceUri = files.resolveUri(source.path);
    // The approximate frame is the nearest keyframe, and only the first is sure to be in range.
    const frame =
        startMs === 0
            ? await video.extractApproximateFrame(sourceUri, 0)
            : await video.extractExactFrame(sourceUri, startMs + POSTER_OFFSET_MS);
    await files.importFile(frame.uri, path);
    return path;
}
