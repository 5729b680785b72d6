import { buildPost, buildPosts, selectPage } from '../../test/support/postFixtures';
import { findStaleCursor, flattenPages, isOlderPost, mergePage } from './pagedPosts';

function refetch(pages, serverPosts) {
    return mergePage(pages, 0, selectPage(serverPosts, null));
}

function findCursorAt(pages, index) {
    return findStaleCursor(pages, { firstIndex: index, lastIndex: index });
}

/** Requests the pages that a reader at `index` needs. */
function readAt(pages, serverPosts, index) {
    const cursor = findCursorAt(pages, index);
    if (cursor === null) return pages;
    const pageIndex = pages.findIndex((page) => page.cursor === cursor);
    return readAt(mergePage(pages, pageIndex, selectPage(serverPosts, cursor)), serverPosts, index);
}

function readAll(serverPosts, cachedPages = []) {
    return serverPosts.reduce(
        (pages, _, index) => readAt(pages, serverPosts, index),
        refetch(cachedPages, serverPosts),
    );
}

test('orders posts of one millisecond by id', () => {
    const { createdAt } = buildPost(1);

    expect(isOlderPost(buildPost(1), buildPost(2, { createdAt }))).toBe(true);
    expect(isOlderPost(buildPost(2, { createdAt }), buildPost(1))).toBe(false);
});

test('requests the next page before the reader reaches it', () => {
    const pages = refetch([], buildPosts(50));

    expect(findCursorAt(pages, 11)).toBeNull();
    expect(findCursorAt(pages, 12)).toBe(buildPost(31).id);
});

test('keeps the older pages when the first page is refetched', () => {
    const pages = refetch(readAll(buildPosts(100)), buildPosts(102));

    expect(flattenPages(pages)).toEqual(buildPosts(102));
});

test('drops a post that the refetched first page omits', () => {
    const remainingPosts = buildPosts(100).filter(({ caption }) => caption !== 'Post 95');

    const pages = refetch(readAll(buildPosts(100)), remainingPosts);

    expect(flattenPages(pages)).toEqual(remainingPosts);
});

test('drops every older page when the first page is the last', () => {
    const remainingPosts = buildPosts(100).slice(0, 3);

    const pages = refetch(readAll(buildPosts(100)), remainingPosts);

    expect(flattenPages(pages)).toEqual(remainingPosts);
});

test('after a refetch, requests only the page being read', () => {
    const posts = buildPosts(100);

    const pages = readAt(refetch(readAll(posts), posts), posts, 65);

    expect(pages.map(({ isStale }) => isStale)).toEqual([false, true, true, false, true]);
});

test('requests nothing for a reader below more than a page of new posts', () => {
    const pages = refetch(readAll(buildPosts(40)), buildPosts(500));

    expect(flattenPages(pages)[20]).toEqual(buildPost(40));
    expect(findCursorAt(pages, 20)).toBeNull();
});

test.each([0, 1, 19, 20, 21, 45])('lists each post once after %i new posts', (newPostCount) => {
    const serverPosts = buildPosts(70 + newPostCount).filter((_, index) => index % 31 !== 30);

    const pages = readAll(serverPosts, readAll(buildPosts(70)));

    expect(flattenPages(pages)).toEqual(serverPosts);
    expect(pages.at(-1).isLast).toBe(true);
});

test('requests the next page when every loaded post was evicted', () => {
    const pages = refetch([], buildPosts(50)).map((page) => ({ ...page, posts: [] }));

    expect(findCursorAt(pages, 0)).toBe(buildPost(31).id);
});
