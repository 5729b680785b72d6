import type { Href } from 'expo-router';

interface PostHrefOptions {
    /** The index of the media item that shows first. */
    item?: number;
    /** The sheet that is open at first. */
    sheet?: 'comments';
}

export function buildPostHref(id: string, options: PostHrefOptions = {}): Href {
    return { pathname: '/post/[id]', params: { id, ...options } };
}

export function buildEditPostHref(id: string): Href {
    return { pathname: '/post/[id]/edit', params: { id } };
}

/** `cityKey` is a query parameter because it can contain `/`. */
export function buildCityHref(cityKey: string): Href {
    return { pathname: '/city', params: { cityKey } };
}

export function buildFriendHref(id: string): Href {
    return { pathname: '/friend/[id]', params: { id } };
}

/** The Map tab, centered on the post. */
export function buildMapHref(postId: string): Href {
    return { pathname: '/map', params: { postId } };
}
