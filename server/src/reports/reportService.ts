import { randomUUID } from 'node:crypto';
import type { CreateReportBody } from '@pinfolk/contract';
import type { AppDependencies } from '../dependencies';
import { ApiError } from '../errors';
import { getPost } from '../posts/postService';

export async function reportPost(
    dependencies: AppDependencies,
    reporterId: string,
    { postId, reason }: CreateReportBody,
): Promise<void> {
    const { repositories, clock } = dependencies;
    const post = await getPost(dependencies, reporterId, postId);
    if (post.authorId === reporterId) {
        throw new ApiError('request_invalid', `postId (${postId}) is the caller's own post`);
    }
    const createdAt = clock.now().toISOString();
    await repositories.reports.insert({ id: randomUUID(), postId, reporterId, reason, createdAt });
}
