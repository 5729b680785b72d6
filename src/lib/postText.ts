import type { Place, Post } from '@pinfolk/contract';
import { getFirstName } from './names';

/** `Antelope Canyon, Page`, or `Zermatt` for a place that is the city itself. */
export function formatPostPlace({ name, cityName }: Place): string {
    if (name.includes(cityName)) return name || 'Pinned location';
    return name ? `${name}, ${cityName}` : cityName;
}

/** A comment is visible to the post's viewers who are its writer's friends. */
export function describeCommentAudience(post: Post, writerId: string | undefined): string {
    if (post.authorId === writerId) return 'Visible to everyone who can see this post';
    const authorName = getFirstName(post.author.displayName);
    return `Visible to ${authorName} and your friends who can see this post`;
}
