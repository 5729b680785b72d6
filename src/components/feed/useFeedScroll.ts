import type { Post } from '@pinfolk/contract';
import type { FlashListRef } from '@shopify/flash-list';
import { useScrollToTop } from 'expo-router';
import { useEffect, type RefObject } from 'react';
import { useDebouncedCallback } from 'use-debounce';
import type { PostListQuery } from '@/api/postLists';
import { useUserId } from '@/hooks/useUserId';
import { useFeedPosition, type FeedPosition } from './useFeedPosition';

/** After posts are inserted above the viewport, FlashList ignores scroll events for 100 ms. */
export const OFFSET_CORRECTION_DELAY_MS = 250;
/** An animated scroll loads every card that it passes. */
const MAX_ANIMATED_PAGE_COUNT = 3;

export interface FeedScroll extends FeedPosition {
    scrollToTop(): void;
    /** Refetches the Feed, then shows its first post. */
    refreshFeed(): Promise<void>;
}

export function useFeedScroll(
    query: PostListQuery,
    listRef: RefObject<FlashListRef<Post> | null>,
): FeedScroll {
    const { posts = [], setVisibleRange } = query;
    const position = useFeedPosition(posts);
    const { activeIndex, newPostCount } = position;
    const userId = useUserId();

    function scrollToTop(): void {
        listRef.current?.scrollToTop({ animated: activeIndex <= MAX_ANIMATED_PAGE_COUNT });
    }
    useScrollToTop(listRef);

    // New posts move the list only from what was its first card, and only if the member expects them.
    const isOnFormerFirstCard = newPostCount > 0 && activeIndex === newPostCount;
    const revealNewPosts = useDebouncedCallback(() => {
        // Not animated: the next queued post could arrive meanwhile and stop it between two cards.
        if (isOnFormerFirstCard) listRef.current?.scrollToTop({ animated: false });
    }, OFFSET_CORRECTION_DELAY_MS);

    const hasJustPublished = isOnFormerFirstCard && posts[0]?.authorId === userId;
    useEffect(() => {
        if (hasJustPublished) revealNewPosts();
    }, [hasJustPublished, revealNewPosts]);

    useEffect(
        () => setVisibleRange({ firstIndex: activeIndex, lastIndex: activeIndex }),
        [setVisibleRange, activeIndex],
    );

    return {
        ...position,
        scrollToTop,
        async refreshFeed() {
            await query.refetch();
            revealNewPosts();
        },
    };
}
