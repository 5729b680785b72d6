import { selectOption } from '../playwright/cameraSteps';
import { composePost } from '../playwright/composerSteps';
import type { Phone } from '../playwright/phone';
import { createGroup } from '../support/factories';
import { expect, getDemoMediaPath, saveScreenshots, test } from './fixtures';

const FILE_PATHS = ['picos-trail.jpg', 'lake.mp4', 'summit-sunset.jpg', 'stream.jpg'].map((name) =>
    getDemoMediaPath(name),
);
const CAPTION = 'Last day in the mountains. We found the lake again!';

function selectGroup({ page }: Phone, name: string) {
    return page.getByRole('checkbox', { name }).click();
}

test('filled', async ({ openApp, members }) => {
    const phone = await openApp({ member: members.elena });
    await composePost(phone, FILE_PATHS.slice(0, 3));
    await saveScreenshots(phone, 'new');

    await phone.page.getByLabel('Caption', { exact: true }).fill(CAPTION);
    await selectOption(phone, 'Current location');
    await phone.pressButton(/^All mutual friends/);
    await selectGroup(phone, 'Family');
    await selectGroup(phone, 'Best Friends');
    await saveScreenshots(phone, 'audience');

    await phone.pressButton(/^Done/);
    await expect(phone.page.getByText('Who can see this?')).toBeHidden();
    await saveScreenshots(phone, 'filled');
});

test('arranging', async ({ openApp, members }) => {
    const phone = await openApp({ member: members.elena });
    await composePost(phone, FILE_PATHS, CAPTION);
    await phone.page.getByRole('button', { name: 'Edit photo 1' }).hover();
    await phone.page.mouse.down();
    await phone.page.mouse.move(200, 190, { steps: 10 });
    await saveScreenshots(phone, 'dragging');
    await phone.page.mouse.up();
    await expect(phone.page.getByRole('button', { name: 'Edit video 1' })).toBeVisible();

    await phone.pressButton('Reorder');
    await saveScreenshots(phone, 'reorder');

    await phone.pressButton('Done');
    await phone.pressButton('Discard post');
    await saveScreenshots(phone, 'discard');
});

test('without items', async ({ openApp, members }) => {
    const phone = await openApp({ member: members.elena });
    await composePost(phone, FILE_PATHS.slice(0, 1));
    await phone.pressButton('Remove photo 1');
    await saveScreenshots(phone, 'item-removed');
});

test('long text', async ({ openApp, members }) => {
    const name = 'Cousins from the northern side';
    await createGroup(members.elena, { name, memberIds: [members.maxi.id] });
    const phone = await openApp({ member: members.elena });
    await composePost(phone, FILE_PATHS, `${CAPTION} `.repeat(10));
    await phone.pressButton(/^All mutual friends/);
    for (const groupName of ['Family', 'Best Friends', name]) {
        await selectGroup(phone, groupName);
    }
    await phone.pressButton(/^Done/);
    await saveScreenshots(phone, 'long-text');
});

test('without friends', async ({ openApp, members }) => {
    const phone = await openApp({ member: members.priya });
    await composePost(phone, FILE_PATHS.slice(0, 1));
    await expect(phone.page.getByText('No one else can see this yet')).toBeVisible();
    await phone.network.setOnline(false);
    await saveScreenshots(phone, 'offline');

    await phone.pressButton(/^All mutual friends/);
    await saveScreenshots(phone, 'audience-empty');
});

test('groups unavailable', async ({ openApp, members }) => {
    const phone = await openApp({
        member: members.elena,
        beforeLaunch: ({ network }) => network.failRequests('GET /groups'),
    });
    await composePost(phone, FILE_PATHS.slice(0, 1));
    await phone.pressButton(/^All mutual friends/);
    await expect(phone.page.getByText("Couldn't load your groups")).toBeVisible();
    await saveScreenshots(phone, 'audience-error');

    await phone.network.holdRequests('GET /groups');
    await phone.pressButton(/Tap to retry$/);
    await saveScreenshots(phone, 'audience-loading');
});

test('edit post', async ({ openApp, members }) => {
    const [{ id }] = (await members.elena.request('GET', '/me/posts')).posts;
    let releaseRequest = () => {};
    const phone = await openApp({
        member: members.elena,
        path: `/post/${id}/edit`,
        async beforeLaunch({ network }) {
            // The Feed's copy of the post would end the loading state.
            await network.holdRequests('GET /feed');
            releaseRequest = await network.holdRequests('GET /posts/*');
        },
    });
    await expect(phone.page.getByText('Edit post')).toBeVisible();
    await saveScreenshots(phone, 'edit-post-loading');

    releaseRequest();
    await expect(phone.page.getByRole('button', { name: 'Save' })).toBeDisabled();
    await saveScreenshots(phone, 'edit-post');

    await phone.network.failRequests('PATCH /posts/*');
    await selectOption(phone, 'None');
    await phone.pressButton('Save');
    await expect(phone.page.getByText('Something went wrong')).toBeVisible();
    await saveScreenshots(phone, 'edit-post-error');
});
