import { PAGE_SIZE, RECENT_POST_DAYS, type MediaItem, type Post } from '@pinfolk/contract';
import { differenceInDays } from 'date-fns/differenceInDays';
import { clamp } from './clamp';
import type { Size } from './mediaEdits';
import { flattenPages, type PagedPosts } from './pagedPosts';

const MIN_ASPECT_RATIO = 3 / 4;
const MAX_ASPECT_RATIO = 2;

/** Only a recent post is in its City Thread and on the Map. */
export function isRecentPost({ createdAt }: Post): boolean {
    return differenceInDays(new Date(), createdAt) < RECENT_POST_DAYS;
}

/** The part of a City Thread that `feed` holds; undefined if it holds none. */
export function selectCityPosts(
    feed: PagedPosts | undefined,
    cityKey: string,
): PagedPosts | undefined {
    const posts = flattenPages(feed?.pages ?? [])
        .filter((post) => post.place?.cityKey === cityKey && isRecentPost(post))
        .slice(0, PAGE_SIZE);
    if (posts.length === 0) return undefined;
    return { pages: [{ cursor: null, posts, isStale: true, isLast: true }] };
}

/**
 * Prefers a landscape photo that is not the one right under the cover. Only the first page
 * counts, so that paging does not change the cover.
 */
export function selectCoverItem(posts: Pick<Post, 'media'>[]): MediaItem | undefined {
    const [firstItem, ...otherItems] = posts.slice(0, PAGE_SIZE).flatMap((post) => post.media);
    return otherItems.find((item) => item.width > item.height) ?? otherItems[0] ?? firstItem;
}

/** Has the shape of the first item, unless that is very tall or very wide. */
export function getCarouselSize([firstItem]: Size[], width: number): Size {
    const aspectRatio = firstItem ? firstItem.width / firstItem.height : 1;
    return {
        width,
        height: Math.round(width / clamp(aspectRatio, MIN_ASPECT_RATIO, MAX_ASPECT_RATIO)),
    };
}
