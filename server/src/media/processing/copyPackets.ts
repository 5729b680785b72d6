import {
    Conversion,
    EncodedPacketSink,
    FilePathTarget,
    Mp4OutputFormat,
    Output,
    type Input,
    type InputTrack,
} from 'mediabunny';
import { ApiError } from '../../errors';

/** The index is built in memory. 60 s at 240 frames per second are 14,400 packets. */
const MAX_PACKET_COUNT = 50_000;
/** The copy includes a few packets around the range, which the decoder needs. */
const PACKET_COUNT_MARGIN = 64;
/** Exceeds the space that the copy reserves for the index of two tracks. */
const MAX_INDEX_BYTES = 8 * 1024 * 1024;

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
            video: (track) => getTrackOptions(track, trim),
            audio: (track) => getTrackOptions(track, trim),
        });
        await assertNoTrackDiscarded(conversion);
        for (const track of output.tracks) track.metadata.name = undefined;
        await limitOutputSize(conversion);
        await conversion.execute();
    } catch (error) {
        await output.cancel();
        throw error;
    }
}

/** The packets of a corrupt index can overlap, so that the copy of a small file fills the disk. */
async function limitOutputSize(conversion: Conversion): Promise<void> {
    const maxByteLength = (await conversion.input.source.getSize()) + MAX_INDEX_BYTES;
    conversion.output.target.on('write', ({ end }) => {
        if (end > maxByteLength) void conversion.cancel();
    });
}

/** Counts the packets: the default extrapolates from the first few, and fails on a variable rate. */
async function getTrackOptions(
    track: InputTrack,
    { start, end }: TimeRange,
): Promise<{ maximumPacketCount: number }> {
    const sink = new EncodedPacketSink(track);
    const options = { metadataOnly: true };
    const firstPacket = await sink.getKeyPacket(start, options);
    let packetCount = 0;
    for await (const packet of sink.packets(firstPacket ?? undefined, undefined, options)) {
        if (packet.timestamp >= end) break;
        packetCount += 1;
        if (packetCount > MAX_PACKET_COUNT) {
            throw new ApiError(
                'media_invalid',
                `${track.type} track exceeds ${MAX_PACKET_COUNT} packets in the trim range`,
            );
        }
    }
    return { maximumPacketCount: packetCount + PACKET_COUNT_MARGIN };
}

async function assertNoTrackDiscarded({ discardedTracks }: Conversion): Promise<void> {
    const track = discardedTracks[0]?.track;
    if (!track) return;
    throw new ApiError(
        'media_type_unsupported',
        `${track.type} codec (${await track.getInternalCodecId()}) cannot be copied to MP4`,
    );
}
