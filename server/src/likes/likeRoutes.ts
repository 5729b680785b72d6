import { idParamsSchema, likeListSchema } from '@pinfolk/contract';
import type { AppDependencies } from '../dependencies';
import { NO_CONTENT, type App } from '../http/app';
import { getLikeList, likePost } from './likeService';

export function registerLikeRoutes(app: App, dependencies: AppDependencies): void {
    app.get('/posts/:id/likes', {
        schema: {
            summary: 'List who liked a post',
            params: idParamsSchema,
            response: { 200: likeListSchema },
        },
        handler: ({ userId, params }) => getLikeList(dependencies, userId, params.id),
    });

    app.put('/posts/:id/like', {
        schema: { summary: 'Like a post', params: idParamsSchema, response: NO_CONTENT },
        async handler({ userId, params }, reply) {
            await likePost(dependencies, userId, params.id);
            return reply.code(204).send();
        },
    });

    app.delete('/posts/:id/like', {
        schema: { summary: 'Remove a like', params: idParamsSchema, response: NO_CONTENT },
        async handler({ userId, params }, reply) {
            await dependencies.repositories.likes.delete({ userId, postId: params.id });
            return reply.code(204).send();
        },
    });
}
