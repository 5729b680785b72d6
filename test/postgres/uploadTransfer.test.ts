import { readdir, rm } from 'node:fs/promises';
import { setTimeout as sleep } from 'node:timers/promises';
import { MAX_MEDIA_BYTES } from '@pinfolk/contract';
import sharp, { type Sharp } from 'sharp';
import { describe, expect, test, vi } from 'vitest';
import { setUpPostgresApi, startApiForTest } from '../support/apiHarness';
import { expectError } from '../support/assertions';
import { createMember } from '../support/factories';
import { createJpeg } from '../support/mediaFixtures';
import { listFileNames, sendUpload, startUpload } from '../support/mediaRequests';

const MEBIBYTE = 1024 * 1024;

const api = await setUpPostgresApi();
const member = await createMember(api);
const jpeg = await createJpeg();
const { temporaryDirectory, mediaStorage } = api.dependencies;

/** Sends a JPEG that is padded with zeros to `byteLength`, and reads the response only afterwards. */
async function sendPaddedJpeg(byteLength: number) {
    const upload = startUpload(api, member);
    const padding = Buffer.alloc(MEBIBYTE);
    await upload.write(jpeg);
    for (let offset = jpeg.length; offset < byteLength; offset += MEBIBYTE) {
        await upload.write(padding.subarray(0, byteLength - offset));
    }
    upload.end();
    return upload.response;
}

describe('the size limit', () => {
    test('admits exactly 200 MB', async () => {
        expect((await sendPaddedJpeg(MAX_MEDIA_BYTES)).status).toBe(200);
    });

    test('refuses one byte more, and keeps no file', async () => {
        expectError(await sendPaddedJpeg(MAX_MEDIA_BYTES + 1), 'media_too_large');
        expect(await readdir(temporaryDirectory)).toEqual([]);
    });

    test('refuses a larger Content-Length before the body arrives', async () => {
        const upload = startUpload(api, member, { 'content-length': MAX_MEDIA_BYTES + MEBIBYTE });

        expectError(await upload.response, 'media_too_large');
    });
});

describe('a malformed request', () => {
    test('with an empty file names the cause', async () => {
        expectError(await sendUpload(member, Buffer.alloc(0)), 'media_invalid', 'file is empty');
    });

    test('without the field `file` names the field', async () => {
        const body = new FormData();
        body.append('photo', new Blob([jpeg]));

        expectError(await member.send('POST', '/media', body), 'request_invalid', 'file');
    });

    test('with a JSON body names the expected type', async () => {
        expectError(await member.send('POST', '/media', {}), 'request_invalid', 'multipart');
    });

    test.each(['multipart/form-data', 'multipart/form-data; boundary=other'])(
        'of type %s answers 400',
        async (contentType) => {
            const upload = startUpload(api, member, { 'content-type': contentType });

            upload.end();

            expectError(await upload.response, 'request_invalid');
        },
    );

    test('without a closing boundary answers 400', async () => {
        const upload = startUpload(api, member);
        await upload.write(jpeg);

        upload.end('');

        expectError(await upload.response, 'request_invalid', 'multipart');
    });
});

test('a client that disconnects mid-upload leaves no file', async () => {
    const upload = startUpload(api, member);
    await upload.write(jpeg);
    await expect.poll(() => listFileNames(temporaryDirectory)).toHaveLength(1);

    upload.disconnect();

    await expect.poll(() => readdir(temporaryDirectory)).toEqual([]);
});

test("stalled uploads do not delay another member's", async () => {
    const stalledUploads = Array.from({ length: 5 }, () => startUpload(api, member));
    await expect.poll(() => listFileNames(temporaryDirectory)).toHaveLength(5);

    const response = await sendUpload(await createMember(api), jpeg);

    stalledUploads.forEach((upload) => upload.disconnect());
    expect(response.status).toBe(200);
});

test('at most two items are processed at once', async () => {
    const { metadata: readMetadata } = sharp.prototype;
    let activeCount = 0;
    let maxActiveCount = 0;
    vi.spyOn(sharp.prototype, 'metadata').mockImplementation(async function (this: Sharp) {
        activeCount += 1;
        maxActiveCount = Math.max(maxActiveCount, activeCount);
        await sleep(100);
        activeCount -= 1;
        return readMetadata.call(this);
    });

    await Promise.all(Array.from({ length: 6 }, () => sendUpload(member, jpeg)));

    expect(maxActiveCount).toBeOneOf([1, 2]);
});

describe('the timeout', () => {
    async function startUploadWithTimeout(timeoutMs: number) {
        const ownApi = await startApiForTest();
        const uploader = await createMember(ownApi);
        ownApi.app.server.timeout = timeoutMs;
        return startUpload(ownApi, uploader);
    }

    test('limits inactivity, not total duration', () => {
        expect(api.app.server).toMatchObject({ timeout: 120_000, requestTimeout: 0 });
    });

    test('lets a slow upload last longer than itself', async () => {
        const upload = await startUploadWithTimeout(3000);

        await upload.write(jpeg);
        for (let elapsedMs = 0; elapsedMs < 4000; elapsedMs += 200) {
            await sleep(200);
            await upload.write(Buffer.alloc(1));
        }
        upload.end();

        expect((await upload.response).status).toBe(200);
    });

    test('closes the connection of a stalled upload', async () => {
        const upload = await startUploadWithTimeout(200);

        expect(await upload.response).toMatchObject({ error: { code: 'ECONNRESET' } });
    });
});

describe('a store that fills up during an upload', () => {
    function failSecondWrite() {
        const { writeObject } = mediaStorage;
        return vi
            .spyOn(mediaStorage, 'writeObject')
            .mockImplementationOnce(writeObject)
            .mockRejectedValueOnce(new Error('ENOSPC'));
    }

    test('gives 503, and the retry succeeds', async () => {
        failSecondWrite();

        expectError(await sendUpload(member, jpeg), 'storage_unavailable');
        expect((await sendUpload(member, jpeg)).status).toBe(200);
    });

    test('keeps none of the sizes', async () => {
        const writeSpy = failSecondWrite();

        await sendUpload(member, jpeg);

        const lookups = writeSpy.mock.calls.map(([name]) => mediaStorage.getByteLength(name));
        expect(await Promise.all(lookups)).toEqual([null, null, null]);
    });
});

test('an unusable temporary directory gives 503', async () => {
    const ownApi = await startApiForTest();
    await rm(ownApi.dependencies.temporaryDirectory, { recursive: true });

    expectError(await sendUpload(await createMember(ownApi), jpeg), 'storage_unavailable');
});
