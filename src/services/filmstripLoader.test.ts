import { createFilmstripLoader } from './filmstripLoader';

function createLoader() {
    const extractApproximateFrame = jest.fn(async (_, timeMs) => ({ uri: `${timeMs}.jpg` }));
    const deleteFile = jest.fn();
    const device = { video: { extractApproximateFrame }, files: { deleteFile } };
    return { ...createFilmstripLoader(device, 'clip.mp4'), extractApproximateFrame, deleteFile };
}

function flushPromises() {
    return new Promise(setImmediate);
}

test('extracts one frame at a time', () => {
    const loader = createLoader();

    loader.requestFrames([0, 100]);
    loader.requestFrames([100, 200]);

    expect(loader.extractApproximateFrame).toHaveBeenCalledTimes(1);
});

test('keeps only the frames of the newest request', async () => {
    const loader = createLoader();

    loader.requestFrames([0, 100]);
    loader.requestFrames([800, 900]);
    await flushPromises();

    expect(loader.store.getState().frames.map(({ timeMs }) => timeMs)).toEqual([800, 900]);
});

test('continues after a frame that cannot be decoded', async () => {
    const loader = createLoader();
    loader.extractApproximateFrame.mockRejectedValueOnce(new Error('decoding failed'));

    loader.requestFrames([0, 100]);
    await flushPromises();

    expect(loader.store.getState().frames.map(({ uri }) => uri)).toEqual([null, '100.jpg']);
});

test('deletes a frame whose extraction ends after deleteFrames', async () => {
    const loader = createLoader();
    loader.requestFrames([0, 100]);

    loader.deleteFrames();
    await flushPromises();

    expect(loader.deleteFile.mock.calls).toEqual([['0.jpg']]);
});
