import { createReadStream } from 'node:fs';
import { stat } from 'node:fs/promises';
import {
    EncodedPacketSink,
    FilePathSource,
    Input,
    Logging,
    LogLevel,
    MATROSKA,
    MP4,
    QTFF,
    WEBM,
    type InputVideoTrack,
} from 'mediabunny';
import { ApiError } from '../../errors';
import { isSystemError } from '../storageErrors';
import { copyPackets } from './copyPackets';
import type { ProcessedMedia } from './processedMedia';
import { resolveTrimRange, type TrimRange } from './trimRange';

/** Some recorders declare a duration a few frames longer than their packets. */
const MAX_MISSING_SECONDS = 1;
const MAX_INT32 = 2 ** 31 - 1;

// mediabunny's warnings about a member's file would bypass the structured log.
Logging.level = LogLevel.Silent;

/** Writes its result beside `sourcePath`. */
export async function processVideo(
    sourcePath: string,
    requestedTrim: Partial<TrimRange>,
): Promise<ProcessedMedia> {
    const outputPath = `${sourcePath}.mp4`;
    const input = new Input({
        source: new FilePathSource(sourcePath),
        formats: [MP4, QTFF, WEBM, MATROSKA],
    });
    try {
        const attributes = await copyTrimmedVideo(input, requestedTrim, outputPath);
        const { size: byteLength } = await stat(outputPath);
        return {
            attributes,
            renditions: [
                { size: 'full', byteLength, openBody: () => createReadStream(outputPath) },
            ],
        };
    } catch (error) {
        if (error instanceof ApiError || isSystemError(error)) throw error;
        throw new ApiError('media_invalid', 'video is truncated or corrupt', { cause: error });
    } finally {
        input.dispose();
    }
}

async function copyTrimmedVideo(
    input: Input,
    requestedTrim: Partial<TrimRange>,
    outputPath: string,
): Promise<ProcessedMedia['attributes']> {
    const track = await getCompleteVideoTrack(input);
    const durationMs = Math.round((await input.computeDuration()) * 1000);
    const [width, height] = await Promise.all([track.getDisplayWidth(), track.getDisplayHeight()]);
    assertPositiveInt32({ width, height, durationMs });
    const trimRange = resolveTrimRange(requestedTrim, durationMs);

    // A copy that starts between keyframes would only hide its first frames behind an edit list.
    const keyframe = await new EncodedPacketSink(track).getKeyPacket(trimRange.trimStartMs / 1000, {
        verifyKeyPackets: true,
    });
    const start = Math.max(keyframe?.timestamp ?? 0, 0);
    await copyPackets(input, { start, end: trimRange.trimEndMs / 1000 }, outputPath);

    return {
        type: 'video',
        width,
        height,
        durationMs,
        ...trimRange,
        sourceOffsetMs: Math.round(start * 1000),
        thumbhash: null,
    };
}

async function getCompleteVideoTrack(input: Input): Promise<InputVideoTrack> {
    const track = await input.getPrimaryVideoTrack();
    if (!track) throw new ApiError('media_invalid', 'file has no video track');

    // A truncated fast-start file parses as a shorter clip.
    const declaredSeconds = (await track.getDurationFromMetadata()) ?? 0;
    const missingSeconds = declaredSeconds - (await input.computeDuration());
    if (missingSeconds > MAX_MISSING_SECONDS) {
        throw new ApiError('media_invalid', `video is truncated by ${missingSeconds.toFixed(1)} s`);
    }
    return track;
}

/** A corrupt header can hold values that fit neither the database nor a player's layout. */
function assertPositiveInt32(values: Record<string, number>): void {
    for (const [name, value] of Object.entries(values)) {
        if (!(value >= 1 && value <= MAX_INT32)) {
            throw new ApiError('media_invalid', `video ${name} (${value}) is out of range`);
        }
    }
}
