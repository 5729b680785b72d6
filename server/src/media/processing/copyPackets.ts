import {
    Conversion,
    EncodedPacketSink,
    FilePathTarget,
    Mp4OutputFormat,
    Output,
    type Input,
    type InputVideoTrack,
} from 'mediabunny';
import { ApiError } from '../../errors';

/** The copy can end with a few packets past `end`, on which earlier frames depend. */
const REORDERED_PACKET_MARGIN = 64;

/** In seconds. */
interface TimeRange {
    start: number;
    end: number;
}

/** Copies the primary video and audio packets within `trim`, and nothing else, to a fast-start MP4. */
export async function copyPackets(
    input: Input,
    trim: TimeRange,
    outputPath: string,
): Promise<void> {
    const output = new Output({
        format: new Mp4OutputFormat({ fastStart: 'reserve' }),
        target: new FilePathTarget(outputPath),
    });
    try {
        const conversion = await Conversion.init({
            input,
            output,
            trim,
            tracks: 'primary',
            copy: { mode: 'forced' },
            // Without this the source's tags are copied, its location among them.
            tags: {},
            video: async (track) => ({ maximumPacketCount: await getMaxPacketCount(track, trim) }),
        });
        await assertNoTrackDiscarded(conversion);
        for (const track of output.tracks) track.metadata.name = undefined;
        await conversion.execute();
    } catch (error) {
        await output.cancel();
        throw error;
    }
}

/** The default estimate extrapolates the first frames, and fails on a variable frame rate. */
async function getMaxPacketCount(
    track: InputVideoTrack,
    { start, end }: TimeRange,
): Promise<number> {
    const sink = new EncodedPacketSink(track);
    const options = { metadataOnly: true };
    const firstPacket = await sink.getKeyPacket(start, options);
    let packetCount = 0;
    for await (const packet of sink.packets(firstPacket ?? undefined, undefined, options)) {
        if (packet.timestamp >= end) break;
        packetCount += 1;
    }
    return packetCount + REORDERED_PACKET_MARGIN;
}

async function assertNoTrackDiscarded({ discardedTracks }: Conversion): Promise<void> {
    const track = discardedTracks[0]?.track;
    if (!track) return;
    throw new ApiError(
        'media_type_unsupported',
        `${track.type} codec (${await track.getInternalCodecId()}) cannot be copied to MP4`,
    );
}
