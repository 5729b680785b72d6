import { Readable } from 'node:stream';
import type { Post } from '@pinfolk/contract';
import createLimiter from 'p-limit';
import { listMediaKeys } from '../attachments/attachmentService';
import type { AppDependencies } from '../dependencies';
import { listFriends } from '../friends/friendshipService';
import { decodeCursor } from '../http/pagination';
import { openObject } from '../media/downloadService';
import { getObjectName } from '../media/mediaObjects';
import type { MediaStorage, ObjectContent } from '../media/storage/mediaStorage';
import { throwStorageError } from '../media/storageErrors';
import { getOwnPostPage } from '../posts/feedService';
import { getProfile } from '../users/profileService';
import { createZip, type ZipEntry } from './createZip';

const MAX_CONCURRENT_LOOKUP_COUNT = 16;

interface MediaFile {
    key: string;
    modifiedAt: Date;
}

/** A ZIP of the member's own data. Of other members it holds only the friend list. */
export async function exportMemberData(
    dependencies: AppDependencies,
    userId: string,
): Promise<ObjectContent> {
    const { repositories, mediaStorage, clock } = dependencies;
    const now = clock.now();
    const [profile, posts, comments, friends, groups] = await Promise.all([
        getProfile(dependencies, userId),
        listOwnPosts(dependencies, userId),
        repositories.export.listComments(userId),
        listFriends(dependencies, userId),
        repositories.groups.list({ ownerId: userId }),
    ]);

    const mediaFiles = posts.flatMap((post) =>
        listMediaKeys(post.media).map((key) => ({ key, modifiedAt: new Date(post.createdAt) })),
    );
    if (profile.avatarKey) mediaFiles.push({ key: profile.avatarKey, modifiedAt: now });
    const mediaEntries = await createLimiter(MAX_CONCURRENT_LOOKUP_COUNT).map(mediaFiles, (file) =>
        createMediaEntry(mediaStorage, file),
    );

    const documentsByPath = {
        'profile.json': profile,
        'posts.json': posts,
        'comments.json': comments,
        'friends.json': friends.map(({ id, displayName, since }) => ({ id, displayName, since })),
        'groups.json': groups,
        'places.geojson': {
            type: 'FeatureCollection',
            features: posts.flatMap(buildPlaceFeatures),
        },
    };
    const documentEntries = Object.entries(documentsByPath).map(([path, document]) =>
        createTextEntry(path, JSON.stringify(document, null, 2), now),
    );
    return createZip([...documentEntries, ...mediaEntries]);
}

async function listOwnPosts(dependencies: AppDependencies, userId: string): Promise<Post[]> {
    const posts: Post[] = [];
    let cursor: string | undefined;
    do {
        const page = await getOwnPostPage(dependencies, userId, decodeCursor(cursor));
        posts.push(...page.posts);
        cursor = page.nextCursor ?? undefined;
    } while (cursor);
    return posts;
}

function buildPlaceFeatures({ id, caption, place, createdAt }: Post): object[] {
    if (!place) return [];
    const { lat, lon, name, cityName, countryName } = place;
    return [
        {
            type: 'Feature',
            geometry: { type: 'Point', coordinates: [lon, lat] },
            properties: { name, cityName, countryName, postId: id, caption, createdAt },
        },
    ];
}

function createTextEntry(path: string, text: string, modifiedAt: Date): ZipEntry {
    const content = Buffer.from(text);
    return {
        path,
        modifiedAt,
        byteLength: content.length,
        openBody: async () => Readable.from(content),
    };
}

async function createMediaEntry(
    storage: MediaStorage,
    { key, modifiedAt }: MediaFile,
): Promise<ZipEntry> {
    const path = `media/${key}`;
    const name = getObjectName(key, 'full');
    const byteLength = await storage.getByteLength(name).catch(throwStorageError);
    // One object that the store has lost must not withhold the rest of the data.
    if (byteLength === null) {
        return createTextEntry(`${path}.missing.txt`, 'This file could not be found.', modifiedAt);
    }
    return {
        path,
        modifiedAt,
        byteLength,
        async openBody() {
            const { body } = await openObject(storage, name);
            return Buffer.isBuffer(body) ? Readable.from(body) : body;
        },
    };
}
