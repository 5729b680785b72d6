import type { Readable } from 'node:stream';
import type { MediaSize } from '@pinfolk/contract';
import parseRange from 'range-parser';
import type { AppDependencies } from '../dependencies';
import { ApiError, NotFoundError } from '../errors';
import { getObjectName, listStoredSizes } from './mediaObjects';
import type { ByteRange, MediaStorage, ObjectContent } from './storage/mediaStorage';
import { throwStorageError } from './storageErrors';

const RANGE_UNSATISFIABLE = -1;
const RANGE_MALFORMED = -2;

interface ContentRange extends ByteRange {
    totalByteLength: number;
}

export async function getVisibleObjectName(
    { repositories }: AppDependencies,
    viewerId: string,
    key: string,
    size: MediaSize,
): Promise<string> {
    const isVisible = await repositories.media.isVisible(viewerId, key);
    if (!isVisible || !listStoredSizes(key).includes(size)) throw new NotFoundError('media');
    return getObjectName(key, size);
}

/** Returns undefined, for the whole object, unless `rangeHeader` holds exactly one byte range. */
export async function resolveRange(
    storage: MediaStorage,
    name: string,
    rangeHeader: string | undefined,
): Promise<ContentRange | undefined> {
    if (!rangeHeader?.startsWith('bytes=')) return undefined;
    const totalByteLength = await requireObject(storage.getByteLength(name));
    const ranges = parseRange(totalByteLength, rangeHeader, { combine: true });
    if (ranges === RANGE_UNSATISFIABLE) {
        throw new ApiError(
            'range_invalid',
            `range: is outside the ${totalByteLength} bytes of the media`,
            { headers: { 'content-range': `bytes */${totalByteLength}` } },
        );
    }
    if (ranges === RANGE_MALFORMED || ranges.length > 1) return undefined;
    return ranges[0] && { ...ranges[0], totalByteLength };
}

export function openObject(
    storage: MediaStorage,
    name: string,
    range?: ByteRange,
): Promise<ObjectContent<Readable | Buffer>> {
    return requireObject(storage.readObject(name, range));
}

async function requireObject<Result>(lookup: Promise<Result | null>): Promise<Result> {
    const result = await lookup.catch(throwStorageError);
    // A visible row always has its objects, so the store is at fault: an unmounted volume, say.
    return result ?? throwStorageError(new Error('the object of a media row is missing'));
}
