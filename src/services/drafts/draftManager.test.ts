import { ConnectionError } from '@/lib/errors';
import {
    createLocalPhotos,
    fetchOwnPosts,
    shareDraft,
    startServices,
} from '../../../test/support/draftHarness';

const SQUARE_EDITS = {
    rotation: 0,
    crop: { x: 50, y: 0, width: 300, height: 300 },
    ratio: 1,
} as const;

/** Shares two photos, and fails the first `POST /posts` before or after the server handles it. */
async function shareWithFailure(failure: 'dropRequests' | 'loseResponses') {
    const app = await startServices();
    app.device.network[failure]('POST /posts', { count: 1 });
    const draftId = await shareDraft(app, { media: await createLocalPhotos(2) });
    await app.waitForStatuses(['backoff']);
    return { app, draftId };
}

describe('editing', () => {
    test('uploads only the edited item again', async () => {
        const { app, draftId } = await shareWithFailure('dropRequests');
        await app.draftManager.openDraft(draftId);
        const [firstItem, secondItem] = app.getDrafts()[0].items;

        app.composer.setPhotoEdits(secondItem.id, SQUARE_EDITS);
        app.draftManager.shareDraft(draftId);

        const [post] = await app.waitForPosts();
        expect(post.media).toMatchObject([{ key: firstItem.result.media?.key }, { width: 300 }]);
    });

    test('keeps the other unsent work in the tray', async () => {
        const { app, draftId } = await shareWithFailure('dropRequests');
        await app.composer.addMedia(await createLocalPhotos(1));
        app.composer.setFields(app.getTray().id, { caption: 'Tray' });

        await app.draftManager.openDraft(draftId);
        app.composer.setFields(draftId, { caption: 'Edited' });
        app.draftManager.shareDraft(draftId);
        app.draftManager.shareDraft(app.getTray().id);

        expect(await app.waitForPosts()).toMatchObject([
            { caption: 'Tray', media: [{ order: 0 }] },
            { caption: 'Edited', media: [{ order: 0 }, { order: 1 }] },
        ]);
    });

    test('returns a draft that is closed unchanged to the queue', async () => {
        const { app, draftId } = await shareWithFailure('dropRequests');
        await app.draftManager.openDraft(draftId);

        app.draftManager.closeDraft(draftId);

        expect(await app.waitForPosts()).toHaveLength(1);
    });

    test('keeps the changes of a draft that is closed unshared, and does not queue it', async () => {
        const { app, draftId } = await shareWithFailure('dropRequests');
        await app.draftManager.openDraft(draftId);
        app.composer.setFields(draftId, { caption: 'Half a sent' });

        app.draftManager.closeDraft(draftId);

        expect(app.getDrafts()).toMatchObject([
            { caption: 'Half a sent', state: { status: 'composing' } },
        ]);
    });

    test('does not queue a draft that was open when the app was killed', async () => {
        const { app, draftId } = await shareWithFailure('dropRequests');
        await app.draftManager.openDraft(draftId);

        const relaunchedApp = await app.relaunch();

        expect(relaunchedApp.getDrafts()).toMatchObject([{ state: { status: 'composing' } }]);
    });

    test('finds the published post when only its response was lost', async () => {
        const { app, draftId } = await shareWithFailure('loseResponses');

        const result = await app.draftManager.openDraft(draftId);

        expect(result).toEqual({ isPublished: true });
        expect(app.getDrafts()).toEqual([]);
    });
});

describe('discarding', () => {
    test('works offline, and deletes the files', async () => {
        const app = await startServices();
        app.device.network.setOnline(false);
        const draftId = await shareDraft(app);
        await app.waitForStatuses(['offline']);

        await app.draftManager.discardDraft(draftId);

        expect(app.getDrafts()).toEqual([]);
        expect(app.device.files.listDocumentFiles()).toEqual([]);
    });

    test('cancels the upload in progress, and the next draft publishes', async () => {
        const app = await startServices();
        app.device.network.holdRequests('POST /media', { count: 1 });
        const draftId = await shareDraft(app, { caption: 'Discarded' });
        await shareDraft(app, { caption: 'Next' });
        await app.waitForRequests('POST /media', 1);

        await app.draftManager.discardDraft(draftId);

        expect(await app.waitForPosts()).toMatchObject([{ caption: 'Next' }]);
    });

    test('deletes the published post when only its response was lost', async () => {
        const { app, draftId } = await shareWithFailure('loseResponses');

        await app.draftManager.discardDraft(draftId);

        expect(await app.waitForPosts()).toEqual([]);
    });

    test('deletes the post that a request in flight creates', async () => {
        const app = await startServices();
        const releaseRequest = app.device.network.holdRequests('POST /posts');
        const draftId = await shareDraft(app);
        await app.waitForRequests('POST /posts', 1);

        const pendingDiscard = app.draftManager.discardDraft(draftId);
        releaseRequest();
        await pendingDiscard;

        expect(await fetchOwnPosts(app.member)).toEqual([]);
    });

    test('fails and holds the draft when the post may exist and the device is offline', async () => {
        const { app, draftId } = await shareWithFailure('dropRequests');
        app.device.network.setOnline(false);

        await expect(app.draftManager.discardDraft(draftId)).rejects.toThrow(ConnectionError);

        expect(app.getDrafts()).toMatchObject([{ state: { status: 'composing' } }]);
    });
});
