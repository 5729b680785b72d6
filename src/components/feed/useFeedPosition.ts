import type { Post } from '@pinfolk/contract';
import { useState } from 'react';
import { isOlderPost } from '@/lib/pagedPosts';

export interface FeedPosition {
    /** The page on the screen; `posts.length` for the end card. */
    activeIndex: number;
    /** How many posts have arrived since the reader was last on the first card. */
    newPostCount: number;
    setActiveIndex(index: number): void;
}

/** A page, identified by its post; the end card is identified by the post before it. */
interface Anchor {
    index: number;
    postId: string | undefined;
    isEndCard: boolean;
}

function createAnchor(posts: Post[], index: number): Anchor {
    return { index, postId: (posts[index] ?? posts.at(-1))?.id, isEndCard: index >= posts.length };
}

/** When the anchor's post is removed, the list keeps its offset and another page takes the index. */
function resolveAnchor(posts: Post[], { index, postId, isEndCard }: Anchor): number {
    const postIndex = posts.findIndex(({ id }) => id === postId);
    if (postIndex === -1) return Math.min(index, posts.length);
    return isEndCard ? postIndex + 1 : postIndex;
}

/** Tracks the reader by post, because indexes change as posts arrive and leave. */
export function useFeedPosition(posts: Post[]): FeedPosition {
    const [anchor, setAnchor] = useState(() => createAnchor(posts, 0));
    const [newestReadPost, setNewestReadPost] = useState(posts[0]);

    const activeIndex = resolveAnchor(posts, anchor);
    const currentAnchor = createAnchor(posts, activeIndex);
    if (currentAnchor.index !== anchor.index || currentAnchor.postId !== anchor.postId) {
        setAnchor(currentAnchor);
    }
    if (activeIndex === 0 && newestReadPost?.id !== posts[0]?.id) setNewestReadPost(posts[0]);

    return {
        activeIndex,
        newPostCount: posts.filter((post) => newestReadPost && isOlderPost(newestReadPost, post))
            .length,
        setActiveIndex: (index) =>
            setAnchor((previous) =>
                previous.index === index ? previous : createAnchor(posts, index),
            ),
    };
}
