import { screen, waitFor } from '@testing-library/react-native';
import { createLocalVideo } from '../fakes/device/localMedia';
import { dragTrimHandle, firePan, openEditor, waitForFeedPost } from '../support/cameraSteps';
import { createFriends } from '../support/factories';
import { renderApp } from '../support/renderApp';
import { testApi } from '../support/testApi';
import { pressButton } from '../support/userActions';

/** Trims a 30 s clip to 5–12 s, shares it, and opens its Post Detail as a friend. */
async function openTrimmedPost() {
    const { author, friend } = await createFriends(testApi);
    await openEditor(await createLocalVideo(), author);
    await dragTrimHandle({ fromSeconds: 0, toSeconds: 5 });
    await dragTrimHandle({ fromSeconds: 30, toSeconds: 12 });
    await pressButton('Done');
    await pressButton('Share');
    const post = await waitForFeedPost(friend);

    const { device } = await renderApp({ member: friend, url: `/post/${post.id}` });
    await waitFor(() => expect(device.video.getLoadedPlayer().isPlaying).toBe(true));
    const player = device.video.getLoadedPlayer();
    return { player, getClipTimeMs: () => player.positionMs + post.media[0].sourceOffsetMs };
}

test('plays the 7 s from 5 s to 12 s', async () => {
    const { player, getClipTimeMs } = await openTrimmedPost();
    const startMs = getClipTimeMs();

    const playedMs = player.advanceBy(30_000);

    expect([startMs, getClipTimeMs()]).toEqual([5_000, 12_000]);
    expect(playedMs / 1000).toBeCloseTo(7, 0);
    expect(screen.getByRole('slider')).toHaveAccessibilityValue({ text: '0:07 of 0:07' });
});

test('stops a seek past either end of the bar at the trim points', async () => {
    const { getClipTimeMs } = await openTrimmedPost();

    await firePan('seek-pan', { x: 5_000 });
    const latestMs = getClipTimeMs();
    await firePan('seek-pan', { x: -5_000 });

    expect([getClipTimeMs(), latestMs]).toEqual([5_000, 12_000]);
});
