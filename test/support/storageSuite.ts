import { randomBytes, randomUUID } from 'node:crypto';
import { Readable } from 'node:stream';
import { buffer } from 'node:stream/consumers';
import { expect, test } from 'vitest';
import type { ByteRange, MediaStorage } from '../../server/src/media/storage/mediaStorage';

/** The behavior that every MediaStorage must have. */
export function defineStorageSuite(storage: MediaStorage) {
    async function writeObject(chunks = [Buffer.from('0123456789')]) {
        const name = `${randomUUID()}.full.mp4`;
        const byteLength = Buffer.concat(chunks).length;
        await storage.writeObject(name, { body: Readable.from(chunks), byteLength });
        return name;
    }

    async function readText(name: string, range?: ByteRange) {
        const { body, byteLength } = (await storage.readObject(name, range))!;
        return { text: String(await buffer(Readable.from(body))), byteLength };
    }

    test('reads a written object', async () => {
        const name = await writeObject();

        expect(await readText(name)).toEqual({ text: '0123456789', byteLength: 10 });
    });

    test('streams a 20 MB object in both directions', async () => {
        const chunks = Array.from({ length: 20 }, () => randomBytes(1024 * 1024));
        const name = await writeObject(chunks);

        const readChunks = await (await storage.readObject(name))!.body.toArray();

        expect(readChunks.length).toBeGreaterThanOrEqual(chunks.length);
        expect(Buffer.concat(readChunks).equals(Buffer.concat(chunks))).toBe(true);
    });

    test.each([
        { start: 0, end: 0, text: '0' },
        { start: 0, end: 1, text: '01' },
        { start: 4, end: 6, text: '456' },
        { start: 9, end: 9, text: '9' },
    ])('reads the inclusive range $start-$end', async ({ start, end, text }) => {
        const name = await writeObject();

        expect(await readText(name, { start, end })).toEqual({ text, byteLength: text.length });
    });

    test('returns the byte length of an object', async () => {
        expect(await storage.getByteLength(await writeObject())).toBe(10);
    });

    test('returns null for a missing object', async () => {
        expect(await storage.readObject('missing.full.jpg')).toBeNull();
        expect(await storage.getByteLength('missing.full.jpg')).toBeNull();
    });

    test('deletes only the named object', async () => {
        const [deletedName, otherName] = [await writeObject(), await writeObject()];

        await storage.deleteObject(deletedName);

        expect(await storage.getByteLength(deletedName)).toBeNull();
        expect(await storage.getByteLength(otherName)).toBe(10);
    });

    test('deletes a missing object without an error', async () => {
        await expect(storage.deleteObject('missing.full.jpg')).resolves.toBeUndefined();
    });

    test('reads an object while 60 other reads are stalled', async () => {
        const largeName = await writeObject([randomBytes(2 * 1024 * 1024)]);
        const stalledReads = await Promise.all(
            Array.from({ length: 60 }, () => storage.readObject(largeName)),
        );

        const { text } = await readText(await writeObject());

        stalledReads.forEach((content) => content!.body.destroy());
        expect(text).toBe('0123456789');
    });
}
