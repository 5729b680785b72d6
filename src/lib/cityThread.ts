import { PAGE_SIZE, type MediaItem, type Post } from '@pinfolk/contract';
import { clamp } from './clamp';
import type { Size } from './mediaEdits';

const MIN_ASPECT_RATIO = 3 / 4;
const MAX_ASPECT_RATIO = 2;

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
