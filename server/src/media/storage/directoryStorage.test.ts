import { mkdtemp, rm, stat } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { Readable } from 'node:stream';
import { afterAll, expect, test } from 'vitest';
import { defineStorageSuite } from '../../../../test/support/storageSuite';
import { createDirectoryStorage } from './directoryStorage';

const rootDirectory = await mkdtemp(join(tmpdir(), 'pinfolk-storage-'));
const storage = createDirectoryStorage(rootDirectory);
afterAll(() => rm(rootDirectory, { recursive: true }));

defineStorageSuite(storage);

test("lets only the server's user read an object", async () => {
    await storage.writeObject('ab12.full.jpg', { body: Readable.from('a'), byteLength: 1 });

    const { mode } = await stat(join(rootDirectory, 'ab', 'ab12.full.jpg'));

    expect(mode & 0o777).toBe(0o600);
});
