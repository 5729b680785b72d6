import { once } from 'node:events';
import { buffer } from 'node:stream/consumers';
import { promisify } from 'node:util';
import { fromBuffer } from 'yauzl';

/** Returns the content of each entry by its path. */
export async function readZip(archive: Buffer): Promise<Record<string, Buffer>> {
    const zip = await promisify(fromBuffer)(archive, { lazyEntries: true });
    const openReadStream = promisify(zip.openReadStream.bind(zip));
    const contentByPath: Record<string, Buffer> = {};
    zip.on('entry', async (entry) => {
        contentByPath[entry.fileName] = await buffer(await openReadStream(entry));
        zip.readEntry();
    });
    zip.readEntry();
    await once(zip, 'end');
    return contentByPath;
}
