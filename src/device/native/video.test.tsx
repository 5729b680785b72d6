import { render } from '@testing-library/react-native';
import { ImageManipulator } from 'expo-image-manipulator';
import { createVideoPlayer, VideoView } from 'expo-video';
import { getThumbnailAsync } from 'expo-video-thumbnails';
import { EventEmitter } from 'node:events';
import { video } from './video';

const FRAME = { uri: 'file:///frame.jpg', width: 1080, height: 1920 };
const CLIP_URI = 'file:///clip.mov';

jest.mock('expo-video', () => ({ createVideoPlayer: jest.fn(), VideoView: jest.fn(() => null) }));
jest.mock('expo-video-thumbnails', () => ({ getThumbnailAsync: jest.fn() }));
jest.mock('expo-image-manipulator', () => ({
    ImageManipulator: { manipulate: jest.fn() },
    SaveFormat: {},
}));

function mockExpoPlayer(loadResult: object = { status: 'readyToPlay' }) {
    const emitter = new EventEmitter();
    const expoPlayer: any = {
        emitter,
        duration: 12.3456,
        play: jest.fn(),
        pause: jest.fn(),
        release: jest.fn(),
        generateThumbnailsAsync: jest.fn(async () => []),
        replaceAsync: jest.fn(
            async () => void setTimeout(() => emitter.emit('statusChange', loadResult)),
        ),
        addListener(eventName: string, listener: () => void) {
            emitter.on(eventName, listener);
            return { remove: () => emitter.off(eventName, listener) };
        },
    };
    jest.mocked(createVideoPlayer).mockReturnValue(expoPlayer);
    return expoPlayer;
}

describe('player', () => {
    test('loads a source with its headers and without the shared cache', async () => {
        const expoPlayer = mockExpoPlayer();
        const source = {
            uri: 'https://api.example.com/a.mp4',
            headers: { Authorization: 'token' },
        };

        await video.createPlayer().load(source);

        expect(expoPlayer.replaceAsync).toHaveBeenCalledWith({ ...source, useCaching: false });
    });

    test('rejects a load that fails after the source was set', async () => {
        mockExpoPlayer({ status: 'error', error: { message: 'HTTP 404' } });

        await expect(video.createPlayer().load({ uri: CLIP_URI })).rejects.toThrow('HTTP 404');
    });

    test('seeks in seconds', () => {
        const expoPlayer = mockExpoPlayer();

        video.createPlayer().seekTo(5_250);

        expect(expoPlayer.currentTime).toBe(5.25);
    });

    test('enables time updates only while playing', () => {
        const expoPlayer = mockExpoPlayer();
        const player = video.createPlayer();

        player.play();
        expect(expoPlayer.timeUpdateEventInterval).toBe(0.05);
        player.pause();
        expect(expoPlayer.timeUpdateEventInterval).toBe(0);
    });

    test.each([
        ['timeUpdate', { currentTime: 5.25 }, { type: 'progress', positionMs: 5_250 }],
        ['playToEnd', {}, { type: 'ended' }],
        ['statusChange', { status: 'loading' }, { type: 'buffering', isBuffering: true }],
        ['statusChange', { status: 'readyToPlay' }, { type: 'buffering', isBuffering: false }],
        ['statusChange', { status: 'error' }, { type: 'error', error: expect.any(Error) }],
    ])('maps the event %s %j', (eventName, payload, expectedEvent) => {
        const { emitter } = mockExpoPlayer();
        const listener = jest.fn();
        video.createPlayer().subscribe(listener);

        emitter.emit(eventName, payload);

        expect(listener.mock.calls).toEqual([[expectedEvent]]);
    });

    test('removes every native listener on unsubscribe', () => {
        const { emitter } = mockExpoPlayer();
        const unsubscribe = video.createPlayer().subscribe(jest.fn());

        unsubscribe();

        expect(emitter.eventNames()).toEqual([]);
    });

    test('shows no native control that could seek outside the trim range', () => {
        const expoPlayer = mockExpoPlayer();

        render(<video.VideoView player={video.createPlayer()} />);

        expect(jest.mocked(VideoView).mock.lastCall?.[0]).toMatchObject({
            player: expoPlayer,
            nativeControls: false,
            fullscreenOptions: { enable: false },
        });
    });
});

describe('frames', () => {
    jest.mocked(getThumbnailAsync).mockResolvedValue(FRAME);

    test('reads the duration in milliseconds and the size of a displayed frame', async () => {
        mockExpoPlayer();

        expect(await video.readMetadata(CLIP_URI)).toEqual({
            ...FRAME,
            type: 'video',
            uri: CLIP_URI,
            durationMs: 12_346,
        });
    });

    test('releases the player of an unreadable file', async () => {
        const expoPlayer = mockExpoPlayer({ status: 'error' });

        await expect(video.readMetadata(CLIP_URI)).rejects.toThrow();

        expect(expoPlayer.release).toHaveBeenCalledTimes(1);
    });

    test('requests an approximate frame in whole milliseconds', async () => {
        await video.extractApproximateFrame(CLIP_URI, 1_666.7);

        expect(getThumbnailAsync).toHaveBeenCalledWith(
            CLIP_URI,
            expect.objectContaining({ time: 1_667 }),
        );
    });

    test('saves the exact frame, requested in seconds', async () => {
        const expoPlayer = mockExpoPlayer();
        const release = jest.fn();
        const image = { saveAsync: async () => FRAME, release };
        const context: any = { renderAsync: async () => image, release };
        expoPlayer.generateThumbnailsAsync.mockResolvedValue([{ release }]);
        jest.mocked(ImageManipulator.manipulate).mockReturnValue(context);

        const frame = await video.extractExactFrame(CLIP_URI, 5_250);

        expect(frame).toEqual({ type: 'photo', ...FRAME });
        expect(expoPlayer.generateThumbnailsAsync).toHaveBeenCalledWith([5.25]);
    });

    test('rejects when no frame is decoded', async () => {
        mockExpoPlayer();

        await expect(video.extractExactFrame(CLIP_URI, 5_250)).rejects.toThrow('timeMs (5250)');
    });
});
