import { once } from 'node:events';
import { Readable } from 'node:stream';
import { buffer } from 'node:stream/consumers';
import { setImmediate as yieldToEventLoop } from 'node:timers/promises';
import { expect, test, vi } from 'vitest';
import { readZip } from '../../../test/support/readZip';
import { createZip } from './createZip';

const CHUNK = Buffer.alloc(64 * 1024);

function createEntry(path: string, chunks = [Buffer.from('a')]) {
    const body = Readable.from(chunks);
    const byteLength = Buffer.concat(chunks).length;
    return { path, modifiedAt: new Date(), byteLength, body, openBody: vi.fn(async () => body) };
}

function createLargeEntry(path: string) {
    return createEntry(path, Array(100).fill(CHUNK));
}

test.each([1, 299, 1000])(
    'announces the exact length of an archive of %i entries',
    async (entryCount) => {
        const paths = Array.from({ length: entryCount }, (_, index) =>
            `media/${index}`.padEnd(54, 'x'),
        );

        const { body, byteLength } = await createZip(paths.map((path) => createEntry(path)));

        const archive = await buffer(body);
        expect(archive.length).toBe(byteLength);
        expect(Object.keys(await readZip(archive))).toEqual(paths);
    },
);

test('opens no further entry while nobody reads the archive', async () => {
    const entries = [createLargeEntry('first'), createLargeEntry('second')];

    await createZip(entries);
    await yieldToEventLoop();

    expect(entries.map((entry) => entry.openBody.mock.calls.length)).toEqual([1, 0]);
});

test('closes the current entry when the reader disconnects', async () => {
    const entry = createLargeEntry('first');
    const { body } = await createZip([entry]);
    await yieldToEventLoop();

    await once(body.destroy(), 'close');

    expect(entry.body.destroyed).toBe(true);
});

test('fails when an entry cannot be opened', async () => {
    const failingEntry = createEntry('second');
    failingEntry.openBody.mockRejectedValue(new Error('EIO'));

    const { body } = await createZip([createLargeEntry('first'), failingEntry]);

    await expect(buffer(body)).rejects.toThrow('EIO');
});

test('fails when an entry fails midway', async () => {
    const entry = createLargeEntry('first');
    const { body } = await createZip([entry]);
    await yieldToEventLoop();

    entry.body.destroy(new Error('EIO'));

    await expect(buffer(body)).rejects.toThrow('EIO');
});
