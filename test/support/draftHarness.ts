import type { PostPage } from '@pinfolk/contract';
import { waitFor } from '@testing-library/react-native';
import type { LocalMedia } from '@/device/localMedia';
import type { PostFields } from '@/lib/draft';
import type { DraftState } from '@/lib/draftState';
import { createAppServices, type AppServices } from '@/services/appServices';
import { saveSession } from '@/stores/sessionStorage';
import { createFakeDevice, type FakeDevice } from '../fakes/device/fakeDevice';
import { createLocalPhoto } from '../fakes/device/localMedia';
import { startAppProcess } from './appProcess';
import { createMember, type Account } from './factories';
import './systemEvents';
import { testApi } from './testApi';

let terminateProcess = () => {};

afterEach(() => terminateProcess());

export function waitUntil<T>(assertion: () => T) {
    return waitFor(assertion, { interval: 5, timeout: 20_000 });
}

export function createLocalPhotos(count: number) {
    return Promise.all(Array.from({ length: count }, () => createLocalPhoto()));
}

export function createErrorResponse(status: number, code: string) {
    return { status, body: { error: { code, message: 'stubbed error' } } };
}

/** Returns the member's posts as the server has them, newest first. */
export async function fetchOwnPosts(member: Account, cursor?: string): Promise<PostPage['posts']> {
    const query = cursor ? `?cursor=${encodeURIComponent(cursor)}` : '';
    const { posts, nextCursor } = await member.request<PostPage>('GET', `/me/posts${query}`);
    return nextCursor ? [...posts, ...(await fetchOwnPosts(member, nextCursor))] : posts;
}

/** Fills the tray, by default with one photo, shares it, and returns the draft's id. */
export async function shareDraft(
    { composer, draftManager, draftStore }: AppServices,
    { media, ...fields }: Partial<PostFields> & { media?: LocalMedia[] } = {},
) {
    const draftId = draftStore.getState().tray.id;
    await composer.addMedia(media ?? (await createLocalPhotos(1)));
    composer.setFields(draftId, fields);
    draftManager.shareDraft(draftId);
    return draftId;
}

async function launchServices(member: Account, device: FakeDevice) {
    terminateProcess();
    const appProcess = startAppProcess(device);
    const services = createAppServices(appProcess.deviceServices);
    const stopServices = services.start();
    terminateProcess = () => {
        stopServices();
        appProcess.terminate();
    };
    await waitUntil(() => expect(services.sessionStore.getState().isRestored).toBe(true));

    const getDrafts = () => services.draftStore.getState().drafts;
    const waitForStatuses = (statuses: DraftState['status'][]) =>
        waitUntil(() => expect(getDrafts().map(({ state }) => state.status)).toEqual(statuses));

    return {
        ...services,
        device,
        member,
        getDrafts,
        getTray: () => services.draftStore.getState().tray,
        waitForStatuses,
        /** Waits until no draft is left, and returns the member's posts. */
        waitForPosts: () => waitForStatuses([]).then(() => fetchOwnPosts(member)),
        waitForRequests: (pattern: string | RegExp, count: number) =>
            waitUntil(() => expect(device.network.getRequests(pattern)).toHaveLength(count)),
        /** Kills the app and launches it again, with the device's storage and files as they are. */
        relaunch: () => launchServices(member, device),
    };
}

/** Starts the app's services, without React, for a new member. */
export async function startServices() {
    const member = await createMember(testApi);
    const device = createFakeDevice();
    await saveSession(device.secureStorage, {
        token: member.token,
        userId: member.id,
        hasProfile: true,
    });
    return launchServices(member, device);
}
