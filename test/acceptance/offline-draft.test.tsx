import { screen, waitFor } from '@testing-library/react-native';
import { waitForFeedPost } from '../support/cameraSteps';
import { shareOffline } from '../support/composerSteps';
import { fetchOwnPosts } from '../support/draftHarness';
import { createFriends } from '../support/factories';
import { testApi } from '../support/testApi';

test('a post that is shared offline is saved as a draft with Retry, across a restart', async () => {
    const { member, relaunch } = await shareOffline('From the trail');

    await relaunch();

    expect(await screen.findByText("Will post when you're online")).toBeOnTheScreen();
    expect(screen.getAllByRole('button', { name: 'Retry' })[0]).toBeEnabled();
    expect(await fetchOwnPosts(member)).toEqual([]);
});

test('the draft publishes by itself when the device goes back online', async () => {
    const { author, friend } = await createFriends(testApi);
    const { device } = await shareOffline('From the trail', author);

    device.network.setOnline(true);

    expect(await waitForFeedPost(friend)).toMatchObject({ caption: 'From the trail' });
    expect(await screen.findByText('From the trail')).toBeOnTheScreen();
    await waitFor(() => expect(screen.queryByLabelText(/^1 draft/)).not.toBeOnTheScreen());
});
