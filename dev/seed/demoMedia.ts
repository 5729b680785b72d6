import { readFile } from 'node:fs/promises';
import { join } from 'node:path';
import { uploadMedia, type Member } from '../memberRequests';

export function getDemoMediaPath(fileName: string): string {
    return join(import.meta.dirname, 'media', fileName);
}

/** Resolves with the media key. */
export async function uploadDemoMedia(member: Member, fileName: string): Promise<string> {
    const { key } = await uploadMedia(member, await readFile(getDemoMediaPath(fileName)));
    return key;
}
