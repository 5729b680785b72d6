import type { FileService } from '@/device/files';
import type { Draft } from '@/lib/draft';

type DraftIdentity = Pick<Draft, 'id' | 'ownerId'>;

function getOwnerDirectory(ownerId: string): string {
    return `drafts/${ownerId}`;
}

function getDraftPrefix({ id, ownerId }: DraftIdentity): string {
    return `${getOwnerDirectory(ownerId)}/${id}_`;
}

/** A file's name starts with the ids of its draft and item, so that it can be found by prefix. */
export function getItemFilePath(draft: DraftIdentity, itemId: string, suffix: string): string {
    return `${getDraftPrefix(draft)}${itemId}_${suffix}`;
}

async function deleteMatchingFiles(
    files: FileService,
    ownerId: string,
    isMatch: (path: string) => boolean,
): Promise<void> {
    const paths = await files.listFiles(getOwnerDirectory(ownerId));
    await Promise.all(
        paths.filter(isMatch).map((path) => files.deleteFile(files.resolveUri(path))),
    );
}

export function deleteDraftFiles(files: FileService, draft: DraftIdentity): Promise<void> {
    const prefix = getDraftPrefix(draft);
    return deleteMatchingFiles(files, draft.ownerId, (path) => path.startsWith(prefix));
}

/** Deletes the owner's files that belong to no item of `drafts`. */
export function deleteUnreferencedFiles(
    files: FileService,
    ownerId: string,
    drafts: Draft[],
): Promise<void> {
    const prefixes = drafts.flatMap((draft) =>
        draft.items.map((item) => getItemFilePath(draft, item.id, '')),
    );
    return deleteMatchingFiles(
        files,
        ownerId,
        (path) => !prefixes.some((prefix) => path.startsWith(prefix)),
    );
}
