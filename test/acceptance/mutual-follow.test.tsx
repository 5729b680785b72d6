import { buildFollowLink } from '@pinfolk/contract';
import { screen } from '@testing-library/react-native';
import { createFollow, createMember, createPost, getInviteToken } from '../support/factories';
import { scanQrCode } from '../support/friendSteps';
import { renderApp } from '../support/renderApp';
import { testApi } from '../support/testApi';
import { pressButton, pressTab } from '../support/userActions';

async function createStrangers() {
    return { ana: await createMember(testApi, 'Ana'), ben: await createMember(testApi, 'Ben') };
}

test("a scan puts the scanner in the Requests of the code's owner", async () => {
    const { ana, ben } = await createStrangers();
    const { device } = await renderApp({ member: ben, url: '/scan' });

    await scanQrCode(device, buildFollowLink(await getInviteToken(ana)));
    await screen.findByText('Request sent');

    await renderApp({ member: ana, url: '/requests' });
    expect(await screen.findByRole('button', { name: 'Follow back Ben' })).toBeOnTheScreen();
});

test("the scanner sees nothing of the code's owner before a follow back", async () => {
    const { ana, ben } = await createStrangers();
    await createPost(ana, { caption: 'For friends only' });
    await createFollow(ben, ana);

    await renderApp({ member: ben });
    await screen.findByText(/No posts yet\./);
    await pressTab('Friends');
    await pressButton('Requests, 1 request sent');

    expect(await screen.findByText('Not answered yet')).toBeOnTheScreen();
    expect(screen.queryByText(/Ana/, { includeHiddenElements: true })).not.toBeOnTheScreen();
});

test('after Follow back, each appears in the Friends of the other', async () => {
    const { ana, ben } = await createStrangers();
    await createFollow(ben, ana);
    await renderApp({ member: ana });

    await pressTab('Friends, 1 request');
    await pressButton('Requests, Ben follows you');
    await pressButton('Follow back Ben');
    await screen.findByText('No requests');
    await pressButton('Back');

    expect(await screen.findByRole('button', { name: 'Options for Ben' })).toBeOnTheScreen();
    await renderApp({ member: ben, url: '/friends' });
    expect(await screen.findByRole('button', { name: 'Options for Ana' })).toBeOnTheScreen();
});
