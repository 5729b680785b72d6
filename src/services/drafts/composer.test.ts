import { MAX_MEDIA_BYTES } from '@pinfolk/contract';
import { truncateSync } from 'node:fs';
import { fileURLToPath } from 'node:url';
import { createLocalPhoto, createLocalVideo } from '../../../test/fakes/device/localMedia';
import {
    createLocalPhotos,
    shareDraft,
    startServices,
    waitUntil,
} from '../../../test/support/draftHarness';

const SQUARE_EDITS = {
    rotation: 90,
    crop: { x: 0, y: 50, width: 300, height: 300 },
    ratio: 1,
} as const;

describe('addMedia', () => {
    test('moves a capture into the document directory, under a relative path', async () => {
        const app = await startServices();

        await app.composer.addMedia([await createLocalPhoto()]);

        expect(app.device.files.listDocumentFiles()).toEqual([app.getTray().items[0].source.path]);
        expect(app.device.files.listTemporaryFiles()).toEqual([]);
    });

    test('refuses a fifth item, also when two imports overlap', async () => {
        const app = await startServices();
        const photos = await createLocalPhotos(5);

        await Promise.all(photos.map((photo) => app.composer.addMedia([photo])));

        expect(app.getTray().items).toHaveLength(4);
        expect(app.toastStore.getState().toast?.message).toBe('Up to 4 items per post.');
    });

    test('refuses a video under 1 s, and adds the other items', async () => {
        const app = await startServices();
        const shortVideo = await createLocalVideo({ durationMs: 999 });

        await app.composer.addMedia([shortVideo, await createLocalPhoto()]);

        expect(app.getTray().items).toMatchObject([{ type: 'photo' }]);
        expect(app.toastStore.getState().toast?.message).toMatch(/at least 1 second/);
    });

    test('refuses a video over 200 MB, and deletes its copy', async () => {
        const app = await startServices();
        const video = await createLocalVideo();
        truncateSync(fileURLToPath(video.uri), MAX_MEDIA_BYTES + 1);

        await app.composer.addMedia([video]);

        expect(app.getTray().items).toEqual([]);
        expect(app.toastStore.getState().toast?.message).toMatch(/200 MB/);
        expect(app.device.files.listTemporaryFiles()).toEqual([]);
    });

    test('preselects the first 60 s of a longer video', async () => {
        const app = await startServices();

        await app.composer.addMedia([await createLocalVideo({ durationMs: 70_000 })]);

        expect(app.getTray().items[0].edits).toEqual({ startMs: 0, endMs: 60_000 });
    });

    test('keeps a video whose preview frame cannot be extracted', async () => {
        const app = await startServices();
        app.device.video.extractApproximateFrame.mockRejectedValueOnce(
            new Error('decoder is busy'),
        );

        await app.composer.addMedia([await createLocalVideo()]);

        expect(app.getTray().items).toMatchObject([{ type: 'video', posterPath: null }]);
    });
});

test('each item keeps its own edits when the items are reordered', async () => {
    const app = await startServices();
    await app.composer.addMedia(await createLocalPhotos(2));
    const editedItemId = app.getTray().items[0].id;
    app.composer.setPhotoEdits(editedItemId, SQUARE_EDITS);

    app.composer.moveItem(editedItemId, 1);

    await shareDraft(app, { media: [] });
    const [post] = await app.waitForPosts();
    expect(post.media).toMatchObject([
        { width: 400, height: 300 },
        { width: 300, height: 300 },
    ]);
});

test("a video's preview is an exact frame inside its new trim range", async () => {
    const app = await startServices();
    await app.composer.addMedia([await createLocalVideo()]);

    app.composer.setTrimRange(app.getTray().items[0].id, { startMs: 5_000, endMs: 12_000 });

    await waitUntil(() =>
        expect(app.getTray().items).toMatchObject([
            { posterPath: expect.stringContaining('poster-5000') },
        ]),
    );
    expect(app.device.video.extractExactFrame.mock.calls).toEqual([[expect.any(String), 5_100]]);
});

test('Undo restores a removed item at its index', async () => {
    const app = await startServices();
    await app.composer.addMedia(await createLocalPhotos(3));
    const { items } = app.getTray();
    app.composer.removeItem(items[1].id);
    expect(app.getTray().items).toEqual([items[0], items[2]]);

    app.toastStore.getState().toast?.action?.onPress();

    expect(app.getTray().items).toEqual(items);
});

test('a late change does not alter a draft that was shared', async () => {
    const app = await startServices();
    const draftId = await shareDraft(app);

    app.composer.setFields(draftId, { place: { name: '', lat: 1, lon: 2, source: 'current' } });

    expect(await app.waitForPosts()).toMatchObject([{ place: null }]);
});

test('the next post keeps the audience, and starts without a place or caption', async () => {
    const app = await startServices();
    const audience = { audience: 'groups' as const, groupIds: [crypto.randomUUID()] };
    const place = { name: 'Home', lat: 38.7, lon: -9.1, source: 'current' as const };

    await shareDraft(app, { ...audience, place, caption: 'First' });

    expect(app.getTray()).toMatchObject({ ...audience, place: null, caption: '', items: [] });
});
