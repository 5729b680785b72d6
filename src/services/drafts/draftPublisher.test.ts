import sharp from 'sharp';
import { createLocalPhoto, createLocalVideo } from '../../../test/fakes/device/localMedia';
import {
    createErrorResponse,
    createLocalPhotos,
    fetchOwnPosts,
    shareDraft,
    startServices,
} from '../../../test/support/draftHarness';

type App = Awaited<ReturnType<typeof startServices>>;

const PUBLISH_REQUEST = /^POST \/(media|posts)/;

describe.each([
    { step: 'the photo upload', skipCount: 0 },
    { step: 'the video upload', skipCount: 1 },
    { step: 'the poster upload', skipCount: 2 },
    { step: 'the post creation', skipCount: 3 },
])('publishing that is interrupted at $step leaves one post and no file', ({ skipCount }) => {
    const stepRule = { skipCount, count: 1 };

    async function sharePhotoAndVideo(app: App) {
        await shareDraft(app, { media: [await createLocalPhoto(), await createLocalVideo()] });
    }

    async function expectOnePostAndNoFiles(app: App) {
        expect(await app.waitForPosts()).toMatchObject([
            { media: [{ type: 'photo' }, { type: 'video', posterKey: expect.any(String) }] },
        ]);
        expect(app.device.files.listDocumentFiles()).toEqual([]);
        expect(app.device.files.listTemporaryFiles()).toEqual([]);
    }

    test('after a network loss', async () => {
        const app = await startServices();
        app.device.network.dropRequests(PUBLISH_REQUEST, stepRule);
        app.device.network.dropRequests('GET /ready', { count: 1 });
        await sharePhotoAndVideo(app);
        await app.waitForStatuses(['offline']);

        app.device.network.setOnline(true);

        await expectOnePostAndNoFiles(app);
    });

    test('after a lost response and Retry', async () => {
        const app = await startServices();
        app.device.network.loseResponses(PUBLISH_REQUEST, stepRule);
        await sharePhotoAndVideo(app);
        await app.waitForStatuses(['backoff']);

        app.draftManager.retryDrafts();

        await expectOnePostAndNoFiles(app);
    });

    test('after a lost response and a restart', async () => {
        const app = await startServices();
        app.device.network.loseResponses(PUBLISH_REQUEST, stepRule);
        await sharePhotoAndVideo(app);
        await app.waitForStatuses(['backoff']);

        await expectOnePostAndNoFiles(await app.relaunch());
    });

    test('after a restart during the request', async () => {
        const app = await startServices();
        app.device.network.holdRequests(PUBLISH_REQUEST, stepRule);
        await sharePhotoAndVideo(app);
        await app.waitForRequests(PUBLISH_REQUEST, skipCount + 1);

        await expectOnePostAndNoFiles(await app.relaunch());
    });
});

test('resumes at item 3 when the app was killed after item 2 of 4', async () => {
    const app = await startServices();
    app.device.network.holdRequests('POST /media', { skipCount: 2, count: 1 });
    await shareDraft(app, { media: await createLocalPhotos(4) });
    await app.waitForRequests('POST /media', 3);

    const [post] = await (await app.relaunch()).waitForPosts();

    expect(post.media).toHaveLength(4);
    expect(app.device.network.getRequests('POST /media')).toHaveLength(3 + 2);
});

test('uploads the items again when the server has purged them', async () => {
    const app = await startServices();
    const purgedResponse = createErrorResponse(400, 'media_key_invalid');
    app.device.network.stubResponses('POST /posts', purgedResponse, { count: 1 });

    await shareDraft(app, { media: await createLocalPhotos(2) });

    expect(await app.waitForPosts()).toHaveLength(1);
    expect(app.device.network.getRequests('POST /media')).toHaveLength(2 + 2);
});

test('does not restore a post that was deleted after its response was lost', async () => {
    const app = await startServices();
    app.device.network.loseResponses('POST /posts', { count: 1 });
    const draftId = await shareDraft(app);
    await app.waitForStatuses(['backoff']);
    await app.member.request('DELETE', `/posts/${draftId}`);

    app.draftManager.retryDrafts();

    expect(await app.waitForPosts()).toEqual([]);
});

test('keeps a draft whose first attempt is answered with 404', async () => {
    const app = await startServices();
    app.device.network.stubResponses('POST /posts', createErrorResponse(404, 'not_found'));

    await shareDraft(app);

    await app.waitForStatuses(['rejected']);
    expect(app.device.files.listDocumentFiles()).toContain(app.getDrafts()[0].items[0].source.path);
});

test('creates no post until the last item is stored', async () => {
    const app = await startServices();
    app.device.network.dropRequests('POST /media', { skipCount: 1 });

    await shareDraft(app, { media: await createLocalPhotos(2) });

    await app.waitForStatuses(['backoff']);
    expect(await fetchOwnPosts(app.member)).toEqual([]);
});

test('reports progress in bytes across all items, which upload one at a time', async () => {
    const app = await startServices();
    app.device.network.holdRequests('POST /media', { skipCount: 2 });

    await shareDraft(app, { media: await createLocalPhotos(4) });

    await app.waitForRequests('POST /media', 3);
    // Two and a half of four files of equal size.
    expect(app.uploadQueue.progressStore.getState().percent).toBe(62);
});

test('publishes a poster from inside the trim range, although the preview is outdated', async () => {
    const app = await startServices();
    await app.composer.addMedia([await createLocalVideo()]);
    app.device.video.extractExactFrame
        .mockRejectedValueOnce(new Error('decoder is busy'))
        .mockImplementationOnce(() => createLocalPhoto({ color: 'lime' }));
    app.composer.setTrimRange(app.getTray().items[0].id, { startMs: 5_000, endMs: 12_000 });

    await shareDraft(app, { media: [] });

    const [video] = (await app.waitForPosts())[0].media;
    const { dominant } = await sharp(
        await app.member.download(`/media/${video.posterKey}`),
    ).stats();
    expect(video).toMatchObject({ trimStartMs: 5_000, trimEndMs: 12_000 });
    expect(dominant.g).toBeGreaterThan(240);
});
