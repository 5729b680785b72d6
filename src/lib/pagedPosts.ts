import type { Post, PostPage } from '@pinfolk/contract';

/** A page is requested once the reader is within this many posts of it. */
const PREFETCH_DISTANCE = 8;

export interface CachedPage {
    /** The cursor that requests this page again; null for a page that was requested without one. */
    cursor: string | null;
    posts: Post[];
    /** True if the page has not been requested since a page before it was. */
    isStale: boolean;
    isLast: boolean;
}

export interface PagedPosts {
    pages: CachedPage[];
}

export interface IndexRange {
    firstIndex: number;
    lastIndex: number;
}

export type PostPosition = Pick<Post, 'id' | 'createdAt'>;

/** The order of every list of posts is descending by (`createdAt`, `id`). */
export function isOlderPost(post: PostPosition, reference: PostPosition): boolean {
    if (post.createdAt === reference.createdAt) return post.id < reference.id;
    return post.createdAt < reference.createdAt;
}

export function flattenPages(pages: CachedPage[]): Post[] {
    return pages.flatMap((page) => page.posts);
}

/** Returns whether a post sorts within the part of the list that `response` describes. */
export function isInPageRange(
    post: PostPosition,
    response: PostPage,
    precedingPost: PostPosition | undefined,
): boolean {
    if (precedingPost && !isOlderPost(post, precedingPost)) return false;
    const lastPost = response.posts.at(-1);
    return response.nextCursor === null || !lastPost || !isOlderPost(post, lastPost);
}

/**
 * Replaces the page at `pageIndex`. Older posts stay in the list, in stale pages, so that a
 * refetch costs one request and never removes the reader's position.
 */
export function mergePage(
    pages: CachedPage[],
    pageIndex: number,
    response: PostPage,
): CachedPage[] {
    const { posts, nextCursor } = response;
    const cursor = pages[pageIndex]?.cursor ?? null;
    const newerPages = [
        ...pages.slice(0, pageIndex),
        { cursor, posts, isStale: false, isLast: nextCursor === null },
    ];
    if (nextCursor === null) return newerPages;

    const olderPages = pages
        .slice(pageIndex)
        .map((page) => ({
            ...page,
            posts: page.posts.filter((post) => !isInPageRange(post, response, undefined)),
            isStale: true,
        }))
        .filter((page) => page.posts.length > 0);
    const emptyPage = { cursor: nextCursor, posts: [], isStale: true, isLast: false };
    const [nextPage, ...remainingPages] = olderPages;

    // When the whole first page is new, any number of posts can lie between it and the cached ones.
    const hasGap = nextPage?.posts[0] === pages[0]?.posts[0];
    if (!nextPage || hasGap) return [...newerPages, emptyPage, ...olderPages];
    return [...newerPages, { ...nextPage, cursor: nextCursor }, ...remainingPages];
}

/** Returns the cursor of the first stale page that is visible or about to be; null if none is. */
export function findStaleCursor(pages: CachedPage[], visibleRange: IndexRange): string | null {
    let startIndex = 0;
    for (const [pageIndex, { cursor, posts, isStale }] of pages.entries()) {
        const endIndex = pageIndex === pages.length - 1 ? Infinity : startIndex + posts.length;
        const isNearViewport =
            startIndex <= visibleRange.lastIndex + PREFETCH_DISTANCE &&
            endIndex > visibleRange.firstIndex;
        if (isStale && cursor !== null && isNearViewport) return cursor;
        startIndex = endIndex;
    }
    return null;
}
