import { File, Paths, UploadType } from 'expo-file-system';
import { files } from './files';

// Under the preset, expo-file-system keeps its files in memory.

const REQUEST = {
    url: 'https://api.example.com/media',
    headers: { Authorization: 'Bearer token' },
};
const UPLOAD = { ...REQUEST, uri: 'file:///photo.jpg', mimeType: 'image/jpeg' };
const DOWNLOAD = { ...REQUEST, fileName: 'export.zip' };

const uploadSpy = jest.spyOn(File.prototype, 'upload');
const downloadSpy = jest.spyOn(File, 'downloadFileAsync');

function writeFile(file: File, content = 'content') {
    file.create({ intermediates: true });
    file.write(content);
    return file.uri;
}

function writeCacheFile(path: string, content?: string) {
    return writeFile(new File(Paths.cache, path), content);
}

beforeEach(() => {
    [...Paths.cache.list(), ...Paths.document.list()].forEach((entry) => entry.delete());
    uploadSpy.mockResolvedValue({ status: 201, body: '{}', headers: {} });
    downloadSpy.mockImplementation(async (_url, destination) => destination as File);
});

test('moves a file into a directory that does not exist yet', async () => {
    const temporaryUri = writeCacheFile('Camera/a.jpg', '12345');

    await files.importFile(temporaryUri, 'drafts/ana/a.jpg');

    expect(await files.getByteCount(files.resolveUri('drafts/ana/a.jpg'))).toBe(5);
    expect(await files.getByteCount(temporaryUri)).toBeNull();
});

test('replaces the file at the destination', async () => {
    await files.importFile(writeCacheFile('Camera/a.jpg', 'old'), 'drafts/a.jpg');

    await files.importFile(writeCacheFile('Camera/b.jpg', 'new'), 'drafts/a.jpg');

    expect(await new File(files.resolveUri('drafts/a.jpg')).text()).toBe('new');
});

test('lists the relative paths of the files directly in a directory', async () => {
    writeFile(new File(Paths.document, 'drafts/a.jpg'));
    writeFile(new File(Paths.document, 'drafts/nested/b.jpg'));

    expect(await files.listFiles('drafts')).toEqual(['drafts/a.jpg']);
});

test('lists nothing for a missing directory', async () => {
    expect(await files.listFiles('drafts')).toEqual([]);
});

test('ignores the deletion of a missing file', async () => {
    await expect(files.deleteFile(files.resolveUri('missing.jpg'))).resolves.toBeUndefined();
});

test("deletes temporary media and keeps the app's cached assets", async () => {
    writeCacheFile('Camera/a.jpg');
    writeCacheFile('ImagePicker/b.mp4');
    writeCacheFile('font.ttf');

    await files.deleteTemporaryFiles();

    expect(Paths.cache.list().map(({ name }) => name)).toEqual(['font.ttf']);
});

test('uploads the multipart field "file" in a foreground session that can be cancelled', async () => {
    const { signal } = new AbortController();

    await files.uploadFile({ ...UPLOAD, signal });

    expect(uploadSpy).toHaveBeenCalledWith(
        REQUEST.url,
        expect.objectContaining({
            uploadType: UploadType.MULTIPART,
            fieldName: 'file',
            mimeType: 'image/jpeg',
            headers: REQUEST.headers,
            sessionType: 'foreground',
            signal,
        }),
    );
});

test('resolves an upload that gets an HTTP error', async () => {
    uploadSpy.mockResolvedValue({ status: 413, body: 'too large', headers: {} });

    expect(await files.uploadFile(UPLOAD)).toEqual({ status: 413, body: 'too large' });
});

test('reports upload progress in bytes', async () => {
    const onProgress = jest.fn();
    await files.uploadFile({ ...UPLOAD, onProgress });

    uploadSpy.mock.lastCall?.[1]?.onProgress?.({ bytesSent: 10, totalBytes: 40 });

    expect(onProgress).toHaveBeenCalledWith({ transferredBytes: 10, totalBytes: 40 });
});

test('reports an unknown download size as null', async () => {
    const onProgress = jest.fn();
    await files.downloadFile({ ...DOWNLOAD, onProgress });

    downloadSpy.mock.lastCall?.[2]?.onProgress?.({ bytesWritten: 10, totalBytes: -1 });

    expect(onProgress).toHaveBeenCalledWith({ transferredBytes: 10, totalBytes: null });
});

test('deletes the partial file of a failed download', async () => {
    let partialUri = '';
    downloadSpy.mockImplementation(async (_url, destination) => {
        partialUri = writeFile(destination as File);
        throw new Error('connection lost');
    });

    await expect(files.downloadFile(DOWNLOAD)).rejects.toThrow('connection lost');

    expect(await files.getByteCount(partialUri)).toBeNull();
});
