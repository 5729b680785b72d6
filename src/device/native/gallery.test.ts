import {
    launchImageLibraryAsync,
    VideoExportPreset,
    type ImagePickerAsset,
} from 'expo-image-picker';
import { Asset, requestPermissionsAsync } from 'expo-media-library';
import { gallery } from './gallery';

jest.mock('expo-image-picker', () => ({
    ...jest.requireActual('expo-image-picker'),
    launchImageLibraryAsync: jest.fn(async () => ({ canceled: true, assets: null })),
}));
jest.mock('expo-media-library', () => ({
    Asset: { create: jest.fn() },
    requestPermissionsAsync: jest.fn(async () => ({ granted: true })),
}));

const launchPicker = jest.mocked(launchImageLibraryAsync);

function pickAssets(...assets: ImagePickerAsset[]) {
    launchPicker.mockResolvedValueOnce({ canceled: false, assets });
    return gallery.pickMedia({ types: ['photo', 'video'], selectionLimit: 4 });
}

test('requests the permission without arguments, which Android would reject', async () => {
    await gallery.permission.request();

    expect(requestPermissionsAsync).toHaveBeenCalledWith();
});

test('asks for an ordered selection within the limit', async () => {
    await gallery.pickMedia({ types: ['photo', 'video'], selectionLimit: 3 });

    expect(launchPicker.mock.lastCall?.[0]).toMatchObject({
        mediaTypes: ['images', 'videos'],
        allowsMultipleSelection: true,
        orderedSelection: true,
        selectionLimit: 3,
    });
});

test('asks for videos as H.264', async () => {
    await gallery.pickMedia({ types: ['video'], selectionLimit: 1 });

    expect(launchPicker.mock.lastCall?.[0]?.videoExportPreset).toBe(
        VideoExportPreset.H264_1920x1080,
    );
});

test('refuses a limit of 0, which the picker takes as unlimited', async () => {
    await expect(gallery.pickMedia({ types: ['photo'], selectionLimit: 0 })).rejects.toThrow(
        'selectionLimit (0)',
    );
});

test('resolves with no items on cancel', async () => {
    expect(await gallery.pickMedia({ types: ['photo'], selectionLimit: 1 })).toEqual([]);
});

test('returns the items in order, with a duration in whole milliseconds', async () => {
    const video = { uri: 'file:///clip.mp4', width: 1080, height: 1920 };
    const photo = { uri: 'file:///photo.heic', width: 4032, height: 3024 };

    const items = await pickAssets(
        { ...video, type: 'video', duration: 7533.67 },
        { ...photo, type: 'image', duration: null },
    );

    expect(items).toEqual([
        { ...video, type: 'video', durationMs: 7533 },
        { ...photo, type: 'photo' },
    ]);
});

test.each([
    { problem: 'type', type: null, width: 10, height: 10 },
    { problem: 'size', type: 'image', width: 0, height: 0 },
] as const)('rejects an item without a $problem', async ({ type, width, height }) => {
    await expect(pickAssets({ uri: 'file:///item', type, width, height })).rejects.toThrow(
        'unreadable',
    );
});

test('saves a file as a new asset', async () => {
    await gallery.saveMedia('file:///photo.jpg');

    expect(Asset.create).toHaveBeenCalledWith('file:///photo.jpg');
});
