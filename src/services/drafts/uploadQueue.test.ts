import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import {
    createErrorResponse,
    createLocalPhotos,
    fetchOwnPosts,
    shareDraft,
    startServices,
    waitUntil,
} from '../../../test/support/draftHarness';
import { createLocalPhoto, createLocalVideo } from '../../../test/fakes/device/localMedia';
import { setAppState } from '../../../test/support/systemEvents';

jest.mock('expo-keep-awake', () => ({
    activateKeepAwakeAsync: jest.fn(async () => {}),
    deactivateKeepAwake: jest.fn(async () => {}),
}));

const VIDEO_UPLOAD = 'POST /media?trimStartMs';

test('publishes posts in the order in which they were shared', async () => {
    const app = await startServices();

    await shareDraft(app, { caption: 'First', media: await createLocalPhotos(4) });
    await shareDraft(app, { caption: 'Second' });
    await shareDraft(app, { caption: 'Third' });

    const captions = (await app.waitForPosts()).map(({ caption }) => caption);
    expect(captions).toEqual(['Third', 'Second', 'First']);
});

test('a dropped upload does not let a later post go first', async () => {
    const app = await startServices();
    app.device.network.dropRequests('POST /media', { count: 1 });

    await shareDraft(app, { caption: 'First' });
    await shareDraft(app, { caption: 'Second' });

    expect(await app.waitForPosts()).toMatchObject([{ caption: 'Second' }, { caption: 'First' }]);
});

test('a draft that keeps failing backs off, and the others publish', async () => {
    const app = await startServices();
    app.device.network.dropRequests(VIDEO_UPLOAD);

    await shareDraft(app, { media: [await createLocalVideo()] });
    await shareDraft(app, { caption: 'Photo' });

    for (let retryCount = 0; retryCount < 3; retryCount += 1) {
        await waitUntil(() => expect(app.getDrafts()[0].state.status).toBe('backoff'));
        app.draftManager.retryDrafts();
    }

    await app.waitForStatuses(['backoff']);
    expect(await fetchOwnPosts(app.member)).toMatchObject([{ caption: 'Photo' }]);
});

test('a stored item resets the failure count', async () => {
    const app = await startServices();
    app.device.network.dropRequests('POST /media', { count: 1 });
    app.device.network.holdRequests('POST /posts');
    await shareDraft(app);
    await app.waitForStatuses(['backoff']);

    app.draftManager.retryDrafts();

    await app.waitForRequests('POST /posts', 1);
    expect(app.getDrafts()[0].state).toEqual({ status: 'uploading', failureCount: 0 });
});

test('keeps the screen awake until the upload ends', async () => {
    const app = await startServices();
    const releaseUpload = app.device.network.holdRequests('POST /media');
    const draftId = await shareDraft(app);
    await app.waitForRequests('POST /media', 1);
    expect(activateKeepAwakeAsync).toHaveBeenCalledWith(draftId);
    expect(deactivateKeepAwake).not.toHaveBeenCalledWith(draftId);

    releaseUpload();

    await waitUntil(() => expect(deactivateKeepAwake).toHaveBeenCalledWith(draftId));
});

test('retries by itself when the backoff ends', async () => {
    const app = await startServices();
    const unavailableResponse = createErrorResponse(503, 'storage_unavailable');
    app.device.network.stubResponses('POST /media', unavailableResponse, { count: 1 });

    await shareDraft(app);

    await app.waitForStatuses(['backoff']);
    expect(await app.waitForPosts()).toHaveLength(1);
});

test('retries at once when the app returns to the foreground', async () => {
    const app = await startServices();
    app.device.network.dropRequests('POST /media');
    await shareDraft(app);
    await app.waitForStatuses(['backoff']);

    setAppState('active');

    expect(app.getDrafts()[0].state.status).toBe('queued');
});

test('a permanent refusal stops the draft and names the item and the reason', async () => {
    const app = await startServices();
    const audioOnlyClip = await createLocalVideo({ clipName: 'audio-only.mp4', durationMs: 1_000 });

    await shareDraft(app, { media: [await createLocalPhoto(), audioOnlyClip] });

    await app.waitForStatuses(['rejected']);
    expect(app.getDrafts()[0].state).toMatchObject({
        error: expect.stringMatching(/^Item 2: .*damaged/),
    });
});

test('names the item whose file is missing', async () => {
    const app = await startServices();
    await app.composer.addMedia(await createLocalPhotos(2));
    const { files } = app.device;
    await files.deleteFile(files.resolveUri(app.getTray().items[1].source.path));

    await shareDraft(app, { media: [] });

    await app.waitForStatuses(['backoff']);
    expect(app.getDrafts()[0].state).toMatchObject({ error: expect.stringContaining('item 2') });
});

test('a trip of 30 posts on a connection that keeps dropping publishes each once', async () => {
    let app = await startServices();
    const { network, files } = app.device;
    const expectedItemCounts: Record<string, number> = {};

    for (let index = 0; index < 30; index += 1) {
        const failRequests = index % 2 === 0 ? network.dropRequests : network.loseResponses;
        failRequests('POST', { skipCount: index * 2, count: 1 });
        network.setOnline(index % 5 < 2);
        const caption = `Post ${index}`;
        expectedItemCounts[caption] = (index % 4) + 1;
        await shareDraft(app, {
            caption,
            media: await createLocalPhotos(expectedItemCounts[caption]),
        });
        if (index % 7 === 6) app = await app.relaunch();
    }
    network.setOnline(true);
    await waitUntil(() => {
        app.draftManager.retryDrafts();
        expect(app.getDrafts().length).toBe(0);
    });

    const posts = await fetchOwnPosts(app.member);
    const itemCounts = Object.fromEntries(
        posts.map(({ caption, media }) => [caption, media.length]),
    );
    expect(posts).toHaveLength(30);
    expect(itemCounts).toEqual(expectedItemCounts);
    expect(files.listDocumentFiles()).toEqual([]);
});
