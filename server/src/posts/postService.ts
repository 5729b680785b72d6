import {
    placeSchema,
    type createPostBodySchema,
    type Post,
    type updatePostBodySchema,
} from '@pinfolk/contract';
import type { z } from 'zod';
import { listMediaKeys, lockPostMedia } from '../attachments/attachmentService';
import type { Timestamp } from '../db/tables';
import type { AppDependencies } from '../dependencies';
import { ApiError, NotFoundError } from '../errors';
import { resolvePlace } from '../geo/resolvePlace';
import type { RepositorySet } from '../repositories';
import { lockUsers } from '../users/userLocks';
import { redactAudience } from './postAccess';

/** Drops ids that name none of the author's groups, so that a deleted group narrows the audience. */
async function setAudienceGroups(
    transaction: RepositorySet,
    authorId: string,
    postId: string,
    groupIds: string[],
): Promise<void> {
    const ownGroupIds = await transaction.groups.listIdsByOwner(authorId);
    const validGroupIds = ownGroupIds.filter((groupId) => groupIds.includes(groupId));
    await transaction.posts.setGroups(authorId, [postId], validGroupIds);
}

export async function getPost(
    { repositories }: AppDependencies,
    viewerId: string,
    postId: string,
): Promise<Post> {
    const post = await repositories.visiblePosts.findById(viewerId, postId);
    if (!post) throw new NotFoundError('post');
    if (post.authorId !== viewerId) return redactAudience(post, viewerId);
    return { ...post, allowedViewerIds: await repositories.postViewers.listViewerIds(postId) };
}

/** Idempotent: a repeat with the same `id` returns the existing post. */
export async function publishPost(
    dependencies: AppDependencies,
    authorId: string,
    body: z.output<typeof createPostBodySchema>,
): Promise<Post> {
    const { repositories, geocoder, clock } = dependencies;
    const { id, caption, audience, groupIds } = body;
    const place = body.place ? placeSchema.parse(resolvePlace(geocoder, body.place)) : null;

    await repositories.runTransaction(async (transaction) => {
        await lockUsers(transaction, authorId);
        const existingPost = await transaction.posts.findById(id);
        if (existingPost?.authorId === authorId) return;
        if (existingPost) throw new NotFoundError('post');

        const media = await lockPostMedia(transaction, authorId, body.media);
        const now = clock.now().toISOString();
        const isInserted = await transaction.posts.insert({
            id,
            authorId,
            caption,
            media,
            place,
            audience,
            state: 'published',
            createdAt: now,
            updatedAt: now,
        });
        if (!isInserted) throw new NotFoundError('post');

        await transaction.attachments.markAttached(listMediaKeys(media), id);
        if (audience === 'groups') await setAudienceGroups(transaction, authorId, id, groupIds);
        await transaction.postViewers.recomputeAllowedViewers({
            authorIds: [authorId],
            postIds: [id],
        });
    });
    return getPost(dependencies, authorId, id);
}

export async function updatePost(
    dependencies: AppDependencies,
    authorId: string,
    postId: string,
    body: z.output<typeof updatePostBodySchema>,
): Promise<Post> {
    const { repositories, geocoder, clock } = dependencies;
    const place = body.place && placeSchema.parse(resolvePlace(geocoder, body.place));

    await repositories.runTransaction(async (transaction) => {
        await lockUsers(transaction, authorId);
        const post = await transaction.posts.findById(postId);
        if (post?.authorId !== authorId || post.state === 'deleted')
            throw new NotFoundError('post');
        // Ignoring these groups would leave the post visible to more friends than the caller expects.
        if (post.audience === 'all' && !body.audience && body.groupIds?.length) {
            throw new ApiError('request_invalid', 'groupIds: needs audience "groups"');
        }

        const { caption, audience = post.audience } = body;
        const updatedAt = clock.now().toISOString();
        await transaction.posts.update([postId], { caption, audience, place, updatedAt });

        const groupIds = audience === 'all' ? [] : body.groupIds;
        if (groupIds) await setAudienceGroups(transaction, authorId, postId, groupIds);
        await transaction.postViewers.recomputeAllowedViewers({
            authorIds: [authorId],
            postIds: [postId],
        });
    });
    return getPost(dependencies, authorId, postId);
}

/** Reduces the posts to tombstones. Needs the author's lock. */
export async function erasePosts(
    transaction: RepositorySet,
    authorId: string,
    postIds: string[],
    updatedAt: Timestamp,
): Promise<void> {
    await transaction.posts.update(postIds, {
        state: 'deleted',
        caption: '',
        media: [],
        place: null,
        updatedAt,
    });
    await transaction.posts.setGroups(authorId, postIds, []);
    await transaction.postViewers.recomputeAllowedViewers({ authorIds: [authorId], postIds });
    await transaction.likes.deleteByPosts(postIds);
    await transaction.comments.deleteByPosts(postIds);
}

/** Idempotent for the author. */
export function deletePost(
    { repositories, clock }: AppDependencies,
    authorId: string,
    postId: string,
): Promise<void> {
    return repositories.runTransaction(async (transaction) => {
        await lockUsers(transaction, authorId);
        const post = await transaction.posts.findById(postId);
        if (post?.authorId !== authorId) throw new NotFoundError('post');
        await erasePosts(transaction, authorId, [postId], clock.now().toISOString());
        await transaction.attachments.markDeleted({ postId });
    });
}
