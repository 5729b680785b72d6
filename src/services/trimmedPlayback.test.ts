import { createFakeVideo } from '../../test/fakes/device/video';
import { createPlayerAllocator } from './playerAllocator';
import { createTrimmedPlayback } from './trimmedPlayback';

/** The range is 1 s to 8 s of the file. */
const OPTIONS = {
    source: { uri: 'file:///clip.mp4' },
    range: { startMs: 5_000, endMs: 12_000 },
    sourceOffsetMs: 4_000,
};

async function loadPlayback(options = {}) {
    const video = createFakeVideo();
    const allocator = createPlayerAllocator(video);
    const playback = createTrimmedPlayback(allocator, { ...OPTIONS, ...options });
    await playback.load();
    return { video, allocator, playback, player: video.getLoadedPlayer() };
}

test('starts at trimStartMs minus sourceOffsetMs', async () => {
    const { player } = await loadPlayback();

    expect(player).toMatchObject({ positionMs: 1_000, isPlaying: false });
});

test('pauses at the end of the range', async () => {
    const { playback, player } = await loadPlayback();

    playback.play();
    player.advanceBy(30_000);

    expect(player).toMatchObject({ positionMs: 8_000, isPlaying: false });
});

test('restarts when played at the end of the range', async () => {
    const { playback, player } = await loadPlayback();
    playback.seekTo(12_000);

    playback.play();

    expect(player).toMatchObject({ positionMs: 1_000, isPlaying: true });
});

test('loops to the start of the range', async () => {
    const { playback, player } = await loadPlayback({ isLooping: true });

    playback.play();
    player.advanceBy(7_450);

    expect(player).toMatchObject({ positionMs: 1_500, isPlaying: true });
});

test('keeps looping when the file ends before the range', async () => {
    const { playback, player } = await loadPlayback({ isLooping: true });
    player.durationMs = 7_800;

    playback.play();

    expect(player.advanceBy(20_000)).toBe(20_000);
});

test.each([
    { positionMs: 0, expected: 1_000 },
    { positionMs: 9_000, expected: 5_000 },
    { positionMs: 29_000, expected: 8_000 },
])('seeks to $expected ms of the file for $positionMs ms', async ({ positionMs, expected }) => {
    const { playback, player } = await loadPlayback();

    playback.seekTo(positionMs);

    expect(player.positionMs).toBe(expected);
});

test('moves into a changed range without reloading', async () => {
    const { video, playback, player } = await loadPlayback();

    playback.setRange({ startMs: 10_000, endMs: 12_000 });

    expect(player.positionMs).toBe(6_000);
    expect(video.loadSource).toHaveBeenCalledTimes(1);
});

test('resumes at the same position after a playback error', async () => {
    const { video, playback, player } = await loadPlayback();
    playback.play();
    player.advanceBy(2_000);
    player.emitEvent({ type: 'error', error: new Error('connection reset') });

    await playback.load();

    expect(video.getLoadedPlayer()).toMatchObject({ positionMs: 3_000, isPlaying: true });
});

test('reports a source that cannot be loaded', async () => {
    const { video, playback } = await loadPlayback();
    video.loadSource.mockRejectedValueOnce(new Error('HTTP 404'));

    await playback.load();

    expect(playback.store.getState()).toMatchObject({ status: 'error', player: null });
});

test('releases the player when another playback loads', async () => {
    const { video, allocator, playback } = await loadPlayback();

    await createTrimmedPlayback(allocator, OPTIONS).load();

    expect(video.players.map(({ isReleased }) => isReleased)).toEqual([true, false]);
    expect(playback.store.getState().player).toBeNull();
});

test('stays idle when unloaded during a load', async () => {
    const { playback } = await loadPlayback();

    const pendingLoad = playback.load();
    playback.unload();
    await pendingLoad;

    expect(playback.store.getState().status).toBe('idle');
});
