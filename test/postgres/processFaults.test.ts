import { randomUUID } from 'node:crypto';
import { mkdtemp, readdir, rename, rm, utimes, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { afterAll, expect, test } from 'vitest';
import { ensureCityIndex } from '../../server/scripts/cityIndex/compileCityIndex';
import { listPostIds } from '../support/apiQueries';
import { expectError } from '../support/assertions';
import { lockTable } from '../support/databaseLocks';
import {
    createFriends,
    createHttpClient,
    createMember,
    createPost,
    createUniqueEmail,
    uploadPhoto,
    uploadVideo,
} from '../support/factories';
import { createJpeg } from '../support/mediaFixtures';
import { listFileNames, sendUpload, startUpload } from '../support/mediaRequests';
import { startServerProcess } from '../support/serverProcess';
import { startSmtpServer } from '../support/smtpServer';
import { createTestDatabase } from '../support/testDatabase';

await ensureCityIndex();
const database = await createTestDatabase();
const mediaDirectory = await mkdtemp(join(tmpdir(), 'pinfolk-media-'));
const temporaryDirectory = await mkdtemp(join(tmpdir(), 'pinfolk-temporary-'));
let smtp = await startSmtpServer();
const variables = {
    DATABASE_URL: database.url,
    SMTP_URL: smtp.url,
    MEDIA_DIRECTORY: mediaDirectory,
    TMPDIR: temporaryDirectory,
};
let server = await startServerProcess(variables);
/** Members keep this object, so they follow the server across restarts. */
const api = { url: server.url, readSignInCode: (email: string) => smtp.readSignInCode(email) };

afterAll(async () => {
    await server.stop();
    await Promise.all([smtp.close(), database.drop()]);
    await Promise.all(
        [mediaDirectory, temporaryDirectory].map((path) => rm(path, { recursive: true })),
    );
});

async function restartServer() {
    server = await startServerProcess(variables);
    api.url = server.url;
}

async function listUploadDirectories() {
    return (await readdir(temporaryDirectory)).filter((name) => name.startsWith('pinfolk-upload-'));
}

test('an acknowledged post survives SIGKILL with all its media', async () => {
    const { author, friend } = await createFriends(api);
    const [photo, video] = [await uploadPhoto(author), await uploadVideo(author)];
    const paths = [photo.key, video.key, video.posterKey].map((key) => `/media/${key}`);
    const expectedContents = await Promise.all(paths.map(author.download));
    const post = await createPost(author, { media: [photo, video] });

    await server.stop('SIGKILL');
    await restartServer();

    const contents = await Promise.all(paths.map(friend.download));
    expect(await listPostIds(friend)).toEqual([post.id]);
    expect(Buffer.concat(contents).equals(Buffer.concat(expectedContents))).toBe(true);
});

test('SIGKILL during a publication leaves no partial post, and the retry publishes it', async () => {
    const { author, friend } = await createFriends(api);
    const body = { id: randomUUID(), audience: 'all', media: [await uploadPhoto(author)] };
    const lock = await lockTable(database, 'post_viewers');
    const interruption = expect(author.send('POST', '/posts', body)).rejects.toThrow(
        'fetch failed',
    );
    await lock.waitForBlockedQueries();

    await server.stop('SIGKILL');
    await Promise.all([interruption, lock.release(), restartServer()]);

    expect(await database.query('select from posts where id = $1', [body.id])).toEqual([]);
    await author.request('POST', '/posts', body);
    expect(await listPostIds(friend)).toEqual([body.id]);
});

test('the purge removes the temporary file of an upload that SIGKILL interrupted', async () => {
    const upload = startUpload(api, await createMember(api));
    await upload.write(await createJpeg());
    await expect.poll(listUploadDirectories).toHaveLength(1);

    await server.stop('SIGKILL');
    const [name] = await listUploadDirectories();
    await utimes(join(temporaryDirectory, name), 0, 0);
    await restartServer();

    await expect.poll(listUploadDirectories).toEqual([]);
});

test('SIGKILL while an upload is being stored leaves no object without a row', async () => {
    const member = await createMember(api);
    const previousNames = await listFileNames(mediaDirectory);
    const lock = await lockTable(database, 'media');
    const interruption = expect(uploadPhoto(member)).rejects.toThrow('fetch failed');
    await lock.waitForBlockedQueries();

    await server.stop('SIGKILL');
    await Promise.all([interruption, lock.release(), restartServer()]);

    expect(await listFileNames(mediaDirectory)).toEqual(previousNames);
});

test('the process answers 503 while its store fails, and recovers', async () => {
    const member = await createMember(api);
    const jpeg = await createJpeg();
    await rename(mediaDirectory, `${mediaDirectory}.moved`);
    await writeFile(mediaDirectory, '');

    const response = await sendUpload(member, jpeg);
    await rm(mediaDirectory);
    await rename(`${mediaDirectory}.moved`, mediaDirectory);

    expectError(response, 'storage_unavailable');
    expect((await sendUpload(member, jpeg)).status).toBe(200);
});

test('the process answers 503 to an upload that loses its database connection, and recovers', async () => {
    const member = await createMember(api);
    const jpeg = await createJpeg();
    const lock = await lockTable(database, 'media');
    const response = sendUpload(member, jpeg);
    await lock.waitForBlockedQueries();

    await database.query(`select pg_terminate_backend(pid, 5000) from pg_stat_activity
        where datname = current_database() and application_name = 'pinfolk'`);
    await lock.release();

    expectError(await response, 'database_unavailable');
    expect((await sendUpload(member, jpeg)).status).toBe(200);
});

test('the process answers 503 while SMTP is down, and recovers', async () => {
    const client = createHttpClient(api);
    const body = { email: createUniqueEmail() };
    await smtp.close();

    const response = await client.send('POST', '/auth/code', body);
    smtp = await startSmtpServer(Number(new URL(smtp.url).port));

    expectError(response, 'mail_unavailable');
    expect((await client.send('POST', '/auth/code', body)).status).toBe(204);
});
