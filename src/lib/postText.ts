import type { Group, Place, Post } from '@pinfolk/contract';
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

/** `groups` are the author's; undefined until they are loaded. */
export function describePostAudience(post: Post, groups: Group[] | undefined): string {
    if (post.audience === 'all') return 'Shared with all mutual friends';
    if (!groups) return 'Shared with chosen groups';
    const chosenGroups = groups.filter(({ id }) => post.groupIds?.includes(id));
    if (chosenGroups.every(({ memberIds }) => memberIds.length === 0))
        return 'Only you can see this';
    return `Shared with ${chosenGroups.map(({ name }) => name).join(', ')}`;
}
