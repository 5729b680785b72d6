import AsyncStorage from '@react-native-async-storage/async-storage';
import { readFileSync } from 'node:fs';
import { createLocalPhoto, createLocalVideo } from '../../../test/fakes/device/localMedia';
import {
    createLocalPhotos,
    fetchOwnPosts,
    shareDraft,
    startServices,
    waitUntil,
} from '../../../test/support/draftHarness';
import { createMember, signIn, type Account } from '../../../test/support/factories';
import { testApi } from '../../../test/support/testApi';

type App = Awaited<ReturnType<typeof startServices>>;

/** Leaves one draft and one item in the tray, on a device that is offline. */
async function startWithUnsentWork() {
    const app = await startServices();
    app.device.network.setOnline(false);
    await shareDraft(app, { caption: 'Unsent' });
    await app.composer.addMedia(await createLocalPhotos(1));
    await app.waitForStatuses(['offline']);
    return app;
}

async function revokeSession(app: App) {
    await app.member.request('DELETE', '/auth/sessions');
    app.device.network.setOnline(true);
    await waitUntil(() => expect(app.sessionStore.getState().session).toBeNull());
}

function startSession(app: App, { token, id }: Account) {
    return app.sessionManager.startSession({ token, userId: id, hasProfile: true });
}

test('the tray, its edits and its files survive a restart before Share', async () => {
    const app = await startServices();
    await app.composer.addMedia([await createLocalPhoto()]);
    const crop = { x: 0, y: 0, width: 240, height: 300 };
    app.composer.setPhotoEdits(app.getTray().items[0].id, { rotation: 180, crop, ratio: 4 / 5 });
    app.composer.setFields(app.getTray().id, { caption: 'Before the crash' });

    const relaunchedApp = await app.relaunch();

    expect(relaunchedApp.getTray()).toEqual(app.getTray());
    expect(app.device.files.listDocumentFiles()).toEqual([app.getTray().items[0].source.path]);
});

test('a launch deletes the files of removed items', async () => {
    const app = await startServices();
    await app.composer.addMedia([await createLocalVideo()]);
    app.composer.removeItem(app.getTray().items[0].id);

    await app.relaunch();

    expect(app.device.files.listDocumentFiles()).toEqual([]);
});

test('opens and publishes what storage version 1 holds', async () => {
    const app = await startServices();
    const json = readFileSync('test/fixtures/drafts-v1.json', 'utf8')
        .replaceAll('DRAFT_ID', crypto.randomUUID())
        .replaceAll('OWNER_ID', app.member.id);
    const { tray, drafts } = JSON.parse(json);
    const [photoItem, videoItem] = drafts[0].items;
    await app.device.files.importFile((await createLocalPhoto()).uri, photoItem.source.path);
    await app.device.files.importFile((await createLocalVideo()).uri, videoItem.source.path);
    await AsyncStorage.setItem(`pinfolk.drafts.${app.member.id}`, json);

    const relaunchedApp = await app.relaunch();

    expect(relaunchedApp.getTray()).toMatchObject(tray);
    expect(await relaunchedApp.waitForPosts()).toMatchObject([
        {
            caption: 'Last night in Kyoto',
            place: { name: 'Pontocho' },
            audience: 'groups',
            media: [
                { width: 240, height: 300 },
                { trimStartMs: 5_000, trimEndMs: 12_000 },
            ],
        },
    ]);
});

test('says so when a change cannot be saved', async () => {
    const app = await startServices();
    jest.mocked(AsyncStorage.setItem).mockRejectedValueOnce(new Error('database or disk is full'));

    app.composer.setFields(app.getTray().id, { caption: 'Kyoto' });

    await waitUntil(() =>
        expect(app.toastStore.getState().toast?.message).toMatch(/Couldn't save your draft/),
    );
});

test('signing out deletes the drafts, the tray and their files', async () => {
    const app = await startWithUnsentWork();

    await app.sessionManager.endSession('signOut');

    expect(app.draftStore.getState()).toMatchObject({ tray: { items: [] }, drafts: [] });
    expect(await AsyncStorage.getAllKeys()).not.toContain(`pinfolk.drafts.${app.member.id}`);
    expect(app.device.files.listDocumentFiles()).toEqual([]);
});

test('signing out stores no drafts, although the session was restored twice', async () => {
    const app = await startServices();
    await app.sessionManager.restoreSession();

    await app.sessionManager.endSession('signOut');

    expect(await AsyncStorage.getAllKeys()).not.toContainEqual(expect.stringContaining('drafts'));
});

describe('after a 401', () => {
    test('another member sees neither the drafts nor the tray', async () => {
        const app = await startWithUnsentWork();
        await revokeSession(app);

        await startSession(app, await createMember(testApi, 'Ben'));

        expect(app.draftStore.getState()).toMatchObject({ tray: { items: [] }, drafts: [] });
    });

    test("the owner's work resumes, although another member signed in and out", async () => {
        const app = await startWithUnsentWork();
        const tray = app.getTray();
        await revokeSession(app);
        await startSession(app, await createMember(testApi, 'Ben'));
        await app.sessionManager.endSession('signOut');
        const owner = await signIn(testApi, app.member.email);

        await startSession(app, owner);

        await app.waitForStatuses([]);
        expect(await fetchOwnPosts(owner)).toMatchObject([{ caption: 'Unsent' }]);
        expect(app.getTray()).toEqual(tray);
    });
});
