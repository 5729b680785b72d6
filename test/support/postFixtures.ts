import { PAGE_SIZE, type Post, type PostPage } from '@pinfolk/contract';

const FIRST_POST_TIME = Date.parse('2027-01-01T00:00:00.000Z');

export const LISBON_PLACE = { name: 'Alfama', lat: 38.7118, lon: -9.13, source: 'search' } as const;

function buildId(sequenceNumber: number) {
    return `00000000-0000-4000-8000-${String(sequenceNumber).padStart(12, '0')}`;
}

/** A post that no server stores. A higher `sequenceNumber` is newer. */
export function buildPost(sequenceNumber: number, fields: Partial<Post> = {}): Post {
    const createdAt = new Date(FIRST_POST_TIME + sequenceNumber * 1000).toISOString();
    const { authorId = buildId(0) } = fields;
    const photo = {
        key: `photo-${sequenceNumber}.jpg`,
        type: 'photo' as const,
        width: 1536,
        height: 2048,
        durationMs: null,
        trimStartMs: null,
        trimEndMs: null,
        sourceOffsetMs: null,
        posterKey: null,
        thumbhash: '1QcSHQRnh493V4dIh4eXh1h4kJUI',
        order: 0,
    };
    return {
        id: buildId(sequenceNumber),
        authorId,
        author: { id: authorId, displayName: 'Ana', avatarKey: null },
        caption: `Post ${sequenceNumber}`,
        media: [photo],
        place: null,
        state: 'published',
        isLikedByViewer: false,
        likeCount: 0,
        commentCount: 0,
        createdAt,
        updatedAt: createdAt,
        ...fields,
    };
}

/** Posts `count` down to 1. */
export function buildPosts(count: number, fields?: Partial<Post>) {
    return Array.from({ length: count }, (_, index) => buildPost(count - index, fields));
}

/** The page of `posts` that a server would return for `cursor`. */
export function selectPage(posts: Post[], cursor: string | null): PostPage {
    const olderPosts = posts.filter(({ id }) => cursor === null || id < cursor);
    return {
        posts: olderPosts.slice(0, PAGE_SIZE),
        nextCursor: olderPosts.length > PAGE_SIZE ? olderPosts[PAGE_SIZE - 1].id : null,
    };
}
