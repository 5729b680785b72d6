import {
    createPostBodySchema,
    idParamsSchema,
    postSchema,
    updatePostBodySchema,
} from '@pinfolk/contract';
import type { AppDependencies } from '../dependencies';
import { NO_CONTENT, type App } from '../http/app';
import { deletePost, getPost, publishPost, updatePost } from './postService';

export function registerPostRoutes(app: App, dependencies: AppDependencies): void {
    app.post('/posts', {
        schema: {
            summary: 'Publish a post',
            body: createPostBodySchema,
            response: { 200: postSchema },
        },
        handler: ({ userId, body }) => publishPost(dependencies, userId, body),
    });

    app.get('/posts/:id', {
        schema: { summary: 'Get a post', params: idParamsSchema, response: { 200: postSchema } },
        handler: ({ userId, params }) => getPost(dependencies, userId, params.id),
    });

    app.patch('/posts/:id', {
        schema: {
            summary: "Change a post's caption, audience or place",
            params: idParamsSchema,
            body: updatePostBodySchema,
            response: { 200: postSchema },
        },
        handler: ({ userId, params, body }) => updatePost(dependencies, userId, params.id, body),
    });

    app.delete('/posts/:id', {
        schema: { summary: 'Delete a post', params: idParamsSchema, response: NO_CONTENT },
        async handler({ userId, params }, reply) {
            await deletePost(dependencies, userId, params.id);
            return reply.code(204).send();
        },
    });
}
