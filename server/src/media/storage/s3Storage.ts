import type { Readable } from 'node:stream';
import { NoSuchKey, NotFound, S3 } from '@aws-sdk/client-s3';
import type { MediaStorage } from './mediaStorage';

const CONNECTION_TIMEOUT_MS = 10_000;
const INACTIVITY_TIMEOUT_MS = 60_000;

export interface S3Options {
    endpoint: string;
    region: string;
    bucket: string;
    accessKeyId: string;
    secretAccessKey: string;
}

/**
 * `region`, `credentials` and `defaultsMode` must all stay explicit: for each, the SDK otherwise
 * falls back to the environment, to ~/.aws and to the instance metadata service.
 */
export function createS3Client({ endpoint, region, accessKeyId, secretAccessKey }: S3Options): S3 {
    // A viewer holds a socket for as long as a video streams, so the default of 50 would block.
    const agentOptions = { keepAlive: true, maxSockets: Infinity };
    return new S3({
        endpoint,
        region,
        credentials: { accessKeyId, secretAccessKey },
        defaultsMode: 'standard',
        forcePathStyle: true,
        // Many S3-compatible stores reject the checksum trailer that the SDK adds by default.
        requestChecksumCalculation: 'WHEN_REQUIRED',
        responseChecksumValidation: 'WHEN_REQUIRED',
        // Failures are thrown and logged by the caller; by default the SDK also prints them.
        logger: { debug() {}, info() {}, warn() {}, error() {} },
        requestHandler: {
            connectionTimeout: CONNECTION_TIMEOUT_MS,
            socketTimeout: INACTIVITY_TIMEOUT_MS,
            httpAgent: agentOptions,
            httpsAgent: agentOptions,
        },
    });
}

export function createS3Storage(options: S3Options): MediaStorage {
    const client = createS3Client(options);
    const Bucket = options.bucket;
    return {
        async writeObject(name, { body, byteLength }) {
            await client.putObject({ Bucket, Key: name, Body: body, ContentLength: byteLength });
        },

        async readObject(name, range) {
            const Range = range && `bytes=${range.start}-${range.end}`;
            const output = await client
                .getObject({ Bucket, Key: name, Range })
                .catch(ignoreMissingObject);
            return output && { body: output.Body as Readable, byteLength: output.ContentLength! };
        },

        async getByteLength(name) {
            const output = await client
                .headObject({ Bucket, Key: name })
                .catch(ignoreMissingObject);
            return output?.ContentLength ?? null;
        },

        async deleteObject(name) {
            await client.deleteObject({ Bucket, Key: name });
        },
    };
}

function ignoreMissingObject(error: unknown): null {
    if (error instanceof NoSuchKey || error instanceof NotFound) return null;
    throw error;
}
