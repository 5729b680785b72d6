import { randomUUID } from 'node:crypto';
import { afterAll, expect, test } from 'vitest';
import { createS3Client, createS3Storage } from '../../server/src/media/storage/s3Storage';
import { startApiForTest } from '../support/apiHarness';
import { expectError } from '../support/assertions';
import { createMember, uploadVideo } from '../support/factories';
import { createJpeg } from '../support/mediaFixtures';
import { fetchMedia, sendUpload } from '../support/mediaRequests';
import { defineStorageSuite } from '../support/storageSuite';

const endpoint = process.env.S3_ENDPOINT;
if (!endpoint) throw new Error('S3_ENDPOINT is required: the URL of an S3-compatible store');

// A store without access control accepts any credentials.
const options = {
    endpoint,
    region: process.env.S3_REGION || 'us-east-1',
    bucket: `pinfolk-test-${randomUUID()}`,
    accessKeyId: process.env.S3_ACCESS_KEY_ID || 'anonymous',
    secretAccessKey: process.env.S3_SECRET_ACCESS_KEY || 'anonymous',
};
const mediaStorage = createS3Storage(options);
const client = createS3Client(options);

await client.createBucket({ Bucket: options.bucket });
afterAll(async () => {
    const { Contents = [] } = await client.listObjectsV2({ Bucket: options.bucket });
    await Promise.all(Contents.map(({ Key }) => mediaStorage.deleteObject(Key!)));
    await client.deleteBucket({ Bucket: options.bucket });
});

defineStorageSuite(mediaStorage);

test('serves a range of an uploaded video through the API', async () => {
    const api = await startApiForTest({ mediaStorage });
    const member = await createMember(api);
    const video = await uploadVideo(member);

    const response = await fetchMedia(api, member, video.key, { range: 'bytes=4-7' });

    expect(response.status).toBe(206);
    expect(await response.text()).toBe('ftyp');
});

test('answers 503 to an upload that the store refuses', async () => {
    const api = await startApiForTest({
        mediaStorage: createS3Storage({ ...options, bucket: '_' }),
    });

    const response = await sendUpload(await createMember(api), await createJpeg());

    expectError(response, 'storage_unavailable');
});
