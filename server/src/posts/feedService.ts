import { RECENT_POST_DAYS, type PostPage } from '@pinfolk/contract';
import { getTimestampAfterDays } from '../clock';
import type { AppDependencies } from '../dependencies';
import { getFriend } from '../friends/friendshipService';
import { buildPage, type Cursor } from '../http/pagination';
import { redactAudience } from './postAccess';
import type { VisiblePost } from './visiblePostRepository';

function buildPostPage(rows: VisiblePost[], viewerId: string): PostPage {
    const { items, nextCursor } = buildPage(rows);
    return { posts: items.map((post) => redactAudience(post, viewerId)), nextCursor };
}

export async function getFeedPage(
    { repositories }: AppDependencies,
    viewerId: string,
    cursor: Cursor,
): Promise<PostPage> {
    return buildPostPage(await repositories.visiblePosts.listAll(viewerId, cursor), viewerId);
}

export async function getCityPage(
    { repositories, clock }: AppDependencies,
    viewerId: string,
    cityKey: string,
    cursor: Cursor,
): Promise<PostPage> {
    const filter = { cityKey, minCreatedAt: getTimestampAfterDays(clock.now(), -RECENT_POST_DAYS) };
    const rows = await repositories.visiblePosts.listByCity(viewerId, filter, cursor);
    return buildPostPage(rows, viewerId);
}

export async function getOwnPostPage(
    { repositories }: AppDependencies,
    userId: string,
    cursor: Cursor,
): Promise<PostPage> {
    const rows = await repositories.visiblePosts.listByAuthor(userId, userId, cursor);
    return buildPostPage(rows, userId);
}

export async function getFriendPostPage(
    dependencies: AppDependencies,
    viewerId: string,
    friendId: string,
    cursor: Cursor,
): Promise<PostPage> {
    const friend = await getFriend(dependencies, viewerId, friendId);
    const { visiblePosts } = dependencies.repositories;
    return buildPostPage(await visiblePosts.listByAuthor(viewerId, friend.id, cursor), viewerId);
}
